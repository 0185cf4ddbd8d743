// Brings the books in line with an entry that went to the bank after the restored backup was made.
import {shownOf} from '#common/bank';
import type {Payment} from '#common/payments';
import type {LockedAccount} from '../../../account/records/lock';
import {instantOf} from '../../../platform/time';
import {findPaymentBy} from '../../payments/read';
import {bankAccountsOf, hasNumbers} from '../accounts/records';
import {entriesOf, queueEntry} from '../entries';
import {accountTypeOf} from '../nacha/layout';
import type {ReadEntry} from '../nacha/read';
import {DESCRIPTIONS, markSent} from '../sending/due';
import type {BankSettings} from '../settings';
import {lockBank} from '../state';
import {rebuildPayment, withdrawOverpayment} from './rebuild';

type SentEntry = ReadEntry & {fileName: string; shortKey: string};

export const originOf = ({batch}: ReadEntry) =>
  (Object.keys(DESCRIPTIONS) as Payment['origin'][]).find(
    origin => DESCRIPTIONS[origin] === batch.description,
  );

const numbersOf = (sent: SentEntry) => ({
  ...sent,
  accountType: accountTypeOf(sent.transactionCode) ?? 'checking',
});

async function rebuildFromFile(
  locked: LockedAccount,
  sent: SentEntry,
  methodId: string,
  createdAt: number,
): Promise<string> {
  // Its key may have been used again since, for another amount.
  const namesake = await findPaymentBy(locked.tx, 'providerPaymentId', sent.reference);
  const suffix = namesake ? `-${sent.traceNumber}` : '';
  return rebuildPayment(locked, {
    ...shownOf(numbersOf(sent)),
    providerPaymentId: sent.reference + suffix,
    idempotencyKey: sent.shortKey + suffix,
    origin: originOf(sent)!,
    methodId,
    amountCents: sent.amountCents,
    createdAt,
    debitOn: sent.batch.effectiveOn,
  });
}

/** Safe to repeat. `files` are the folder's, by name. */
export async function recoverEntry(
  locked: LockedAccount,
  bank: BankSettings,
  sent: SentEntry,
  files: Map<string, string>,
): Promise<void> {
  const {tx, account, now} = locked;
  const {reference, amountCents, traceNumber, fileName, batch} = sent;
  await lockBank(tx);
  const entries = await entriesOf(tx, account.id);
  if (entries.some(entry => entry.traceNumber === traceNumber)) {
    return;
  }
  const inFile = {fileName, effectiveOn: batch.effectiveOn};
  // It was waiting in the backup, or was begun again since, or was in a draft that was redone.
  const same = entries.find(
    entry =>
      entry.reference === reference &&
      entry.amountCents === amountCents &&
      !files.has(entry.fileName ?? ''),
  );
  if (same) {
    return markSent(tx, inFile, [{...same, traceNumber}]);
  }
  const bankAccountId =
    (await bankAccountsOf(tx, account.id)).find(row => hasNumbers(bank, row, numbersOf(sent)))
      ?.id ?? '';
  const createdAt = Math.min(instantOf(batch.descriptiveDate, 12, account.timeZone), now);
  const paymentId =
    amountCents > 0 ? await rebuildFromFile(locked, sent, bankAccountId, createdAt) : null;
  const entry = await queueEntry(
    locked,
    {bankAccountId, paymentId, reference, amountCents},
    createdAt,
  );
  await markSent(tx, inFile, [{...entry, traceNumber}]);
  if (paymentId) {
    await withdrawOverpayment(locked, amountCents, payment => payment.origin !== 'manual');
  }
}
