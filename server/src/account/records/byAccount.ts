import {accountNumberField} from '#common/fields';
import * as cells from '../../platform/csv/cells';
import {required} from '../../platform/csv/columns';
import type {ImportContext, WriteContext} from '../../platform/csv/kind';
import type {Group} from '../../platform/csv/spool';
import {lockAccounts, type LockedAccount} from './lock';

export const accountNumber = required(cells.accountNumber, accountNumberField);

/** A `write` that takes one account at a time, under its lock. */
export function byAccount<Row extends {line: number}>(
  write: (locked: LockedAccount, rows: Group<Row>['rows'], context: ImportContext) => Promise<void>,
) {
  return async (groups: Group<Row>[], context: WriteContext) => {
    const accounts = await lockAccounts(
      context,
      groups.map(group => group.key),
    );
    for (const group of groups) {
      if (!context.findings.requireFew(group.rows, 'rows')) {
        continue;
      }
      const locked = accounts.find(({account}) => account.accountNumber === group.key);
      if (locked) {
        await write(locked, group.rows, context);
      } else {
        context.findings.unknownAccount(group);
      }
    }
  };
}
