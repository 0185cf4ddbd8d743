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
}

declare module '../../platform/db/tables' {
  interface Tables {
    chats: ChatRow;
    chat_messages: ChatMessage & {chatId: string};
    /** One row: when an agent console last asked for chats. */
    agent_presence: {id: number; seenAt: number};
  }
}
