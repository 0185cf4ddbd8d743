import {findMethod} from '../../methods/wallet';
import type {Noted, NotedKind} from '../../processor/notes/kind';
import {cancelWaiting} from './cancel';
import {scheduledName, scheduledOf} from './read';
import {type ScheduledFacts, storeScheduled} from './schedule';

export const notedScheduled: NotedKind<Noted & ScheduledFacts & {methodId: string}> = {
  // One that is under way counts too, since an outage would put it back to wait.
  inForce: async (db, account) =>
    (await scheduledOf(db, account.id).where('runAt', '>', 0).execute()).map(row => {
      const {id, createdAt, idempotencyKey, amountCents, dueDate, methodId} = row;
      const name = `the ${scheduledName(row)}`;
      return {id, createdAt, name, idempotencyKey, amountCents, dueDate, methodId};
    }),

  async bringBack(locked, item) {
    const {tx, account} = locked;
    const sameKey = scheduledOf(tx, account.id).where('idempotencyKey', '=', item.idempotencyKey);
    if (await sameKey.executeTakeFirst()) {
      return true;
    }
    const method = await findMethod(tx, account.id, item.methodId);
    if (!method || method.disabledReason) {
      return false;
    }
    // If it has been made since, its key finds that payment.
    await storeScheduled(locked, method, item);
    return true;
  },

  endAgain: (locked, id) =>
    cancelWaiting(
      locked,
      row => row.id === id,
      'It had been called off earlier, and we have since had to restore our records.',
    ),
};
