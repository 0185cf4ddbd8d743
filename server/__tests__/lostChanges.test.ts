// What subscribers set up or cancelled after the backup that is restored.
import {readdirSync} from 'node:fs';
import {DAY, MINUTE} from '#common/dates';
import {addBankAccount} from '../../testing/bank';
import {CARDS} from '../../testing/world';
import {autopayTools, MARCH_FIRST, MORNING} from './support/autopay';
import {backUp} from './support/backUp';
import {paymentTools} from './support/payments';
import {schedulingTools} from './support/scheduling';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {sweepAt} = autopayTools(stack, world);
const {later, setOutage, alertsOf, reconcile} = paymentTools(stack, world);
const {planner} = schedulingTools(stack, world);

beforeEach(() => sweepAt(MARCH_FIRST));
afterEach(() => setOutage('none'));

const warningsTo = async ({email}) =>
  (await world.mailTo(email)).filter(mail => mail.subject.startsWith('Please check how'));
const lossesOf = async ({accountNumber}) =>
  (await alertsOf('lost_in_restore')).filter(alert => alert.accountNumber === accountNumber);

test.each([
  ['with a restart', true],
  ['under a server that keeps running', false],
])(
  'a card, AutoPay and a scheduled payment come back %s, as they were agreed',
  async (_, restart) => {
    const person = await planner();
    const restore = await backUp(stack);
    // Too late for a new 10 days' notice.
    await stack.setTime('2027-03-10T18:00:00Z');
    await person.delete(`/v1/payment-methods/${person.methodId}`);
    const methodId = await person.addCard(CARDS.amex);
    await person.schedule({amountCents: 5000, methodId});
    await person.put('/v1/autopay', {methodId, maxCents: 20000, consent: true});
    const plans = () => Promise.all([person.cards(), person.waiting(), person.get('/v1/autopay')]);
    const agreed = await plans();

    await restore({restart});
    await later(DAY);
    expect(await plans()).toEqual(agreed);
    await sweepAt(MORNING);
    expect(await person.paid()).toEqual(['scheduled 5000', 'autopay 7000']);

    const charges = await world.charges();
    await restore({restart});
    await later(MINUTE);
    await later(MINUTE);
    expect([await world.charges(), await person.balance(), await person.waiting()]).toEqual([
      charges,
      0,
      [],
    ]);
    expect([await warningsTo(person), await lossesOf(person)]).toEqual([[], []]);
  },
);

test('`reconcile` brings them back too, also a card that was deleted and entered again', async () => {
  const person = await planner();
  const restore = await backUp(stack);
  await person.delete(`/v1/payment-methods/${person.methodId}`);
  await later(MINUTE);
  const methodId = await person.addCard();
  await person.schedule({methodId});
  await restore();
  await reconcile();
  expect([await person.cards(), await person.waiting()]).toMatchObject([
    [{id: methodId}],
    [{methodId}],
  ]);
});

test('AutoPay that comes back after its first due date says that the bill is left to pay', async () => {
  const person = await planner();
  const restore = await backUp(stack);
  await person.enrol();
  await restore();
  await sweepAt('2027-03-16T18:00:00Z');
  expect((await world.mailTo(person.email)).map(mail => mail.text).join()).toContain(
    'no charge planned for the $120.00 that you owe',
  );
});

test('what was done while the processor was down survives a restore', async () => {
  const people = await times(4, () => planner());
  const [cancelled, turnedOff, turnedOn, unchanged] = people;
  const payment = await cancelled.schedule();
  await Promise.all([turnedOff.enrol(), unchanged.enrol()]);
  const restore = await backUp(stack);
  // The processor hears of this one, and never of its end.
  const shortLived = await cancelled.schedule();
  await setOutage('down');
  await cancelled.cancel(payment);
  await Promise.all([
    cancelled.cancel(shortLived),
    turnedOff.delete('/v1/autopay'),
    turnedOn.enrol(),
  ]);

  await restore();
  await setOutage('none');
  await stack.setTime('2027-03-02T18:00:00Z');
  await later(MINUTE);
  await sweepAt(MORNING);
  expect(await Promise.all(people.map(person => person.paid()))).toEqual([
    [],
    [],
    ['autopay 12000'],
    ['autopay 12000'],
  ]);
  expect(readdirSync(stack.environment.NOTES_DIR)).toEqual([]);
});

test('a cancellation stands, and the operator is told, if it can be noted nowhere', async () => {
  const person = await planner();
  await person.enrol();
  await stack.restart({NOTES_DIR: __filename});
  await setOutage('down');
  await person.delete('/v1/autopay');
  await stack.restart();
  expect((await person.get('/v1/autopay')).state).toBe('off');
  expect(await alertsOf('notes_unsaved')).toHaveLength(1);
});

test('a bank account cannot come back, so the subscriber and the operator are told once what is gone', async () => {
  const person = await planner();
  const restore = await backUp(stack);
  const methodId = await addBankAccount(person);
  await person.schedule({amountCents: 5000, methodId});
  await person.put('/v1/autopay', {methodId, consent: true});
  await restore();
  await later(MINUTE);
  await stack.restart();
  await sweepAt(MORNING);
  const gone = expect.stringMatching(
    /Checking .* 6789, the \$50.00 payment for Mar 15 .*, and AutoPay\./,
  );
  expect([await warningsTo(person), await lossesOf(person), await person.paid()]).toMatchObject([
    [{text: gone}],
    [{message: gone}],
    [],
  ]);
});

test('a payment that was scheduled again in the meantime is not doubled', async () => {
  const person = await planner();
  const restore = await backUp(stack);
  await person.schedule({amountCents: 5000});
  await restore();
  await person.schedule({amountCents: 5000});
  await sweepAt(MORNING);
  await later(MINUTE);
  expect(await person.paid()).toEqual(['scheduled 5000']);
});

test.each([
  ['login', true],
  ['account', false],
])(
  'someone whose %s is lost is emailed once, and their card goes to nobody else',
  async (_, keepsAccount) => {
    const {accountNumber} = keepsAccount ? await world.account() : {accountNumber: '849577700001'};
    const restore = await backUp(stack);
    const person = await world.subscriber({accountNumber});
    await person.put('/v1/autopay', {methodId: await person.addCard(), consent: true});
    await restore();
    await later(MINUTE);
    await stack.restart();
    expect([await warningsTo(person), await lossesOf(person)]).toMatchObject([
      [{text: expect.stringContaining('register again')}],
      [{message: expect.stringContaining('AutoPay')}],
    ]);
    expect(await (await world.subscriber({accountNumber})).cards()).toEqual([]);
  },
);

test("a removed login leaves no address or card in the processor's notes", async () => {
  const person = await planner();
  await world.admin.delete(`${person.path}/login`);
  await later(MINUTE);
  const {page} = await stack.services.processor.listNotes(0);
  const notes = JSON.stringify(page.find(each => each.accountId === person.id));
  expect(notes).not.toMatch(/@|Visa/);
});

test('notes past the first page of customers are taken in', async () => {
  await times(120, at => stack.services.processor.writeNotes(`other_${at}`, {plan: 'gold'}));
  const person = await planner();
  const restore = await backUp(stack);
  await person.enrol();
  await restore();
  await later(MINUTE);
  expect((await person.get('/v1/autopay')).state).toBe('on');
});
