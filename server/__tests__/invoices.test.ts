import {bookkeeping, monthly, NOW} from './support/books';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const household = bookkeeping(stack, world);

const VISIT = {amountCents: 5999, description: 'Technician visit', postedOn: '2027-03-12'};
const aprilWith = (line: object) =>
  monthly(4, 0, {
    lineItems: [
      {label: 'Internet 500', amountCents: 12000},
      {amountCents: 5999, ...line},
    ],
  });
const HEADER = 'invoice_number,issued_on,period_start,period_end,due_date,total,label,amount';
const APRIL = '2027-04-01,2027-04-01,2027-04-28,2027-04-20';

describe('an adjustment that a bill repeats', () => {
  test.each([
    ['by label', {label: 'TECHNICIAN VISIT 03/12'}],
    ['by reference', {label: 'Other charges', reference: 'A1'}],
  ])('counts once %s, whichever comes first', async (_, line) => {
    for (const billFirst of [false, true]) {
      const person = await household();
      const steps = [() => person.adjustment('A1', VISIT), () => person.statement(aprilWith(line))];
      for (const step of billFirst ? steps.reverse() : steps) {
        await step();
      }
      expect((await person.billing()).due).toEqual([{date: '2027-04-20', amountCents: 17999}]);
      expect(await person.pdfOf((await person.statements())[0])).toMatch(/Amount due\s+\$179\.99/);
    }
  });

  test('counts once when neither has a date', async () => {
    const person = await household(null);
    await person.adjustment('A1', {...VISIT, postedOn: undefined});
    await person.bill(0, {lineItems: aprilWith({label: 'Technician visit'}).lineItems});
    expect(await person.balance()).toBe(17999);
    await person.adjustment('A2', {...VISIT, postedOn: undefined});
    expect(await person.balance()).toBe(23998);
  });

  test('counts once when only one of the two has a date', async () => {
    const [first, second] = [await household(null), await household(null)];
    const {lineItems} = aprilWith({label: 'Technician visit'});
    await first.adjustment('A1', {...VISIT, postedOn: undefined});
    await first.statement(monthly(4, 0, {lineItems, issuedOn: '2027-04-09'}));
    await second.statement(monthly(3, 0, {lineItems, issuedOn: undefined, dueDate: '2027-04-20'}));
    await second.adjustment('A1', {...VISIT, postedOn: '2027-04-07'});
    expect([await first.balance(), await second.balance()]).toEqual([17999, 17999]);
  });

  test('matches one line at most, and only on the first regular bill after it', async () => {
    const person = await household();
    await person.adjustment('old', {...VISIT, postedOn: '2027-02-12'});
    await person.adjustment('A1', VISIT);
    await person.adjustment('A2', VISIT);
    await person.statement(monthly(3, 10000));
    await person.statement(aprilWith({label: 'Technician visit'}));
    expect(await person.balance()).toBe(10000 + 17999 + 2 * 5999);
  });

  test('counts once when the opening balance has the adjustment', async () => {
    const person = await household({asOf: '2027-03-31', balanceCents: 5999, dueDate: '2027-04-20'});
    expect(await person.adjustment('A1', VISIT)).toMatchObject({code: 'already_counted'});
    await person.statement(aprilWith({label: 'Technician visit'}));
    expect(await person.balance()).toBe(17999);
  });

  test('does not reopen the bill that its credit was spent on', async () => {
    const person = await household();
    await person.statement(monthly(3, 12000));
    await person.adjustment('A1', {...VISIT, amountCents: -750, description: 'Outage credit'});
    await person.payment('P1', {amountCents: 11250, paidOn: '2027-03-18'});
    await person.statement(aprilWith({label: 'Outage credit', amountCents: -750}));
    expect((await person.billing()).due).toEqual([{date: '2027-04-20', amountCents: 12000}]);
  });

  test('follows the bill to its re-issue, and stands alone again if that is voided', async () => {
    const person = await household();
    const bill = aprilWith({label: 'Technician visit'});
    await person.adjustment('A1', VISIT);
    await person.statement({...bill, invoiceNumber: '1'});
    await person.statement({
      ...bill,
      invoiceNumber: '2',
      replaces: '1',
      issuedOn: '2027-04-05',
      taxCents: 100,
    });
    expect(await person.balance()).toBe(18099);
    await person.voidInvoice('2');
    expect(await person.balance()).toBe(5999);
  });

  test('is doubtful by amount alone, until the line has a reference', async () => {
    const person = await household();
    await person.adjustment('A1', VISIT);
    expect(await person.statement(aprilWith({label: 'Sports pack'}))).toMatchObject({
      http: 409,
      code: 'doubtful_adjustment',
      other: 'A1',
      field: 'reference',
    });
    expect(await person.balance()).toBe(5999);
    await person.statement(aprilWith({label: 'Sports pack', reference: 'none'}));
    expect(await person.statement(aprilWith({label: 'Sports pack'}))).toMatchObject({http: 200});
    expect(await person.balance()).toBe(23998);
  });

  test('is doubtful when it comes late and takes the line of an equal one', async () => {
    const person = await household();
    await person.adjustment('A2', VISIT);
    const lineItems = ['Technician visit', 'Other'].map(label => ({label, amountCents: 5999}));
    await person.statement(monthly(4, 0, {lineItems}));
    const earlier = {...VISIT, postedOn: '2027-03-10'};
    expect(await person.adjustment('A1', earlier)).toMatchObject({code: 'doubtful_adjustment'});
    expect(await person.balance()).toBe(11998);
  });

  test('is held in a file while the rest loads, and is let go when the bill settles it', async () => {
    const person = await household();
    await person.statement(aprilWith({label: 'Service call'}));
    const load = () =>
      person.file('adjustments', 'reference,posted_on,amount,description', [
        'A1,3/12/2027,59.99,Technician visit',
        'A2,4/2/2027,-5.00,Outage credit',
      ]);
    await load();
    await load();
    expect(await person.balance()).toBe(17499);
    expect(await person.held()).toMatchObject([{kind: 'adjustment', record: {reference: 'A1'}}]);
    expect(await person.alerts()).toMatchObject([{kind: 'held_record'}]);
    await person.statement(aprilWith({label: 'Service call', reference: 'A1'}));
    expect(await person.held()).toEqual([]);
    expect(await person.balance()).toBe(17499);
  });
});

describe('invoices', () => {
  const reissue = monthly(4, 10800, {
    periodStart: '2027-04-04',
    periodEnd: '2027-05-01',
    issuedOn: '2027-04-06',
  });

  test('a re-issue stands in for its original, which stays readable', async () => {
    const person = await household();
    const original = await person.statement(monthly(4, 12000, {invoiceNumber: 'INV-1'}));
    await person.statement({...reissue, invoiceNumber: 'INV-2', replaces: 'INV-1'});
    await person.statement(monthly(4, 12000, {invoiceNumber: 'INV-1'}));
    expect(await person.balance()).toBe(10800);
    expect(await person.statements()).toMatchObject([
      {invoiceNumber: 'INV-2', issuedOn: '2027-04-06', status: 'open'},
    ]);
    expect(await person.get(`/v1/statements/${original.id}`)).toMatchObject({
      withdrawn: 'replaced',
      remainingCents: 0,
    });
    expect((await person.notices())[0].body).toContain('replaces the one for $120.00');
  });

  test.each(['132', '312'])(
    'a second re-issue waits for the first, in the order %s',
    async order => {
      const person = await household();
      const rows = {
        1: '120.00,Internet,120.00,',
        2: '110.00,Internet,110.00,1',
        3: '90.00,Internet,90.00,2',
      };
      const load = (number: string) =>
        person.file('statements', `${HEADER},replaces`, [`${number},${APRIL},${rows[number]}`]);
      await load(order[0]);
      await load(order[1]);
      expect(await person.held()).toMatchObject([{code: 'missing_original'}]);
      expect(await person.statements()).toHaveLength(1);
      await load(order[2]);
      expect([await person.balance(), await person.held()]).toEqual([9000, []]);
    },
  );

  test('an overlap with nothing to tell the two apart is refused; a shared last day is none', async () => {
    const person = await household();
    await person.statement(monthly(4, 12000));
    expect(await person.statement(reissue)).toMatchObject({
      http: 409,
      code: 'overlapping_statement',
      other: '2027-04-01',
      field: 'invoiceNumber',
    });
    expect(await person.statement(monthly(4, 5000, {invoiceNumber: '9'}))).toMatchObject({
      http: 409,
    });
    await person.statement(monthly(3, 100, {periodEnd: '2027-04-01'}));
    expect(await person.balance()).toBe(12100);
  });

  test('two for one period both count, and Home compares the main one', async () => {
    const person = await household();
    await person.statement(monthly(3, 11000, {invoiceNumber: '0'}));
    await person.file('statements', HEADER, [
      `2,${APRIL},50.00,Installation,50.00`,
      `1,${APRIL},120.00,Internet 500,120.00`,
    ]);
    expect(await person.balance()).toBe(28000);
    expect(await person.billing()).toMatchObject({
      latest: {totalCents: 12000},
      previous: {totalCents: 11000},
    });
    expect(
      (await person.statements()).map(each => [each.invoiceNumber, each.previous?.totalCents]),
    ).toEqual([
      ['1', 11000],
      ['2', undefined],
      ['0', undefined],
    ]);
  });

  test('a re-issue for a few days fewer stays the main one', async () => {
    const person = await household();
    await person.statement(monthly(4, 12000, {invoiceNumber: '1'}));
    await person.statement(monthly(4, 5000, {invoiceNumber: '2'}));
    await person.statement({
      ...reissue,
      periodEnd: '2027-04-28',
      invoiceNumber: '3',
      replaces: '1',
    });
    expect((await person.billing()).latest.totalCents).toBe(10800);
  });

  test('one with no number is not taken for a correction of either of two invoices', async () => {
    const person = await household();
    await person.statement(monthly(4, 12000, {invoiceNumber: '1'}));
    await person.statement({...reissue, periodEnd: '2027-04-04', taxCents: 5, invoiceNumber: '2'});
    expect(await person.statement(reissue)).toMatchObject({code: 'overlapping_statement'});
  });

  test('a held correction outlasts an older copy that comes after it', async () => {
    const person = await household();
    const load = (total: string, at: string) =>
      person.file('statements', `${HEADER},revised_at`, [
        `1,${APRIL},${total},Internet 500,${total},${at}`,
      ]);
    await load('120.00', '4/1/2027 11:00');
    await load('90.00', '');
    await load('125.00', '4/1/2027 9:00');
    expect(await person.held()).toMatchObject([{code: 'doubtful_revision'}]);
  });

  test('a stored statement takes its number when it is sent again, and nothing is posted', async () => {
    const person = await household();
    const {id} = await person.statement(monthly(4, 12000));
    const activity = await person.activity();
    expect(await person.statement(monthly(4, 12000, {invoiceNumber: '77'}))).toMatchObject({
      id,
      invoiceNumber: '77',
    });
    expect(await person.activity()).toEqual(activity);
  });

  test('voiding a paid one leaves a credit, and tells the subscriber once', async () => {
    const person = await household();
    const bill = await person.statement(monthly(4, 12000, {invoiceNumber: '1'}));
    await person.pay(12000, await person.addCard());
    expect([
      await person.voidInvoice('1'),
      await person.voidInvoice('1'),
      await person.voidInvoice('2'),
    ]).toMatchObject([{http: 204}, {http: 204}, {http: 404}]);
    await person.statement(monthly(4, 12000, {invoiceNumber: '1'}));
    expect(await person.balance()).toBe(-12000);
    expect((await person.notices()).filter(notice => /cancelled/.test(notice.title))).toMatchObject(
      [{body: expect.stringContaining('$120.00 credit')}],
    );
    expect(await person.pdfOf(bill)).toContain('Nothing is owed on it');
  });

  test('a void that comes before its invoice waits for it', async () => {
    const person = await household();
    await person.file('statements', `${HEADER},void`, ['1,,,,,,,,yes']);
    await person.file('statements', HEADER, [`1,${APRIL},120.00,Internet 500,120.00`]);
    expect([await person.balance(), await person.held(), await person.notices()]).toEqual([
      0,
      [],
      [],
    ]);
  });

  test('one cannot replace itself, even by way of another', async () => {
    const person = await household();
    await person.statement(monthly(4, 100, {invoiceNumber: '1', replaces: '2'}));
    expect(
      await person.statement(monthly(4, 200, {invoiceNumber: '2', replaces: '1'})),
    ).toMatchObject({http: 400});
    expect(await person.balance()).toBe(100);
  });

  test('an older copy leaves the newer figures, by revisedAt', async () => {
    const person = await household();
    const load = (total: string, at: string) =>
      person.file('statements', `${HEADER},revised_at`, [
        `1,${APRIL},${total},Internet 500,${total},${at}`,
      ]);
    await load('120.00', '');
    await load('108.00', '4/5/2027 9:30 AM');
    await load('115.00', '4/5/2027 8:00 AM');
    await load('120.00', '');
    expect([await person.balance(), await person.held()]).toEqual([10800, []]);
  });

  test('without revisedAt, a return to an earlier total is doubtful', async () => {
    const person = await household();
    await person.statement(monthly(4, 12000));
    await person.statement(monthly(4, 10800));
    expect(await person.statement(monthly(4, 12000))).toMatchObject({
      http: 409,
      field: 'revisedAt',
    });
    expect(await person.balance()).toBe(10800);
    await person.statement(monthly(4, 12000, {revisedAt: '2027-04-10'}));
    expect(await person.balance()).toBe(12000);
  });

  test('new figures with no revisedAt are doubtful when the original had one', async () => {
    const person = await household();
    await person.statement(monthly(4, 9012, {revisedAt: '2027-04-01T11:00:00-07:00'}));
    expect(await person.statement(monthly(4, 7710))).toMatchObject({code: 'doubtful_revision'});
  });

  test('a new due date with no revisedAt is doubtful after a dated revision', async () => {
    const person = await household();
    await person.statement(monthly(4, 12000));
    await person.statement(monthly(4, 10800, {revisedAt: '2027-04-05'}));
    const moved = monthly(4, 10800, {dueDate: '2027-04-27'});
    expect(await person.statement(moved)).toMatchObject({code: 'doubtful_revision'});
    expect(await person.statement({...moved, revisedAt: '2027-04-10'})).toMatchObject({
      dueDate: '2027-04-27',
    });
  });

  test('a re-issue of a bill in the opening balance takes that bill out of it', async () => {
    const person = await household({
      asOf: '2027-04-02',
      balanceCents: 12000,
      dueDate: '2027-04-20',
    });
    await person.statement({...reissue, invoiceNumber: '2', replaces: '1'});
    await person.statement(monthly(4, 12000, {invoiceNumber: '1'}));
    expect((await person.billing()).due).toEqual([{date: '2027-04-20', amountCents: 10800}]);
  });
});

describe('what is past due', () => {
  test('is the same on Home and on each bill for an account that opens owing money', async () => {
    const person = await household({
      asOf: '2027-04-05',
      balanceCents: 25000,
      dueDate: '2027-04-20',
    });
    await person.statement(monthly(4, 10000));
    await person.statement(monthly(3, 12000));
    expect(await person.billing()).toMatchObject({pastDueCents: 15000});
    expect(await person.statements()).toMatchObject([
      {status: 'open', earlierUnpaidCents: 15000},
      {status: 'overdue', remainingCents: 12000},
    ]);
  });

  test('keeps its own date on Home, in the PDF and in a reminder', async () => {
    const person = await household();
    await person.statement(monthly(3, 12000));
    const april = await person.statement(monthly(4, 8000));
    expect((await person.billing()).due).toEqual([
      {date: '2027-03-20', amountCents: 12000},
      {date: '2027-04-20', amountCents: 8000},
    ]);
    expect(await person.pdfOf(april)).toMatch(
      /Past due since Mar 20, 2027\s+\$120\.00\s+Due Apr 20, 2027\s+\$80\.00/,
    );
    await stack.setTime('2027-04-17T10:00:00-07:00');
    await stack.sweep();
    expect((await person.notices())[0].body).toBe(
      '$80.00 of your April statement is due Apr 20, 2027. Another $120.00 is past due since Mar 20, 2027.',
    );
  });

  test('follows a payment that is loaded after the next bill', async () => {
    const person = await household();
    await person.statement(monthly(3, 12000));
    const april = await person.statement(monthly(4, 8000));
    await person.payment('P1', {amountCents: 12000, paidOn: '2027-03-18'});
    expect(await person.pdfOf(april)).toMatch(
      /Payment, Mar 18\s+-\$120\.00\s+New charges\s+\$80\.00\s+Amount due\s+\$80\.00/,
    );
    expect((await person.activity()).map(entry => entry.balanceCents)).toEqual([8000, 0, 12000, 0]);
  });
});

describe("the billing system's own figure", () => {
  const summarized = (paidCents: number) =>
    monthly(4, 0, {
      lineItems: [
        {label: 'Previous balance', amountCents: 12000},
        {label: 'Payment received - thank you', amountCents: -paidCents},
        {label: 'Internet 500', amountCents: 8000},
        {label: 'Total due', amountCents: 20000 - paidCents},
      ],
    });

  test('shows up a missing payment, and clears when that arrives', async () => {
    const person = await household();
    await person.statement(monthly(3, 12000));
    expect(await person.statement(summarized(12000))).toMatchObject({
      totalCents: 8000,
      lineItems: [{label: 'Internet 500'}],
    });
    await person.statement(summarized(12000));
    expect(await person.outOfStep()).toBe(12000);
    expect((await person.billing()).balanceCheck).toEqual({unconfirmedCents: 12000});
    expect(await person.alerts()).toMatchObject([{kind: 'out_of_step'}]);
    await person.payment('P1', {amountCents: 12000, paidOn: '2027-03-18'});
    expect([await person.outOfStep(), (await person.billing()).balanceCheck]).toEqual([0, null]);
  });

  test('clears when the missing payment follows a bill that has no issue date', async () => {
    const person = await household(null);
    await person.statement(monthly(2, 12000));
    await person.statement(
      monthly(3, 8000, {amountDueCents: 8000, issuedOn: undefined, dueDate: '2027-04-30'}),
    );
    expect(await person.outOfStep()).toBe(12000);
    await person.payment('P1', {amountCents: 12000, paidOn: '2027-04-07'});
    expect(await person.outOfStep()).toBe(0);
  });

  test('counts both invoices of one day', async () => {
    const person = await household();
    await person.statement(monthly(4, 12000, {invoiceNumber: '1', amountDueCents: 17000}));
    await person.statement(monthly(4, 5000, {invoiceNumber: '2', amountDueCents: 17000}));
    expect(await person.outOfStep()).toBe(0);
  });

  test.each([
    'Past due balance late charge',
    'Late payment charge applied',
    'Unpaid balance penalty',
    'Prior month balance correction',
  ])('is not read from the line "%s", which is a charge', async label => {
    const person = await household();
    await person.statement(aprilWith({label}));
    expect(await person.balance()).toBe(17999);
  });

  test('is not guessed from a line that may be a payment or an installment', async () => {
    const person = await household();
    const refusal = await person.statement(aprilWith({label: 'Payment 3/24'}));
    expect(JSON.stringify(refusal)).toContain('reads as a payment');
    expect(await person.balance()).toBe(0);
  });

  test('is not met by a later payment of the same amount, but is by a record that has no date', async () => {
    const person = await household();
    await person.statement(monthly(3, 12000, {invoiceNumber: '1'}));
    await person.statement(monthly(4, 8000, {amountDueCents: 8000}));
    await person.pay(12000, await person.addCard());
    expect(await person.outOfStep()).toBe(12000);
    await person.voidInvoice('1');
    expect(await person.outOfStep()).toBe(0);
  });

  test('may lack an app payment that was still on its way there', async () => {
    await stack.setTime('2027-03-31T23:00:00-07:00');
    const person = await household();
    await person.statement(monthly(3, 12000));
    await person.pay(12000, await person.addCard());
    await stack.setTime(NOW);
    await person.statement(summarized(0));
    expect([await person.outOfStep(), await person.balance()]).toEqual([0, 8000]);
  });

  test('is read from a file whose total includes the previous balance', async () => {
    const person = await household();
    await person.file('statements', HEADER, [
      `1,${APRIL},110.00,Balance forward,30.00`,
      `1,${APRIL},110.00,Internet 500,80.00`,
    ]);
    expect([await person.outOfStep(), await person.balance()]).toEqual([-3000, 8000]);
  });
});
