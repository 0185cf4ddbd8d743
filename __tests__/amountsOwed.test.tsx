import {screen, waitFor} from '@testing-library/react-native';
import {addDays, DAY, formatDay} from '#common/dates';
import {phone, withServer} from './support/phone';

const {world} = withServer();
const amountReads = (text: string) =>
  waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text));

let clock: jest.SpyInstance | undefined;
afterEach(() => clock?.mockRestore());

async function reopenOffline(daysLater: number) {
  await waitFor(async () => expect(await phone.stored()).toContain('Internet 500'));
  await phone.setOnline(false);
  const realNow = Date.now;
  clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + daysLater * DAY);
  await phone.launch();
}

test('$120 past due and $80 due later each have their date, and Pay offers either or another amount', async () => {
  const person = await world.subscriber();
  const today = await world.today();
  await person.bill(12000, {periodStart: addDays(today, -70), dueDate: addDays(today, -10)});
  await person.bill(8000);
  await person.addCard();
  await phone.signIn(person);
  await phone.sees(`$120.00 overdue since ${formatDay(addDays(today, -10))}`);
  await phone.sees(`$80.00 due ${formatDay(addDays(today, 14))}, in 14 days`);
  await phone.tap(/^Billing/);
  await phone.sees('This statement');
  await phone.sees(/^\$80.00 due/);

  await phone.tap('Pay');
  await phone.sees('$120.00 of $200.00 is past due');
  await amountReads('$200.00');
  await phone.tap('Other', 'radio');
  await amountReads('');
  await phone.tap('Balance', 'radio');
  await phone.type('Amount', '150');
  expect(await phone.control('Other', 'radio')).toBeChecked();
  await phone.tap('Past due', 'radio');
  await phone.tap('Review payment');
  await phone.tap('Pay $120.00');
  await phone.tap('Done');
  await phone.sees(`Due ${formatDay(addDays(today, 14))}, in 14 days`);
  await phone.lacks(/overdue/);
});

test('$4,550 typed for $45.50 is warned of, by how far it is over', async () => {
  const person = await world.subscriber();
  await person.bill(4550);
  await person.addCard();
  await phone.signIn(person);
  await phone.tap('Pay');
  await phone.type('Amount', '4550');
  await phone.tap('Review payment');
  await phone.sees('This is $4,504.50 more than your $45.50 balance');
});

test.each([
  [5, /^Due \w+ \d+, in 9 days$/, 'Open'],
  [16, /^\$120.00 overdue since/, 'Overdue'],
])('opened offline %i days later, the due date counts from today', async (days, words, status) => {
  await phone.signIn(await world.debtor());
  await reopenOffline(days);
  await phone.sees(words);
  await phone.tap(/^Billing/);
  await phone.sees(status);
});

test('opened offline after AutoPay was to charge, it neither promises the charge nor asks for the money', async () => {
  const person = await world.debtor();
  await person.put('/v1/autopay', {methodId: person.methodId, consent: true});
  await phone.signIn(person);
  await reopenOffline(16);
  await phone.sees(/^AutoPay was set to charge \$120.00 on/);
  await phone.lacks(/please pay/i);
});
