import {accountNumberField} from '#common/fields';
import * as cells from '../../platform/csv/cells';
import {required} from '../../platform/csv/columns';
import type {ImportContext, WriteContext} from '../../platform/csv/kind';
import type {Group} from '../../platform/csv/spool';
import {findAccountByNumber, lockAccount, type LockedAccount} from './lock';

export const accountNumber = required(cells.accountNumber, accountNumberField);

/** A `write` that takes one account at a time, under its lock. */
export function byAccount<Row extends {line: number}>(
  write: (locked: LockedAccount, rows: Group<Row>['rows'], context: ImportContext) => Promise<void>,
) {
  return async (groups: Group<Row>[], context: WriteContext) => {
    for (const group of groups) {
      if (!context.findings.requireFew(group.rows, 'rows')) {
        continue;
      }
      const account = await findAccountByNumber(context.tx, group.key);
      if (account) {
        await write(await lockAccount(context, account.id), group.rows, context);
      } else {
        context.findings.unknownAccount(group);
      }
    }
  };
}
