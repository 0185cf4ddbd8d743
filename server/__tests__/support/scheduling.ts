import {randomUUID} from 'node:crypto';
import type {Stack} from '../../../testing/stack';
import {CARDS, type World} from '../../../testing/world';
import {DUE, MARCH} from './autopay';

export const SCHEDULED = '/v1/scheduled-payments';

export function schedulingTools(stack: Stack, world: World) {
  /** Someone who owes $120.00 on March 15, and has saved one way to pay. */
  async function planner(addMethod = person => person.addCard(CARDS.visa)) {
    const person = await world.subscriber();
    await person.bill(12000, MARCH);
    const methodId = await addMethod(person);
    const request = (changes = {}) => ({
      amountCents: 12000,
      methodId,
      date: DUE,
      idempotencyKey: randomUUID(),
      ...changes,
    });
    return {
      ...person,
      methodId,
      schedule: (changes?: object) => person.post(SCHEDULED, request(changes)),
      refusalOf: async (changes?: object) =>
        (await person.send('POST', SCHEDULED, request(changes))).body.code,
      cancel: ({id}) => person.delete(`${SCHEDULED}/${id}`),
      waiting: async () => (await person.get(SCHEDULED)).items,
      enrol: () => person.put('/v1/autopay', {methodId, consent: true}),
      /** What was taken, oldest first, as `scheduled 5000`. */
      paid: async () =>
        (await person.get('/v1/payments?status=completed')).items
          .map(payment => `${payment.origin} ${payment.amountCents}`)
          .reverse(),
      told: async () => (await person.notices()).map(notice => notice.body).join('\n'),
    };
  }

  return {planner};
}
