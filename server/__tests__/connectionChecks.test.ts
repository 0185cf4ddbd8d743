import {HOUR, MINUTE} from '#common/dates';
import {LINES, modemOwner} from '../../testing/equipment';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();

async function restart(person) {
  await stack.advance(MINUTE);
  await person.refresh();
  await person.report('rebooting');
  await stack.advance(MINUTE);
  await person.report('done');
  await stack.sweep('rechecks');
}

test.each([
  [[-10, 33, 35], 'good', 'none'],
  [[10, 45, 50], 'good', 'none'],
  [[0, 38, 0], 'good', 'none'],
  [[-10.1, 40, 42], 'marginal', 'check_cables'],
  [[15, 30, 54], 'marginal', 'check_cables'],
  [[2, 40, 34.9], 'marginal', 'check_cables'],
  [[15.1, 40, 42], 'poor', 'check_cables'],
  [[-15.1, 40, 42], 'poor', 'check_cables'],
  [[0, 29.9, 42], 'poor', 'check_cables'],
  [[2, 40, 54.1], 'poor', 'check_cables'],
  [[0, 0, 0], 'unknown', 'restart'],
])('down, noise and up of %j is %s', async (line, signal, advice) => {
  const person = await modemOwner(world);
  await person.sendSignal(line);
  expect(await person.check()).toMatchObject({signal, advice, message: expect.any(String)});
});

test('the newest reading wins in any order, and is unknown after an hour', async () => {
  const person = await modemOwner(world);
  await person.sendSignal(LINES.poor, 50 * MINUTE);
  await person.sendSignal(LINES.good, 55 * MINUTE);
  expect((await person.check()).signal).toBe('poor');
  await stack.advance(11 * MINUTE);
  expect(await person.check()).toMatchObject({signal: 'unknown', figures: [], measuredAt: null});
});

test('a reading from the future, or of a device that is gone, is refused', async () => {
  const person = await modemOwner(world);
  await expect(person.sendSignal(LINES.good, -HOUR)).rejects.toThrow('measuredAt');
  await world.admin.delete(`${person.path}/devices/0200000000ab`);
  await expect(person.sendSignal(LINES.good)).rejects.toThrow('could not find that device');
});

test('an outage comes first only in the service that the device is for', async () => {
  const serviceAddress = {line1: '1 Oak St', city: 'Madison', state: 'WI', zip: '53703'};
  const person = await modemOwner(world, {}, {serviceAddress});
  const adviceAfter = async (service: string, status = 'repairing') => {
    await world.admin.put(`/outages/${service}`, {
      zip: '53703',
      service,
      status,
      description: 'A cut cable.',
      startedAt: '2020-01-01T00:00:00Z',
    });
    return (await person.check()).advice;
  };
  await person.sendSignal(LINES.good);
  expect([await adviceAfter('tv'), await adviceAfter('phone')]).toEqual([
    'none',
    'wait_for_outage',
  ]);
  await person.sendSignal(LINES.poor);
  expect([await adviceAfter('internet'), await adviceAfter('internet', 'resolved')]).toEqual([
    'wait_for_outage',
    'check_cables',
  ]);
});

test('an offline device needs its power checked, unless a restart may still come', async () => {
  const person = await modemOwner(world, {online: false});
  expect((await person.check()).advice).toBe('check_power');
  expect((await person.modem()).lastCheck.advice).toBe('check_power');
  await person.refresh();
  expect((await person.modem()).lastCheck).toBeNull();
  expect(await person.check()).toMatchObject({advice: 'none', title: 'A refresh is under way'});
});

test('a poor line leads to the cables, then to an agent, and the next day to the cables again', async () => {
  const person = await modemOwner(world);
  await person.sendSignal(LINES.poor, 10 * MINUTE);
  expect((await person.check()).advice).toBe('check_cables');
  expect(await person.check({cablesChecked: true})).toMatchObject({
    advice: 'contact',
    title: 'We have no newer reading yet',
  });
  await person.sendSignal(LINES.poor);
  expect(await person.check()).toMatchObject({
    advice: 'contact',
    title: 'The signal is still poor',
  });
  await stack.advance(24 * HOUR);
  await person.sendSignal(LINES.poor);
  expect((await person.check()).advice).toBe('check_cables');
});

test('checks are limited, restart nothing, and leave Refresh free', async () => {
  const person = await modemOwner(world);
  const {id} = await person.modem();
  const replies = await times(61, () => person.send('POST', `/v1/devices/${id}/checks`));
  expect(replies.map(reply => reply.status).sort()).toEqual([...Array(60).fill(200), 429]);
  expect(await person.claims()).toEqual([]);
  expect((await person.refresh()).status).toBe(201);
});

test.each([
  ['poor', 'good', true],
  ['marginal', 'good', true],
  ['poor', 'poor', false],
  ['good', 'marginal', false],
  ['good', 'good', null],
])(
  'a restart from %s to %s has helped: %s, which only a reading after it can tell',
  async (before, after, helped) => {
    const person = await modemOwner(world);
    await person.sendSignal(LINES[before]);
    await restart(person);
    expect((await person.modem()).lastRefresh).toMatchObject({rechecking: false, helped: null});
    await person.sendSignal(LINES[after]);
    await stack.sweep('rechecks');
    expect(await person.modem()).toMatchObject({lastRefresh: {helped}, lastCheck: {signal: after}});
  },
);

test('a restart that brings a device online has helped, and a second is not advised', async () => {
  const person = await modemOwner(world, {online: false});
  await restart(person);
  expect(await person.modem()).toMatchObject({
    lastRefresh: {helped: true},
    lastCheck: {advice: 'contact'},
  });
});
