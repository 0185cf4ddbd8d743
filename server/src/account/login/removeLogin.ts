import {raise} from '../../platform/feature';
import {queueEmails} from '../../platform/mail/queue';
import {addressLetter, type Letter} from '../notifications/letters';
import type {LockedAccount} from '../records/lock';
import {findUserOfAccount} from '../records/users';
import {endCodesOfLogin} from './codes';

const DELETED =
  'As you asked, your login, payment methods, chats and preferences are deleted. AutoPay in the app will make no more payments. Your service and any balance are unchanged, and we keep the billing records that the law requires.';

const DELETION_DONE: Letter = {
  title: 'Your data deletion is complete',
  body: DELETED,
  bodyForUnconfirmed: DELETED,
  link: {screen: 'Home'},
};

/** Removes the login, its payment methods, chats and preferences. Billing records stay. */
export async function removeLogin(locked: LockedAccount): Promise<void> {
  const {tx, account} = locked;
  const user = await findUserOfAccount(tx, account.id);
  const userId = user?.id ?? '';
  await raise('loginRemoved', locked);
  await tx.deleteFrom('emails').where('accountId', '=', account.id).execute();
  for (const table of ['sessions', 'notifications'] as const) {
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await endCodesOfLogin(tx, userId);
  // Left open, the request could later be carried out on the next person's login.
  const completed = await tx
    .updateTable('deletion_requests')
    .set({status: 'completed', openAccountId: null, exportSequence: null})
    .where('openAccountId', '=', account.id)
    .executeTakeFirst();
  if (user && completed.numUpdatedRows) {
    await queueEmails(locked, addressLetter(account, user, DELETION_DONE));
  }
  await tx.deleteFrom('users').where('id', '=', userId).execute();
}
