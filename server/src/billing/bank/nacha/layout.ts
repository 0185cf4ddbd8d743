// What the writer and the reader both know of a NACHA file.
import type {BankNumbers} from '#common/bank';
import {sumCents} from '#common/money';

export const RECORD_LENGTH = 94;
export const FILLER = '9'.repeat(RECORD_LENGTH);

const DEBIT_CODES = {
  checking: {debit: '27', prenote: '28'},
  savings: {debit: '37', prenote: '38'},
};

export const debitCodeOf = (accountType: BankNumbers['accountType'], amountCents: number) =>
  DEBIT_CODES[accountType][amountCents > 0 ? 'debit' : 'prenote'];

/** Undefined for a loan or a ledger account. */
export const accountTypeOf = (transactionCode: string) =>
  (({2: 'checking', 3: 'savings'}) as const)[transactionCode.charAt(0)];

export interface Entry {
  transactionCode: string;
  routingNumber: string;
  accountNumber: string;
  amountCents: number;
  /** The individual identification number. */
  reference: string;
  traceNumber: string;
}

const isDebit = ({transactionCode}: Entry) => transactionCode.charAt(1) >= '5';

export const zeroFilled = (value: number, width: number) => String(value).padStart(width, '0');

/** The entry hash and the debit and credit totals, as both kinds of control record have them. */
export function controlTotals(entries: Entry[]): string {
  const hash = entries.reduce((sum, entry) => sum + Number(entry.routingNumber.slice(0, 8)), 0);
  return [
    zeroFilled(hash % 1e10, 10),
    zeroFilled(
      sumCents(entries, entry => (isDebit(entry) ? entry.amountCents : 0)),
      12,
    ),
    zeroFilled(
      sumCents(entries, entry => (isDebit(entry) ? 0 : entry.amountCents)),
      12,
    ),
  ].join('');
}
