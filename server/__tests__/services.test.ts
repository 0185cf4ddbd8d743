import {TEXT_CONSENT} from '#common/contact';
import {HOUR} from '#common/dates';
import {addCenter, bookVisit, offerWifi, reportOutage} from '../../testing/services';
import {meteredSubscriber} from '../../testing/usage';
import {PASSWORD} from '../../testing/world';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const titles = async person => (await person.notices()).map(notice => notice.title);

test('an outage marked resolved twice gives each watcher one notice', async () => {
  const [watcher, other] = await times(2, () => world.subscriber());
  await reportOutage(world, 'cut');
  await times(2, () => watcher.put('/v1/outages/cut/watch'));
  expect((await world.visitor.get('/v1/outages?zip=90012-1234')).items).toMatchObject([
    {id: 'cut'},
  ]);
  for (let count = 0; count < 2; count += 1) {
    await reportOutage(world, 'cut', 'resolved');
    await stack.sweep();
  }
  expect([await titles(watcher), await titles(other)]).toEqual([
    ['Internet service is restored'],
    [],
  ]);
  expect((await world.visitor.get('/v1/outages?zip=90012')).items).toEqual([]);
});

test('a visit is told the day before and when en route, in the time of the address', async () => {
  await stack.setTime('2027-03-11T12:00:00-08:00');
  const person = await world.subscriber();
  const start = Date.parse('2027-03-14T17:00:00Z');
  await bookVisit(world, person, start);
  const [reminder] = (await person.get('/v1/reminders')).items;
  expect(reminder).toMatchObject({
    at: '2027-03-13T09:00:00-08:00',
    body: expect.stringContaining('10:00 AM to 12:00 PM'),
  });
  for (let step = 0; step < 22; step += 1) {
    await stack.advance(3 * HOUR);
    await bookVisit(world, person, start);
    await stack.sweep();
  }
  await times(2, () => bookVisit(world, person, start, 'en_route'));
  expect(await person.notices()).toMatchObject([
    {title: 'Your technician is on the way'},
    {key: reminder.key},
  ]);
  expect((await person.get('/v1/home')).nextAppointment.status).toBe('en_route');
  await bookVisit(world, person, start, 'completed');
  expect((await person.get('/v1/appointments')).items).toEqual([]);
});

test('a far ZIP gets the nearest centers with their distance; an unknown one, a message', async () => {
  await addCenter(world);
  const [{distanceMiles}] = (await world.visitor.get('/v1/payment-centers?zip=10001')).items;
  expect(Math.round(distanceMiles / 50) * 50).toBe(2450);
  await expect(world.visitor.get('/v1/payment-centers?zip=00000')).rejects.toThrow(
    'We do not know that ZIP',
  );
});

test.each(['(415) 555-2671', '+1 415 555 2671'])(
  '%s is enrolled with its consent, which can be withdrawn',
  async number => {
    const person = await world.subscriber();
    await person.put('/v1/text-enrollment', {number, consent: true});
    expect((await person.get('/v1/home')).account).toMatchObject({
      textEnrolled: true,
      textNumber: '4155552671',
    });
    await person.delete('/v1/text-enrollment');
    expect(
      (await world.admin.get('/exports/text-consents')).items.reverse().slice(0, 2),
    ).toMatchObject([
      {status: 'withdrawn'},
      {status: 'given', number: '4155552671', wording: TEXT_CONSENT, createdAt: expect.any(String)},
    ]);
  },
);

test.each([
  ['416 555 2671', true, 'outside the US'],
  ['800 555 2671', true, 'toll-free'],
  ['415 555 2671', false, 'Check the box'],
])('%s with consent %s is refused, with the cause', async (number, consent, cause) => {
  await expect(
    (await world.subscriber()).put('/v1/text-enrollment', {number, consent}),
  ).rejects.toThrow(cause);
});

test('a comment of 1,000 characters with emoji is kept whole, even from a suspended account', async () => {
  const person = await world.subscriber();
  await person.update({status: 'suspended'});
  const feedback = {rating: 4, category: 'app', comment: '😀'.repeat(1000)};
  await person.post('/v1/feedback', feedback);
  expect((await world.admin.get('/exports/feedback')).items.at(-1)).toMatchObject(feedback);
  await expect(
    person.post('/v1/feedback', {...feedback, comment: `${feedback.comment}!`}),
  ).rejects.toThrow('at most 1000');
});

test('an add-on is checked again on ordering, and two taps make one order', async () => {
  const person = await world.subscriber();
  const order = (monthlyCents = 1000) => person.post('/v1/add-ons/wifi/orders', {monthlyCents});
  await offerWifi(world, ['10001']);
  await expect(order()).rejects.toThrow('404');
  await offerWifi(world, ['90012']);
  await expect(order(900)).rejects.toThrow('price_changed');
  const [first, second] = await times(2, () => order());
  expect(second.id).toBe(first.id);
  await times(2, () => world.admin.put(`/add-on-orders/${first.id}`, {status: 'active'}));
  expect(await titles(person)).toEqual(['Managed Wi-Fi is active', 'Managed Wi-Fi is ordered']);
});

test('a toggle silences email but never the inbox; status and plan changes are account updates', async () => {
  const person = await meteredSubscriber(world, []);
  await person.put('/v1/notification-prefs', {
    appointment: true,
    account: true,
    billing: false,
    dueDate: true,
  });
  await person.bill(500);
  await person.cycle(person.cycleStart, {allowanceGb: 0});
  await person.update({status: 'suspended'});
  await person.update({status: 'active'});
  expect((await person.notices()).map(notice => notice.type)).toEqual([
    'account',
    'account',
    'account',
    'billing',
  ]);
  expect((await world.mailTo(person.email)).map(mail => mail.subject).sort()).toEqual([
    'Your account is active again',
    'Your account is suspended',
  ]);
});

test('changing the password needs the old one, and signs out other devices', async () => {
  const person = await world.subscriber();
  const other = await world.visitor.post('/v1/sessions', {email: person.email, password: PASSWORD});
  const change = (currentPassword: string) =>
    person.put('/v1/password', {currentPassword, password: 'a brand new phrase'});
  await expect(change('wrong')).rejects.toThrow('currentPassword');
  await change(PASSWORD);
  await expect(world.visitor.post('/v1/sessions/refresh', other)).rejects.toThrow('401');
  expect((await person.get('/v1/profile')).email).toBe(person.email);
});

test('a completed deletion takes the login, cards and chats, and leaves the bills', async () => {
  const person = await world.debtor();
  await person.pay(2000, person.methodId);
  const {conversationId} = await person.post('/v1/chats');
  await times(2, () => person.post('/v1/deletion-requests'));
  const {items} = await world.admin.get('/exports/deletion-requests');
  const complete = () =>
    world.admin.put(`/deletion-requests/${items[0].id}`, {status: 'completed'});
  await complete();
  await expect(person.get('/v1/home')).rejects.toThrow('401');
  await world.visitor.post('/v1/registrations', person.registration);
  await complete();
  expect([
    items.length,
    await person.cards(),
    await person.notices(),
    await person.balance(),
  ]).toEqual([1, [], [], 10000]);
  expect((await person.post('/v1/chats')).conversationId).not.toBe(conversationId);
});
