import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import snmp from 'net-snmp';
import {MINUTE} from '#common/dates';
import {LINES, modemOwner} from '../../../testing/equipment';
import {
  DOCS_IF as A,
  DOCS_IF3 as B,
  RESET_OID,
  silentAgent,
  startSnmpd,
} from '../../../testing/snmpd';
import {times, withStack} from '../support/stack';

const {stack, world} = withStack();
const dir = mkdtempSync(path.join(tmpdir(), 'modem-'));
const tablesFile = path.join(dir, 'tables.json');
let port: number;
let stopAgent: () => Promise<void>;

const column = (oid: string, rows: object, type = 'integer', step = 0) =>
  Object.fromEntries(
    Object.entries(rows).map(([row, value]) => [`${oid}.${row}`, [type, value, step]]),
  );
const modemHas = (...columns: object[]) =>
  writeFileSync(tablesFile, JSON.stringify(Object.assign({}, ...columns)));

/** The levels and timeouts of a Motorola SB5101E, as recorded by the LibreNMS project. */
const OLD_MODEM = {
  ...column(`${A}.1.1.1.6`, {3: -73}),
  ...column(`${A}.1.4.1.4`, {3: 0}, 'counter'),
  ...column(`${A}.1.4.1.5`, {3: 400}),
  ...column(`${A}.2.2.1.1`, {2: 12}),
  ...column(`${A}.2.2.1.3`, {2: 524}),
  ...column(`${A}.2.2.1.12`, {2: 2759}, 'counter'),
  ...column(`${A}.2.2.1.13`, {2: 24}, 'counter'),
};
const SOUND_OLD_MODEM = {...OLD_MODEM, ...column(`${A}.2.2.1.3`, {2: 450})};

const NEW_MODEM = {
  ...column(`${A}.1.1.1.6`, {3: 16, 48: 0, 49: 96}),
  ...column(`${A}.1.4.1.10`, {3: 14_889_803_357, 48: 7, 49: 0}, 'counter64'),
  ...column(`${A}.2.2.1.3`, {2: 570}),
  ...column(`${B}.1.1.1`, {2: 12}),
  ...column(`${B}.2.1.1`, {4: 405, 80: 420}),
  ...column(`${B}.2.1.2`, {4: 3, 80: 0}, 'counter'),
  ...column(`${B}.24.1.1`, {3: 386, 48: 400, 49: 419}),
};

function ask(oids: string[]) {
  const session = snmp.createSession('127.0.0.1', 'read', {
    port,
    version: snmp.Version2c,
    timeout: 30_000,
  });
  return promisify(session.get.bind(session))(oids).finally(() => session.close());
}

async function powerOn() {
  stopAgent = await startSnmpd(port, tablesFile);
  // The first request starts the programs behind the tables.
  await ask([A, B].map(mib => `${mib.slice(1)}.0`));
}

beforeAll(async () => {
  const probe = await silentAgent();
  await probe.close();
  port = probe.port;
  modemHas();
  await powerOn();
  await stack.restart({
    SNMP_RANGES: '127.0.0.1/32',
    SNMP_PORT: String(port),
    SNMP_USER: 'operator',
    SNMP_AUTH_KEY: 'auth-secret',
    SNMP_PRIV_KEY: 'priv-secret',
  });
});
afterAll(async () => {
  await stopAgent();
  rmSync(dir, {recursive: true});
});

function ownerOf(...columns: object[]) {
  modemHas(...columns);
  return modemOwner(world, {managementAddress: '127.0.0.1'});
}

const figuresOf = check =>
  Object.fromEntries(
    check.figures.map(({measure, lowest, highest}) => [measure, [lowest, highest]]),
  );

test('an old modem is read from DOCS-IF-MIB, and its lifetime of timeouts is not held against it', async () => {
  const check = await (await ownerOf(OLD_MODEM)).check();
  expect(check).toMatchObject({signal: 'marginal', advice: 'check_cables', online: true});
  expect(figuresOf(check)).toEqual({
    downstreamPower: [-7.3, -7.3],
    signalToNoise: [40, 40],
    upstreamPower: [52.4, 52.4],
    uncorrectables: [0, 0],
    timeouts: [0, 0],
  });
});

test('a new modem is read channel by channel, and checks at once set nothing', async () => {
  const person = await ownerOf(NEW_MODEM);
  for (const check of await times(5, () => person.check())) {
    expect(check).toMatchObject({signal: 'good', advice: 'none'});
    expect(figuresOf(check)).toMatchObject({
      downstreamPower: [0, 9.6],
      signalToNoise: [38.6, 41.9],
      upstreamPower: [40.5, 42],
    });
  }
  expect(await ask([RESET_OID])).toMatchObject([{value: 2}]);
});

test('the last of 32 channels makes the line poor', async () => {
  const channels = (value: number) =>
    Object.fromEntries(Array.from({length: 32}, (_, at) => [48 + at, value]));
  const person = await ownerOf(
    NEW_MODEM,
    column(`${A}.1.1.1.6`, channels(20)),
    column(`${B}.24.1.1`, {...channels(400), 79: 299}),
  );
  expect(await person.check()).toMatchObject({signal: 'poor', advice: 'check_cables'});
});

test('unused channels and impossible OFDMA powers are left out', async () => {
  const person = await ownerOf(
    NEW_MODEM,
    column(`${A}.1.1.1.6`, {50: 0, 51: -310}),
    column(`${B}.24.1.1`, {50: 0, 51: 0}),
    column(`${B}.2.1.1`, {81: 0, 160: 1690, 161: -10}),
  );
  const check = await person.check();
  expect([check.signal, figuresOf(check).upstreamPower]).toEqual(['good', [40.5, 42]]);
});

test.each([
  ['wraps after a few', 'counter', 2 ** 32 - 100, 400, 'good', 50],
  ['wraps after many', 'counter', 2 ** 32 - 100, 49_900, 'poor', 5000],
  ['is cleared', 'counter', 3_000_000_000, 5, 'good', 0],
  ['passes 32 bits', 'counter64', 2 ** 32 - 100, 2 ** 32 + 4900, 'marginal', 500],
])('a counter that %s is judged by its growth', async (_, type, before, after, signal, aMinute) => {
  const oid = `${A}.1.4.1.${type === 'counter' ? 4 : 10}`;
  const person = await ownerOf(SOUND_OLD_MODEM, column(oid, {3: before}, type));
  expect((await person.check()).signal).toBe('good');
  await stack.advance(10 * MINUTE);
  modemHas(SOUND_OLD_MODEM, column(oid, {3: after}, type));
  const check = await person.check();
  expect(check.signal).toBe(signal);
  // The checks themselves add some seconds to the ten minutes.
  expect(figuresOf(check).uncorrectables[0]).toBeLessThanOrEqual(aMinute);
  expect(figuresOf(check).uncorrectables[0]).toBeGreaterThanOrEqual(aMinute * 0.9);
});

test('errors that are rising fast show in a first check', async () => {
  const person = await ownerOf(SOUND_OLD_MODEM, column(`${A}.1.4.1.4`, {3: 0}, 'counter', 1000));
  expect((await person.check()).signal).toBe('poor');
});

test('rising timeouts stay poor until the cables are checked, and then count afresh', async () => {
  const person = await ownerOf(NEW_MODEM);
  await person.check();
  modemHas(NEW_MODEM, column(`${B}.2.1.2`, {80: 9}, 'counter'));
  expect([(await person.check()).signal, (await person.check()).signal]).toEqual(['poor', 'poor']);
  expect((await person.check({cablesChecked: true})).signal).toBe('good');
});

test('with columns missing it judges by the rest, then by what the provider sent, or not at all', async () => {
  const person = await ownerOf(column(`${A}.1.1.1.6`, {3: -162, 48: 0}));
  expect(figuresOf(await person.check())).toEqual({downstreamPower: [-16.2, -16.2]});
  modemHas(
    column(`${A}.2.2.1.12`, {2: 5}, 'counter'),
    column(`${A}.1.4.1.5`, {3: 'n/a'}, 'string'),
  );
  expect(await person.check()).toMatchObject({signal: 'unknown', advice: 'restart', online: true});
  await person.sendSignal(LINES.good);
  expect((await person.check()).signal).toBe('good');
});

test('a modem that has not joined the network is advised a restart', async () => {
  const person = await ownerOf(NEW_MODEM, column(`${B}.1.1.1`, {2: 7}));
  expect(await person.check()).toMatchObject({signal: 'good', advice: 'restart'});
});

test('silence says to check the power, and an answer puts an offline modem online', async () => {
  modemHas(NEW_MODEM);
  const person = await modemOwner(world, {managementAddress: '127.0.0.1', online: false});
  await stopAgent();
  const silent = await silentAgent(port);
  const check = await person.check();
  await silent.close();
  await powerOn();
  expect(check).toMatchObject({signal: 'unknown', advice: 'check_power', online: false});
  await person.check();
  expect(await person.modem()).toMatchObject({online: true, lastCheck: {signal: 'good'}});
});

test('over v2c a restart is followed by a check, once the modem has joined the network', async () => {
  await stack.restart({
    SNMP_RANGES: '127.0.0.1/32',
    SNMP_PORT: String(port),
    SNMP_COMMUNITY: 'write',
  });
  const person = await ownerOf(OLD_MODEM);
  await person.check();
  await person.refresh();
  await stack.sweep('modemProbes');
  await stopAgent();
  modemHas(SOUND_OLD_MODEM, column(`${A}.2.2.1.1`, {2: 7}));
  await powerOn();
  await stack.advance(MINUTE);
  await stack.sweep('modemProbes');
  await stack.sweep('rechecks');
  expect((await person.modem()).lastRefresh).toMatchObject({status: 'done', rechecking: true});
  modemHas(SOUND_OLD_MODEM);
  await stack.advance(MINUTE);
  await stack.sweep('rechecks');
  expect(await person.modem()).toMatchObject({
    lastRefresh: {rechecking: false, helped: true},
    lastCheck: {signal: 'good'},
  });
});
