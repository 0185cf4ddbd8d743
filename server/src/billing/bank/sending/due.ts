import type {CalendarDate} from '#common/dates';
import type {Payment} from '#common/payments';
import {groupBy} from '../../../platform/collections';
import {updateRows} from '../../../platform/db/bulkWrites';
import type {Reader, Tx} from '../../../platform/db/database';
import {dateAt} from '../../../platform/time';
import {unsealNumber} from '../accounts/sealing';
import {firstDebitDay} from '../bankingDays';
import {debitCodeOf} from '../nacha/layout';
import type {BankSettings} from '../settings';
import type {EntryRow} from '../tables';

/** It bounds a run's memory. More go into a further file. */
export const MAX_ENTRIES_A_FILE = 20_000;

/** As the subscriber's bank statement has them. */
export const DESCRIPTIONS: Record<Payment['origin'], string> = {
  manual: 'PAYMENT',
  autopay: 'AUTOPAY',
  scheduled: 'SCHEDULED',
};

/** The prenotes that wait, and the debits whose prenotes have had their time. */
export const readDueEntries = (db: Reader, today: CalendarDate) =>
  db
    .selectFrom('bank_entries as entry')
    .innerJoin('bank_accounts as source', 'source.id', 'entry.bankAccountId')
    .innerJoin('accounts', 'accounts.id', 'entry.accountId')
    .leftJoin('payments', 'payments.id', 'entry.paymentId')
    .select(['entry.id', 'bankAccountId', 'paymentId', 'reference', 'entry.amountCents'])
    .select(['entry.createdAt', 'origin', 'timeZone'])
    .select(['routingNumber', 'sealedNumber', 'accountType', 'holderName'])
    .where('entry.state', '=', 'waiting')
    .where(eb => eb.or([eb('paymentId', 'is', null), eb('debitFrom', '<=', today)]))
    .limit(MAX_ENTRIES_A_FILE)
    .execute();

/**
 * A batch for each origin and day of payment, which is how a file records both. An entry whose
 * number this key cannot read is left out.
 */
export function intoBatches(bank: BankSettings, due: Awaited<ReturnType<typeof readDueEntries>>) {
  const readable = due
    .sort((a, b) => a.createdAt - b.createdAt)
    .flatMap(entry => {
      const accountNumber = unsealNumber(bank, {...entry, id: entry.bankAccountId});
      const description = DESCRIPTIONS[entry.origin ?? 'manual'];
      const paidOn = dateAt(entry.createdAt, entry.timeZone);
      return accountNumber ? {...entry, accountNumber, description, paidOn} : [];
    });
  return [...groupBy(readable, entry => entry.description + entry.paidOn).values()].map(alike => ({
    description: alike[0].description,
    descriptiveDate: alike[0].paidOn,
    isRecurring: alike[0].origin === 'autopay',
    entries: alike.map(entry => ({
      ...entry,
      transactionCode: debitCodeOf(entry.accountType, entry.amountCents),
    })),
  }));
}

export type DueBatch = ReturnType<typeof intoBatches>[number];

/** Records that entries are in a file, with what follows from its date. */
export async function markSent(
  tx: Tx,
  {fileName, effectiveOn}: {fileName: string; effectiveOn: CalendarDate},
  entries: Pick<EntryRow, 'id' | 'bankAccountId' | 'paymentId' | 'traceNumber'>[],
): Promise<void> {
  const debitFrom = firstDebitDay(effectiveOn);
  await updateRows(
    tx,
    'bank_entries',
    entries.map(({id, traceNumber}) => ({
      id,
      traceNumber,
      state: 'sent' as const,
      fileName,
      effectiveOn,
    })),
  );
  await updateRows(
    tx,
    'payments',
    entries.flatMap(({paymentId}) => (paymentId ? {id: paymentId, debitOn: effectiveOn} : [])),
  );
  await updateRows(
    tx,
    'bank_accounts',
    entries.flatMap(entry => (entry.paymentId ? [] : {id: entry.bankAccountId, debitFrom})),
  );
}

/** Puts the entries of drafts that never became files back to wait. Their traces stay used. */
export async function recallDrafts(tx: Tx, names: string[]): Promise<void> {
  for (const name of names) {
    if (
      await tx.selectFrom('bank_files').select('name').where('name', '=', name).executeTakeFirst()
    ) {
      continue;
    }
    const entries = await tx
      .selectFrom('bank_entries')
      .select(['id', 'bankAccountId', 'paymentId'])
      .where('state', '=', 'sent')
      .where('fileName', '=', name)
      .execute();
    const unsent = {
      state: 'waiting',
      fileName: null,
      traceNumber: null,
      effectiveOn: null,
    } as const;
    await updateRows(
      tx,
      'bank_entries',
      entries.map(({id}) => ({id, ...unsent})),
    );
    await updateRows(
      tx,
      'bank_accounts',
      entries.flatMap(entry => (entry.paymentId ? [] : {id: entry.bankAccountId, debitFrom: null})),
    );
  }
}
