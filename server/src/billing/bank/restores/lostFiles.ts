// The processor has a note of the last file, for a restore that loses the folder's files as well.
import {z} from 'zod';
import {SECOND} from '#common/dates';
import {findAccountByNumber, withAccount} from '../../../account/records/lock';
import {alertOperator} from '../../../platform/alerts';
import {countRows} from '../../../platform/db/countRows';
import type {Services, Storage} from '../../../platform/services';
import {atMostEvery} from '../../../platform/sweeps/sweep';
import {isMissing} from '../../processor/hyperswitchCalls';
import {readProcessorState} from '../../processor/state';
import {bankDateAt, settlementDay} from '../bankingDays';
import {entriesOf, holdWaitingEntries, updateEntry} from '../entries';
import {readReference} from '../reference';
import {lockBank, readBankState} from '../state';
import {withdrawEntry} from '../takingBack';

type WithProcessor = Storage & Pick<Services, 'processor'>;

const count = z.coerce.number().default(0);
const lastFileSchema = z.object({files: count, lastTrace: count, fileAt: count});

/** Learns of any files that the database lacks, and then has the note name our last one. */
export async function compareLastFile({db, clock, processor}: WithProcessor): Promise<void> {
  const customerId = `bank_${(await readProcessorState(db.read)).installationId}`;
  // Read first: a file that another run notes meanwhile is in the database by then.
  const noted = lastFileSchema.parse(
    await processor
      .readNotes(customerId)
      .catch(error => (isMissing(error, 'Customer') ? {} : Promise.reject(error))),
  );
  const {lastTrace, unnotedFileAt, mayLackFiles} = await readBankState(db.read);
  const files = await countRows(db.read.selectFrom('bank_files'));
  if (noted.files > files || noted.lastTrace > lastTrace) {
    await db.write(async tx => {
      const used = Math.max((await lockBank(tx)).lastTrace, noted.lastTrace);
      await tx.updateTable('bank_state').set({lastTrace: used, lostFileAt: noted.fileAt}).execute();
      await alertOperator(
        {tx, now: clock()},
        {
          kind: 'bank_files_lost',
          key: String(noted.fileAt),
          message: `Bank files written up to ${bankDateAt(noted.fileAt)} are in neither the database nor the folder. Their debits count as sent. Check that your bank got them.`,
        },
      );
    });
  }
  if (mayLackFiles) {
    await db.write(tx => tx.updateTable('bank_state').set({mayLackFiles: null}).execute());
  }
  if (unnotedFileAt) {
    if (lastTrace > noted.lastTrace) {
      await processor.writeNotes(customerId, {
        files: String(files),
        lastTrace: String(lastTrace),
        fileAt: String(unnotedFileAt),
      });
    }
    await db.write(tx =>
      tx
        .updateTable('bank_state')
        .set({unnotedFileAt: null})
        .where('unnotedFileAt', '=', unnotedFileAt)
        .execute(),
    );
  }
}

/** For a `bank send` that could not reach the processor. */
export const unnotedBankFile = atMostEvery(30 * SECOND, async services => {
  if ((await readBankState(services.db.read)).unnotedFileAt) {
    await compareLastFile(services).catch(err =>
      services.log.warn({err}, 'the note of a bank file waits for the processor'),
    );
  }
});

/**
 * Marks as sent the waiting debits that a lost file could have held, and cancels those that have
 * no bank account left to go to. Returns the IDs of both.
 */
export async function settleRestoredDebits(storage: Storage): Promise<Set<string>> {
  const {read} = storage.db;
  const lostFileAt = (await readBankState(read)).lostFileAt ?? 0;
  const lostOn = bankDateAt(lostFileAt);
  const debits = await read
    .selectFrom('bank_entries as entry')
    .innerJoin('payments', 'payments.id', 'entry.paymentId')
    .leftJoin('bank_accounts as source', 'source.id', 'entry.bankAccountId')
    .select(['entry.id', 'entry.accountId', 'entry.createdAt', 'bankAccountId'])
    .select(['debitOn', 'debitFrom', 'confirmationId'])
    .where('entry.state', '=', 'waiting')
    .where(eb => eb('entry.createdAt', '<=', lostFileAt).or('bankAccountId', '=', ''))
    .execute();
  const settled = new Set<string>();
  for (const {id, accountId, debitOn, debitFrom, confirmationId, ...debit} of debits) {
    const mayHaveGone = debit.createdAt <= lostFileAt && debitOn! <= settlementDay(lostOn);
    if (!mayHaveGone && debit.bankAccountId) {
      continue;
    }
    settled.add(id);
    await withAccount(storage, accountId, async locked => {
      const entry = (await holdWaitingEntries(locked)).find(each => each.id === id);
      if (!entry) {
        return;
      }
      if (!mayHaveGone) {
        return withdrawEntry(
          locked,
          entry,
          'We had to restore our records, and can no longer debit that account.',
        );
      }
      await updateEntry(locked, entry, {state: 'sent', effectiveOn: debitOn});
      // Its prenote's day was lost too, so it may still have been waiting for that.
      if (!debitFrom || debitFrom > lostOn) {
        await alertOperator(locked, {
          kind: 'bank_files_lost',
          key: id,
          accountNumber: locked.account.accountNumber,
          confirmationId,
          message: `Debit ${entry.reference} may have been in a lost file, so it is not sent again. If your bank never got it, reverse the payment as returned.`,
        });
      }
    });
  }
  return settled;
}

/** An answer shows that a debit whose file is lost has gone, and with which trace number. */
export async function learnTrace(storage: Storage, reference: string, traceNumber: string) {
  const owner = readReference(reference);
  const account = owner && (await findAccountByNumber(storage.db.read, owner.accountNumber));
  if (!account) {
    return undefined;
  }
  return withAccount(storage, account.id, async locked => {
    await lockBank(locked.tx);
    const entry = (await entriesOf(locked.tx, account.id)).find(
      each => each.reference === reference && each.amountCents > 0 && !each.traceNumber,
    );
    await (entry && updateEntry(locked, entry, {state: 'sent', traceNumber}));
    return entry;
  });
}
