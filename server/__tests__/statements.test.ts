import {addDays, HOUR} from '#common/dates';
import {withStack} from './support/stack';

const {stack, world} = withStack();

const november = {periodStart: '2026-11-01', periodEnd: '2026-11-30', dueDate: '2026-12-20'};
const december = {periodStart: '2026-12-01', periodEnd: '2026-12-31', dueDate: '2027-01-20'};

beforeEach(() => stack.setTime('2027-01-06T12:00:00-08:00'));

async function household(...bills: [number, object][]) {
  const person = await world.subscriber();
  for (const [cents, dates] of bills) {
    await person.bill(cents, dates);
  }
  const methodId = await person.addCard();
  return {
    ...person,
    pay: (cents: number) => person.pay(cents, methodId),
    record: (path: string, body: object) => world.admin.send('PUT', `${person.path}/${path}`, body),
    standing: async () =>
      (await person.statements()).map(each => [each.status, each.remainingCents]),
    dueDate: async () => (await person.get('/v1/home')).account.dueDate,
  };
}

test('$50 paid on $120 leaves it open with $70', async () => {
  const person = await household([12000, december]);
  await person.pay(5000);
  expect(await person.standing()).toEqual([['open', 7000]]);
});

test('statements of $50 and $70, paid $20 then $130, are both paid with $30 credit', async () => {
  const person = await household([5000, november], [7000, december]);
  await person.pay(2000);
  expect(await person.statements()).toMatchObject([
    {totalCents: 7000, remainingCents: 7000, earlierUnpaidCents: 3000, status: 'open'},
    {remainingCents: 3000, status: 'overdue'},
  ]);
  expect(await person.get('/v1/home')).toMatchObject({
    account: {dueDate: '2026-12-20'},
    billing: {pastDueCents: 3000},
  });
  expect((await person.pay(13000)).appliedTo).toBe(
    'November and December statements; Account credit',
  );
  expect(await person.standing()).toEqual([
    ['paid', 0],
    ['paid', 0],
  ]);
  expect(await person.balance()).toBe(-3000);
});

test('a zero or negative statement is paid, and its credit carries on', async () => {
  const person = await household(
    [0, {periodStart: '2026-10-01'}],
    [-2500, november],
    [7000, december],
  );
  expect(await person.standing()).toEqual([
    ['open', 4500],
    ['paid', 0],
    ['paid', 0],
  ]);
});

test('a statement loaded late is still covered first', async () => {
  const person = await household([7000, december]);
  await person.pay(7000);
  await person.bill(5000, november);
  expect(await person.standing()).toEqual([
    ['open', 5000],
    ['paid', 0],
  ]);
});

test('due March 15 in Los Angeles is open at 06:30Z on the 16th and overdue at 07:00Z', async () => {
  const person = await household([12000, {dueDate: '2027-03-15'}]);
  await stack.setTime('2027-03-16T06:30:00Z');
  expect(await person.statements()).toMatchObject([{status: 'open', dueDate: '2027-03-15'}]);
  await stack.setTime('2027-03-16T07:00:00Z');
  expect(await person.standing()).toEqual([['overdue', 12000]]);
});

test('the list holds the current statement and twelve past ones', async () => {
  const bills = Array.from({length: 15}, (_, n) => [
    1000 + n,
    {periodStart: addDays('2025-01-01', 30 * n)},
  ]);
  const statements = await (await household(...(bills as any))).statements();
  expect(statements.map(each => each.totalCents)).toEqual(
    Array.from({length: 13}, (_, n) => 1014 - n),
  );
  expect(statements[12].changes).toMatchObject([{deltaCents: 1}]);
});

test('a statement says what changed and which promotion ends within 60 days', async () => {
  const phone = {label: 'Home Phone', amountCents: 1000, afterPromotionCents: 1500};
  const person = await household([
    0,
    {...november, lineItems: [phone, {label: 'Welcome discount', amountCents: -1500}]},
  ]);
  const {id} = await person.bill(0, {
    ...december,
    taxCents: 101,
    lineItems: [
      {...phone, promotionEnds: '2027-03-07'},
      {label: 'Loyalty discount', amountCents: -200, promotionEnds: '2027-03-08'},
    ],
  });
  expect(await person.get(`/v1/statements/${id}`)).toMatchObject({
    changes: [
      {kind: 'ended', label: 'Welcome discount', deltaCents: 1500},
      {kind: 'new', label: 'Loyalty discount', deltaCents: -200},
      {label: 'Taxes', deltaCents: 101},
    ],
    endingPromotions: [{label: 'Home Phone', endsOn: '2027-03-07', totalAfterCents: 1401}],
  });
});

describe('corrections', () => {
  test('a repeated statement changes nothing', async () => {
    const person = await household([12000, december], [12000, december]);
    expect((await person.get('/v1/activity')).items).toHaveLength(1);
    expect(await person.notices()).toHaveLength(1);
  });

  test('an increase counts toward its own statement, and is due 10 days on', async () => {
    const person = await household([5000, november], [7000, december]);
    await person.pay(12000);
    await person.bill(6000, november);
    expect(await person.standing()).toEqual([
      ['paid', 0],
      ['open', 1000],
    ]);
    expect(await person.dueDate()).toBe('2027-01-16');
    const {items} = await person.get('/v1/activity');
    expect(items.map(entry => [entry.kind, entry.amountCents, entry.balanceCents])).toEqual([
      ['correction', 1000, 1000],
      ['payment', -12000, 0],
      ['statement', 7000, 12000],
      ['statement', 5000, 5000],
    ]);
  });

  test('a decrease lowers its own statement, not the oldest', async () => {
    const person = await household([5000, november], [7000, december], [4000, december]);
    expect(await person.standing()).toEqual([
      ['open', 4000],
      ['overdue', 5000],
    ]);
  });

  test('a moved due date moves the one on Home', async () => {
    const person = await household([7000, december], [7000, {...december, dueDate: '2027-01-28'}]);
    expect(await person.dueDate()).toBe('2027-01-28');
  });
});

describe('money that moved elsewhere', () => {
  const cash = {amountCents: 4000, paidOn: '2027-01-05', channel: 'payment_center'};

  test('an outside payment is safe to repeat, and never calls the processor', async () => {
    const person = await household([12000, december]);
    const charges = await world.charges();
    const replies = await Promise.all(
      [1, 2, 3].map(() => person.record('outside-payments/till-1', cash)),
    );
    expect(replies.map(reply => reply.status)).toEqual([200, 200, 200]);
    expect((await person.record('outside-payments/till-1', {...cash, amountCents: 1})).status).toBe(
      409,
    );
    expect(
      (await person.record('outside-payments/till-2', {...cash, paidOn: '2027-01-07'})).status,
    ).toBe(400);
    expect([await person.balance(), await world.charges()]).toEqual([8000, charges]);
  });

  test('a debit adjustment is due no sooner than 10 days on; a credit covers the oldest', async () => {
    const person = await household([5000, november]);
    await person.record('adjustments/a', {amountCents: -5000, description: 'Outage credit'});
    await person.record('adjustments/b', {
      amountCents: 900,
      description: 'Late fee',
      dueDate: '2027-01-07',
    });
    expect([await person.standing(), await person.dueDate()]).toEqual([
      [['paid', 0]],
      '2027-01-16',
    ]);
  });

  test('a reversal names its payment, cannot exceed it, and reopens the newest first', async () => {
    const person = await household([5000, november], [7000, december]);
    const {confirmationId, id} = await person.pay(13000);
    const reversal = {payment: confirmationId, amountCents: 9000, reason: 'chargeback'};
    await person.record('reversals/r1', reversal);
    expect((await person.record('reversals/r1', reversal)).status).toBe(200);
    expect(await person.standing()).toEqual([
      ['open', 7000],
      ['overdue', 1000],
    ]);
    expect(
      (await person.record('reversals/r2', {...reversal, amountCents: 4001})).body.detail,
    ).toContain('Only $40.00');
    expect((await person.record('reversals/r3', {...reversal, payment: 'nothing'})).status).toBe(
      400,
    );
    expect((await person.get(`/v1/payments/${id}`)).reversedCents).toBe(9000);
  });

  test('activity pages back to the first entry and ends at the number on Home', async () => {
    const person = await household([12000, december]);
    for (let n = 0; n < 60; n += 1) {
      await person.record(`adjustments/${n}`, {amountCents: -100, description: 'Credit'});
    }
    const first = await person.get('/v1/activity');
    const second = await person.get(`/v1/activity?before=${first.next}`);
    expect([first.items.length, second.items.length, second.next]).toEqual([50, 11, null]);
    expect(first.items[0].balanceCents).toBe((await person.get('/v1/home')).account.balanceCents);
  });
});

describe('notices', () => {
  const reminders = async person =>
    (await person.notices()).filter(notice => notice.type === 'due_date').reverse();

  test('due March 16, across the clock change: one reminder on the 13th, one on the 16th, by day', async () => {
    const person = await household([12000, {dueDate: '2027-03-16'}]);
    await person.pay(5000);
    await stack.setTime('2027-03-12T00:00:00-08:00');
    for (let hour = 0; hour < 6 * 24; hour += 1) {
      await stack.advance(HOUR);
      await stack.sweep();
    }
    expect(await reminders(person)).toMatchObject([
      {
        createdAt: expect.stringMatching(/^2027-03-13T09:.*-08:00$/),
        body: expect.stringContaining('$70.00'),
      },
      {
        createdAt: expect.stringMatching(/^2027-03-16T09:.*-07:00$/),
        title: 'Your bill is due today',
      },
    ]);
    const subjects = (await world.mailTo(person.email)).map(mail => mail.subject);
    expect(subjects.filter(subject => subject.includes('is due'))).toHaveLength(2);
  });

  test('a paid statement gets none, and one missed in downtime waits for morning', async () => {
    const paid = await household([12000, december]);
    const unpaid = await household([12000, december]);
    await paid.pay(12000);
    await stack.setTime('2027-01-18T02:00:00-08:00');
    await stack.sweep();
    expect(await reminders(unpaid)).toEqual([]);
    await stack.advance(7 * HOUR);
    await stack.sweep();
    expect(await reminders(unpaid)).toMatchObject([{title: 'Your bill is due in 2 days'}]);
    expect(await reminders(paid)).toEqual([]);
  });

  test('Home counts the unread, and reading clears them', async () => {
    const person = await household([12000, december]);
    await person.pay(500);
    await person.pay(600);
    const unread = async () => (await person.get('/v1/home')).unreadCount;
    const [newest, , oldest] = await person.notices();
    expect([oldest.title, await unread()]).toEqual(['Your December statement is ready', 3]);
    await person.put(`/v1/notifications/${oldest.id}/read`);
    await person.put(`/v1/notifications/${oldest.id}/read`);
    expect(await unread()).toBe(2);
    await person.put('/v1/notifications/read', {through: newest.id});
    expect(await unread()).toBe(0);
  });
});
