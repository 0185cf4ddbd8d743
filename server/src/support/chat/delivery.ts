// The other side may have reached another process, so all delivery goes through the database.
import type {ChatProgress, ServerEvent} from '#common/chat';
import {MINUTE} from '#common/dates';
import type {Storage} from '../../platform/services';
import {markAway, markPresent, markSeen} from './presence';
import {messagesAfter} from './read';
import type {ChatRow} from './tables';

const AGENT_TIMEOUT = MINUTE;

export interface Listener {
  chatId: string;
  sessionId: string;
  /** The last message, and the last progress, that it has been sent. */
  after: number;
  progress?: string;
  /** The last message that the other end has acknowledged. */
  received: number;
  /** False when it is connected only to send. */
  isReading: boolean;
  hasLeft?: boolean;
  send(event: ServerEvent): void;
  askForReceipt(): void;
  close(): void;
}

function progressOf(chat: ChatRow, position: number, agentsOnline: boolean): ChatProgress {
  if (chat.status === 'queued') {
    return {type: 'queue', position, joined: chat.ticket !== null, agentsOnline};
  }
  return chat.status === 'active'
    ? {type: 'agent_joined', name: chat.agentName ?? '', agentsOnline}
    : {type: 'ended'};
}

/** Records who has seen what, and who is still there. Those who have left are then forgotten. */
async function takeAttendance(
  storage: Storage,
  connected: Set<Listener>,
  listeners: Listener[],
  chatsById: Map<string, ChatRow>,
): Promise<void> {
  const left = listeners.filter(each => each.hasLeft);
  const present = new Set<ChatRow>();
  const away = new Set<ChatRow>();
  for (const listener of listeners) {
    const chat = chatsById.get(listener.chatId);
    if (chat && listener.isReading) {
      (listener.hasLeft ? away : present).add(chat);
      await markSeen(storage, chat, listener.received);
    }
  }
  await markAway(
    storage,
    [...away].filter(chat => !present.has(chat)).map(chat => chat.id),
  );
  await markPresent(storage, [...present]);
  left.forEach(listener => connected.delete(listener));
}

/** Sends each listener what is new, in four queries for all of them when nothing is. */
export async function deliver(storage: Storage, connected: Set<Listener>): Promise<void> {
  const {
    db: {read},
    clock,
  } = storage;
  const listeners = [...connected];
  const chats = await read
    .selectFrom('chats')
    .selectAll()
    .where(
      'id',
      'in',
      listeners.map(each => each.chatId),
    )
    .execute();
  const chatsById = new Map(chats.map(chat => [chat.id, chat]));
  await takeAttendance(storage, connected, listeners, chatsById);
  const sessions = await read
    .selectFrom('sessions')
    .select('id')
    .where(
      'id',
      'in',
      listeners.map(each => each.sessionId),
    )
    .execute();
  const attended = await read
    .selectFrom('chats')
    .select(['status', 'ticket'])
    .where('presentUntil', '>', clock())
    .execute();
  const {seenAt} = await read
    .selectFrom('agent_presence')
    .select('seenAt')
    .executeTakeFirstOrThrow();
  const queue = attended
    .filter(chat => chat.status === 'queued' && chat.ticket)
    .map(chat => chat.ticket)
    .sort();
  const positions = new Map(queue.map((ticket, index) => [ticket, index + 1]));
  const signedIn = new Set(sessions.map(session => session.id));

  for (const listener of listeners.filter(each => !each.hasLeft)) {
    const chat = chatsById.get(listener.chatId);
    if (!chat || !signedIn.has(listener.sessionId)) {
      listener.close();
      continue;
    }
    if (chat.lastSequence > listener.after) {
      for (const message of await messagesAfter(read, chat.id, listener.after)) {
        listener.send({type: 'message', ...message});
        listener.after = message.sequence;
      }
      listener.askForReceipt();
    }
    const progress = progressOf(
      chat,
      positions.get(chat.ticket) ?? queue.length + 1,
      clock() - seenAt < AGENT_TIMEOUT,
    );
    if (JSON.stringify(progress) !== listener.progress) {
      listener.progress = JSON.stringify(progress);
      listener.send(progress);
    }
  }
}
