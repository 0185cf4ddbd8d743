import {dateField} from '#common/fields';
import {accountNumber} from '../../account/records/accountCells';
import {lockAccounts} from '../../account/records/lock';
import {compareText} from '../../platform/collections';
import * as cells from '../../platform/csv/cells';
import {optional, required, type RowOf} from '../../platform/csv/columns';
import {date} from '../../platform/csv/dateCells';
import {type Findings, importKind} from '../../platform/csv/kind';
import type {Group} from '../../platform/csv/spool';
import type {Reader} from '../../platform/db/database';
import {invalidField} from '../../platform/http/problem';
import {cycleInputSchema, overageSchema, type OverageTerms} from './cycleInput';
import {type Holder, numbersOf, pairUp, readHolders} from './holders';
import type {CycleChange} from './notices';
import {fitCycle, putCycles, spanAround} from './putCycle';
import {cyclesTouching} from './spans';
import type {CycleRow} from './tables';

const plan = cycleInputSchema.shape;
const allowance: cells.CellReader = (cell, style) =>
  /^unlimited$/i.test(cell) ? 0 : cells.number(cell, style);

const cycleColumns = {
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
};
type CycleLine = RowOf<typeof cycleColumns>;

/** A file without the overage columns keeps the stored terms. */
function overageOf(row: CycleLine, stored: CycleRow[]): OverageTerms | null {
  const {overageBlockGb: blockGb, overagePrice: blockCents, overageCap: capCents} = row;
  if (blockGb && blockCents && capCents) {
    return {blockGb, blockCents, capCents};
  }
  if (blockGb || blockCents || capCents) {
    throw invalidField('overagePrice', 'Give all three overage columns, or none.');
  }
  const kept = blockGb === undefined && stored.find(each => each.cycleStart === row.cycleStart);
  return kept && kept.overage ? JSON.parse(kept.overage) : null;
}

async function fitCycleRows<Known extends Holder>(
  db: Reader,
  holders: Known[],
  groups: Group<CycleLine>[],
  findings: Findings,
) {
  const accounts = pairUp(holders, groups, findings).filter(({rows}) =>
    findings.requireFew(rows, 'rows'),
  );
  const stored = await cyclesTouching(
    db,
    accounts.map(({holder, rows}) => spanAround(holder.account.id, rows)),
  );
  const fitted: [Known, CycleChange][] = [];
  for (const {holder, rows} of accounts) {
    let cycles = stored.get(holder.account.id) ?? [];
    const distinct = findings.distinct(rows, 'cycleStart');
    for (const row of distinct.sort((a, b) => compareText(a.cycleStart, b.cycleStart))) {
      await findings.attempt(row, async () => {
        const change = fitCycle(holder.account, cycles, {...row, overage: overageOf(row, cycles)});
        cycles = [...cycles.filter(each => each !== change.replaced), change.cycle];
        fitted.push([holder, change]);
      });
    }
  }
  return fitted;
}

export const cyclesImport = importKind({
  columns: cycleColumns,
  batchRows: 400,
  async check(groups, {db, now, findings}) {
    await fitCycleRows(db, await readHolders(db, now, numbersOf(groups)), groups, findings);
  },
  async write(groups, work) {
    const locked = await lockAccounts(work, numbersOf(groups));
    await putCycles(work, await fitCycleRows(work.tx, locked, groups, work.findings));
  },
});
