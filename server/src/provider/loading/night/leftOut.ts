// Which of an account's rows a fault keeps out of a load.

/** A bill without the payment that came with it, or the reverse, would be a wrong balance. */
const MONEY_KINDS: string[] = ['statements', 'payments', 'adjustments', 'reversals'];

export const isMoneyKind = (kind: string) => MONEY_KINDS.includes(kind);

/** An account is left out of the kind that has its fault, and of every later kind. */
export class LeftOut {
  private readonly stages = new Map<string, number>();

  /** `kinds` are in the order that they load. */
  constructor(readonly kinds: string[]) {}

  get count(): number {
    return this.stages.size;
  }

  add(key: string, kind: string): void {
    this.stages.set(key, Math.min(this.stageAt(key), this.stageOf(kind)));
  }

  has(key: string, kind: string): boolean {
    return this.stageAt(key) <= this.stageOf(kind);
  }

  /** True when a fault in this kind may only follow from an earlier one. */
  hasBefore(key: string, kind: string): boolean {
    return this.stageAt(key) < this.stageOf(kind);
  }

  private stageOf(kind: string): number {
    return isMoneyKind(kind) ? this.kinds.findIndex(isMoneyKind) : this.kinds.indexOf(kind);
  }

  private stageAt(key: string): number {
    return this.stages.get(key) ?? Infinity;
  }
}
