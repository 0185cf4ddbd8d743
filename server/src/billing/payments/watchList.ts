import type {NotNull} from 'kysely';
import type {Reader} from '../../platform/db/database';
import {isDuplicateKey} from '../../platform/db/dialects';
import type {Work} from '../../platform/services';

declare module '../../platform/db/tables' {
  interface Tables {
    /** Charges to read again: for a new or undecided reversal, or until a problem is put right. */
    watched_charges: {
      /** The processor's ID. */
      id: string;
      problem: string | null;
      /** A problem that the operator has dealt with another way. */
      dismissed: string | null;
      uncreditedAccountId: string | null;
      createdAt: number;
      checkAt: number;
    };
  }
}

/** Has the charge read again soon. */
export async function watchCharge({tx, now}: Work, id: string) {
  await tx
    .insertInto('watched_charges')
    .values({id, createdAt: now, checkAt: now})
    .execute()
    .catch(error =>
      isDuplicateKey(error)
        ? tx.updateTable('watched_charges').set({checkAt: now}).where('id', '=', id).execute()
        : Promise.reject(error),
    );
  return tx
    .selectFrom('watched_charges')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export const selectUnreconciled = (db: Reader) =>
  db
    .selectFrom('watched_charges')
    .select(['id as providerPaymentId', 'problem'])
    .where(eb => eb('problem', '!=', eb.fn.coalesce('dismissed', eb.val(''))))
    .orderBy('id')
    .$narrowType<{problem: NotNull}>();

/** Those of the accounts that may have paid more than their ledgers show. */
export const withUncreditedCharge = async (db: Reader, accountIds: string[]) =>
  (
    await selectUnreconciled(db)
      .select('uncreditedAccountId')
      .where('uncreditedAccountId', 'in', accountIds)
      .execute()
  ).map(charge => charge.uncreditedAccountId);
