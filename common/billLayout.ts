// How a statement's charges are set out. The screen and the PDF both draw this, so they agree.
import {formatDate} from './dates';
import {sumCents} from './money';
import type {LineItem, Statement} from './statements';

export interface BillRow {
  label: string;
  amountCents: number;
  note?: string;
  /** The lines that make it up. They are not added again. */
  parts?: BillRow[];
}

export interface BillSection {
  name?: string;
  rows: BillRow[];
}

type Charges = Pick<Statement, 'lineItems' | 'taxes' | 'taxCents'>;

export const TAXES_AND_FEES = 'Taxes and fees';
const TV_ALL_IN = 'TV programming, all-in price';

function toRow({label, amountCents, explanation, promotionEnds}: LineItem): BillRow {
  const promotion = promotionEnds && `Promotion ends ${formatDate(promotionEnds)}.`;
  return {label, amountCents, note: [explanation, promotion].filter(Boolean).join(' ')};
}

/** Null unless the provider has said which lines are TV programming. */
export function tvAllInCents(items: LineItem[]): number | null {
  const programming = items.filter(item => item.tvProgramming);
  return programming.length > 0 ? sumCents(programming, item => item.amountCents) : null;
}

/** Lines under their groups, in order of first appearance, with TV programming as one of them. */
export function chargeSections({lineItems}: Charges): BillSection[] {
  const programming = lineItems.filter(item => item.tvProgramming);
  const groups = new Map<string | undefined, BillRow[]>();
  for (const item of lineItems.filter(each => !each.tvProgramming || each === programming[0])) {
    const rows = groups.get(item.group) ?? [];
    rows.push(
      item.tvProgramming
        ? {label: TV_ALL_IN, amountCents: tvAllInCents(programming)!, parts: programming.map(toRow)}
        : toRow(item),
    );
    groups.set(item.group, rows);
  }
  const ungroupedName = groups.size > 1 ? 'Other charges' : undefined;
  return [...groups].map(([name, rows]) => ({name: name ?? ungroupedName, rows}));
}

export const taxSection = ({taxes, taxCents}: Charges): BillSection => ({
  name: taxes.length > 1 ? TAXES_AND_FEES : undefined,
  rows: taxes.length > 0 ? taxes : [{label: 'Taxes', amountCents: taxCents}],
});

export const everyRowOf = (sections: BillSection[]) =>
  sections.flatMap(section => section.rows).flatMap(row => [row, ...(row.parts ?? [])]);

/** A row as the subscriber saw it. The amount tells apart rows that share a label. */
export const findBillRow = (charges: Charges, label: string, amountCents?: number) =>
  everyRowOf([...chargeSections(charges), taxSection(charges)]).find(
    row => row.label === label && row.amountCents === (amountCents ?? row.amountCents),
  );
