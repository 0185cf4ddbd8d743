import {sumCents} from '#common/money';
import type {Tax} from '#common/statements';
import type {BillingYear, YearItem, YearTotals} from '#common/years';
import {groupBy} from '../../../platform/collections';
import type {Books} from '../ledger/books';
import {totalOf} from '../ledger/entries';
import {type StatementRow, taxesOf} from '../ledger/statementRow';
import {identityOf} from '../statements/changes';
import {wholeRecords} from './wholeRecords';

const totalsOf = (items: YearItem[]): YearTotals => ({
  billedCents: sumCents(items, item => item.billedCents),
  taxCents: sumCents(items, item => item.taxCents),
  paidCents: sumCents(items, item => item.paidCents),
});

/** Each tax over these bills, under its latest name, largest first. */
function sumTaxes(statements: StatementRow[]): Tax[] {
  const all = statements.flatMap(row =>
    row.taxes ? taxesOf(row) : {label: 'Taxes not itemized', amountCents: row.taxCents},
  );
  return [...groupBy(all, tax => identityOf(tax.label)).values()]
    .map(alike => ({label: alike.at(-1)!.label, amountCents: totalOf(alike)}))
    .filter(tax => tax.amountCents !== 0)
    .sort((a, b) => b.amountCents - a.amountCents);
}

/** The years that have any bill or entry, newest first. */
export function yearsOf(books: Books): number[] {
  const dates = [...wholeRecords(books).items, ...books.entries].map(each => each.date);
  return [...new Set(dates.map(date => Number(date.slice(0, 4))))].sort((a, b) => b - a);
}

export function summarizeYear(books: Books, year: string): BillingYear {
  const {beginAfter, items: all} = wholeRecords(books);
  const items = all.filter(item => item.date.startsWith(year));
  return {
    year: Number(year),
    ...totalsOf(items),
    months: Array.from({length: 12}, (_, index) => {
      const month = `${year}-${String(index + 1).padStart(2, '0')}`;
      const own = items.filter(item => item.date.startsWith(month));
      return {month, ...totalsOf(own), items: own};
    }),
    taxes: sumTaxes(items.flatMap(item => books.statements.get(item.statementId ?? '') ?? [])),
    recordsBeginAfter: beginAfter && beginAfter >= year ? beginAfter : null,
  };
}
