import type {ActivityEntry} from '#common/activity';
import type {Payment} from '#common/payments';

/** Sets the payments that moved no money among the ledger's entries. Both come newest first. */
export function withAttempts(entries: ActivityEntry[], payments: Payment[], hasOlder: boolean) {
  const madeAt = new Map(payments.map(({id, createdAt}) => [id, Date.parse(createdAt)]));
  // An entry has only a date, so within a day its payment's time decides.
  const cameAfter = ({date, paymentId}: ActivityEntry, {createdAt}: Payment) =>
    date.slice(0, 10) > createdAt.slice(0, 10) ||
    (madeAt.get(paymentId ?? '') ?? 0) >= Date.parse(createdAt);

  const attempts = payments
    .filter(
      ({id, status}) => status !== 'completed' && !entries.some(entry => entry.paymentId === id),
    )
    .map(payment => ({
      payment,
      place: entries.map(entry => cameAfter(entry, payment)).lastIndexOf(true) + 1,
    }));
  const attemptsAt = (index: number) =>
    attempts.filter(({place}) => place === index).map(({payment}) => payment);
  return [
    ...entries.flatMap((entry, index) => [...attemptsAt(index), entry]),
    ...(hasOlder ? [] : attemptsAt(entries.length)),
  ];
}
