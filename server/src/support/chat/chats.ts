import type {ChatMessage, Outgoing} from '#common/chat';
import {DAY, SECOND} from '#common/dates';
import {type LockedAccount, withAccount} from '../../account/records/lock';
import {found, Problem} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import type {Storage} from '../../platform/services';
import {sweepDueRows} from '../../platform/sweeps/sweep';
import {tellOfEnding, tellOfUnseenReply} from './notices';
import {isPresent} from './presence';
import {awaitsAnswer, findChat} from './read';
import type {ChatRow} from './tables';

const IDLE_LIMIT = DAY;
const MAX_MESSAGES = 2000;
/** Long enough for a reply to reach a live socket, and for its arrival to be recorded. */
const DELIVERY_LIMIT = 15 * SECOND;

const ENDED = {status: 'ended', openAccountId: null, ticket: null, idleAt: null} as const;
const BACK_IN_QUEUE = {status: 'queued', agentName: null, idleAt: null} as const;

async function changeChat({tx}: LockedAccount, id: string, changes: Partial<ChatRow>) {
  await tx.updateTable('chats').set(changes).where('id', '=', id).execute();
}

/** Whatever anyone does in a chat gives it a turn with the agents, and another day. */
const stirred = (chat: ChatRow, now: number) => ({
  ticket: chat.ticket ?? newId(),
  idleAt: now + IDLE_LIMIT,
});

/** The account's open chat, or a new one, which joins the queue with its first message. */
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
        seenSequence: 0,
        idleAt: now + IDLE_LIMIT,
      })
      .execute();
  }
  return id;
}

/** Under the account's lock, a chat's messages commit in the order of their numbers. */
async function withChat(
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
  withChat(storage, chatId, async (locked, chat) => {
    const {tx, now} = locked;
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
    const written = {...stirred(chat, now), lastSequence: sequence};
    if (sender === 'subscriber') {
      await changeChat(locked, chatId, {...written, seenSequence: sequence});
    } else if (isPresent(chat, now)) {
      await changeChat(locked, chatId, {...written, notifyAt: now + DELIVERY_LIMIT});
    } else {
      await changeChat(locked, chatId, written);
      await tellOfUnseenReply(locked, chat);
    }
  });

export const takeChat = (storage: Storage, id: string, agentName: string) =>
  withChat(storage, id, async (locked, chat) => {
    if (chat.status === 'ended' || (chat.agentName ?? agentName) !== agentName) {
      throw new Problem(409, 'chat_taken', 'That chat has ended, or another agent has it.');
    }
    await changeChat(locked, id, {...stirred(chat, locked.now), status: 'active', agentName});
  });

export const endChat = (storage: Storage, id: string, by: ChatMessage['sender']) =>
  withChat(storage, id, async (locked, chat) => {
    if (by === 'agent' && !isPresent(chat, locked.now) && (await awaitsAnswer(locked.tx, chat))) {
      await tellOfEnding(locked, chat);
    }
    await changeChat(locked, id, ENDED);
  });

/** Silence ends a chat, unless the subscriber spoke last: then any agent may take it. */
export const idleChats = sweepDueRows({
  table: 'chats',
  dueAt: 'idleAt',
  work: (services, due) =>
    withChat(services, due.id, async (locked, chat) => {
      if (chat.lastSequence === due.lastSequence && chat.status === due.status) {
        const isWaiting = await awaitsAnswer(locked.tx, chat);
        await changeChat(locked, chat.id, isWaiting ? BACK_IN_QUEUE : ENDED);
      }
    }),
});

export const unseenReplies = sweepDueRows({
  table: 'chats',
  dueAt: 'notifyAt',
  work: (services, {id}) =>
    withChat(services, id, async (locked, chat) => {
      await changeChat(locked, id, {notifyAt: null});
      await tellOfUnseenReply(locked, chat);
    }),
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
