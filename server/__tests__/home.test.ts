import {sender} from '../../testing/http';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();

test('requests that arrive together each get their own account, or their own refusal', async () => {
  const people = await times(4, async index => {
    const person = await world.subscriber();
    await person.bill(1000 * (index + 1));
    return person;
  });
  await world.visitor.post('/v1/sessions/revoke', people[2].tokens);
  await people[3].update({status: 'suspended'});
  const expected = [1000, 2000, 'session_expired', 'account_inactive'];

  // The second burst reuses open connections, so it arrives at once and overflows one query.
  for (const count of [80, 80, 5]) {
    const seen = await times(count, async index => {
      const send = sender(stack.url, people[index % 4].tokens.accessToken);
      const {body} = await send('GET', '/v1/home');
      return body.code ?? body.account.balanceCents;
    });
    expect(seen).toEqual(seen.map((_, index) => expected[index % 4]));
  }
});

test('under a stream of requests, Home shows a payment as soon as it is confirmed', async () => {
  const person = await world.debtor();
  let isPaying = true;
  const stream = times(8, async () => {
    while (isPaying) {
      await person.get('/v1/home');
    }
  });
  const balances = [];
  for (let count = 0; count < 3; count += 1) {
    await person.pay(1000, person.methodId);
    balances.push((await person.get('/v1/home')).account.balanceCents);
  }
  isPaying = false;
  await stream;
  expect(balances).toEqual([11000, 10000, 9000]);
});
