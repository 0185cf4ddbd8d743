import {dateField} from '#common/fields';
import {accountNumber} from '../../../account/records/accountCells';
import * as cells from '../../../platform/csv/cells';
import {optional, required} from '../../../platform/csv/columns';
import {date} from '../../../platform/csv/dateCells';
import {booksImport, reference} from '../ledger/booksImport';
import {adjustmentRecords, adjustmentSchema} from './adjustments';
import {postBills} from './postBills';

export const adjustmentsImport = booksImport({
  columns: {
    accountNumber,
    reference,
    postedOn: required(date, dateField),
    amount: required(cells.money, adjustmentSchema.shape.amountCents),
    description: required(cells.text, adjustmentSchema.shape.description),
    dueDate: optional(date, adjustmentSchema.shape.dueDate),
  },
  batchRows: 200,
  async apply(file, rows) {
    if (!file.hasOpened(rows[0])) {
      return;
    }
    for (const row of file.findings.distinct(rows, 'reference')) {
      await file.count(row, adjustmentRecords, () => ({
        reference: row.reference,
        amountCents: row.amount,
        description: row.description,
        postedOn: row.postedOn,
        dueDate: row.dueDate ?? undefined,
      }));
    }
    postBills(file.books);
  },
});
