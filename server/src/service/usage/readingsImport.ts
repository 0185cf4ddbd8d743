import type {CalendarDate} from '#common/dates';
import {accountNumber} from '../../account/records/accountCells';
import * as cells from '../../platform/csv/cells';
import {optional, required, type RowOf} from '../../platform/csv/columns';
import {date} from '../../platform/csv/dateCells';
import {type Findings, importKind} from '../../platform/csv/kind';
import {lockHolders, numbersOf, pairUp, readHolders} from './holders';
import {putReadings} from './putReadings';
import {readingFault, readingSchema} from './readingsInput';

const readingColumns = {
  accountNumber,
  date: required(date, readingSchema.shape.date),
  gb: required(cells.number, readingSchema.shape.gb),
  uploadGb: optional(cells.number, readingSchema.shape.uploadGb),
};

function soundDays(rows: RowOf<typeof readingColumns>[], today: CalendarDate, findings: Findings) {
  for (const row of rows) {
    const fault = readingFault(row, today);
    if (fault) {
      findings.fault(row, fault.field, fault.message);
    }
  }
  // Days in order cannot repeat, which spares most files the search.
  const isInOrder = rows.every((row, index) => index === 0 || rows[index - 1]!.date < row.date);
  return isInOrder ? rows : findings.distinct(rows, 'date');
}

export const readingsImport = importKind({
  columns: readingColumns,
  batchRows: 5000,
  batchGroups: 500,
  async check(groups, {db, now, findings}) {
    const holders = await readHolders(db, now, numbersOf(groups));
    for (const {holder, rows} of pairUp(holders, groups, findings)) {
      soundDays(rows, holder.today, findings);
    }
  },
  async write(groups, work) {
    const {findings} = work;
    const accounts = pairUp(await lockHolders(work, numbersOf(groups)), groups, findings);
    await putReadings(
      work,
      accounts.map(({holder, rows}) => ({
        locked: holder,
        days: soundDays(rows, holder.today, findings),
      })),
    );
  },
});
