import {randomUUID} from 'node:crypto';
import {times, withStack} from './support/stack';

const {world} = withStack();

async function doubter() {
  const person = await world.subscriber();
  const statement = await person.bill(0, {
    invoiceNumber: 'A1',
    lineItems: [399, 599].map(amountCents => ({label: 'Movie', amountCents})),
    taxes: [{label: '911 fee', amountCents: 75}],
    taxCents: 75,
  });
  const request = changes => ({
    statementId: statement.id,
    text: 'Why?',
    idempotencyKey: randomUUID(),
    ...changes,
  });
  return {
    ...person,
    statement,
    ask: (changes = {}) =>
      person.send('POST', '/v1/bill-questions', request(changes)).then(reply => reply.body),
    questions: async () => (await person.get('/v1/bill-questions')).items,
    exported: async () =>
      (await world.admin.get('/exports/bill-questions')).items.filter(
        item => item.accountNumber === person.accountNumber,
      ),
  };
}

test('a question reaches the export, changes nothing owed, and its answer is told once', async () => {
  const person = await doubter();
  const {id, answer} = await person.ask({label: 'Movie', amountCents: 599, text: 'We were away 🏖'});
  expect(answer).toBeNull();
  expect(await person.exported()).toMatchObject([
    {id, invoiceNumber: 'A1', label: 'Movie', amountCents: 599, text: 'We were away 🏖'},
  ]);
  expect(await person.statements()).toEqual([person.statement]);

  for (const text of ['It was ordered.', 'It was ordered.', 'We will credit it.']) {
    await world.admin.put(`/bill-questions/${id}`, {answer: text});
  }
  expect(await person.questions()).toMatchObject([{id, answer: 'We will credit it.'}]);
  expect((await person.notices()).filter(each => /answer/.test(each.title))).toMatchObject([
    {body: expect.stringMatching(/^About Movie on .*We will credit it\.$/)},
    {link: {screen: 'Statement', params: {statementId: person.statement.id}}},
  ]);
});

test('one key makes one question, even once its line has been corrected away', async () => {
  const person = await doubter();
  const request = {idempotencyKey: randomUUID(), label: '911 fee'};
  const replies = await times(5, () => person.ask(request));
  await person.bill(5000, {invoiceNumber: 'A1'});
  replies.push(await person.ask(request));
  expect(replies).toEqual(Array(6).fill((await person.questions())[0]));
  expect(await person.ask({...request, text: 'Other'})).toMatchObject({
    code: 'idempotency_key_reused',
  });
  expect(await person.questions()).toHaveLength(1);
});

test("it is refused with no words, too many, an unknown line, another's bill or 20 waiting", async () => {
  const [person, other] = [await doubter(), await doubter()];
  for (const changes of [
    {text: ' '},
    {text: '👍'.repeat(501)},
    {label: 'Boat'},
    {label: 'Movie', amountCents: 1},
  ]) {
    expect((await person.ask(changes)).status).toBe(400);
  }
  expect((await person.ask({statementId: other.statement.id})).status).toBe(404);
  await times(20, () => person.ask({text: '👍'.repeat(500)}));
  expect((await person.ask()).code).toBe('too_many_questions');
  expect(await other.questions()).toEqual([]);
});

test('the next login to an account does not see the questions of the last', async () => {
  const person = await doubter();
  expect(await person.ask()).toMatchObject({label: null, amountCents: 1073});
  await world.admin.delete(`${person.path}/login`);
  const next = await world.subscriber({accountNumber: person.accountNumber});
  expect((await next.get('/v1/bill-questions')).items).toEqual([]);
});
