import {HOUR, MINUTE} from '#common/dates';
import {CARDS} from '../../testing/world';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const vaulted = async () => (await world.sandbox.get('/control/cards')).items.map(card => card.id);

async function subscriberWith(...numbers: string[]) {
  const person = await world.subscriber();
  const ids: string[] = [];
  for (const number of numbers) {
    ids.push(await person.addCard(number));
  }
  return {person, ids};
}

test('acceptance check 2: the first card is the default, with its brand and last 4', async () => {
  const {person} = await subscriberWith(CARDS.visa, CARDS.mastercard);
  expect(await person.cards()).toMatchObject([
    {brand: 'Visa', last4: '4242', expMonth: 8, expYear: 2049, isDefault: true},
    {brand: 'Mastercard', last4: '4444', isDefault: false},
  ]);
});

test('acceptance check 3: a fourth card is refused with the limit', async () => {
  const {person} = await subscriberWith(CARDS.visa, CARDS.mastercard, CARDS.amex);
  const {body} = await person.send('POST', '/v1/card-forms', {save: true});
  expect(body).toMatchObject({status: 409, detail: expect.stringContaining('up to 3 cards')});
});

test('two forms finished at once with two cards saved leave three cards', async () => {
  const {person} = await subscriberWith(CARDS.visa, CARDS.mastercard);
  const forms = await times(2, () => person.post('/v1/card-forms', {save: true}));
  await times(2, n => world.fillCardForm(forms[n].id, [CARDS.amex, CARDS.discover][n]));
  const before = (await vaulted()).length;
  const results = await times(2, n => person.get(`/v1/card-forms/${forms[n].id}`));
  expect(results.map(form => form.status).sort()).toEqual(['completed', 'failed']);
  expect(await person.cards()).toHaveLength(3);
  await stack.sweep();
  expect(await vaulted()).toHaveLength(before - 1);
});

test('deleting the default makes the newest remaining card the default', async () => {
  const {person, ids} = await subscriberWith(CARDS.visa, CARDS.mastercard, CARDS.amex);
  await person.put(`/v1/payment-methods/${ids[1]}/default`);
  const [{providerCardId, id}] = await person.cards();
  expect(id).toBe(ids[1]);
  await person.delete(`/v1/payment-methods/${id}`);
  expect(await person.cards()).toMatchObject([{id: ids[2], isDefault: true}, {isDefault: false}]);
  await stack.sweep();
  expect(await vaulted()).not.toContain(providerCardId);
});

test('a saved card entered again with a new expiry is one card, updated', async () => {
  const {person, ids} = await subscriberWith(CARDS.visa);
  await person.addCard(CARDS.visa, {expMonth: 1, expYear: 2051});
  expect(await person.cards()).toMatchObject([
    {id: ids[0], expMonth: 1, expYear: 2051, isDefault: true},
  ]);
});

test('a card deleted and entered again straight away still pays', async () => {
  const {person, ids} = await subscriberWith(CARDS.visa);
  await person.delete(`/v1/payment-methods/${ids[0]}`);
  const form = await person.post('/v1/card-forms', {save: true});
  await world.fillCardForm(form.id);
  await stack.sweep();
  const {methodId} = await person.get(`/v1/card-forms/${form.id}`);
  await stack.advance(MINUTE);
  await stack.sweep();
  expect((await person.pay(500, methodId)).status).toBe('completed');
});

test('a card expiring 03/2027 works on March 31, not on April 1', async () => {
  const person = await world.subscriber();
  const methodId = await person.addCard(CARDS.visa, {expMonth: 3, expYear: 2027});
  await stack.setTime('2027-03-31T23:50:00-07:00');
  expect((await person.pay(500, methodId)).status).toBe('completed');
  await stack.setTime('2027-04-01T00:00:00-07:00');
  await expect(person.pay(500, methodId)).rejects.toThrow('card_expired');
  expect(await person.cards()).toMatchObject([{expired: true}]);
});

test('when the app closes after the form is sent, the card is saved and nothing is paid', async () => {
  const person = await world.subscriber();
  await person.bill(12000);
  const charges = await world.charges();
  await world.fillCardForm((await person.post('/v1/card-forms', {save: true})).id);
  await stack.advance(MINUTE);
  await stack.sweep();
  expect(await person.cards()).toMatchObject([{last4: '4242'}]);
  expect([await person.balance(), await world.charges()]).toEqual([12000, charges]);
});

test('a form that the processor refuses gives its reason', async () => {
  const person = await world.subscriber();
  const {id} = await person.post('/v1/card-forms', {save: true});
  await world.fillCardForm(id, CARDS.unsavable);
  expect(await person.get(`/v1/card-forms/${id}`)).toMatchObject({
    status: 'failed',
    failureReason: 'The security code is wrong.',
  });
});

describe('a one-time card', () => {
  test('pays once with three saved, and leaves its saved twin alone', async () => {
    const {person, ids} = await subscriberWith(CARDS.visa, CARDS.mastercard, CARDS.amex);
    const before = await vaulted();
    const methodId = await person.addCard(CARDS.visa, {save: false});
    expect(await person.cards()).toHaveLength(3);
    expect((await person.pay(500, methodId)).status).toBe('completed');
    await expect(person.pay(500, methodId)).rejects.toThrow('404');
    await stack.sweep();
    expect(await vaulted()).toEqual(before);
    expect((await person.pay(500, ids[0])).status).toBe('completed');
  });

  test('is removed after an unused hour', async () => {
    const person = await world.subscriber();
    const before = await vaulted();
    const methodId = await person.addCard(CARDS.visa, {save: false});
    await stack.advance(HOUR);
    await stack.sweep();
    expect(await vaulted()).toEqual(before);
    await expect(person.pay(500, methodId)).rejects.toThrow('404');
  });
});

test('a default card about to expire is told once, by day', async () => {
  await stack.setTime('2027-02-10T12:00:00-08:00');
  const person = await world.subscriber();
  await person.addCard(CARDS.visa, {expMonth: 3, expYear: 2027});
  const counts = [];
  for (const time of [
    '2027-02-28T12:00',
    '2027-03-01T23:00',
    '2027-03-02T09:00',
    '2027-03-03T09:00',
  ]) {
    await stack.setTime(`${time}:00-08:00`);
    await stack.sweep();
    counts.push((await person.notices()).length);
  }
  expect(counts).toEqual([0, 0, 1, 1]);
  expect((await person.notices())[0].body).toContain('Visa •••• 4242 expires at the end of 03/27');
});

test('our page frames the form, which the processor refuses to show any other way', async () => {
  const person = await world.subscriber();
  const response = await fetch((await person.post('/v1/card-forms', {save: true})).url);
  expect(response.headers.get('referrer-policy')).toBe('origin');
  expect(response.headers.get('content-security-policy')).toContain(
    `frame-src ${stack.sandboxUrl}`,
  );
  const [, link] = /<iframe[^>]* src="([^"]+)"/.exec(await response.text());
  expect((await fetch(link)).status).toBe(403);
});
