// Which of an account's rows a fault keeps out of a load.
import {type ImportKindName, importKindNames} from '../kinds';

/** A bill without the payment that came with it, or the reverse, would be a wrong balance. */
const MONEY_KINDS: string[] = ['statements', 'payments', 'adjustments', 'reversals'];

export const isMoneyKind = (kind: ImportKindName) => MONEY_KINDS.includes(kind);

const stageOf = (kind: ImportKindName) =>
  isMoneyKind(kind) ? importKindNames.findIndex(isMoneyKind) : importKindNames.indexOf(kind);

/** An account is left out of the kind that has its fault, and of every later kind. */
export class LeftOut {
  private readonly stages = new Map<string, number>();

  get count(): number {
    return this.stages.size;
  }

  add(key: string, kind: ImportKindName): void {
    this.stages.set(key, Math.min(this.stageAt(key), stageOf(kind)));
  }

  has(key: string, kind: ImportKindName): boolean {
    return this.stageAt(key) <= stageOf(kind);
  }

  /** True when a fault in this kind may only follow from an earlier one. */
  hasBefore(key: string, kind: ImportKindName): boolean {
    return this.stageAt(key) < stageOf(kind);
  }

  private stageAt(key: string): number {
    return this.stages.get(key) ?? Infinity;
  }
}
