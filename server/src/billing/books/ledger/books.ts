import type {CalendarDate} from '#common/dates';
import type {Notice} from '../../../account/notifications/notify';
import type {AccountRow} from '../../../account/records/tables';
import {compareText, differs} from '../../../platform/collections';
import {dateAt} from '../../../platform/time';
import {allocate} from './allocate';
import type {StatementRow} from './statementRow';
import type {CountedRecord, HeldRow, LedgerRow} from './tables';

export type Posting = Pick<LedgerRow, 'reference' | 'kind' | 'description' | 'amountCents'> &
  Partial<
    Pick<
      LedgerRow,
      | 'date'
      | 'dueDate'
      | 'statementId'
      | 'paymentId'
      | 'reverses'
      | 'reason'
      | 'cancels'
      | 'isUndated'
      | 'isRecovered'
    >
  >;

interface StoredBooks {
  ledger: LedgerRow[];
  statements: StatementRow[];
  counted: CountedRecord[];
  held: HeldRow[];
}

/**
 * One account's money, in memory. The rules change it here, with no queries, so a route, a dry run
 * and a file of many accounts all run the same code. A changed statement or record is replaced, never edited.
 */
export class Books {
  /** In the order posted, with struck entries. */
  readonly ledger: LedgerRow[] = [];
  /** In the order that they were read, and then those that are new. */
  readonly statements: Map<string, StatementRow>;
  readonly counted: Map<string, CountedRecord>;
  readonly held: Map<string, HeldRow>;
  readonly explained: LedgerRow[] = [];
  readonly notices: Notice[] = [];
  readonly today: CalendarDate;
  private byReference?: Map<string, LedgerRow>;
  private readonly byReversed = new Map<string, LedgerRow[]>();
  private shown?: LedgerRow[];

  constructor(
    readonly account: AccountRow,
    readonly now: number,
    readonly stored: StoredBooks = {ledger: [], statements: [], counted: [], held: []},
  ) {
    this.today = dateAt(now, account.timeZone);
    this.statements = new Map(stored.statements.map(row => [row.id, row]));
    this.counted = new Map(stored.counted.map(row => [row.reference, row]));
    this.held = new Map(stored.held.map(row => [row.recordKey, row]));
    stored.ledger.forEach(entry => this.append(entry));
  }

  /** The entries that stand, by date, and within a day as they were posted. */
  get entries(): LedgerRow[] {
    return (this.shown ??= inDateOrder(this.ledger));
  }

  find(reference: string): LedgerRow | undefined {
    this.byReference ??= new Map(this.ledger.map(entry => [entry.reference, entry]));
    return this.byReference.get(reference);
  }

  /** A payment's reversals, and the entries that undid any of them. */
  reversalsOf(reference: string): LedgerRow[] {
    return this.byReversed.get(reference) ?? [];
  }

  post(posting: Posting): LedgerRow {
    const last = this.ledger.at(-1);
    return this.append({
      accountId: this.account.id,
      position: (last?.position ?? 0) + 1,
      balanceCents: (last?.balanceCents ?? 0) + posting.amountCents,
      postedAt: this.now,
      reference: posting.reference,
      kind: posting.kind,
      description: posting.description,
      amountCents: posting.amountCents,
      date: posting.date ?? this.today,
      dueDate: posting.dueDate ?? null,
      statementId: posting.statementId ?? null,
      paymentId: posting.paymentId ?? null,
      reverses: posting.reverses ?? null,
      reason: posting.reason ?? null,
      cancels: posting.cancels ?? null,
      isUndated: posting.isUndated ?? null,
      isRecovered: posting.isRecovered ?? null,
      predatesMatching: null,
    });
  }

  strike(entry: LedgerRow): void {
    const {position: cancels, amountCents} = entry;
    this.post({...entry, reference: `struck:${cancels}`, amountCents: 0 - amountCents, cancels});
  }

  /** Gives a reversal that came with no reason the one that a later record states. */
  explain(reversal: LedgerRow, {reason, description}: Pick<LedgerRow, 'reason' | 'description'>) {
    this.explained.push(Object.assign(reversal, {reason, description}));
  }

  /** Remembers that another entry already counts this record. */
  countAs(
    countedAs: string,
    {reference, description, amountCents, date = this.today}: Omit<Posting, 'kind'>,
  ): void {
    const record = {
      accountId: this.account.id,
      reference,
      countedAs,
      description,
      amountCents,
      date,
    };
    if (differs(this.counted.get(reference), record)) {
      this.counted.set(reference, record);
    }
  }

  changeStatement(statement: StatementRow, changes: Partial<StatementRow>): StatementRow {
    if (!differs(statement, changes)) {
      return statement;
    }
    const changed = {...statement, ...changes};
    this.statements.set(changed.id, changed);
    return changed;
  }

  /** How much of the balance is money that was paid and then returned. */
  returnedCents(): number {
    // Neither a payment nor a refund was meant for a bill that arrived after it, whatever its date.
    let mayLackBill = false;
    const atMostCents = this.ledger.reduce((cents, entry) => {
      const {kind, amountCents, balanceCents, isRecovered} = entry;
      mayLackBill = kind !== 'statement' && (mayLackBill || isRecovered === 1);
      const reversedCents = cents + (kind === 'reversal' ? Math.max(0, amountCents) : 0);
      const isMoney = kind === 'payment' || kind === 'reversal';
      return isMoney && !mayLackBill
        ? Math.max(0, Math.min(reversedCents, balanceCents))
        : reversedCents;
    }, 0);
    return (
      atMostCents && Math.min(atMostCents, allocate(this.entries, this.statements).returnedCents)
    );
  }

  private append(entry: LedgerRow): LedgerRow {
    this.ledger.push(entry);
    this.byReference?.set(entry.reference, entry);
    if (entry.reverses) {
      this.byReversed.set(entry.reverses, [...this.reversalsOf(entry.reverses), entry]);
    }
    this.shown = undefined;
    return entry;
  }
}

export function inDateOrder(ledger: LedgerRow[]): LedgerRow[] {
  const struck = new Set(ledger.map(entry => entry.cancels));
  return ledger
    .filter(entry => !entry.cancels && !struck.has(entry.position))
    .sort((a, b) => compareText(a.date, b.date));
}
