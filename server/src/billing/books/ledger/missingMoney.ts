// An account whose money rows were left out may have paid, so AutoPay waits for them to be mended.
import {DAY} from '#common/dates';
import {replaceRows} from '../../../platform/db/bulkWrites';
import type {Reader, Tx} from '../../../platform/db/database';
import type {Work} from '../../../platform/services';

/** A row may be dropped, or sent again by another way, so the wait has to end by itself. */
const WAIT = 3 * DAY;

declare module '../../../platform/db/tables' {
  interface Tables {
    left_out_accounts: {accountNumber: string; leftOutAt: number};
  }
}

export async function withMoneyLeftOut(db: Reader, numbers: string[], now: number) {
  const marks = await db
    .selectFrom('left_out_accounts')
    .selectAll()
    .where('accountNumber', 'in', numbers)
    .execute();
  return new Set(marks.filter(mark => now - mark.leftOutAt < WAIT).map(mark => mark.accountNumber));
}

export const hasMoneyLeftOut = async (db: Reader, accountNumber: string, now: number) =>
  (await withMoneyLeftOut(db, [accountNumber], now)).size > 0;

export const markMoneyLeftOut = ({tx, now}: Work, numbers: string[]) =>
  replaceRows(
    tx,
    'left_out_accounts',
    ['accountNumber', 'leftOutAt'],
    numbers.flatMap(number => [number, now]),
  );

export const markMoneyMended = (tx: Tx, numbers: string[]) =>
  tx.deleteFrom('left_out_accounts').where('accountNumber', 'in', numbers).execute();
