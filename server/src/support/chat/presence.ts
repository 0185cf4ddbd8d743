// Who has a chat on screen, kept in the database so that every process knows it.
import {SECOND} from '#common/dates';
import type {Storage} from '../../platform/services';
import type {ChatRow} from './tables';

/** How long a subscriber still counts as present after their process is killed. */
const PRESENCE = 40 * SECOND;

export const isPresent = (chat: Pick<ChatRow, 'presentUntil'>, now: number) =>
  (chat.presentUntil ?? 0) > now;

export async function markPresent({db, clock}: Storage, chats: ChatRow[]): Promise<void> {
  const ids = chats.filter(chat => !isPresent(chat, clock() + PRESENCE / 2)).map(chat => chat.id);
  if (ids.length > 0) {
    await db.write(tx =>
      tx
        .updateTable('chats')
        .set({presentUntil: clock() + PRESENCE})
        .where('id', 'in', ids)
        .execute(),
    );
  }
}

/** A reply that was still on its way is checked at once. */
export async function markAway({db, clock}: Storage, ids: string[]): Promise<void> {
  if (ids.length > 0) {
    await db.write(async tx => {
      const update = tx.updateTable('chats').where('id', 'in', ids);
      await update.set({presentUntil: null}).execute();
      await update.set({notifyAt: clock()}).where('notifyAt', 'is not', null).execute();
    });
  }
}

export async function markSeen({db}: Storage, chat: ChatRow, seenSequence: number): Promise<void> {
  if (seenSequence > (chat.seenSequence ?? 0)) {
    await db.write(tx =>
      tx
        .updateTable('chats')
        .set({seenSequence})
        .where('id', '=', chat.id)
        .where('seenSequence', '<', seenSequence)
        .execute(),
    );
  }
}
