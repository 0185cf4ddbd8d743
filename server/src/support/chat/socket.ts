import type {Server} from 'node:http';
import {type WebSocket, WebSocketServer} from 'ws';
import {CHAT_SOCKET_PATH, clientEventSchema, type ServerEvent} from '#common/chat';
import {SECOND} from '#common/dates';
import {findSubscriber} from '../../account/records/subscriber';
import {found, parseInput, Problem} from '../../platform/http/problem';
import type {Services} from '../../platform/services';
import {addMessage, endChat, findChat} from './chats';
import {deliver, type Listener} from './delivery';

const MAX_FRAME_BYTES = 16 * 1024;
const MAX_SOCKETS = 5000;
const MAX_FRAMES_A_BEAT = 100;
const RESUME_WITHIN = 10 * SECOND;
const HEARTBEAT = 30 * SECOND;
const DELIVERY_INTERVAL = SECOND / 3;

function serve(services: Services, socket: WebSocket, listeners: Set<Listener>): void {
  const send = (event: ServerEvent) => socket.send(JSON.stringify(event));
  let listener: Listener | undefined;

  async function handle(frame: string) {
    const event = parseInput(clientEventSchema, JSON.parse(frame));
    if (event.type === 'resume' && !listener) {
      const {account, sessionId} = await findSubscriber(
        services,
        services.accessTokens.sessionIdOf(event.token),
      );
      const chat = await findChat(services.db.read, event.conversationId);
      const chatId = found(chat?.accountId === account.id ? chat : null, 'chat').id;
      listener = {chatId, sessionId, after: event.after, send, close: () => socket.close()};
      if (socket.readyState === socket.OPEN) {
        listeners.add(listener);
      }
    } else if (!listener || event.type === 'resume') {
      throw new Problem(400, 'invalid_request', 'Send resume first, and only once.');
    } else {
      await (event.type === 'end'
        ? endChat(services, listener.chatId)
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
    if (!answered) {
      socket.terminate();
    }
    [answered, frames] = [false, 0];
    socket.ping();
  }, HEARTBEAT);

  socket
    .on('pong', () => (answered = true))
    .on('error', () => socket.terminate())
    .on('message', frame => {
      frames += 1;
      if (frames > MAX_FRAMES_A_BEAT) {
        socket.terminate();
      } else {
        handling = handling.then(() => handle(String(frame))).catch(refuse);
      }
    })
    .on('close', () => {
      clearTimeout(resuming);
      clearInterval(beating);
      listeners.delete(listener as Listener);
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
      delivering ??= deliver(services, [...listeners])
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
