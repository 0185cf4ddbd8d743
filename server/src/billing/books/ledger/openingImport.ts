import {accountNumber} from '../../../account/records/accountCells';
import * as cells from '../../../platform/csv/cells';
import {optional, required} from '../../../platform/csv/columns';
import {date} from '../../../platform/csv/dateCells';
import {booksImport} from './booksImport';
import {openingBalanceSchema, recordOpeningBalance} from './opening';

export const openingImport = booksImport({
  columns: {
    accountNumber,
    asOf: required(date, openingBalanceSchema.shape.asOf),
    balance: required(cells.money, openingBalanceSchema.shape.balanceCents),
    dueDate: optional(date, openingBalanceSchema.shape.dueDate),
  },
  batchRows: 200,
  async apply({books, findings}, rows) {
    for (const row of findings.distinct(rows)) {
      const input = {asOf: row.asOf, balanceCents: row.balance, dueDate: row.dueDate ?? undefined};
      await findings.attempt(row, async () => recordOpeningBalance(books, input));
    }
  },
});
