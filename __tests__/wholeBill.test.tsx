import {waitFor} from '@testing-library/react-native';
import {addDays} from '#common/dates';
import {LONG_BILL} from '../testing/bills';
import {files} from './support/native/blobUtil';
import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {world} = withServer();

async function openBill(changes = {}) {
  const person = await world.subscriber();
  await person.bill(6500, changes);
  await phone.signIn(person);
  await phone.menu('Billing');
  return person;
}

async function restartOffline(query: string, saved: string) {
  await phone.hasSaved('statements', 'Internet');
  await phone.hasSaved(query, saved);
  await phone.setOnline(false);
  await phone.launch();
  await phone.menu('Billing');
}

test('Billing gives the all-in price and the end dates, and unfolds a dozen taxes', async () => {
  await openBill(LONG_BILL);
  await phone.control('TV programming, all-in price. $54.54');
  await phone.sees('Jun 30, 2049');
  await phone.sees(/Promotion ends Mar 31, 2049/);
  await phone.lacks(/^Tax 12/);
  await phone.tap('Taxes and fees. $19.50. Show all 12');
  await phone.sees(/^Tax 12/);
});

test('a question whose reply is lost is sent once, and its answer shows on the bill, also offline', async () => {
  const person = await openBill();
  await phone.tap('Internet 500. $65.00');
  await phone.sees('$65.00 is still due on this bill');
  await phone.tap('Send question');
  await phone.sees('Say in a few words what looks wrong.');
  await phone.type('Your question', 'I was quoted $50.');
  network.on(/POST \/v1\/bill-questions/, pass => pass().then(dropped));
  await phone.tap('Send question');
  await phone.tap('Done');
  await phone.sees('In review');
  const {items} = await person.get('/v1/bill-questions');
  expect(items).toMatchObject([{label: 'Internet 500'}]);

  await world.admin.put(`/bill-questions/${items[0].id}`, {answer: 'You are right.'});
  await person.bill(0, {lineItems: [{label: 'Internet 300', amountCents: 5000}]});
  await phone.launch();
  await phone.menu('Billing');
  await phone.sees(/^You asked about Internet 500/);
  await restartOffline('billQuestions', 'You are right.');
  await phone.sees('You are right.');
});

test('a PDF opens offline once seen, but not after a correction that the phone knows of', async () => {
  const person = await openBill({invoiceNumber: 'A/1'});
  await phone.tap('PDF');
  await phone.control('Share');
  expect([...files.keys()]).toEqual([expect.stringMatching(/\/statement-[\d-]+A-1\.pdf$/)]);
  await restartOffline('statements', 'Internet 500');
  await phone.tap('PDF');
  await phone.control('Share');

  await phone.setOnline(true);
  await person.bill(0, {
    invoiceNumber: 'A/1',
    lineItems: [{label: 'Internet 300', amountCents: 5000}],
  });
  await phone.launch();
  await restartOffline('statements', 'Internet 300');
  await phone.tap('PDF');
  await phone.sees('We will load the PDF when you are back online.');
  await phone.setOnline(true);
  await phone.control('Share');
});

test('the year exports as CSV, and offline its chart still opens a bill', async () => {
  await openBill({invoiceNumber: 'A1'});
  await phone.tap(/^Year at a glance/);
  await phone.tap('CSV');
  await waitFor(() =>
    expect(String([...files.values()])).toContain('statement,A1,65.00,0.00,0.00'),
  );
  await restartOffline('activity', 'recordsBeginAfter');
  await phone.tap(/^Year at a glance/);
  await phone.tap(/Billed \$65\.00\. Paid \$0\.00$/);
  await phone.control('Billing');
});

test('Activity is filtered by kind and by year', async () => {
  const person = await world.subscriber();
  const paidOn = addDays(await world.today(), -800);
  await world.admin.put(`${person.path}/outside-payments/p1`, {amountCents: 1234, paidOn});
  await person.bill(6500);
  await phone.signIn(person);
  await phone.menu('Activity');
  await phone.tap(paidOn.slice(0, 4), 'radio');
  await phone.lacks('+$65.00');
  await phone.sees('-$12.34');
  await phone.tap('Bills', 'radio');
  await phone.tap('Show all');
  await phone.sees('+$65.00');
});

test('paperless needs a tick to turn on, and one tap to turn off', async () => {
  const person = await openBill();
  await phone.tap(/^Paperless billing/);
  await phone.tap('Go paperless');
  await phone.sees('Tick the box to agree.');
  await phone.tap(/^I agree/, 'checkbox');
  await phone.tap('Go paperless');
  await phone.tap('Get paper bills again');
  await phone.sees('Paperless billing is off');
  expect(await person.get('/v1/paperless')).toMatchObject({
    enrolled: false,
    endedFor: 'subscriber',
  });
});
