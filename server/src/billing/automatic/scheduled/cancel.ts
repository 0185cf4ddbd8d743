import {type Notice, notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import {found, Problem} from '../../../platform/http/problem';
import {recordEnding} from '../../processor/notes/changes';
import {scheduledName, scheduledOf, waitingPayments} from './read';
import type {ScheduledRow} from './tables';

/** The subscriber may now pay another way, so no restore may make it after all. */
export async function endUnpaid(
  locked: LockedAccount,
  {id}: ScheduledRow,
  endedAs: NonNullable<ScheduledRow['endedAs']>,
  notice: Omit<Notice, 'key' | 'type'>,
): Promise<void> {
  await locked.tx
    .updateTable('scheduled_payments')
    .set({endedAs, runAt: null, waitingFor: null})
    .where('id', '=', id)
    .execute();
  await recordEnding(locked, 'scheduled', id);
  await notify(locked, {
    ...notice,
    key: `scheduled:${id}:${endedAs}`,
    type: 'billing',
    link: {screen: 'Billing'},
  });
}

/** Cancels the waiting payments that match. `reason` is a sentence for the subscriber. */
export async function cancelWaiting(
  locked: LockedAccount,
  matches: (row: ScheduledRow) => boolean,
  reason: string,
): Promise<void> {
  const {tx, account} = locked;
  for (const row of (await waitingPayments(tx, account.id)).filter(matches)) {
    await endUnpaid(locked, row, 'cancelled', {
      title: 'Scheduled payment cancelled',
      body: `Your ${scheduledName(row)} will not be made. ${reason}`,
    });
  }
}

/** Safe to repeat: only one that has reached the card or the bank is refused. */
export async function cancelOnRequest(locked: LockedAccount, id: string): Promise<void> {
  const {paymentId} = found(
    await scheduledOf(locked.tx, locked.account.id).where('id', '=', id).executeTakeFirst(),
    'scheduled payment',
  );
  if (paymentId) {
    const message = 'That payment has already been sent, so it can no longer be cancelled.';
    throw new Problem(409, 'already_started', message, {paymentId});
  }
  await cancelWaiting(locked, row => row.id === id, 'You cancelled it.');
}
