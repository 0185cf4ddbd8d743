import type {Tax} from '#common/statements';
import {compareText, differs} from '../../../platform/collections';
import type {StatementRow} from '../ledger/statementRow';

const inFixedOrder = (json: string) =>
  (JSON.parse(json) as Tax[]).sort(
    (a, b) => compareText(a.label, b.label) || a.amountCents - b.amountCents,
  );

function rowsConflict(before: string, after: string | null): boolean {
  const [old, current] = [inFixedOrder(before), inFixedOrder(after ?? '[]')];
  return old.length !== current.length || old.some((row, at) => differs(current[at], row));
}

/** Whether these facts take back something that the statement said. More detail, or another order, does not. */
export const isCorrection = (stored: StatementRow, facts: Partial<StatementRow>) =>
  (Object.keys(facts) as (keyof StatementRow)[]).some(
    field =>
      stored[field] !== null &&
      stored[field] !== facts[field] &&
      (field === 'lineItems' || field === 'taxes'
        ? rowsConflict(stored[field]!, facts[field] ?? null)
        : true),
  );
