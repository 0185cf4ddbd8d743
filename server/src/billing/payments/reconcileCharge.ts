import {HOUR, SECOND} from '#common/dates';
import {formatMoney} from '#common/money';
import {findAccountByNumber, type LockedAccount, withAccount} from '../../account/records/lock';
import {alertOperator} from '../../platform/alerts';
import {backOff, sweepDueRows} from '../../platform/sweeps/sweep';
import {dateAt} from '../../platform/time';
import {findEntry} from '../books/ledger/post';
import type {ProcessorServices, StoredCharge} from '../processor/cardProcessor';
import {accountIdOfCustomer, findAccountById} from '../processor/customers';
import {readProcessorState} from '../processor/state';
import {applyRecord} from './applyRecord';
import {recordProcessorReversal} from './outside/processorReversals';
import {findPaymentBy, readPayment} from './read';
import {recoverPayment} from './recover';
import type {PaymentRow} from './tables';
import {watchCharge} from './watchList';

interface Finding {
  /** What only the operator can put right. */
  problem: string | null;
  /** Set when the account may have paid more than its ledger shows. */
  uncreditedAccountId?: string;
  /** A refund or a dispute is still to be decided. */
  isOpen?: boolean;
}

/** Earlier releases put no label on a charge, and asked the operator to load it after a restore. */
async function checkUnlabelled(
  services: ProcessorServices,
  charge: StoredCharge,
): Promise<Finding> {
  const account = await findAccountById(services.db.read, accountIdOfCustomer(charge.customerId));
  const reference = `outside:${charge.providerPaymentId}`;
  if (
    !account ||
    (await withAccount(services, account.id, locked => findEntry(locked, reference)))
  ) {
    return {problem: null};
  }
  return {
    problem: `Account ${account.accountNumber} was charged ${formatMoney(charge.amountCents)} on ${dateAt(charge.createdAt, account.timeZone)}, with no payment here. Record it as an outside payment with the reference ${charge.providerPaymentId}.`,
    uncreditedAccountId: account.id,
  };
}

async function postReversals(
  locked: LockedAccount,
  paymentId: string,
  {reversals, label}: StoredCharge,
): Promise<Finding> {
  const {tx, account} = locked;
  const {postsReversalsFrom} = await readProcessorState(tx);
  const problems: string[] = [];
  for (const {id, reason, amountCents, createdAt, standing} of reversals) {
    const payment = await readPayment(tx, paymentId);
    if (standing === 'not_yet' || payment.status !== 'completed') {
      continue;
    }
    const date = dateAt(createdAt, account.timeZone);
    const outcome = await recordProcessorReversal(locked, {
      payment,
      processorId: id,
      amountCents,
      reason,
      date,
      isWithdrawn: standing === 'withdrawn',
      mayPost: label !== null || createdAt >= postsReversalsFrom,
    });
    if (outcome !== 'counted' && standing === 'returned') {
      const what = `Account ${account.accountNumber}: the ${formatMoney(amountCents)} ${reason} of payment ${payment.confirmationId} on ${date}`;
      problems.push(
        outcome === 'unpaired'
          ? `${what} is from before the upgrade and pairs with no reversal. Send one for it, or dismiss this.`
          : `${what} is more than is left of that payment. Post an adjustment if one is owed, and dismiss this.`,
      );
    }
  }
  return {problem: problems.join(' ') || null, isOpen: reversals.some(each => !each.isFinal)};
}

async function bringInLine(services: ProcessorServices, id: string): Promise<Finding> {
  const {db, processor, clock} = services;
  const askedAt = clock();
  const record = await processor.retrieve(id);
  const {charge} = record;
  let payment: PaymentRow | undefined = await findPaymentBy(db.read, 'providerPaymentId', id);
  if (payment && payment.methodType !== 'card') {
    return {problem: null};
  }
  if (payment) {
    payment = await applyRecord(services, payment, record, askedAt);
  } else if (charge?.label) {
    const {label} = charge;
    const isOurs = label.installationId === (await readProcessorState(db.read)).installationId;
    // An account that was loaded again after a restore has a new ID.
    const account =
      (await findAccountById(db.read, label.accountId)) ??
      (isOurs && (await findAccountByNumber(db.read, label.accountNumber)));
    if (!account) {
      const problem = `Payment ${label.confirmationId} belongs to account ${label.accountNumber}, which is not here. Load the account again.`;
      return {problem: isOurs && record.state === 'succeeded' ? problem : null};
    }
    payment = await withAccount(services, account.id, locked =>
      recoverPayment(locked, record, charge, label),
    );
  } else {
    return charge?.amountCents && record.state === 'succeeded'
      ? checkUnlabelled(services, charge)
      : {problem: null};
  }
  const {id: paymentId, accountId, status, confirmationId} = payment;
  if (status === 'completed' && record.state !== 'succeeded' && record.state !== 'timed_out') {
    return {
      problem: `Payment ${confirmationId} is credited here, but the processor has it as ${record.state}.`,
    };
  }
  return charge?.reversals.length
    ? withAccount(services, accountId, locked => postReversals(locked, paymentId, charge))
    : {problem: null};
}

/** Brings the books in line with one charge, and keeps watching it while anything is left open. */
export async function reconcileCharge(services: ProcessorServices, id: string): Promise<void> {
  const {problem, isOpen, uncreditedAccountId = null} = await bringInLine(services, id);
  const now = services.clock();
  await services.db.write(async tx => {
    if (!problem && !isOpen) {
      await tx.deleteFrom('watched_charges').where('id', '=', id).execute();
      return;
    }
    const {createdAt} = await watchCharge({tx, now}, id);
    await tx
      .updateTable('watched_charges')
      .set({problem, uncreditedAccountId, checkAt: backOff(now, createdAt, 30 * SECOND, 6 * HOUR)})
      .where('id', '=', id)
      .execute();
    if (problem) {
      await alertOperator({tx, now}, {kind: 'unreconciled', key: id, message: problem});
    }
  });
}

export const watchedCharges = sweepDueRows({
  table: 'watched_charges',
  dueAt: 'checkAt',
  concurrency: 8,
  work: (services, {id}) => reconcileCharge(services, id),
});
