import {formatDateTime, formatDay} from '#common/dates';
import type {Home} from '#common/home';
import {formatBalance, formatMoney} from '#common/money';
import {useRecentTwin} from './api';
import type {Attempt} from './attempt';
import {Warnings} from './Warnings';
import {isUnconfirmed, paymentName} from './wording';

function describeExcess(amountCents: number, balanceCents: number): string {
  return balanceCents > 0
    ? `This is ${formatMoney(amountCents - balanceCents)} more than your ${formatMoney(balanceCents)} balance`
    : 'Nothing is due';
}

/** What could make this payment a mistake. The subscriber may still go ahead. */
export function PaymentWarnings({attempt, home}: {attempt: Attempt; home: Home}) {
  const {
    account: {balanceCents},
    pendingPayment,
    failedPayment,
  } = home;
  const {amountCents, seenBalanceCents = balanceCents} = attempt;
  const twin = useRecentTwin(amountCents);
  const hasFallen = balanceCents < seenBalanceCents;
  const wasPaid = seenBalanceCents > 0 && balanceCents <= 0;
  const isOver = amountCents > balanceCents;
  const sentences = [
    pendingPayment && `${paymentName(pendingPayment)} is still processing`,
    failedPayment &&
      isUnconfirmed(failedPayment) &&
      `${paymentName(failedPayment)} on ${formatDay(failedPayment.createdAt)} may have gone through`,
    wasPaid && 'Your bill is already paid',
    hasFallen &&
      `Your balance has gone down from ${formatBalance(seenBalanceCents)} to ${formatBalance(balanceCents)}`,
    isOver && !wasPaid && describeExcess(amountCents, balanceCents),
    twin && `You already paid ${formatMoney(amountCents)}`,
    twin && `That was on ${formatDateTime(twin.createdAt)}. This would be a second payment`,
    isOver &&
      `${balanceCents > 0 ? 'The extra' : 'The whole amount'} would stay on your account as a credit`,
  ];
  return <Warnings sentences={sentences} />;
}
