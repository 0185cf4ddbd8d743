import {MINUTE} from '#common/dates';
import {modemOwner} from '../../testing/equipment';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();

test('ten requests at once are one restart, claimed once, and its result reaches the inbox', async () => {
  const person = await modemOwner(world);
  const replies = await times(10, person.refresh);
  expect(replies.map(reply => reply.status).sort()).toEqual([201, ...Array(9).fill(429)]);
  expect((await times(3, person.claims)).flat()).toMatchObject([{mac: '02:00:00:00:00:AB'}]);
  expect((await person.report('done')).status).toBe(409);
  await person.report('rebooting');
  await stack.restart();
  expect([await person.status(), await person.claims()]).toEqual(['rebooting', []]);
  await times(2, () => person.report('done'));
  expect(await person.modem()).toMatchObject({online: true, lastRefresh: {status: 'done'}});
  expect(await person.notices()).toMatchObject([{title: 'Modem is back online'}]);
});

test('acceptance check 9: refreshed 5 minutes ago is refused with the 10 minutes left', async () => {
  const person = await modemOwner(world);
  await person.refresh();
  await stack.advance(5 * MINUTE);
  const {status, body, headers} = await person.refresh();
  expect([status, Math.ceil(Number(headers.get('retry-after')) / 60)]).toEqual([429, 10]);
  expect(body.detail).toContain('10 minutes');
  await stack.advance(10 * MINUTE);
  expect((await person.refresh()).status).toBe(201);
});

test("an offline device's refresh is queued, and withdrawn at 10 minutes", async () => {
  const person = await modemOwner(world, {online: false});
  await person.refresh();
  await stack.advance(2 * MINUTE);
  expect((await person.modem()).lastRefresh).toMatchObject({status: 'pending', unattended: true});
  await stack.advance(8 * MINUTE);
  expect([await person.status(), await person.claims()]).toEqual(['failed', []]);
  expect((await person.report('rebooting')).body.code).toBe('refresh_withdrawn');
  expect((await person.notices())[0].body).toContain('did not pick up');
});

test('a device that reports back after the failure shows online, and the refresh stays failed', async () => {
  const person = await modemOwner(world);
  await person.refresh();
  await person.report('rebooting');
  await stack.advance(10 * MINUTE);
  await stack.sweep();
  expect(await person.modem()).toMatchObject({online: false, lastRefresh: {failure: 'no_return'}});
  await person.report('done');
  expect(await person.modem()).toMatchObject({online: true, lastRefresh: {status: 'failed'}});
  expect(await person.notices()).toHaveLength(1);
});

test.each([
  ['before', true],
  ['after', false],
])('a refresh claimed %s it is cancelled restarts nothing', async (_, isClaimedFirst) => {
  const person = await modemOwner(world);
  const {id} = (await person.refresh()).body;
  await stack.advance(2 * MINUTE);
  expect(isClaimedFirst ? await person.claims() : [{id}]).toMatchObject([{id}]);
  const replies = await times(2, () => person.delete(`/v1/refreshes/${id}`));
  expect(replies).toMatchObject([{failure: 'cancelled'}, {failure: 'cancelled'}]);
  expect([await person.claims(), await person.notices()]).toEqual([[], []]);
  expect((await person.report('rebooting')).body.code).toBe('refresh_withdrawn');
});

test('a restart that has begun cannot be cancelled', async () => {
  const person = await modemOwner(world);
  const {id} = (await person.refresh()).body;
  await person.report('rebooting');
  expect((await person.send('DELETE', `/v1/refreshes/${id}`)).body.code).toBe('already_restarted');
  expect(await person.status()).toBe('rebooting');
});

test('no management address is taken until the settings allow its range', async () => {
  await expect(modemOwner(world, {managementAddress: '127.0.0.1'})).rejects.toThrow(
    'managementAddress',
  );
});

test('removing a device withdraws its refresh', async () => {
  const person = await modemOwner(world);
  await person.refresh();
  await times(2, () => world.admin.delete(`${person.path}/devices/02-00-00-00-00-AB`));
  expect([await person.modem(), await person.claims()]).toEqual([undefined, []]);
});

test('Home lists the outages under way in the services that the account has', async () => {
  const person = await world.subscriber({services: ['internet']});
  const outage = {
    zip: '90012',
    status: 'repairing',
    description: 'A cut cable.',
    startedAt: '2020-01-01T00:00:00Z',
  };
  await world.admin.put('/outages/a', {...outage, service: 'internet'});
  await world.admin.put('/outages/b', {...outage, service: 'tv'});
  expect((await person.get('/v1/home')).outages).toMatchObject([
    {id: 'a', startedAt: '2019-12-31T16:00:00-08:00'},
  ]);
  await world.admin.put('/outages/a', {...outage, service: 'internet', status: 'resolved'});
  expect((await person.get('/v1/home')).outages).toEqual([]);
});
