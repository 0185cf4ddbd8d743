import {v4 as uuid} from 'uuid';
import {
  CHAT_SOCKET_PATH,
  type ChatMessage,
  type ChatProgress,
  type ClientEvent,
  type Outgoing,
  type ServerEvent,
} from '#common/chat';
import {SECOND} from '#common/dates';
import {api} from '../../api/client';
import {authorized} from '../../api/session';
import {serverUrl} from '../../device/serverUrl';

export interface Thread {
  messages: ChatMessage[];
  /** Typed, but not yet stored by the server. */
  unsent: Outgoing[];
  progress?: ChatProgress;
  connected: boolean;
}

export const EMPTY_THREAD: Thread = {messages: [], unsent: [], connected: false};

const MAX_BACKOFF = 15 * SECOND;

/** Joins the account's chat and keeps it connected, resuming after the last message seen. */
export function openConversation(onChange: (thread: Thread) => void) {
  let thread = EMPTY_THREAD;
  let conversationId: string | undefined;
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  const update = (changes: Partial<Thread>) => onChange((thread = {...thread, ...changes}));
  const emit = (event: ClientEvent) =>
    socket?.readyState === WebSocket.OPEN && socket.send(JSON.stringify(event));

  function receive(event: ServerEvent): void {
    if (event.type === 'error') {
      if (event.code === 'not_found') {
        update({progress: {type: 'ended'}});
      }
    } else if (event.type !== 'message') {
      failures = 0;
      update({progress: event, connected: true});
    } else if (event.sequence > thread.messages.length) {
      update({
        messages: [...thread.messages, event],
        unsent: thread.unsent.filter(each => each.id !== event.id),
      });
    }
  }

  function reconnectLater(): void {
    if (!closed && thread.progress?.type !== 'ended') {
      update({connected: false});
      retry = setTimeout(
        connect,
        Math.min(MAX_BACKOFF, 2 ** failures++ * (1 + Math.random()) * 250),
      );
    }
  }

  async function connect(): Promise<void> {
    try {
      // Either call also renews an expired token, which the socket cannot do.
      if (conversationId) {
        await api('GET /v1/profile');
      }
      const id = (conversationId ??= (await api('POST /v1/chats')).conversationId);
      const token = await authorized(async current => current);
      if (!closed) {
        socket = new WebSocket(serverUrl().replace(/^http/, 'ws') + CHAT_SOCKET_PATH);
        socket.onopen = () => {
          emit({type: 'resume', token, conversationId: id, after: thread.messages.length});
          thread.unsent.forEach(message => emit({type: 'message', ...message}));
        };
        socket.onmessage = ({data}) => receive(JSON.parse(String(data)));
        socket.onerror = () => {};
        socket.onclose = reconnectLater;
      }
    } catch {
      reconnectLater();
    }
  }

  connect();
  return {
    send(text: string) {
      const message = {id: uuid(), text};
      update({unsent: [...thread.unsent, message]});
      emit({type: 'message', ...message});
    },
    end: () => emit({type: 'end'}),
    close() {
      closed = true;
      clearTimeout(retry);
      socket?.close();
    },
  };
}
