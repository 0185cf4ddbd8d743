import type {LockedAccount} from '../../../account/records/lock';
import type {Answer, ReadEntry} from '../nacha/read';
import type {BankSettings} from '../settings';
import type {EntryRow} from '../tables';

export type Answered = ReadEntry & {answer: Answer};

export interface Outcome {
  counted?: 'returns' | 'changes' | 'repeats';
  /** What the operator must look at. It reads on from the item's name. */
  problem?: string;
}

/** Acts on the bank's answer to one of our entries. Safe to repeat. */
export type Handler = (
  locked: LockedAccount,
  bank: BankSettings,
  entry: EntryRow,
  answered: Answered,
) => Promise<Outcome>;
