import {HOUR, MINUTE} from '#common/dates';
import {collectAcrossOutage} from '../../bench/faults/autopayOutage';
import {takeDump} from '../../testing/dump';
import {importer} from '../../testing/imports';
import {autopayTools, MARCH, MARCH_FIRST, MORNING} from './support/autopay';
import {paymentTools} from './support/payments';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const {enrolled, sweepAt} = autopayTools(stack, world);
const {later, setOutage} = paymentTools(stack, world);

const setLoads = (changes: object) =>
  stack.services.db.write(tx => tx.updateTable('nightly_load').set(changes).execute());

beforeEach(() => stack.setTime(MARCH_FIRST));
afterEach(() => setLoads({succeededAt: null, succeededBeforeAt: null, restoredAt: null}));

test.each(['down', 'wrong_key'] as const)(
  '100 charges that fall due while the processor is "%s" are each collected once',
  async outage => {
    const result = await collectAcrossOutage({
      database: globalThis.TEST_DATABASE,
      accounts: 100,
      outage,
    });
    expect(result).toMatchObject({charged: 100, paidUp: 100, toldOfFailure: 0, alerts: 1});
    expect(result.heldUp).toBeGreaterThan(0);
  },
  120_000,
);

test.each([
  ['an outage', () => setOutage('down')],
  ['a lost request', () => world.chargesWill('lost_request')],
  ['a missing connector', () => world.chargesWill('no_connector')],
  ["a connector's wrong key", () => world.chargesWill('connector_key')],
])('it waits out %s, and then takes what is still owed', async (_, begin) => {
  const person = await enrolled();
  await begin();
  await sweepAt(MORNING);
  await later(HOUR);
  await world.admin.put(`${person.path}/outside-payments/A`, {
    amountCents: 5000,
    paidOn: '2027-03-15',
  });
  expect(await person.get('/v1/home')).toMatchObject({
    failedPayment: null,
    autopay: {message: expect.stringMatching(/delayed.*\$70.00/)},
  });
  await Promise.all([setOutage('none'), world.chargesWill('by_card')]);
  await later(HOUR);
  expect(await person.taken()).toEqual([7000]);
  expect((await person.get('/v1/payments')).items).toHaveLength(1);
  expect(await person.told()).not.toContain('did not');
});

test('Home says that a charge is under way, for just as long as it is', async () => {
  const person = await enrolled();
  await world.chargesWill('pending');
  await sweepAt(MORNING);
  expect(await person.get('/v1/home')).toMatchObject({
    pendingPayment: {origin: 'autopay'},
    autopay: {next: null, message: 'An AutoPay charge of $120.00 is under way.'},
  });
  await world.settleCharges('failed');
  await later(MINUTE);
  expect(await person.get('/v1/home')).toMatchObject({
    pendingPayment: null,
    failedPayment: {origin: 'autopay'},
    autopay: {message: expect.stringContaining('no charge planned')},
  });
});

test("it does not try again after a connector's timeout, which may have charged", async () => {
  const person = await enrolled();
  await world.chargesWill('connector_timeout');
  await sweepAt(MORNING);
  await world.chargesWill('by_card');
  await later(HOUR);
  await later(HOUR);
  expect([await person.attempts(), await person.told()]).toEqual([
    1,
    expect.not.stringContaining('please pay'),
  ]);
});

describe("where loads come nightly and last night's is missing", () => {
  async function waiting() {
    const person = await enrolled();
    await setLoads({
      succeededBeforeAt: Date.parse('2027-03-13T10:00Z'),
      succeededAt: Date.parse('2027-03-14T10:00Z'),
    });
    await sweepAt(MORNING);
    await sweepAt('2027-03-15T17:50:00-07:00');
    expect(await person.taken()).toEqual([]);
    return person;
  }

  test('it charges once the load is in', async () => {
    const person = await waiting();
    await setLoads({succeededAt: await stack.now()});
    await later(MINUTE);
    expect(await person.taken()).toEqual([12000]);
  });

  test('or at 6 PM', async () => {
    const person = await waiting();
    await sweepAt('2027-03-15T18:00:00-07:00');
    expect(await person.taken()).toEqual([12000]);
  });
});

describe('after a restore', () => {
  async function restoring(work: () => Promise<void>) {
    const putBack = await takeDump(stack.services.db);
    await work();
    await putBack(stack.services.db);
    await stack.restart();
    await later(MINUTE);
    await later(MINUTE);
  }

  test('in the evening, it still waits for the nights that were lost', async () => {
    const [person, neighbor] = [await enrolled(), await enrolled()];
    await setLoads({
      succeededBeforeAt: Date.parse('2027-03-13T10:00Z'),
      succeededAt: Date.parse('2027-03-14T10:00Z'),
    });
    await restoring(async () => {
      await stack.setTime(MORNING);
      await world.admin.put(`${person.path}/outside-payments/A`, {
        amountCents: 12000,
        paidOn: '2027-03-14',
      });
      await sweepAt('2027-03-15T20:00:00-07:00');
    });
    expect([await person.taken(), await neighbor.taken()]).toEqual([[], [12000]]);
  });

  test('a charge is not taken for that of an earlier day which was skipped', async () => {
    const person = await enrolled({maxCents: 10000});
    await person.bill(9000, {periodStart: '2027-03-01', dueDate: '2027-03-18'});
    await restoring(async () => {
      await sweepAt(MORNING);
      await sweepAt('2027-03-18T16:00:00Z');
    });
    expect(await person.taken()).toEqual([9000]);
  });
});

test('it leaves out what the billing system does not count as owed', async () => {
  const person = await world.subscriber();
  await person.bill(5000, {
    periodStart: '2027-01-01',
    dueDate: '2027-02-15',
    issuedOn: '2027-02-01',
  });
  await person.put('/v1/autopay', {methodId: await person.addCard(), consent: true});
  await person.bill(12000, {...MARCH, issuedOn: '2027-03-01', amountDueCents: 12000});
  await sweepAt(MORNING);
  expect(await person.balance()).toBe(5000);
});

test('it waits while a payment that may have paid the bill is held', async () => {
  const person = await enrolled();
  await person.pay(5000, person.methodId);
  const load = (channel: string) =>
    importer(stack).load(
      'payments',
      `account_number,reference,paid_on,amount,channel\n${person.accountNumber},A,2027-03-01,50,${channel}`,
    );
  await load('');
  await sweepAt(MORNING);
  expect(await person.taken()).toEqual([]);
  await load('mail');
  await later(MINUTE);
  expect(await person.taken()).toEqual([2000]);
});

test('it waits while a held bill says that the last one is paid', async () => {
  const person = await enrolled();
  const fee = {description: 'Technician visit', amountCents: 6000, postedOn: '2027-03-01'};
  await world.admin.put(`${person.path}/adjustments/A`, fee);
  await stack.setTime('2027-03-14T18:00:00Z');
  await importer(stack).load(
    'statements',
    `account_number,issued_on,period_start,period_end,due_date,total,amount_due,label,amount\n${person.accountNumber},2027-03-14,2027-03-10,2027-04-09,2027-04-05,60.00,60.00,Other,60.00\n`,
  );
  await sweepAt(MORNING);
  expect([await person.taken(), await person.balance()]).toEqual([[], 18000]);
});
