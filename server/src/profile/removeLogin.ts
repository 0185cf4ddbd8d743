import type {LockedAccount} from '../accounts/lock';
import {endCodesOfLogin} from '../auth/codes';
import {findUserOfAccount} from '../auth/users';
import {retireCard} from '../cards/wallet';
import {setTextNumber} from '../contact/texts';
import {withdrawVotes} from '../help/votes';
import {queueEmails} from '../mail/queue';
import {addressLetter, type Letter} from '../notifications/letters';

const DELETED =
  'As you asked, your login, saved cards, chats and preferences are deleted. AutoPay in the app will make no more payments. Your service and any balance are unchanged, and we keep the billing records that the law requires.';

const DELETION_DONE: Letter = {
  title: 'Your data deletion is complete',
  body: DELETED,
  bodyForUnconfirmed: DELETED,
  link: {screen: 'Home'},
};

/** Removes the login, its cards, chats and preferences. Billing records stay. */
export async function removeLogin(locked: LockedAccount): Promise<void> {
  const {tx, account} = locked;
  const user = await findUserOfAccount(tx, account.id);
  const userId = user?.id ?? '';
  const cards = await tx
    .selectFrom('payment_methods')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('standing', '!=', 'retired')
    .execute();
  for (const card of cards) {
    await retireCard(locked, {...card, isDefault: 0});
  }
  // A form that is still open may yet take a card, which must not be saved for the next login.
  await tx.updateTable('card_forms').set({save: 0}).where('accountId', '=', account.id).execute();
  await setTextNumber(locked, null);
  // Given a subquery, MariaDB would read every message in order to delete these.
  const chats = await tx
    .selectFrom('chats')
    .select('id')
    .where('accountId', '=', account.id)
    .execute();
  for (const chat of chats) {
    await tx.deleteFrom('chat_messages').where('chatId', '=', chat.id).execute();
  }
  await withdrawVotes(locked);
  for (const table of ['chats', 'outage_watches', 'emails'] as const) {
    await tx.deleteFrom(table).where('accountId', '=', account.id).execute();
  }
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
