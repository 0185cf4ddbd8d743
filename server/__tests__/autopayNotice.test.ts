import {APRIL, autopayTools, DUE, MARCH, MARCH_FIRST, MORNING} from './support/autopay';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const {enrolled, sweepAt} = autopayTools(stack, world);
const morningOf = (day: string) => sweepAt(`2027-${day}T17:00:00Z`);

beforeEach(() => stack.setTime(MARCH_FIRST));

test.each([
  ['ten days ahead', '03-05', '03-14', '03-15'],
  ['nine days ahead', '03-06', '03-15', '03-16'],
  ['after its due date', '03-17', '03-26', '03-27'],
])('a bill that comes %s gets its ten days', async (_, arrival, eve, day) => {
  const person = await enrolled({cents: 0});
  await morningOf(arrival);
  await person.bill(12000, MARCH);
  expect(await person.told()).toContain(`charge $120.00 to Visa •••• 4242 on Mar ${day.slice(3)}.`);
  const listed = async () =>
    (await world.admin.get('/autopay/late')).items.filter(
      each => each.accountNumber === person.accountNumber,
    );
  expect(await listed()).toMatchObject(
    day === '03-15' ? [] : [{dueDate: DUE, chargeDate: `2027-${day}`}],
  );
  await morningOf(eve);
  expect(await person.taken()).toEqual([]);
  await morningOf(day);
  expect([await person.taken(), await listed()]).toEqual([[12000], []]);
});

test.each([
  ['03-29', [12000]],
  ['03-30', []],
])(
  'the grace runs from the tenth day: a server that returns on %s takes %j',
  async (day, taken) => {
    const person = await enrolled({cents: 0});
    await morningOf('03-12');
    await person.bill(12000, MARCH);
    await morningOf(day);
    expect(await person.taken()).toEqual(taken);
  },
);

test.each([
  [12000, '2027-04-15'],
  [12001, '2027-04-22'],
])(
  'an amount seen on the form needs no wait; the next, %i cents, is taken on %s',
  async (cents, date) => {
    await morningOf('03-13');
    const person = await enrolled();
    await sweepAt(MORNING);
    await morningOf('04-12');
    await person.bill(cents, APRIL);
    expect([await person.taken(), await person.next()]).toMatchObject([[12000], {date}]);
  },
);

test('it is not turned on for more than the form showed', async () => {
  const person = await world.debtor();
  const reply = await person.send('PUT', '/v1/autopay', {
    methodId: person.methodId,
    consent: true,
    seenAmountCents: 0,
  });
  expect(reply.body).toMatchObject({
    code: 'first_charge_changed',
    firstCharge: {amountCents: 12000},
  });
  expect((await person.get('/v1/autopay')).state).toBe('off');
});

test('a notice covers any lower amount, however late it changes', async () => {
  const person = await enrolled();
  await morningOf('03-14');
  await person.bill(9000, MARCH);
  await sweepAt(MORNING);
  expect(await person.taken()).toEqual([9000]);
});

test('a due date that moves from the 20th to the 28th and back is charged once, on the 20th', async () => {
  const person = await enrolled({cents: 0});
  for (const [today, day] of [
    ['03-01', 20],
    ['03-12', 28],
    ['03-14', 20],
  ] as const) {
    await morningOf(today);
    await person.bill(12000, {...MARCH, dueDate: `2027-03-${day}`});
    expect(/AutoPay will charge .*/.exec(await person.told())[0]).toContain(`on Mar ${day}.`);
  }
  const taken = [];
  for (const day of ['03-19', '03-20', '03-28']) {
    await morningOf(day);
    taken.push(await person.taken());
  }
  expect(taken).toEqual([[], [12000], [12000]]);
});

test('a due date that moves earlier does not cut the ten days short', async () => {
  const person = await enrolled({cents: 0});
  await person.bill(12000, MARCH);
  await person.bill(12000, {...MARCH, dueDate: '2027-03-05'});
  expect(await person.next()).toMatchObject({date: '2027-03-11'});
});

test('a late bill does not ride on the charge that was announced for another', async () => {
  const person = await enrolled();
  await morningOf('03-12');
  await person.bill(5000, {periodStart: '2027-03-01', dueDate: '2027-03-14'});
  await person.bill(4000, MARCH);
  await sweepAt(MORNING);
  expect(await person.taken()).toEqual([4000]);
  await morningOf('03-22');
  expect(await person.taken()).toEqual([4000, 5000]);
});

test('a bill reopened as misapplied is announced and collected', async () => {
  const person = await enrolled();
  await world.admin.put(`${person.path}/outside-payments/A`, {
    amountCents: 5000,
    paidOn: '2027-03-01',
  });
  await morningOf('03-17');
  await world.admin.put(`${person.path}/reversals/R`, {
    payment: 'A',
    amountCents: 5000,
    reason: 'misapplied',
  });
  expect(await person.told()).toContain('charge $50.00 to Visa •••• 4242 on Mar 27.');
  await morningOf('03-26');
  expect(await person.taken()).toEqual([7000]);
  await morningOf('03-27');
  expect([await person.taken(), await person.balance()]).toEqual([[7000, 5000], 0]);
});

test('no toggle silences the notice', async () => {
  const person = await enrolled({cents: 0});
  const prefs = await person.get('/v1/notification-prefs');
  await person.put(
    '/v1/notification-prefs',
    Object.fromEntries(Object.keys(prefs).map(name => [name, false])),
  );
  await person.bill(12000, MARCH);
  expect(JSON.stringify(await world.mailTo(person.email))).toContain('AutoPay will charge $120.00');
});

test.each([
  [
    'a payment brings it under the limit',
    {maxCents: 10000},
    person => person.pay(2000, person.methodId),
    '03-22',
  ],
  [
    'its card is renewed',
    {expiry: {expMonth: 2, expYear: 2027}},
    person => person.addCard(),
    '03-22',
  ],
  [
    'its limit is lifted on the form',
    {maxCents: 10000},
    ({put, methodId}) => put('/v1/autopay', {methodId, consent: true}),
    '03-15',
  ],
])('a charge that was ruled out is announced afresh when %s', async (_, terms, act, day) => {
  await morningOf('02-28');
  const person = await enrolled(terms);
  await morningOf('03-12');
  await act(person);
  await sweepAt('2027-03-12T18:00:00Z');
  expect(await person.told()).toContain(`to Visa •••• 4242 on Mar ${day.slice(3)}.`);
  await sweepAt(`2027-${day}T15:00:00Z`);
  expect(await person.taken()).toEqual([]);
  await morningOf(day);
  expect(await person.balance()).toBe(0);
});

test("the last charge's amount needs notice again when another charge comes between", async () => {
  const person = await enrolled();
  await sweepAt(MORNING);
  await person.bill(4000, {periodStart: '2027-01-01', dueDate: '2027-04-13'});
  await morningOf('04-12');
  await person.bill(12000, APRIL);
  expect(await person.told()).toContain('charge $120.00 to Visa •••• 4242 on Apr 22.');
});
