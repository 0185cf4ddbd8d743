import {formatMoney} from '#common/money';
import {findMethod} from '../../methods/wallet';
import {findPaymentBy} from '../../payments/read';
import type {Noted, NotedKind} from '../../processor/notes/kind';
import {queueEntry} from '../entries';
import {type DebitFacts, rebuildPayment, withdrawOverpayment} from './rebuild';

/** With the account's other notes, that stays under the processor's 50. */
const DEBITS_NOTED = 24;

interface NotedDebit extends Noted {
  reference: string;
  facts: Omit<DebitFacts, 'createdAt'>;
}

export const notedDebits: NotedKind<NotedDebit> = {
  isMoney: true,

  async inForce(db, account) {
    const debits = await db
      .selectFrom('bank_entries as entry')
      .innerJoin('payments', 'payments.id', 'entry.paymentId')
      .select(['payments.id', 'payments.createdAt', 'reference', 'entry.amountCents'])
      .select(['providerPaymentId', 'idempotencyKey', 'origin', 'debitOn'])
      .select(['methodId', 'brand', 'last4'])
      .where('entry.accountId', '=', account.id)
      .where('entry.amountCents', '>', 0)
      .orderBy('entry.createdAt', 'desc')
      .limit(DEBITS_NOTED)
      .execute();
    return debits.map(({id, createdAt, reference, ...facts}) => {
      const name = `the ${formatMoney(facts.amountCents)} bank payment ${reference}`;
      return {id, createdAt, name, reference, facts};
    });
  },

  /** Its debit waits for `bank send`, which alone can tell whether it has gone. */
  async bringBack(locked, {createdAt, reference, facts}, notedAt) {
    const {tx, account} = locked;
    const {amountCents} = facts;
    if (!(await findPaymentBy(tx, 'providerPaymentId', facts.providerPaymentId))) {
      const method = await findMethod(tx, account.id, facts.methodId);
      const bankAccountId = method && !method.disabledReason ? method.id : '';
      const paymentId = await rebuildPayment(locked, {...facts, createdAt});
      await queueEntry(locked, {bankAccountId, paymentId, reference, amountCents}, createdAt);
      await tx.updateTable('bank_state').set({mayLackFiles: 1}).execute();
      await withdrawOverpayment(locked, amountCents, payment => payment.createdAt > notedAt);
    }
    return true;
  },
};
