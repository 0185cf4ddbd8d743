import type {CalendarDate} from '#common/dates';
import type {LineItem, Tax} from '#common/statements';

export interface StatementRow {
  id: string;
  accountId: string;
  invoiceNumber: string | null;
  /** The number of the invoice that this one was issued in place of. */
  replaces: string | null;
  /** As the provider gave it. */
  issuedOn: string | null;
  /** Its date in the ledger. */
  postedOn: string;
  periodStart: string;
  periodEnd: string;
  lineItems: string;
  taxCents: number;
  /** JSON: each tax by name. Null when the provider sent only their sum. */
  taxes: string | null;
  totalCents: number;
  dueDate: string;
  contractEnds: string | null;
  franchiseAuthority: string | null;
  /** 1 when the opening balance already counts it, so that it has no ledger entry. */
  inOpening: number | null;
  /** How many times it has been corrected. The provider's PDF is of one revision. */
  revision: number;
  /** All that the billing system says is owed on the issue date. */
  amountDueCents: number | null;
  /** JSON: its `Version`s, oldest first. Null while there is one, with no `revisedAt`. */
  versions: string | null;
  /** JSON: the `Revision` that voided it. */
  voided: string | null;
  /** 1 when it was stored before lines were matched with adjustments. */
  predatesMatching: number | null;
  /** This and all below are derived, from the ledger and the other statements. */
  withdrawn: 'void' | 'replaced' | null;
  /** 1 for a further invoice beside its period's main one. */
  isSupplement: number | null;
  remainingCents: number;
  remainingDueDate: string | null;
  remindAt: number | null;
  promotionNoticeAt: number | null;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    statements: StatementRow;
  }
}

export interface Revision {
  /** Null when the provider gave no time; `date` is then the day that it arrived. */
  revisedAt: number | null;
  date: CalendarDate;
}

/** Release 0.1.0 kept no earlier due dates. */
export type Version = Revision & {totalCents: number; dueDate?: CalendarDate};

export const versionsOf = ({versions, totalCents, dueDate, postedOn}: StatementRow): Version[] =>
  versions ? JSON.parse(versions) : [{totalCents, dueDate, date: postedOn, revisedAt: null}];

export const linesOf = (statement: StatementRow): LineItem[] => JSON.parse(statement.lineItems);

export const taxesOf = (statement: StatementRow): Tax[] => JSON.parse(statement.taxes ?? '[]');
