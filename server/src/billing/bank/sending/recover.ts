// Brings the books in line with an entry that went to the bank after the restored backup was made.
import {shownOf} from '#common/bank';
import type {Payment} from '#common/payments';
import type {LockedAccount} from '../../../account/records/lock';
import {alertOperator} from '../../../platform/alerts';
import {dateAt, instantOf} from '../../../platform/time';
import {noteRestore} from '../../books/ledger/nightlyLoad';
import {newPaymentRow} from '../../payments/begin';
import {absorbEchoes} from '../../payments/outside/outsidePayments';
import {findPaymentBy, readPayment} from '../../payments/read';
import {settle} from '../../payments/settle';
import {bankAccountsOf, hasNumbers} from '../accounts/records';
import {entriesOf, holdWaitingEntries, queueEntry} from '../entries';
import {accountTypeOf} from '../nacha/layout';
import type {ReadEntry} from '../nacha/read';
import {paymentIdsOf} from '../reference';
import type {BankSettings} from '../settings';
import {lockBank} from '../state';
import {withdrawEntry} from '../takingBack';
import {DESCRIPTIONS, markSent} from './due';

type SentEntry = ReadEntry & {fileName: string; shortKey: string};

export const originOf = ({batch}: ReadEntry) =>
  (Object.keys(DESCRIPTIONS) as Payment['origin'][]).find(
    origin => DESCRIPTIONS[origin] === batch.description,
  );

const numbersOf = (sent: SentEntry) => ({
  ...sent,
  accountType: accountTypeOf(sent.transactionCode) ?? 'checking',
});

/** The subscriber heard of this payment when it was made, and is not told twice. */
async function rebuildPayment(
  locked: LockedAccount,
  sent: SentEntry,
  methodId: string,
  createdAt: number,
): Promise<string> {
  const {tx, account, now} = locked;
  const namesake = await findPaymentBy(tx, 'providerPaymentId', sent.reference);
  // Its key may have been used again since, for another amount.
  const suffix = namesake ? `-${sent.traceNumber}` : '';
  const wasUnderWay = namesake?.status === 'pending' && namesake.amountCents === sent.amountCents;
  const payment = wasUnderWay
    ? namesake
    : newPaymentRow({
        ...paymentIdsOf(sent.reference + suffix),
        ...shownOf(numbersOf(sent)),
        accountId: account.id,
        idempotencyKey: sent.shortKey + suffix,
        origin: originOf(sent)!,
        methodId,
        methodType: 'bank',
        amountCents: sent.amountCents,
        customerId: '',
        providerCardId: methodId,
        createdAt,
        balanceBeforeCents: null,
      });
  if (!wasUnderWay) {
    await tx
      .insertInto('payments')
      .values({...payment, pendingAccountId: null})
      .execute();
  }
  await absorbEchoes(locked, payment);
  await settle(locked, payment, {status: 'completed', certain: true}, {isRecovered: true});
  await noteRestore(locked);
  await alertOperator(locked, {
    kind: 'bank_payments_recovered',
    key: dateAt(now, 'UTC'),
    message:
      "The bank folder has debits that this database lacked, as after a restore. They are back in the ledger. Run `bank receive` again on each of the bank's files since the backup.",
  });
  return payment.id;
}

/** An automatic payment made while the books lacked a debit may have collected its bill again. */
async function withdrawOverpayment(locked: LockedAccount): Promise<void> {
  const {tx, account} = locked;
  for (const entry of await holdWaitingEntries(locked)) {
    const excessCents = Math.min(-account.balanceCents, entry.amountCents);
    if (excessCents > 0 && (await readPayment(tx, entry.paymentId!)).origin !== 'manual') {
      await withdrawEntry(locked, entry, 'An earlier payment had already covered it.', excessCents);
    }
  }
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
    amountCents > 0 ? await rebuildPayment(locked, sent, bankAccountId, createdAt) : null;
  const entry = await queueEntry(
    locked,
    {bankAccountId, paymentId, reference, amountCents},
    createdAt,
  );
  await markSent(tx, inFile, [{...entry, traceNumber}]);
  if (paymentId) {
    await withdrawOverpayment(locked);
  }
}
