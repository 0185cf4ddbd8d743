import type {Reader, Tx} from '../../platform/db/database';

export const readBankState = (db: Reader) =>
  db.selectFrom('bank_state').selectAll().where('id', '=', 1).executeTakeFirstOrThrow();

/** Held by whatever takes an entry out of waiting, so that none is both sent and withdrawn. */
export async function lockBank(tx: Tx) {
  await tx
    .updateTable('bank_state')
    .set(eb => ({lockCount: eb('lockCount', '+', 1)}))
    .where('id', '=', 1)
    .execute();
  return readBankState(tx);
}
