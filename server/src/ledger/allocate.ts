import type {StatementRow} from '../statements/tables';
import type {Due} from './dues';
import type {LedgerRow} from './tables';

type Entry = Pick<LedgerRow, 'kind' | 'amountCents' | 'dueDate' | 'statementId'>;
type Billed = Pick<StatementRow, 'periodStart' | 'dueDate' | 'totalCents' | 'inOpening'>;

interface Debt extends Due {
  paidCents: number;
}

const orderKey = (debt: Debt) => debt.dueDate + (debt.periodStart ?? debt.dueDate);

/** Debts in the order that they fall due, and the money not yet set against any. */
class Book {
  readonly debts: Debt[] = [];
  creditCents = 0;

  owe(debt: Debt): void {
    const later = this.debts.findIndex(other => orderKey(other) > orderKey(debt));
    this.debts.splice(later < 0 ? this.debts.length : later, 0, debt);
  }

  /** Frees what was paid on debts after this one, since the oldest is covered first. */
  releaseAfter(debt: Debt): void {
    for (const later of this.debts.slice(this.debts.indexOf(debt) + 1)) {
      this.creditCents += later.paidCents;
      later.paidCents = 0;
    }
  }

  /** Lowers one statement's debts, latest first. Anything overpaid or left over is credit. */
  lower(statementId: string | null, cents: number): void {
    let left = cents;
    for (const debt of this.debts.filter(each => each.statementId === statementId).reverse()) {
      const taken = Math.min(left, debt.cents);
      debt.cents -= taken;
      left -= taken;
      const overpaid = Math.max(0, debt.paidCents - debt.cents);
      debt.paidCents -= overpaid;
      this.creditCents += overpaid;
    }
    this.creditCents += left;
  }

  /** Takes money back: from credit, then from the newest debts. */
  takeBack(cents: number): void {
    this.creditCents -= cents;
    for (const debt of [...this.debts].reverse()) {
      const taken = Math.min(debt.paidCents, Math.max(0, -this.creditCents));
      debt.paidCents -= taken;
      this.creditCents += taken;
    }
  }

  spendCredit(): void {
    for (const debt of this.debts) {
      const spent = Math.min(this.creditCents, debt.cents - debt.paidCents);
      debt.paidCents += spent;
      this.creditCents -= spent;
    }
  }
}

function debtOf(entry: Entry, statement: Billed | undefined): Debt {
  const dates = [entry.dueDate, statement?.dueDate].flatMap(date => date ?? []);
  return {
    cents: entry.amountCents,
    paidCents: 0,
    dueDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
    statementId: entry.statementId,
    periodStart: statement?.periodStart ?? null,
  };
}

/** An opening balance is what was unpaid of the statements before it, which is the newest. */
function openingDebts(entry: Entry, statements: Map<string, Billed>): Debt[] {
  let left = entry.amountCents;
  const debts = [...statements]
    .filter(([, statement]) => statement.inOpening && statement.totalCents > 0)
    .sort(([, a], [, b]) => b.periodStart.localeCompare(a.periodStart))
    .map(([statementId, statement]) => {
      const amountCents = Math.min(left, statement.totalCents);
      left -= amountCents;
      return debtOf({...entry, amountCents, statementId}, statement);
    });
  return [...debts, debtOf({...entry, amountCents: left}, undefined)];
}

/** Replays an account's ledger, in the order posted, into what is still unpaid, soonest first. */
export function allocate(entries: Entry[], statements: Map<string, Billed>): Due[] {
  const book = new Book();
  for (const entry of entries) {
    if (entry.kind === 'reversal') {
      book.takeBack(entry.amountCents);
    } else if (entry.kind === 'opening' && entry.amountCents > 0) {
      openingDebts(entry, statements).forEach(debt => book.owe(debt));
    } else if (entry.amountCents > 0) {
      const debt = debtOf(entry, statements.get(entry.statementId ?? ''));
      book.owe(debt);
      if (entry.kind === 'statement') {
        book.releaseAfter(debt);
      }
    } else if (entry.kind === 'correction') {
      book.lower(entry.statementId, -entry.amountCents);
    } else {
      book.creditCents -= entry.amountCents;
    }
    book.spendCredit();
  }
  return book.debts
    .map(({paidCents, ...debt}) => ({...debt, cents: debt.cents - paidCents}))
    .filter(due => due.cents > 0);
}
