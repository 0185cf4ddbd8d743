import {addDays, DAY, MINUTE} from '#common/dates';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer({live: false});
const PROMISE = /^AutoPay will charge \$120.00 to Visa •••• 4242 on /;

afterEach(() => world.sandbox.put('/control/outage', {kind: 'none'}));

async function enrolled() {
  const person = await world.debtor();
  await person.put('/v1/autopay', {methodId: person.methodId, consent: true});
  await phone.signIn(person);
  await phone.sees(PROMISE);
  return person;
}

test('it is turned on by agreeing to the stored words, and off in one tap', async () => {
  const person = await world.debtor();
  await phone.signIn(person);
  await phone.menu('Billing');
  await phone.tap(/^AutoPay\. Off/);
  await phone.sees(/^The first charge will be \$120.00 on \w+ \d+$/);
  await phone.tap('I agree', 'checkbox');
  await phone.type('Limit (optional)', '100');
  await phone.sees(/because it is over your \$100.00 limit/);
  await phone.sees(/please agree again/);
  await phone.cannotTap('Turn on AutoPay');
  await phone.type('Limit (optional)', '$150');
  await phone.tap('I agree', 'checkbox');
  await phone.tap('Turn on AutoPay');
  await phone.sees(PROMISE);
  expect(await person.get('/v1/autopay')).toMatchObject({
    maxCents: 15000,
    authorization: {wording: expect.stringContaining('over $150.00')},
  });
  await phone.tap('Turn off AutoPay');
  await phone.sees('AutoPay is off');
  expect((await person.get('/v1/autopay')).state).toBe('off');
});

test('the confirm sheet says what AutoPay will do, and cannot pay a bill that it just paid', async () => {
  const person = await enrolled();
  await phone.tap('Pay');
  await phone.tap('Review payment');
  await phone.sees('If you pay now, AutoPay will charge nothing for this bill.');
  await stack.advance(15 * DAY);
  await stack.sweep();
  await phone.tap('Pay $120.00');
  await phone.sees('Your bill is already paid');
  expect(await person.balance()).toBe(0);
});

test('lowering the limit under the coming charge warns before it is saved, and after', async () => {
  await enrolled();
  await phone.tap(PROMISE);
  await phone.tap('Change card or limit');
  await phone.type('Limit (optional)', '100');
  await phone.sees(/^AutoPay would not pay the \$120.00 due .* over your \$100.00 limit$/);
  await phone.tap('I agree', 'checkbox');
  await phone.tap('Save changes');
  await phone.sees('Please pay this bill yourself.');
});

test('someone who is overdue is told to pay, whether or not a charge is planned', async () => {
  const person = await world.subscriber();
  const today = await world.today();
  await person.bill(5000, {periodStart: addDays(today, -70), dueDate: addDays(today, -10)});
  await person.put('/v1/autopay', {methodId: await person.addCard(), consent: true});
  await phone.signIn(person);
  await phone.control(/no charge planned.* Please pay this bill yourself/);
  await person.bill(12000);
  await phone.launch();
  await phone.sees('$50.00 is overdue, so please pay that part now.');
  await phone.lacks(/no need to pay/);
});

test('deleting its card warns, and turns it off', async () => {
  const person = await enrolled();
  await phone.menu('Payment Methods');
  await phone.tap('Delete Visa ending in 4242');
  await phone.sees('This turns AutoPay off');
  await phone.tap('Delete card');
  await phone.control(/^AutoPay\. Off/);
  expect((await person.get('/v1/autopay')).state).toBe('off');
});

async function openForm(person) {
  await phone.signIn(person);
  await phone.menu('Billing');
  await phone.tap(/^AutoPay\. Off/);
}

test('the form promises no charge to a card that expires first', async () => {
  const person = await world.subscriber();
  const today = await world.today();
  const [expYear, expMonth] = addDays(today, 1).split('-').map(Number);
  await person.addCard(undefined, {expYear, expMonth});
  await person.bill(12000, {dueDate: addDays(today, 33)});
  await openForm(person);
  await phone.sees(/^AutoPay would not pay the \$120.00 .* is only good through/);
  await phone.lacks(/first charge will be/);
});

test('with nothing due, the form promises nothing under a limit that the last bill passed', async () => {
  const person = await world.debtor();
  await person.pay(12000, person.methodId);
  await openForm(person);
  await phone.sees('The first charge will be for your next statement');
  await phone.type('Limit (optional)', '100');
  await phone.sees('Your last bill, $120.00, is over this limit');
  await phone.lacks(/first charge will be/);
});

test('Home and Billing say that its charge is under way, and then that it failed', async () => {
  await enrolled();
  await world.chargesWill('pending');
  await stack.advance(15 * DAY);
  await stack.sweep();
  await phone.launch();
  await phone.sees('Your $120.00 AutoPay charge is processing');
  await phone.tap(/^Billing/);
  await phone.sees('This statement');
  await phone.sees('Your $120.00 AutoPay charge is processing');
  await world.settleCharges('failed');
  await stack.advance(MINUTE);
  await stack.sweep();
  await phone.sees(/^Your \$120.00 AutoPay charge on .* did not go through$/);
  await phone.tap(/^Activity/);
  await phone.control(/^AutoPay with Visa.*\$120.00. Failed$/);
});

test('a bill that rose while the form was open is shown before AutoPay turns on', async () => {
  const person = await world.debtor();
  await openForm(person);
  await phone.sees(/^The first charge will be \$120.00/);
  await phone.tap('I agree', 'checkbox');
  await person.bill(15000);
  await phone.tap('Turn on AutoPay');
  await phone.sees(/^The first charge will be \$150.00/);
  await phone.sees(/please agree again/);
  expect((await person.get('/v1/autopay')).state).toBe('off');
});

test('a bill that came late is not asked for while its notice runs', async () => {
  const person = await world.subscriber();
  const today = await world.today();
  await person.put('/v1/autopay', {methodId: await person.addCard(), consent: true});
  await person.bill(12000, {dueDate: addDays(today, 2)});
  await stack.advance(4 * DAY);
  await phone.signIn(person);
  await phone.sees(PROMISE);
  await phone.sees(/^That is after the due date/);
  await phone.lacks(/please pay/i);
});

test('while the processor is down its charge is delayed, and nothing is called a failure', async () => {
  await enrolled();
  await world.sandbox.put('/control/outage', {kind: 'down'});
  await stack.advance(15 * DAY);
  await stack.sweep();
  await phone.launch();
  await phone.sees(/^The AutoPay charge for .* is delayed/);
  await phone.lacks(/did not go through|please pay/i);
});
