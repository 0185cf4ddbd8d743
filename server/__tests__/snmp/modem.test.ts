import {setTimeout as sleep} from 'node:timers/promises';
import snmp from 'net-snmp';
import {MINUTE} from '#common/dates';
import {modemOwner} from '../../../testing/equipment';
import {RESET_OID, silentAgent, startSnmpd} from '../../../testing/snmpd';
import {withStack} from '../support/stack';

const {stack, world} = withStack();
let port: number;
let stopAgent: () => Promise<void>;

beforeEach(async () => {
  const probe = await silentAgent();
  await probe.close();
  port = probe.port;
  stopAgent = await startSnmpd(port);
});
afterEach(async () => {
  await stopAgent();
  for (const table of ['refreshes', 'devices'] as const) {
    await stack.services.db.write(tx => tx.deleteFrom(table).execute());
  }
});

const configure = (credentials: object) =>
  stack.restart({SNMP_RANGES: '127.0.0.1/32', SNMP_PORT: String(port), ...credentials});

/** Moving the clock would part it from the agent's uptime, so the probe is brought forward. */
async function probeNow() {
  await stack.services.db.write(tx =>
    tx.updateTable('refreshes').set({probeAt: 0}).where('probeAt', 'is not', null).execute(),
  );
  await stack.sweep();
}

async function refreshWith(credentials: object) {
  await configure(credentials);
  const person = await modemOwner(world, {managementAddress: '127.0.0.1'});
  await person.refresh();
  await probeNow();
  return person;
}

function resetValue() {
  const session = snmp.createSession('127.0.0.1', 'read', {port, version: snmp.Version2c});
  return new Promise(resolve =>
    session.get([RESET_OID], (_, varbinds) => resolve(varbinds[0].value)),
  ).finally(() => session.close());
}

test.each([
  ['v2c', {SNMP_COMMUNITY: 'write'}],
  ['v3', {SNMP_USER: 'operator', SNMP_AUTH_KEY: 'auth-secret', SNMP_PRIV_KEY: 'priv-secret'}],
])('over %s the reset is set once, and only a new uptime makes it done', async (_, credentials) => {
  const person = await refreshWith(credentials);
  expect([await resetValue(), await person.claims()]).toEqual([1, []]);
  await sleep(200);
  await probeNow();
  expect(await person.status()).toBe('rebooting');
  await stopAgent();
  await configure(credentials);
  await probeNow();
  expect(await person.status()).toBe('rebooting');
  stopAgent = await startSnmpd(port);
  await probeNow();
  expect([await person.status(), await resetValue()]).toEqual(['done', 2]);
});

async function whileUnplugged<Result>(work: () => Promise<Result>) {
  await stopAgent();
  const silent = await silentAgent(port);
  return work().finally(async () => {
    await silent.close();
    stopAgent = await startSnmpd(port);
  });
}

test('nothing is sent to a modem that first answers after 10 minutes', async () => {
  const person = await whileUnplugged(() => refreshWith({SNMP_COMMUNITY: 'write'}));
  await stack.advance(10 * MINUTE);
  await probeNow();
  expect([(await person.modem()).lastRefresh.failure, await resetValue()]).toEqual([
    'unreachable',
    2,
  ]);
});

test('a modem that stayed silent for the whole refresh is not left looking online', () =>
  whileUnplugged(async () => {
    const person = await refreshWith({SNMP_COMMUNITY: 'write'});
    await stack.advance(10 * MINUTE);
    await stack.sweep('overdueRefreshes');
    await stack.sweep('rechecks');
    expect(await person.modem()).toMatchObject({
      lastRefresh: {failure: 'unreachable', helped: null},
      lastCheck: {online: false, advice: 'check_power'},
    });
  }));

test('silence is held against a modem only while others answer', async () => {
  await configure({SNMP_COMMUNITY: 'write', SNMP_RANGES: '127.0.0.0/29'});
  const silent = [await silentAgent(port, '127.0.0.2'), await silentAgent(port, '127.0.0.3')];
  await modemOwner(world, {managementAddress: '127.0.0.1'});
  await modemOwner(world, {managementAddress: '127.0.0.2'});
  const person = await modemOwner(world, {managementAddress: '127.0.0.3'});
  const alerts = async () => (await world.admin.get('/alerts?kind=snmp_unreachable')).items;
  const alone = [await person.check(), await alerts()];
  const withAll = [await whileUnplugged(() => person.check()), await alerts()];
  await Promise.all(silent.map(agent => agent.close()));
  expect(alone).toMatchObject([{online: false, advice: 'check_power'}, []]);
  expect(withAll).toMatchObject([
    {online: true, advice: 'contact', message: expect.stringContaining('on our side')},
    [{message: expect.stringContaining('127.0.0.3')}],
  ]);
});

test('a modem that refuses the reset fails at once, and stays online', async () => {
  const person = await refreshWith({SNMP_COMMUNITY: 'read'});
  expect(await person.modem()).toMatchObject({online: true, lastRefresh: {failure: 'refused'}});
});

test.each([
  [
    'a wrong key',
    {SNMP_USER: 'operator', SNMP_AUTH_KEY: 'wrong-secret', SNMP_PRIV_KEY: 'priv-secret'},
  ],
  [
    'an unknown user',
    {SNMP_USER: 'nobody', SNMP_AUTH_KEY: 'auth-secret', SNMP_PRIV_KEY: 'priv-secret'},
  ],
  ['a wrong community', {SNMP_COMMUNITY: 'wrong-secret'}],
  [
    'a wrong privacy key',
    {SNMP_USER: 'operator', SNMP_AUTH_KEY: 'auth-secret', SNMP_PRIV_KEY: 'wrong-secret'},
  ],
  ['no privacy key', {SNMP_USER: 'operator', SNMP_AUTH_KEY: 'auth-secret'}],
])('%s fails at once, alerts the operator and does not blame the modem', async (_, credentials) => {
  await stack.services.db.write(tx => tx.deleteFrom('alerts').execute());
  const person = await refreshWith(credentials);
  expect(await person.modem()).toMatchObject({online: true, lastRefresh: {failure: 'our_fault'}});
  expect((await person.notices())[0].body).toContain('on our side');
  expect(await person.check()).toMatchObject({
    online: true,
    signal: 'unknown',
    message: expect.stringContaining('on our side'),
  });
  const {items} = await world.admin.get('/alerts?kind=snmp_denied');
  expect(items).toMatchObject([{message: expect.not.stringContaining('secret')}]);
  expect(await resetValue()).toBe(2);
});

test('a silent modem stays queued, and is restarted when it answers', async () => {
  const person = await whileUnplugged(() => refreshWith({SNMP_COMMUNITY: 'write'}));
  expect(await person.status()).toBe('pending');
  await probeNow();
  expect([await person.status(), await resetValue()]).toEqual(['rebooting', 1]);
});
