import {notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import {recordEnding} from '../../processor/notes/changes';

/** Ends the authorization in force, and puts this one, or none, in its place. */
export async function replaceAuthorization(locked: LockedAccount, autopayId: string | null) {
  const {tx, account, now} = locked;
  if (account.autopayId) {
    await tx
      .updateTable('autopay_authorizations')
      .set({endedAt: now})
      .where('id', '=', account.autopayId)
      .execute();
    await recordEnding(locked, 'autopay', account.autopayId);
  }
  await tx.updateTable('accounts').set({autopayId}).where('id', '=', account.id).execute();
  account.autopayId = autopayId;
}

export async function turnOffAutopay(locked: LockedAccount, reason: string): Promise<void> {
  const {tx, account} = locked;
  if (!account.autopayId) {
    return;
  }
  await notify(locked, {
    key: `autopay-off:${account.autopayId}`,
    type: 'billing',
    title: 'AutoPay is off',
    body: `${reason} AutoPay in this app will start no more charges.`,
    link: {screen: 'Billing'},
  });
  await replaceAuthorization(locked, null);
  await tx
    .deleteFrom('autopay_runs')
    .where('accountId', '=', account.id)
    .where('runAt', 'is not', null)
    .execute();
}
