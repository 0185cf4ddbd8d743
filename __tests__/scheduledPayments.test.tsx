import {randomUUID} from 'node:crypto';
import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer({live: false});
const SCHEDULED = '/v1/scheduled-payments';

// Compiling the calendar for the first time can outlast a test's wait for it.
beforeAll(() => import('../src/screens/billing/scheduled/PaymentCalendar'), 600_000);
beforeEach(() => stack.setTime('2027-03-01T18:00:00Z'));

/** Owes $120.00 on March 15, and has scheduled $40.00 for each of these days. */
async function signedIn(...dates: string[]) {
  const person = await world.debtor();
  for (const date of dates) {
    const {methodId} = person;
    await person.post(SCHEDULED, {amountCents: 4000, methodId, date, idempotencyKey: randomUUID()});
  }
  await phone.signIn(person);
  return {...person, waiting: async () => (await person.get(SCHEDULED)).items};
}

async function chooseMarch12() {
  await phone.tap('Pay');
  await phone.tap('Later', 'radio');
  await phone.tap('Friday, March 12', 'radio');
  await phone.tap('Choose Mar 12');
}

test('a day is chosen from the calendar, shown on Home, and cancelled', async () => {
  const person = await signedIn();
  await phone.tap('Pay');
  await phone.tap('Later', 'radio');
  expect(await phone.control('Monday, March 1', 'radio')).toBeDisabled();
  await phone.tap('Next month');
  expect(await phone.control('Friday, April 16', 'radio')).toBeDisabled();
  await phone.cannotTap('Next month');
  await phone.tap('Thursday, April 15', 'radio');
  await phone.sees('Apr 15 is after your Mar 15 due date');
  await phone.tap('Previous month');
  await phone.tap('Monday, March 15, due date', 'radio');
  await phone.lacks(/is after your/);
  await phone.tap('Choose Mar 15');
  await phone.tap('Review payment');
  await phone.tap('Schedule $120.00');
  await phone.sees('Nothing is charged until Mar 15.');
  expect(await person.waiting()).toMatchObject([{date: '2027-03-15', amountCents: 12000}]);
  await phone.tap('Done');
  await phone.tap('Scheduled: $120.00 on Mar 15');
  await phone.tap(/^Cancel payment/);
  await phone.sees('We will not take $120.00 on Mar 15.');
  expect([await person.waiting(), await person.balance()]).toEqual([[], 12000]);
});

test('trying again after a lost reply schedules it once', async () => {
  const person = await signedIn();
  await chooseMarch12();
  await phone.tap('Review payment');
  network.on(/POST \/v1\/scheduled/, pass => pass().then(dropped));
  await phone.tap('Schedule $120.00');
  await phone.sees('We could not tell whether it was scheduled');
  network.mend();
  await phone.tap('Schedule $120.00');
  await phone.sees('Payment scheduled');
  expect(await person.waiting()).toHaveLength(1);
});

test('Home warns of one that is late, and Pay refuses a fourth but still pays today', async () => {
  const person = await signedIn('2027-03-19', '2027-03-05', '2027-03-10');
  await phone.sees('Scheduled: $40.00 on Mar 5, $40.00 on Mar 10 and $40.00 on Mar 19');
  await phone.sees('Mar 19 is after your Mar 15 due date.');
  await chooseMarch12();
  await phone.sees(/up to 3 payments scheduled/);
  await phone.cannotTap('Review payment');
  await phone.tap('Today', 'radio');
  await phone.tap('Review payment');
  await phone.sees(/^Paying now does not cancel that/);
  await phone.tap('Pay $120.00');
  await phone.sees('Payment received');
  expect(await person.balance()).toBe(0);
});

test('a stale phone is told that it is too late to cancel', async () => {
  await signedIn('2027-03-02');
  await phone.tap(/^Scheduled: .* That leaves \$80.00/);
  await phone.control(/^Cancel payment/);
  await phone.settle();
  await stack.setTime('2027-03-02T18:00:00Z');
  await stack.sweep();
  await phone.tap(/^Cancel payment/);
  await phone.sees(/has already been sent/);
  await phone.sees('Nothing is scheduled');
  await phone.lacks('Payment cancelled');
});

test('deleting its card warns first', async () => {
  await signedIn('2027-03-05');
  await phone.menu('Payment Methods');
  await phone.tap(/^Delete Visa/);
  await phone.sees('This cancels 1 scheduled payment');
  await phone.tap('Delete card');
  await phone.menu('Home');
  await phone.lacks(/^Scheduled: /);
});
