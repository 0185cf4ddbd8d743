// The processor's customer record names the mandates that ended, so that a restored backup cannot
// bring one back to life.
import type {ProcessorServices} from '../../processor/cardProcessor';
import {customerIdOf} from '../../processor/customers';
import {isMissing} from '../../processor/hyperswitchCalls';
import type {Origin} from './tables';

export const noteName = (origin: Origin) => `${origin}Ended`;

/**
 * Null if the account has no customer, as one that only uses a bank account may not. Where a card
 * is saved, a missing customer means another merchant's key, which must not read as "none ended".
 */
export async function readNotes({db, processor}: ProcessorServices, accountId: string) {
  try {
    return await processor.readNotes(customerIdOf(accountId));
  } catch (error) {
    const card = await db.read
      .selectFrom('payment_methods')
      .select('id')
      .where('accountId', '=', accountId)
      .where('type', '=', 'card')
      .where('standing', '=', 'saved')
      .executeTakeFirst();
    if (card || !isMissing(error, 'Customer')) {
      throw error;
    }
    return null;
  }
}
