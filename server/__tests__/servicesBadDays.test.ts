import {randomUUID} from 'node:crypto';
import {DAY, HOUR} from '#common/dates';
import {addCenter, bookVisit, offerWifi, reportOutage} from '../../testing/services';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const titles = async person => (await person.notices()).map(notice => notice.title).reverse();
const subjects = async person => (await world.mailTo(person.email)).map(mail => mail.subject);
const exported = (kind: string, after = '0') => world.admin.get(`/exports/${kind}?after=${after}`);
const checkZip = (zip: string) => world.visitor.get(`/v1/outages?zip=${zip}`);

describe('add-ons', () => {
  async function holder() {
    const person = await world.subscriber();
    await offerWifi(world, ['90012']);
    const order = () => person.post('/v1/add-ons/wifi/orders', {});
    const shown = async () => (await person.get('/v1/add-ons')).items;
    const {id} = await order();
    const settle = (status: string) => world.admin.put(`/add-on-orders/${id}`, {status});
    const end = () => person.delete(`/v1/add-on-orders/${id}`);
    const requests = async () =>
      (await exported('add-on-end-requests')).items.filter(each => each.orderId === id);
    const complete = async () =>
      world.admin.put(`/add-on-end-requests/${(await requests())[0].id}`, {status: 'completed'});
    return {person, id, order, shown, settle, end, requests, complete};
  }

  test('an order keeps its price, and still shows once the add-on is withdrawn', async () => {
    const {shown, settle, end} = await holder();
    await offerWifi(world, ['90012'], 1500);
    expect(await shown()).toMatchObject([{monthlyCents: 1500, order: {monthlyCents: 1000}}]);
    await offerWifi(world, [], 1500);
    expect(await shown()).toMatchObject([{name: 'Managed Wi-Fi', order: {monthlyCents: 1000}}]);
    await settle('failed');
    expect(await shown()).toEqual([]);
    await expect(end()).rejects.toThrow('order_failed');
  });

  test("a request to end one is exported once, and the orders' export sees nothing of it", async () => {
    const {person, id, order, shown, settle, end, requests, complete} = await holder();
    await settle('active');
    const {cursor} = await exported('add-on-orders');
    const [asked, repeated] = await times(2, end);
    expect(asked).toMatchObject({status: 'active', endRequestedAt: expect.any(String)});
    expect([repeated, (await shown())[0].order]).toEqual([asked, asked]);
    expect(await requests()).toMatchObject([
      {accountNumber: person.accountNumber, addOnId: 'wifi', status: 'requested'},
    ]);
    await complete();
    await settle('active');
    expect(await shown()).toMatchObject([{order: null}]);
    expect((await exported('add-on-orders', cursor)).items).toEqual([]);

    const again = await order();
    await complete();
    expect(again.id).not.toBe(id);
    expect(await shown()).toMatchObject([{order: again}]);
    expect((await titles(person)).slice(2)).toEqual([
      'You asked to end Managed Wi-Fi',
      'Managed Wi-Fi has ended',
      'Managed Wi-Fi is ordered',
    ]);
  });

  test('an order that was ended before it began cannot be activated late', async () => {
    const {shown, settle, end, complete} = await holder();
    await end();
    await complete();
    await expect(settle('active')).rejects.toThrow('already_settled');
    expect(await shown()).toMatchObject([{order: null}]);
  });
});

describe('appointments', () => {
  const START = Date.parse('2027-03-18T08:00:00-07:00');
  beforeEach(() => stack.setTime('2027-03-15T12:00:00-07:00'));

  test('a visit whose window has passed stays, marked late, and its technician is still announced', async () => {
    const person = await world.subscriber();
    const visits = async () => (await person.get('/v1/appointments')).items;
    const onHome = async () => (await person.get('/v1/home')).nextAppointment;
    expect(await bookVisit(world, person, START)).toMatchObject({late: false});
    await stack.setTime('2027-03-18T16:00:00-07:00');
    const late = {status: 'scheduled', late: true};
    expect([await visits(), await onHome()]).toMatchObject([[late], late]);
    await times(2, () => bookVisit(world, person, START, 'en_route'));
    expect(await subjects(person)).toEqual(['Your technician is on the way']);

    const rebooked = await world.admin.put(`${person.path}/appointments/second`, {
      windowStart: '2027-03-22T08:00:00-07:00',
      windowEnd: '2027-03-22T10:00:00-07:00',
      reason: 'Second try',
      status: 'scheduled',
    });
    expect(await onHome()).toMatchObject({late: true});
    await stack.advance(DAY);
    expect([await onHome(), (await visits()).length]).toEqual([rebooked, 2]);
    await stack.advance(7 * DAY);
    expect(await visits()).toMatchObject([{reason: 'Second try'}]);
  });

  test('each move and cancellation is told once, and the reminder follows', async () => {
    const person = await world.subscriber();
    for (const [start, status, reminders] of [
      [START, 'scheduled', ['2027-03-17']],
      [START + DAY, 'scheduled', ['2027-03-18']],
      [START, 'scheduled', ['2027-03-17']],
      [START, 'cancelled', []],
      [START, 'scheduled', ['2027-03-17']],
    ] as const) {
      await times(2, () => bookVisit(world, person, start, status));
      const {items} = await person.get('/v1/reminders');
      expect(items.map(({at}) => at.slice(0, 10))).toEqual(reminders);
    }
    const told = ['has moved', 'has moved', 'is cancelled', 'is booked again'].map(
      change => `Your technician visit ${change}`,
    );
    expect(await titles(person)).toEqual(told);
    expect((await subjects(person)).sort()).toEqual(told.sort());
  });

  test('old records are not news, and the toggle silences the email', async () => {
    const person = await world.subscriber();
    for (const status of ['scheduled', 'en_route', 'cancelled']) {
      await bookVisit(world, person, START - 30 * DAY, status);
    }
    await person.put('/v1/notification-prefs', {appointment: false});
    await bookVisit(world, person, await stack.now(), 'en_route');
    expect([await titles(person), await subjects(person)]).toEqual([
      ['Your technician is on the way'],
      [],
    ]);
  });
});

describe('outages', () => {
  const RESTORED = ['Internet service is restored'];

  test('one that outlasts its estimate is overdue', async () => {
    const person = await world.subscriber();
    await reportOutage(world, 'slow', 'repairing', {etaAt: new Date(Date.now() + HOUR)});
    for (const overdue of [false, true]) {
      expect((await checkZip('90012')).items).toMatchObject([{overdue}]);
      expect((await person.get('/v1/home')).outages).toMatchObject([{overdue}]);
      await stack.advance(2 * HOUR);
    }
    await reportOutage(world, 'slow', 'resolved');
  });

  test('"restored" is told and emailed only when the last outage of that service ends', async () => {
    const person = await world.subscriber();
    await reportOutage(world, 'tv', 'repairing', {service: 'tv'});
    await times(2, index => reportOutage(world, `cut-${index}`));
    await person.put('/v1/outages/cut-0/watch');
    await reportOutage(world, 'cut-0', 'resolved');
    expect([await subjects(person), await titles(person)]).toEqual([[], []]);
    expect((await person.get('/v1/outage-watches')).items).toMatchObject([{outageId: 'cut-1'}]);
    await reportOutage(world, 'cut-1', 'resolved');
    await stack.sweep();
    expect([await subjects(person), await titles(person)]).toEqual([RESTORED, RESTORED]);
  });

  test('two watched outages that end together are one notice', async () => {
    const person = await world.subscriber();
    await times(2, index => reportOutage(world, `storm-${index}`));
    await times(2, index => person.put(`/v1/outages/storm-${index}/watch`));
    await times(2, index => reportOutage(world, `storm-${index}`, 'resolved'));
    await stack.sweep();
    expect(await titles(person)).toEqual(RESTORED);
  });

  test('a ZIP code is served while it has an account that is not closed', async () => {
    expect(await checkZip('00901')).toEqual({items: [], knownZip: true, served: false});
    const account = await world.account({
      serviceAddress: {line1: '1 Calle Luna', city: 'San Juan', state: 'PR', zip: '00901'},
    });
    expect((await checkZip('00901')).served).toBe(true);
    await account.update({status: 'closed'});
    expect((await checkZip('00901')).served).toBe(false);
  });
});

test('feedback sent again is stored once, as last worded; the key is each account’s own', async () => {
  const [person, other] = await times(2, () => world.subscriber());
  const feedback = {rating: 2, category: 'app', comment: 'Slow', idempotencyKey: randomUUID()};
  await times(5, () => person.post('/v1/feedback', feedback));
  const {items, cursor} = await exported('feedback');
  await person.post('/v1/feedback', feedback);
  expect([items.length, (await exported('feedback', cursor)).items]).toEqual([1, []]);
  await person.post('/v1/feedback', {...feedback, comment: 'Very slow'});
  await other.post('/v1/feedback', feedback);
  expect((await exported('feedback')).items).toMatchObject([
    {id: items[0].id, comment: 'Very slow'},
    {comment: 'Slow'},
  ]);
});

test('the finder knows ZIP code 00901', async () => {
  await addCenter(world);
  const [{distanceMiles}] = (await world.visitor.get('/v1/payment-centers?zip=00901')).items;
  expect(Math.round(distanceMiles / 100) * 100).toBe(3400);
});
