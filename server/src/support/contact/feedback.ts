import {isDeepStrictEqual} from 'node:util';
import {type Feedback, feedbackSchema} from '#common/contact';
import type {LockedAccount} from '../../account/records/lock';
import {newId} from '../../platform/ids';

/** One record for each key. What was reworded after a lost reply replaces the first wording. */
export async function storeFeedback(
  {tx, account, now}: LockedAccount,
  {idempotencyKey = newId(), ...feedback}: Feedback & {idempotencyKey?: string},
): Promise<void> {
  const earlier = await tx
    .selectFrom('feedback')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (!earlier) {
    await tx
      .insertInto('feedback')
      .values({...feedback, idempotencyKey, id: newId(), accountId: account.id, createdAt: now})
      .execute();
  } else if (!isDeepStrictEqual({...feedbackSchema.parse(earlier)}, feedback)) {
    await tx
      .updateTable('feedback')
      .set({...feedback, exportSequence: null})
      .where('id', '=', earlier.id)
      .execute();
  }
}
