import type {ClientEvent, ServerEvent} from '#common/chat';
import {CHAT_SOCKET_PATH} from '#common/chatSocket';
import {SECOND} from '#common/dates';
import {authorized} from '../../api/session';
import {serverUrl} from '../../device/serverUrl';

const MAX_BACKOFF = 15 * SECOND;
const HEARTBEAT = 3 * SECOND;
/** A socket can die without closing, as when the phone leaves Wi-Fi. Only silence shows it. */
const SILENCE_LIMIT = 8 * SECOND;

interface Caller {
  /** Its request also renews an expired token, which the socket cannot do. */
  findChat(): Promise<string>;
  resume(conversationId: string): {after: number; away: boolean};
  onEvent(event: ServerEvent): void;
  onDrop(): void;
}

/** Keeps a socket to the chat, replacing it whenever it closes or goes silent. */
export function keepConnected({findChat, resume, onEvent, onDrop}: Caller) {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  const emit = (event: ClientEvent) =>
    socket?.readyState === WebSocket.OPEN && socket.send(JSON.stringify(event));
  const beating = setInterval(() => emit({type: 'ping'}), HEARTBEAT);

  function next(step: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function reconnectLater(): void {
    hangUp();
    if (!closed) {
      next(connect, Math.min(MAX_BACKOFF, 2 ** failures++ * (1 + Math.random()) * 250));
      onDrop();
    }
  }

  async function connect(): Promise<void> {
    try {
      const conversationId = await findChat();
      const token = await authorized(async current => current);
      if (!closed) {
        next(reconnectLater, SILENCE_LIMIT);
        socket = new WebSocket(serverUrl().replace(/^http/, 'ws') + CHAT_SOCKET_PATH);
        socket.onopen = () => {
          next(reconnectLater, SILENCE_LIMIT);
          emit({type: 'resume', token, conversationId, ...resume(conversationId)});
        };
        socket.onmessage = ({data}) => {
          const event: ServerEvent = JSON.parse(String(data));
          failures = event.type === 'error' ? failures : 0;
          next(reconnectLater, SILENCE_LIMIT);
          onEvent(event);
        };
        socket.onerror = () => {};
        socket.onclose = reconnectLater;
      }
    } catch {
      reconnectLater();
    }
  }

  connect();
  return {
    emit,
    close() {
      closed = true;
      clearInterval(beating);
      hangUp();
    },
  };
}
