import type {ChatMessage, Outgoing} from '#common/chat';
import {DAY} from '#common/dates';
import {type LockedAccount, withAccount} from '../../account/records/lock';
import type {Reader} from '../../platform/db/database';
import {found, Problem} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import type {Storage} from '../../platform/services';
import {sweepDueRows} from '../../platform/sweeps/sweep';
import type {ChatRow} from './tables';

const IDLE_LIMIT = DAY;
const MAX_MESSAGES = 2000;

export const findChat = (db: Reader, id: string) =>
  db.selectFrom('chats').selectAll().where('id', '=', id).executeTakeFirst();

export const messagesAfter = (db: Reader, chatId: string, after: number): Promise<ChatMessage[]> =>
  db
    .selectFrom('chat_messages')
    .select(['id', 'sequence', 'sender', 'text'])
    .where('chatId', '=', chatId)
    .where('sequence', '>', after)
    .orderBy('sequence')
    .execute();

/** The account's open chat, or a new one at the back of the queue. */
export async function openChat({tx, account, now}: LockedAccount): Promise<string> {
  const open = await tx
    .selectFrom('chats')
    .select('id')
    .where('openAccountId', '=', account.id)
    .executeTakeFirst();
  const id = open?.id ?? newId();
  if (!open) {
    await tx
      .insertInto('chats')
      .values({
        id,
        accountId: account.id,
        openAccountId: account.id,
        status: 'queued',
        lastSequence: 0,
        idleAt: now + IDLE_LIMIT,
      })
      .execute();
  }
  return id;
}

/** Under the account's lock, a chat's messages commit in the order of their numbers. */
export async function withChat(
  storage: Storage,
  id: string,
  work: (locked: LockedAccount, chat: ChatRow) => Promise<void>,
) {
  const {accountId} = found(await findChat(storage.db.read, id), 'chat');
  await withAccount(storage, accountId, async locked =>
    work(locked, found(await findChat(locked.tx, id), 'chat')),
  );
}

export const addMessage = (
  storage: Storage,
  chatId: string,
  sender: ChatMessage['sender'],
  {id, text}: Outgoing,
) =>
  withChat(storage, chatId, async ({tx, now}, chat) => {
    const stored = await tx
      .selectFrom('chat_messages')
      .select('id')
      .where('chatId', '=', chatId)
      .where('sender', '=', sender)
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored) {
      return;
    }
    if (chat.status === 'ended' || chat.lastSequence >= MAX_MESSAGES) {
      throw new Problem(409, 'chat_closed', 'This chat takes no more messages. Start a new one.');
    }
    const sequence = chat.lastSequence + 1;
    await tx.insertInto('chat_messages').values({chatId, sequence, id, sender, text}).execute();
    await tx
      .updateTable('chats')
      .set({lastSequence: sequence, idleAt: now + IDLE_LIMIT})
      .where('id', '=', chatId)
      .execute();
  });

export const endChat = (storage: Storage, id: string) =>
  withChat(storage, id, async ({tx}) => {
    await tx
      .updateTable('chats')
      .set({status: 'ended', openAccountId: null, idleAt: null})
      .where('id', '=', id)
      .execute();
  });

export const idleChats = sweepDueRows({
  table: 'chats',
  dueAt: 'idleAt',
  work: (services, {id}) => endChat(services, id),
});

export async function deleteChats({tx, account}: LockedAccount): Promise<void> {
  // Given a subquery, MariaDB would read every message in order to delete these.
  const chats = await tx
    .selectFrom('chats')
    .select('id')
    .where('accountId', '=', account.id)
    .execute();
  for (const chat of chats) {
    await tx.deleteFrom('chat_messages').where('chatId', '=', chat.id).execute();
  }
  await tx.deleteFrom('chats').where('accountId', '=', account.id).execute();
}
