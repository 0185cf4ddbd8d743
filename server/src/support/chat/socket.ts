import type {Server} from 'node:http';
import {type WebSocket, WebSocketServer} from 'ws';
import {clientEventSchema, type ServerEvent} from '#common/chat';
import {CHAT_SOCKET_PATH} from '#common/chatSocket';
import {SECOND} from '#common/dates';
import {findSubscriber} from '../../account/records/subscriber';
import {found, parseInput, Problem} from '../../platform/http/problem';
import type {Services} from '../../platform/services';
import {addMessage, endChat} from './chats';
import {deliver, type Listener} from './delivery';
import {findChat} from './read';

const MAX_FRAME_BYTES = 16 * 1024;
const MAX_SOCKETS = 5000;
const MAX_FRAMES = 100;
const FRAME_WINDOW = 30 * SECOND;
const RESUME_WITHIN = 10 * SECOND;
const HEARTBEAT = 5 * SECOND;
const DELIVERY_INTERVAL = SECOND / 3;

function serve(services: Services, socket: WebSocket, listeners: Set<Listener>): void {
  const send = (event: ServerEvent) => socket.send(JSON.stringify(event));
  let listener: Listener | undefined;
  // A pong repeats its ping's data, which proves that all that was sent before it arrived.
  const ping = () => socket.ping(String(listener?.after ?? 0));

  async function handle(frame: string) {
    const event = parseInput(clientEventSchema, JSON.parse(frame));
    if (event.type === 'resume' && !listener) {
      const {account, sessionId} = await findSubscriber(
        services,
        services.accessTokens.sessionIdOf(event.token),
      );
      const chat = await findChat(services.db.read, event.conversationId);
      const {id: chatId, lastSequence} = found(
        chat?.accountId === account.id ? chat : null,
        'chat',
      );
      const after = Math.min(event.after, lastSequence);
      listener = {
        chatId,
        sessionId,
        after,
        received: after,
        isReading: !event.away,
        send,
        askForReceipt: ping,
        close: () => socket.close(),
      };
      if (socket.readyState === socket.OPEN) {
        listeners.add(listener);
      }
    } else if (!listener || event.type === 'resume') {
      throw new Problem(400, 'invalid_request', 'Send resume first, and only once.');
    } else if (event.type === 'ping') {
      send({type: 'pong'});
    } else {
      await (event.type === 'end'
        ? endChat(services, listener.chatId, 'subscriber')
        : addMessage(services, listener.chatId, 'subscriber', event));
    }
  }

  function refuse(error: unknown) {
    const {code, message: detail} =
      error instanceof Problem ? error : {code: 'failed', message: 'That could not be handled.'};
    send({type: 'error', code, detail});
    // The app reconnects and sends again whatever was not stored.
    if (code !== 'chat_closed') {
      socket.close();
    }
  }

  let handling = Promise.resolve();
  let frames = 0;
  let answered = true;
  const resuming = setTimeout(() => listener || socket.terminate(), RESUME_WITHIN);
  const beating = setInterval(() => {
    if (answered) {
      answered = false;
      ping();
    } else {
      socket.terminate();
    }
  }, HEARTBEAT);
  const counting = setInterval(() => (frames = 0), FRAME_WINDOW);

  socket
    .on('pong', data => {
      answered = true;
      if (listener) {
        listener.received = Math.min(parseInt(String(data), 10) || 0, listener.after);
      }
    })
    .on('error', () => socket.terminate())
    .on('message', frame => {
      frames += 1;
      if (frames > MAX_FRAMES) {
        socket.terminate();
      } else {
        handling = handling.then(() => handle(String(frame))).catch(refuse);
      }
    })
    .on('close', () => {
      clearTimeout(resuming);
      clearInterval(beating);
      clearInterval(counting);
      if (listener) {
        listener.hasLeft = true;
      }
    });
}

export async function startChatSocket(services: Services, http: Server) {
  const sockets = new WebSocketServer({
    server: http,
    path: CHAT_SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });
  const listeners = new Set<Listener>();
  sockets.on('connection', socket =>
    sockets.clients.size > MAX_SOCKETS ? socket.terminate() : serve(services, socket, listeners),
  );

  let delivering: Promise<void> | undefined;
  const timer = setInterval(() => {
    if (listeners.size > 0) {
      delivering ??= deliver(services, listeners)
        .catch(err => services.log.warn({err}, 'chat delivery will be retried'))
        .finally(() => (delivering = undefined));
    }
  }, DELIVERY_INTERVAL);

  return async () => {
    clearInterval(timer);
    sockets.close();
    sockets.clients.forEach(socket => socket.terminate());
    await delivering;
  };
}
