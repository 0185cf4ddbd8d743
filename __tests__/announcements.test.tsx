import {waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {CARDS} from '../testing/world';
import {phone, withServer} from './support/phone';

const {world} = withServer();
const speak = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

const hearsOnce = (words: string) =>
  waitFor(() => expect(speak.mock.calls.filter(([said]) => said.includes(words))).toHaveLength(1));

beforeEach(() => speak.mockClear());

test("a field's error and a payment's receipt are spoken", async () => {
  await phone.signIn(await world.debtor());
  await phone.tap('Pay');
  await phone.type('Amount', '0.50');
  await phone.tap('Review payment');
  await hearsOnce('The smallest payment is $1.00.');
  await phone.type('Amount', '20');
  await phone.tap('Review payment');
  await phone.tap('Pay $20.00');
  await hearsOnce('Payment received. $20.00');
});

test('a change of cards is spoken, and going offline only by the screen on top', async () => {
  const person = await world.debtor();
  await person.addCard(CARDS.mastercard);
  await phone.signIn(person);
  await phone.menu('Payment Methods');
  await phone.tap(/^Make default/);
  await hearsOnce('Default card changed');
  await phone.setOnline(false);
  await hearsOnce('You are offline');
});
