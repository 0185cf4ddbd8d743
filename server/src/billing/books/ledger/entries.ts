import type {ActivityKind, EntryKind} from '#common/activity';
import {sumCents} from '#common/money';
import {ORIGIN_NAMES} from '#common/payments';
import type {LedgerRow} from './tables';

export const ACTIVITY_KINDS: Record<EntryKind, ActivityKind> = {
  opening: 'bills',
  statement: 'bills',
  correction: 'bills',
  payment: 'payments',
  outside_payment: 'payments',
  reversal: 'payments',
  adjustment: 'adjustments',
};

export const totalOf = (entries: {amountCents: number}[]) =>
  sumCents(entries, entry => entry.amountCents);

/** The entry that takes an adjustment off because a bill now has it as a line, or puts it back. */
export const isMoveToBill = (entry: LedgerRow) =>
  entry.kind === 'adjustment' && entry.reverses !== null;

export const isAutopayCharge = ({kind, description}: LedgerRow) =>
  kind === 'payment' && description.startsWith(ORIGIN_NAMES.autopay);
