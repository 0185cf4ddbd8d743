// A silent modem may be the server's own fault: a firewall, a wrong port, or a wrong community.
import {alertDaily} from '../../../platform/alerts';
import type {Reader} from '../../../platform/db/database';
import {perServer, type Services} from '../../../platform/services';
import {addressOf} from '../settings';
import {readUptimeMs} from './snmp';

const FROM_EACH_END = 4;
/** Fewer may all be switched off by chance. */
const MIN_SILENT = 3;

/** From both ends of the addresses, since near ones may share a power cut. */
async function modemsSaidOnline(db: Reader) {
  const end = (direction: 'asc' | 'desc') =>
    db
      .selectFrom('devices')
      .select('managementAddress')
      .where('online', '=', 1)
      .where('managementAddress', '>', '')
      .orderBy('managementAddress', direction)
      .limit(FROM_EACH_END)
      .execute();
  return [...(await end('asc')), ...(await end('desc'))];
}

async function areAllSilent(services: Services): Promise<boolean> {
  const modems = await modemsSaidOnline(services.db.read);
  const addresses = [...new Set(modems.flatMap(each => addressOf(services.settings, each) ?? []))];
  if (addresses.length < MIN_SILENT) {
    return false;
  }
  const answers = await Promise.all(addresses.map(address => readUptimeMs(services, address)));
  if (answers.some(answer => answer !== 'silent')) {
    return false;
  }
  await alertDaily(
    services,
    'snmp_unreachable',
    `None of these modems answers, though each is on record as online: ${addresses.join(', ')}. Check the SNMP credentials, SNMP_PORT and the route to them.`,
  );
  return true;
}

const inquiry = perServer(() => ({underWay: null as Promise<boolean> | null}));

/** True when other modems do not answer this server either. Callers that overlap ask once. */
export function isCutOff(services: Services): Promise<boolean> {
  const shared = inquiry(services);
  return (shared.underWay ??= areAllSilent(services).finally(() => (shared.underWay = null)));
}
