import type {Stack} from '../../../testing/stack';
import {CARDS, type World} from '../../../testing/world';

// The day after the clocks change in Los Angeles, where 9 AM is then 16:00Z.
export const DUE = '2027-03-15';
export const MORNING = '2027-03-15T16:00:00Z';
export const MARCH = {periodStart: '2027-02-01', dueDate: DUE};
export const APRIL = {periodStart: '2027-03-01', dueDate: '2027-04-15'};

export const MARCH_FIRST = '2027-03-01T18:00:00Z';

export function autopayTools(stack: Stack, world: World) {
  async function enrolled({
    card = CARDS.visa,
    maxCents = undefined,
    cents = 12000,
    expiry = {},
  } = {}) {
    const person = await world.subscriber();
    if (cents) {
      await person.bill(cents, MARCH);
    }
    const methodId = await person.addCard(card, expiry);
    const autopay = await person.put('/v1/autopay', {methodId, maxCents, consent: true});
    const rows = () =>
      stack.services.db.read
        .selectFrom('payments')
        .selectAll()
        .where('accountId', '=', person.id)
        .orderBy('id')
        .execute();
    return {
      ...person,
      methodId,
      autopay,
      /** What the processor took through AutoPay. */
      async taken() {
        const ids = (await rows()).flatMap(row =>
          row.origin === 'autopay' ? row.providerPaymentId : [],
        );
        return (await world.charges()).flatMap(charge =>
          ids.includes(charge.id) && charge.status === 'completed' ? charge.amountCents : [],
        );
      },
      next: async () => (await person.get('/v1/autopay')).next,
      attempts: async () => (await rows()).length,
      told: async () => (await person.notices()).map(notice => notice.body).join('\n'),
    };
  }

  async function sweepAt(time: string) {
    await stack.setTime(time);
    await stack.sweep();
  }

  return {enrolled, sweepAt};
}
