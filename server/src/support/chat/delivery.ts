// The other side may have reached another process, so all delivery goes through the database.
import type {ChatProgress, ServerEvent} from '#common/chat';
import {MINUTE} from '#common/dates';
import type {Storage} from '../../platform/services';
import {messagesAfter} from './chats';
import type {ChatRow} from './tables';

const AGENT_TIMEOUT = MINUTE;

export interface Listener {
  chatId: string;
  sessionId: string;
  /** The last message, and the last progress, that it has been sent. */
  after: number;
  progress?: string;
  send(event: ServerEvent): void;
  close(): void;
}

function progressOf(chat: ChatRow, position: number, agentsOnline: boolean): ChatProgress {
  if (chat.status === 'queued') {
    return {type: 'queue', position, agentsOnline};
  }
  return chat.status === 'active'
    ? {type: 'agent_joined', name: chat.agentName ?? ''}
    : {type: 'ended'};
}

/** Sends each listener what is new, in four queries for all of them when nothing is. */
export async function deliver({db: {read}, clock}: Storage, listeners: Listener[]): Promise<void> {
  const chats = await read
    .selectFrom('chats')
    .selectAll()
    .where(
      'id',
      'in',
      listeners.map(each => each.chatId),
    )
    .execute();
  const sessions = await read
    .selectFrom('sessions')
    .select('id')
    .where(
      'id',
      'in',
      listeners.map(each => each.sessionId),
    )
    .execute();
  const queue = await read
    .selectFrom('chats')
    .select('id')
    .where('status', '=', 'queued')
    .orderBy('id')
    .execute();
  const {seenAt} = await read
    .selectFrom('agent_presence')
    .select('seenAt')
    .executeTakeFirstOrThrow();
  const chatsById = new Map(chats.map(chat => [chat.id, chat]));
  const positions = new Map(queue.map((chat, index) => [chat.id, index + 1]));
  const signedIn = new Set(sessions.map(session => session.id));

  for (const listener of listeners) {
    const chat = chatsById.get(listener.chatId);
    if (!chat || !signedIn.has(listener.sessionId)) {
      listener.close();
      continue;
    }
    for (const message of chat.lastSequence > listener.after
      ? await messagesAfter(read, chat.id, listener.after)
      : []) {
      listener.send({type: 'message', ...message});
      listener.after = message.sequence;
    }
    const progress = progressOf(
      chat,
      positions.get(chat.id) ?? 1,
      clock() - seenAt < AGENT_TIMEOUT,
    );
    if (JSON.stringify(progress) !== listener.progress) {
      listener.progress = JSON.stringify(progress);
      listener.send(progress);
    }
  }
}
