import {screen, waitFor} from '@testing-library/react-native';
import Share from 'react-native-share';
import {CARDS} from '../testing/world';
import {files} from './support/native/blobUtil';
import {phone, withServer} from './support/phone';

const {world} = withServer();

async function fillCardForm(number: string, expiry = {}) {
  const {uri} = (await screen.findByLabelText('Secure card form')).props.source;
  await world.fillCardForm(uri.split('/').at(-1), number, expiry);
}

async function payFromHome(amount = '$120.00') {
  await phone.tap('Pay');
  await phone.tap('Review payment');
  await phone.tap(`Pay ${amount}`);
}

test('acceptance check 2: a first card appears as the default, with its brand and last 4', async () => {
  await phone.signIn(await world.subscriber());
  await phone.menu('Payment Methods');
  await phone.sees('No saved cards');
  await phone.tap('Add a card');
  await fillCardForm(CARDS.mastercard);
  await phone.sees('Mastercard •••• 4444');
  await phone.sees('Default, expires 08/49');
});

test('acceptance check 3: with three cards, Add is disabled and the limit shows', async () => {
  const person = await world.debtor();
  await person.addCard(CARDS.mastercard);
  await person.addCard(CARDS.amex);
  await phone.signIn(person);
  await phone.menu('Payment Methods');
  await phone.sees(/You can keep up to 3 cards/);
  await phone.cannotTap('Add a card');

  await phone.tap('Make default: Mastercard ending in 4444');
  await phone.control('Make default: Visa ending in 4242');
  await phone.tap('Delete Visa ending in 4242');
  await phone.tap('Delete card');
  await phone.sees('2 of 3 cards saved');
  expect(await person.cards()).toMatchObject([{last4: '4444', isDefault: true}, {last4: '0005'}]);
});

test('acceptance check 4: three taps pay $120.00, for a receipt and a $0.00 balance', async () => {
  const person = await world.debtor();
  await phone.signIn(person);
  await payFromHome();
  await phone.sees('Payment received');
  const [{confirmationId}] = (await person.get('/v1/payments')).items;
  await phone.sees(confirmationId);
  await phone.tap('Done');
  await phone.sees('Nothing is due');
  await phone.sees('$0.00');
});

test('acceptance check 5: a decline shows its reason and leaves the balance; another card pays', async () => {
  const person = await world.debtor(CARDS.declined);
  await person.addCard(CARDS.mastercard);
  await phone.signIn(person);
  await payFromHome();
  await phone.sees('Your card was declined.');
  expect(await person.balance()).toBe(12000);

  await phone.tap(/^Mastercard/, 'radio');
  await phone.tap('Review payment');
  await phone.tap('Pay $120.00');
  await phone.sees('Payment received');
  const {items} = await person.get('/v1/payments');
  expect(new Set(items.map(payment => payment.idempotencyKey)).size).toBe(2);
});

test('a new card can pay a typed amount once without being saved', async () => {
  const person = await world.debtor();
  await phone.signIn(person);
  await phone.tap('Pay');
  await phone.type('Amount', '12,34');
  await phone.tap('Review payment');
  await phone.sees(/period before the cents/);
  await phone.type('Amount', '$150');
  await phone.tap('Use a new card');
  await phone.tap('Save this card for next time', 'checkbox');
  await phone.tap('Enter card');
  await fillCardForm(CARDS.discover);
  await phone.sees('For this payment only');
  await phone.tap('Review payment');
  await phone.tap('Pay $150.00');
  await phone.sees('Payment received');
  await phone.sees('Discover •••• 1117');
  await phone.sees('$30.00 credit');
  expect(await person.cards()).toHaveLength(1);
});

test('the amount starts within the limits, or empty when nothing is due', async () => {
  const person = await world.subscriber();
  await phone.signIn(person);
  await phone.tap('Pay');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
  await phone.cannotTap('Review payment');

  await person.bill(700000);

  await phone.launch();
  await phone.tap('Pay');
  await phone.sees(/The largest payment is \$5,000.00/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$5,000.00');
});

test('the same amount again within 24 hours is pointed out, and allowed', async () => {
  const person = await world.debtor();
  await person.pay(6000, person.methodId);
  await phone.signIn(person);
  await phone.tap('Pay');
  await phone.tap('Review payment');
  await phone.sees('You already paid $60.00');
  await phone.tap('Pay $60.00');
  await phone.sees('Payment received');
  expect(await person.balance()).toBe(0);
});

test('Billing explains the bill, and shows its PDF', async () => {
  const person = await world.subscriber();
  await person.bill(10000, {
    periodStart: '2026-11-01',
    periodEnd: '2026-11-30',
    dueDate: '2026-12-20',
  });
  const lineItems = [
    {label: 'Internet 500', amountCents: 10000},
    {label: 'Movie rental', amountCents: 1900},
  ];
  await person.bill(0, {
    periodStart: '2026-12-01',
    periodEnd: '2026-12-31',
    dueDate: '2047-03-15',
    lineItems,
    taxCents: 100,
  });
  await phone.signIn(person);
  await phone.tap(/^Billing\. \$20.00 more than November/);
  for (const words of [
    'Dec 1 to Dec 31, 2026',
    'New: Movie rental',
    '$120.00',
    'Mar 15, 2047',
    'Open',
    'Earlier unpaid',
  ]) {
    await phone.sees(words);
  }
  await phone.tap('November 2026. $100.00. Overdue');
  await phone.sees('Dec 20, 2026');
  await phone.tap('PDF');
  await phone.control('Share');
  const [pdf] = screen.container.queryAll(node => node.type === 'Pdf');
  expect(pdf.props.trustAllCerts).toBe(false);
  expect(String(files.get(pdf.props.source.uri.replace('file://', '')))).toMatch(/^%PDF/);
});

test('a past receipt reopens from Activity and is shared as a PDF', async () => {
  const person = await world.debtor();
  const {confirmationId} = await person.pay(5000, person.methodId);
  await phone.signIn(person);
  await phone.menu('Activity');
  await phone.tap(/^Payment with Visa.*Balance \$70.00$/);
  await phone.sees(confirmationId);
  await phone.tap('Share');
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({filename: `receipt-${confirmationId}.pdf`}),
    ),
  );
});

test('the bell counts unread notices, and one opens its screen', async () => {
  await phone.signIn(await world.debtor());
  await phone.tap('Notifications, 1 unread');
  await phone.tap(/^Unread\. Your \w+ statement is ready/);
  await phone.sees('This statement');
  await phone.menu('Home');
  await phone.control('Notifications');
});

test('a saved card entered again with a past expiry is refused, and stays as it was', async () => {
  await phone.signIn(await world.debtor());
  await phone.menu('Payment Methods');
  await phone.tap('Add a card');
  await fillCardForm(CARDS.visa, {expMonth: 1, expYear: 2020});
  await phone.sees('The card was not added');
  await phone.tap('Back');
  await phone.sees('Default, expires 08/49');
});
