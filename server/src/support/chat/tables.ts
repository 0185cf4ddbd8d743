import type {ChatMessage} from '#common/chat';

export interface ChatRow {
  id: string;
  accountId: string;
  /** The account until the chat ends. Being unique, it allows one open chat. */
  openAccountId: string | null;
  status: 'queued' | 'active' | 'ended';
  agentName: string | null;
  lastSequence: number;
  idleAt: number | null;
  /** Its turn with the agents, from the first message until it ends. */
  ticket: string | null;
  /** The last message that is known to have reached the subscriber. */
  seenSequence: number | null;
  /** Kept ahead of the clock while the subscriber has the chat on screen. */
  presentUntil: number | null;
  /** When to check that an agent's reply arrived. */
  notifyAt: number | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    chats: ChatRow;
    chat_messages: ChatMessage & {chatId: string};
    /** One row: when an agent console last asked for chats. */
    agent_presence: {id: number; seenAt: number};
  }
}
