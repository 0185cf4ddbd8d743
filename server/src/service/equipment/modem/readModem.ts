import {setTimeout as sleep} from 'node:timers/promises';
import snmp from 'net-snmp';
import {SECOND} from '#common/dates';
import type {Measure} from '#common/signal';
import type {Services} from '../../../platform/services';
import type {Clock} from '../../../platform/time';
import {isPossible, type Levels, MAX_CHANNELS} from '../checks/grading';
import type {ByInterface, Counters} from './counters';
import {isCutOff} from './cutOff';
import {greetModem, isDeclined, uptimeMsOf, withModem} from './snmp';

const DOCS_IF = '1.3.6.1.2.1.10.127.1';
const DOCS_IF3 = '1.3.6.1.4.1.4491.2.1.20.1';

/** Where each reading may be, best first. Modems before DOCSIS 3.0 have only DOCS-IF-MIB. */
const COLUMNS = {
  status: [`${DOCS_IF3}.1.1.1`, `${DOCS_IF}.2.2.1.1`],
  downstreamPower: [`${DOCS_IF}.1.1.1.6`],
  signalToNoise: [`${DOCS_IF3}.24.1.1`, `${DOCS_IF}.1.4.1.5`],
  upstreamPower: [`${DOCS_IF3}.2.1.1`, `${DOCS_IF}.2.2.1.3`],
  uncorrectables: [`${DOCS_IF}.1.4.1.10`, `${DOCS_IF}.1.4.1.4`],
  t3Timeouts: [`${DOCS_IF3}.2.1.2`, `${DOCS_IF}.2.2.1.12`],
  t4Timeouts: [`${DOCS_IF3}.2.1.3`, `${DOCS_IF}.2.2.1.13`],
};

const OPERATIONAL = 12;
const BETWEEN_COUNTS = SECOND;
const SILENT_AFTER = 4 * SECOND;
const READING_DEADLINE = 6 * SECOND;

export interface ModemReading {
  /** False while it is still joining the network. */
  operational: boolean;
  levels: Levels;
  /** Read twice, so that a first check can already see errors rising. */
  counts: [Counters, Counters];
}

/** `unreadable` answered at first, and then did not finish. With `cut_off`, no modem answers us. */
export type ModemAnswer = ModemReading | 'silent' | 'denied' | 'unreadable' | 'cut_off';

/** A 64-bit counter comes as bytes. Its low half shows an hour's growth as well as the whole. */
const numberIn = ({type, value}: snmp.Varbind) =>
  type === snmp.ObjectType.Counter64 && Buffer.isBuffer(value)
    ? parseInt(value.subarray(-4).toString('hex'), 16)
    : value;

function walkColumn(session: snmp.Session, column: string): Promise<ByInterface> {
  const rows: ByInterface = {};
  let seen = 0;
  function take(varbinds: snmp.Varbind[]) {
    for (const varbind of varbinds) {
      const value = numberIn(varbind);
      if (Number.isFinite(value)) {
        rows[varbind.oid.slice(column.length + 1)] = Number(value);
      }
    }
    seen += varbinds.length;
    return seen >= MAX_CHANNELS;
  }
  return new Promise((resolve, reject) =>
    session.subtree(column, take, error =>
      error && !isDeclined(error) ? reject(error) : resolve(rows),
    ),
  );
}

/** The first of a reading's columns that has something in it. */
async function readColumn(
  session: snmp.Session,
  reading: keyof typeof COLUMNS,
  isOfUse: (value: number) => boolean = () => true,
): Promise<ByInterface> {
  for (const column of COLUMNS[reading]) {
    const rows = await walkColumn(session, column);
    if (Object.values(rows).some(isOfUse)) {
      return rows;
    }
  }
  return {};
}

async function readLevels(session: snmp.Session): Promise<Levels> {
  const inTenths = async (measure: Measure & keyof typeof COLUMNS) => {
    const rows = await readColumn(session, measure, tenths => isPossible(measure, tenths / 10));
    return new Map(Object.entries(rows).map(([row, tenths]) => [row, tenths / 10]));
  };
  const [down, noise, up] = await Promise.all([
    inTenths('downstreamPower'),
    inTenths('signalToNoise'),
    inTenths('upstreamPower'),
  ]);
  return {
    downstream: [...new Set([...down.keys(), ...noise.keys()])].map(row => ({
      powerDbmv: down.get(row),
      snrDb: noise.get(row),
    })),
    upstream: [...up.values()].map(powerDbmv => ({powerDbmv})),
  };
}

async function readCounters(session: snmp.Session, clock: Clock): Promise<Counters> {
  const [uptimeMs, uncorrectables, t3Timeouts, t4Timeouts] = await Promise.all([
    uptimeMsOf(session),
    readColumn(session, 'uncorrectables'),
    readColumn(session, 't3Timeouts'),
    readColumn(session, 't4Timeouts'),
  ]);
  return {readAt: clock(), uptimeMs, uncorrectables, t3Timeouts, t4Timeouts};
}

async function readLine(session: snmp.Session, clock: Clock): Promise<ModemReading> {
  const first = await readCounters(session, clock);
  const [status, levels] = await Promise.all([
    readColumn(session, 'status'),
    readLevels(session),
    sleep(BETWEEN_COUNTS),
  ]);
  return {
    operational: Object.values(status).every(value => value === OPERATIONAL),
    levels,
    counts: [first, await readCounters(session, clock)],
  };
}

/** It only reads, so a lost packet is asked for again. */
export async function readModem(services: Services, address: string): Promise<ModemAnswer> {
  const greeting = await greetModem(services, address, SILENT_AFTER);
  if (typeof greeting === 'string') {
    return greeting === 'silent' && (await isCutOff(services)) ? 'cut_off' : greeting;
  }
  const reading = await withModem(services, address, {tries: 2}, session =>
    Promise.race([
      readLine(session, services.clock),
      sleep(READING_DEADLINE, 'silent' as const, {ref: false}),
    ]),
  );
  return reading === 'silent' ? 'unreadable' : reading;
}
