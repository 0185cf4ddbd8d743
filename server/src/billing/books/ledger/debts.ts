import type {Due} from '../../../account/records/dues';

interface Debt extends Due {
  paidCents: number;
  order: string;
}

/** Debts in the order that they fall due, and the money not yet set against any. */
export class Debts {
  creditCents = 0;
  private readonly debts: Debt[] = [];
  /** Every debt before this index is paid. */
  private paidUpTo = 0;
  /** Nothing is paid on any debt from this index on. */
  private untouchedFrom = 0;

  /** With `isOldestFirst`, what was paid on later debts is freed to cover this one first. */
  owe({cents, dueDate, statementId, periodStart}: Due, {isOldestFirst = false} = {}): void {
    const order = dueDate + (periodStart ?? dueDate);
    const at = this.debts.findLastIndex(other => other.order <= order) + 1;
    this.debts.splice(at, 0, {cents, dueDate, statementId, periodStart, paidCents: 0, order});
    this.paidUpTo = Math.min(this.paidUpTo, at);
    this.untouchedFrom += Number(at < this.untouchedFrom);
    if (isOldestFirst) {
      this.unpay(Infinity, at);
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

  /** Takes money back from credit, then from the newest debts. Returns what neither held. */
  takeBack(cents: number): number {
    this.unpay(cents - this.creditCents, 0);
    const taken = Math.min(cents, this.creditCents);
    this.creditCents -= taken;
    return cents - taken;
  }

  spendCredit(): void {
    for (let debt; this.creditCents > 0 && (debt = this.debts[this.paidUpTo]);) {
      const spent = Math.min(this.creditCents, debt.cents - debt.paidCents);
      debt.paidCents += spent;
      this.creditCents -= spent;
      this.untouchedFrom = Math.max(this.untouchedFrom, this.paidUpTo + 1);
      this.paidUpTo += Number(debt.paidCents === debt.cents);
    }
  }

  unpaid(): Due[] {
    return this.debts.flatMap(({cents, paidCents, dueDate, statementId, periodStart}) =>
      cents > paidCents ? {cents: cents - paidCents, dueDate, statementId, periodStart} : [],
    );
  }

  private unpay(cents: number, downTo: number): void {
    for (let left = cents; left > 0 && this.untouchedFrom > downTo;) {
      const debt = this.debts[this.untouchedFrom - 1]!;
      const taken = Math.min(debt.paidCents, left);
      debt.paidCents -= taken;
      this.creditCents += taken;
      left -= taken;
      this.paidUpTo = Math.min(this.paidUpTo, this.untouchedFrom - 1);
      this.untouchedFrom -= Number(debt.paidCents === 0);
    }
  }
}
