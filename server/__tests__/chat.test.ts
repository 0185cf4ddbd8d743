import {joinChat} from '../../testing/chatSocket';
import {agentOf} from '../../testing/services';
import {startServer} from '../src/server';
import {withStack} from './support/stack';

const {stack, world} = withStack();

test('a chat is queued, ordered and delivered once, with the agent on another server', async () => {
  const other = await startServer(
    {...stack.environment, PORT: '0', LOG_LEVEL: 'warn'},
    {timers: false},
  );
  const agent = agentOf(other.url);
  const [ahead, person] = [await world.subscriber(), await world.subscriber()];
  const first = await ahead.post('/v1/chats');
  const waiting = await joinChat(stack.url, ahead, first.conversationId);
  waiting.send({type: 'message', id: 'a', text: 'Hello?'});
  await waiting.hears({type: 'queue', position: 1, joined: true});
  const {conversationId: id} = await person.post('/v1/chats');
  const chat = await joinChat(stack.url, person, id);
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
  const resumed = await joinChat(stack.url, person, id, 1);
  resumed.send({type: 'message', id: 'a', text: 'one'});
  resumed.send({type: 'message', id: 'c', text: 'three'});
  resumed.send({type: 'end'});
  await resumed.hears({type: 'ended'});
  expect([chat.texts(), resumed.texts()]).toEqual([['one'], ['two', 'three']]);
  await (await joinChat(stack.url, ahead, id)).hears({type: 'error', code: 'not_found'});
  await other.stop();
});
