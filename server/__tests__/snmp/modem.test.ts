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
  await stack.services.db.write(tx => tx.deleteFrom('refreshes').execute());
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

test('a wrong community gets no answer, and nothing is sent after 10 minutes', async () => {
  const person = await refreshWith({SNMP_COMMUNITY: 'wrong'});
  expect(await person.status()).toBe('pending');
  await stack.advance(10 * MINUTE);
  await configure({SNMP_COMMUNITY: 'write'});
  await probeNow();
  expect([(await person.modem()).lastRefresh.failure, await resetValue()]).toEqual([
    'unreachable',
    2,
  ]);
});

test('a modem that stayed silent for the whole refresh is not left looking online', async () => {
  const person = await refreshWith({SNMP_COMMUNITY: 'wrong'});
  await stack.advance(10 * MINUTE);
  await stack.sweep('overdueRefreshes');
  await stack.sweep('rechecks');
  expect(await person.modem()).toMatchObject({
    lastRefresh: {failure: 'unreachable', helped: null},
    lastCheck: {online: false, advice: 'check_power'},
  });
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
  ['no privacy key', {SNMP_USER: 'operator', SNMP_AUTH_KEY: 'auth-secret'}],
])(
  'v3 with %s fails at once, alerts the operator and does not blame the modem',
  async (_, credentials) => {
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
  },
);

test('a silent modem stays queued, and is restarted when it answers', async () => {
  await stopAgent();
  const silent = await silentAgent(port);
  const person = await refreshWith({SNMP_COMMUNITY: 'write'});
  await silent.close();
  stopAgent = await startSnmpd(port);
  expect(await person.status()).toBe('pending');
  await probeNow();
  expect([await person.status(), await resetValue()]).toEqual(['rebooting', 1]);
});
