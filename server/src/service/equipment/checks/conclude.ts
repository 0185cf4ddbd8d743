import type {Service} from '#common/accounts';
import {SECOND} from '#common/dates';
import {CARRIED, type Check, COUNTS_AS_TRIED_FOR, isUnderWay} from '#common/equipment';
import type {LockedAccount} from '../../../account/records/lock';
import {servicesOf} from '../../../account/records/present';
import {serviceTime} from '../../../platform/time';
import {presentOutage} from '../../outages/present';
import {outagesUnderWay} from '../../outages/underWay';
import {ownDevice, setOnline} from '../devices';
import type {Counters} from '../modem/counters';
import type {ModemAnswer, ModemReading} from '../modem/readModem';
import {asOf, latestRefreshes} from '../readRefreshes';
import {modemFigures} from './askModem';
import {signalOf} from './grading';
import {sentFigures} from './signals';
import {circumstancesOf, findCheck} from './stored';
import {verdictOn} from './verdict';

/** A reading this fresh is taken to show the cables as the subscriber has left them. */
const JUST_NOW = 30 * SECOND;

async function outagesIn({tx, account, now}: LockedAccount, carried: Service[]) {
  return (await outagesUnderWay(tx, account.zip, now))
    .filter(row => carried.includes(row.service))
    .map(row => presentOutage(row, account.timeZone, now));
}

/** The modem's own figures where it gave any, and otherwise the provider's. */
async function measureLine(
  {tx, now}: LockedAccount,
  deviceId: string,
  modem: ModemReading | null,
  earlier: Counters | null,
) {
  const own = modem && modemFigures(modem, earlier);
  const reading = own?.figures.length ? own : await sentFigures(tx, deviceId, now);
  return {
    figures: reading?.figures ?? [],
    measuredAt: reading?.figures.length ? reading.measuredAt : null,
    baseline: own?.baseline ?? earlier,
  };
}

/** Weighs the modem's answer with what is on record, and keeps the result as the device's check. */
export async function concludeCheck(
  locked: LockedAccount,
  deviceId: string,
  answer: ModemAnswer | null,
  told: {cablesChecked?: boolean} = {},
): Promise<{check: Check; measuredAt: number | null}> {
  const {tx, account, now} = locked;
  const countsAsTried = (at: number | null | undefined) => now - (at ?? 0) < COUNTS_AS_TRIED_FOR;
  const device = await ownDevice(tx, account.id, deviceId);
  const [refresh] = await latestRefreshes(tx, deviceId, 1);
  const previous = await findCheck(tx, deviceId);
  const cablesCheckedAt = told.cablesChecked ? now : (previous?.cablesCheckedAt ?? null);

  const online = answer && answer !== 'cut_off' ? answer !== 'silent' : device.online === 1;
  // An answer is proof. Silence is not stored, since nothing would see the modem return.
  if (online && !device.online && !isUnderWay(refresh)) {
    await setOnline(tx, deviceId, true);
    device.online = 1;
  }

  const modem = typeof answer === 'string' ? null : answer;
  // Undoing a connector causes errors of its own, so counting starts afresh after it.
  const earlier = told.cablesChecked ? null : JSON.parse(previous?.baseline ?? 'null');
  const {figures, measuredAt, baseline} = await measureLine(locked, deviceId, modem, earlier);
  const carried = CARRIED[device.type].filter(service => servicesOf(account).includes(service));
  const seen = {
    signal: signalOf(figures),
    outages: await outagesIn(locked, carried),
    online,
    cablesChecked: countsAsTried(cablesCheckedAt),
  };
  const check: Check = {
    ...seen,
    ...verdictOn({
      ...seen,
      type: device.type,
      mainService: carried[0],
      isStuck: modem?.operational === false,
      isOurFault: answer === 'denied' || answer === 'cut_off',
      isReadSinceCables: modem !== null || Number(measuredAt) > Number(cablesCheckedAt) - JUST_NOW,
      refresh: refresh && countsAsTried(refresh.requestedAt) ? asOf(refresh, now) : undefined,
    }),
    checkedAt: serviceTime(now, account.timeZone),
    measuredAt: measuredAt ? serviceTime(measuredAt, account.timeZone) : null,
    figures,
    uptimeSeconds: modem && Math.floor(modem.counts[1].uptimeMs / SECOND),
  };

  await tx.deleteFrom('device_checks').where('deviceId', '=', deviceId).execute();
  await tx
    .insertInto('device_checks')
    .values({
      deviceId,
      accountId: account.id,
      checkedAt: now,
      circumstances: circumstancesOf(device, refresh, now),
      cablesCheckedAt,
      result: JSON.stringify(check),
      baseline: baseline && JSON.stringify(baseline),
    })
    .execute();
  return {check, measuredAt};
}
