import {dateField} from '#common/fields';
import {accountNumber, byAccount} from '../../account/records/byAccount';
import {lockAccounts} from '../../account/records/lock';
import * as cells from '../../platform/csv/cells';
import {optional, required, type RowOf} from '../../platform/csv/columns';
import {date} from '../../platform/csv/dateCells';
import {type Findings, importKind} from '../../platform/csv/kind';
import type {Group} from '../../platform/csv/spool';
import {parseInput} from '../../platform/http/problem';
import {dateAt} from '../../platform/time';
import {cycleInputSchema, overageSchema, putCycle} from './putCycle';
import {putReadings} from './putReadings';
import {futureDateFault, readingSchema} from './readingsInput';
import {cyclesTouching} from './totals';

const plan = cycleInputSchema.shape;
const allowance: cells.CellReader = (cell, style) =>
  /^unlimited$/i.test(cell) ? 0 : cells.number(cell, style);

export const cyclesImport = importKind({
  columns: {
    accountNumber,
    cycleStart: required(date, dateField),
    cycleEnd: required(date, plan.cycleEnd),
    name: required(cells.text, plan.name),
    downMbps: required(cells.number, plan.downMbps),
    upMbps: required(cells.number, plan.upMbps),
    allowanceGb: required(allowance, plan.allowanceGb),
    overageBlockGb: optional(cells.number, overageSchema.shape.blockGb),
    overagePrice: optional(cells.money, overageSchema.shape.blockCents),
    overageCap: optional(cells.money, overageSchema.shape.capCents),
  },
  batchRows: 40,
  write: byAccount(async (locked, rows, {findings}) => {
    const distinct = findings.distinct(rows, 'cycleStart');
    for (const row of distinct.sort((a, b) => a.cycleStart.localeCompare(b.cycleStart))) {
      const {overageBlockGb: blockGb, overagePrice: blockCents, overageCap: capCents} = row;
      const terms = [blockGb, blockCents, capCents];
      if (terms.some(Boolean) && !terms.every(Boolean)) {
        findings.fault(row, 'overagePrice', 'Give all three overage columns, or none.');
        continue;
      }
      const [stored] =
        blockGb === undefined ? await cyclesTouching(locked, row.cycleStart, row.cycleStart) : [];
      const overage = blockGb
        ? {blockGb, blockCents, capCents}
        : JSON.parse(stored?.overage ?? 'null');
      await findings.attempt(row, () =>
        putCycle(locked, row.cycleStart, parseInput(cycleInputSchema, {...row, overage})),
      );
    }
  }),
});

const readingColumns = {
  accountNumber,
  date: required(date, readingSchema.shape.date),
  gb: required(cells.number, readingSchema.shape.gb),
};
type Readings = Group<RowOf<typeof readingColumns>>;

function soundDays({rows}: Readings, today: string, findings: Findings) {
  for (const row of rows) {
    const fault = futureDateFault(row.date, today);
    if (fault) {
      findings.fault(row, 'date', fault);
    }
  }
  // Days in order cannot repeat, which spares most files the search.
  const isInOrder = rows.every((row, index) => index === 0 || rows[index - 1]!.date < row.date);
  return isInOrder ? rows : findings.distinct(rows, 'date');
}

/** The largest kind by far, so a whole batch of accounts shares each query. */
export const readingsImport = importKind({
  columns: readingColumns,
  batchRows: 5000,
  batchGroups: 500,
  async check(groups, {db, now, findings}) {
    const accounts = await db
      .selectFrom('accounts')
      .select(['accountNumber', 'timeZone'])
      .where(
        'accountNumber',
        'in',
        groups.map(group => group.key),
      )
      .execute();
    const zones = new Map(accounts.map(account => [account.accountNumber, account.timeZone]));
    for (const group of groups) {
      const timeZone = zones.get(group.key);
      if (timeZone) {
        soundDays(group, dateAt(now, timeZone), findings);
      } else {
        findings.unknownAccount(group);
      }
    }
  },
  async write(groups, work) {
    const {tx, findings} = work;
    const byNumber = new Map(groups.map(group => [group.key, group]));
    const accounts = await lockAccounts(work, [...byNumber.keys()]);
    const known = new Set(accounts.map(({account}) => account.accountNumber));
    groups.filter(({key}) => !known.has(key)).forEach(group => findings.unknownAccount(group));
    await putReadings(
      tx,
      accounts.map(locked => ({
        locked,
        days: soundDays(byNumber.get(locked.account.accountNumber)!, locked.today, findings),
      })),
    );
  },
});
