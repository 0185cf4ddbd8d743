import type {BankNumbers} from '#common/bank';
import type {CalendarDate} from '#common/dates';

/** It outlives its payment method, for the debits still to go and for late returns. */
export interface BankAccountRow {
  /** The payment method's ID. */
  id: string;
  accountId: string;
  routingNumber: string;
  sealedNumber: string;
  accountType: BankNumbers['accountType'];
  holderName: string;
  /** The first day whose file may debit it. Null until its prenote has gone. */
  debitFrom: CalendarDate | null;
  forgetAt: number | null;
}

interface AuthorizationRow {
  id: string;
  accountId: string;
  bankAccountId: string;
  /** As it was then. */
  methodName: string;
  wording: string;
  givenAt: number;
  endedAt: number | null;
}

/** A debit or, with no payment, a prenote. */
export interface EntryRow {
  id: string;
  accountId: string;
  /** Empty when a restored backup has lost the bank account. */
  bankAccountId: string;
  paymentId: string | null;
  reference: string;
  /** What the bank is asked for: the payment, less whatever was withdrawn before it went. */
  amountCents: number;
  state: 'waiting' | 'sent' | 'withdrawn';
  createdAt: number;
  /** Null for one that was sent in a file that is lost. */
  fileName: string | null;
  traceNumber: string | null;
  effectiveOn: CalendarDate | null;
  returnCode: string | null;
  /** The notices of change that were applied, such as `C01 C05`. */
  changeCodes: string | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    bank_accounts: BankAccountRow;
    bank_authorizations: AuthorizationRow;
    bank_entries: EntryRow;
    /** The files whose entries are all in the books. */
    bank_files: {name: string; writtenOn: CalendarDate};
    /** One row. */
    bank_state: {
      id: number;
      lockCount: number;
      /** The last seven digits of the highest trace number used. */
      lastTrace: number;
      /** Where `bank send` last wrote. */
      folder: string | null;
      /** The run that started last, which alone may write. */
      runId: string | null;
      /** When the last file took its entries, until the processor has a note of it. */
      unnotedFileAt: number | null;
      /** When the last file that a restore lost, and the folder lacked too, took its entries. */
      lostFileAt: number | null;
      /** Set from when a debit comes back that no file had, until the processor has been asked. */
      mayLackFiles: number | null;
    };
  }
}
