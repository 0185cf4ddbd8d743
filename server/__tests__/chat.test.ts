import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {WebSocket} from 'ws';
import {agentOf} from '../../testing/services';
import {startServer} from '../src/server';
import {withStack} from './support/stack';

const {stack, world} = withStack();

async function connect(person, conversationId: string, after = 0) {
  const socket = new WebSocket(`${stack.url.replace('http', 'ws')}/v1/chat`);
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
  return {socket, send, hears, texts: () => events.flatMap(event => event.text ?? [])};
}

test('a chat is queued, ordered and delivered once, with the agent on another server', async () => {
  const other = await startServer({...stack.environment, PORT: '0'}, {timers: false});
  const agent = agentOf(other.url);
  const [ahead, person] = [await world.subscriber(), await world.subscriber()];
  const first = await ahead.post('/v1/chats');
  const {conversationId: id} = await person.post('/v1/chats');
  const chat = await connect(person, id);
  await chat.hears({type: 'queue', position: 2, agentsOnline: false});
  await agent('GET', '/chats');
  await agent('PUT', `/chats/${first.conversationId}/agent`, {name: 'Agent'});
  await chat.hears({type: 'queue', position: 1, agentsOnline: true});
  await agent('PUT', `/chats/${id}/agent`, {name: 'Agent'});
  await expect(agent('PUT', `/chats/${id}/agent`, {name: 'Another'})).rejects.toThrow('409');
  await chat.hears({type: 'agent_joined', name: 'Agent'});

  chat.send({type: 'message', id: 'a', text: 'one'});
  await chat.hears({sequence: 1});
  chat.socket.terminate();
  await Promise.all(
    [1, 2].map(() => agent('POST', `/chats/${id}/messages`, {id: 'b', text: 'two'})),
  );
  const resumed = await connect(person, id, 1);
  resumed.send({type: 'message', id: 'a', text: 'one'});
  resumed.send({type: 'message', id: 'c', text: 'three'});
  resumed.send({type: 'end'});
  await resumed.hears({type: 'ended'});
  expect([chat.texts(), resumed.texts()]).toEqual([['one'], ['two', 'three']]);
  await (await connect(ahead, id)).hears({type: 'error', code: 'not_found'});
  await other.stop();
});
