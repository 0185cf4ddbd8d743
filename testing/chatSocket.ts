import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {WebSocket} from 'ws';

/** A subscriber's end of a chat. `hears` waits for an event with these fields. */
export async function joinChat(serverUrl: string, person, conversationId: string, after = 0) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/v1/chat`);
  const events: any[] = [];
  socket.on('message', frame => events.push(JSON.parse(String(frame))));
  await once(socket, 'open');
  const send = (event: object) => socket.send(JSON.stringify(event));
  send({type: 'resume', token: person.tokens.accessToken, conversationId, after});
  async function hears(wanted: object) {
    const matches = () =>
      events.some(event => Object.entries(wanted).every(([key, value]) => event[key] === value));
    for (let waits = 0; waits < 400 && !matches(); waits += 1) {
      await sleep(50);
    }
    expect(events).toContainEqual(expect.objectContaining(wanted));
  }
  return {socket, events, send, hears, texts: () => events.flatMap(event => event.text ?? [])};
}
