import {setTimeout as sleep} from 'node:timers/promises';
import {DAY, MINUTE} from '#common/dates';
import {joinChat} from '../../testing/chatSocket';
import {agentOf} from '../../testing/services';
import {findChat} from '../src/support/chat/read';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const agent = (method, path: string, body?: object) => agentOf(stack.url)<any>(method, path, body);
const listed = async () => (await agent('GET', '/chats')).items;
const reply = (id: string, text: string) =>
  agent('POST', `/chats/${id}/messages`, {id: text, text});

async function untilStored(id: string, facts: object) {
  const matches = chat => Object.entries(facts).every(([name, value]) => chat[name] === value);
  while (!matches(await findChat(stack.services.db.read, id))) {
    await sleep(50);
  }
}

async function open() {
  const person = await world.subscriber();
  const {conversationId: id} = await person.post('/v1/chats');
  const chat = await joinChat(stack.url, person, id);
  await chat.hears({type: 'queue', joined: false});
  return {
    ...chat,
    id,
    person,
    async write(text = 'Hello?') {
      chat.send({type: 'message', id: text, text});
      await chat.hears({text});
    },
    async leave() {
      chat.socket.terminate();
      await untilStored(id, {presentUntil: null});
    },
  };
}

async function leaveMessage() {
  const chat = await open();
  await chat.write();
  await chat.leave();
  return chat;
}

afterEach(async () => {
  for (const {id} of await listed()) {
    await agent('POST', `/chats/${id}/end`);
  }
});

test('a chat joins the queue with its first message, behind those who wrote sooner', async () => {
  const [early, prompt] = [await open(), await open()];
  expect(await listed()).toEqual([]);
  expect(await early.person.get('/v1/chats/latest')).toEqual({conversationId: null});
  await prompt.write();
  await early.write();
  await early.hears({type: 'queue', position: 2, joined: true});
  expect(await listed()).toMatchObject([{id: prompt.id, status: 'queued'}, {id: early.id}]);
});

test("abandoned chats hold no one's place, and the agents' list is paged", async () => {
  const left = [await leaveMessage(), await leaveMessage(), await leaveMessage()];
  const waiting = await open();
  await waiting.write();
  await waiting.hears({type: 'queue', position: 1, joined: true});
  const first = await agent('GET', '/chats?limit=2');
  await agent('POST', `/chats/${left[1].id}/end`);
  const second = await agent('GET', `/chats?limit=2&after=${first.next}`);
  expect([...first.items, ...second.items]).toMatchObject([
    ...left.map(({id}) => ({id, present: false})),
    {id: waiting.id, present: true},
  ]);
  expect(second.next).toBeNull();
});

test('replies while the subscriber is away are one notice and one email, and outlast the chat', async () => {
  const {id, person} = await leaveMessage();
  await reply(id, 'Please check the cable.');
  await reply(id, 'Goodbye.');
  await agent('POST', `/chats/${id}/end`);
  expect(await world.mailTo(person.email)).toMatchObject([
    {subject: 'An agent replied to your chat'},
  ]);
  expect(await person.notices()).toMatchObject([
    {type: 'account', body: 'Please check the cable.', link: {screen: 'Chat'}},
  ]);
  expect(await person.get('/v1/chats/latest')).toEqual({conversationId: id});
});

test('a reply that arrived is no notice; one sent into a dead socket is, and the socket is dropped', async () => {
  const chat = await open();
  await chat.write();
  await reply(chat.id, 'Seen');
  await untilStored(chat.id, {seenSequence: 2});
  await stack.advance(MINUTE / 3);
  await stack.sweep();
  expect(await chat.person.notices()).toEqual([]);

  chat.socket.pause();
  await reply(chat.id, 'Lost');
  await untilStored(chat.id, {presentUntil: null});
  await stack.sweep();
  expect(await chat.person.notices()).toMatchObject([{body: 'Lost'}]);
  chat.socket.terminate();
});

test('only an app that pings is sent a pong', async () => {
  const [quiet, pinging] = [await open(), await open()];
  pinging.send({type: 'ping'});
  await pinging.hears({type: 'pong'});
  await quiet.write();
  expect(new Set(quiet.events.map(event => event.type))).toEqual(new Set(['queue', 'message']));
});

test('silence ends an answered chat; an unanswered one waits, for any agent', async () => {
  const [untaken, dropped, answered] = [
    await leaveMessage(),
    await leaveMessage(),
    await leaveMessage(),
  ];
  await agent('PUT', `/chats/${dropped.id}/agent`, {name: 'Gone home'});
  await reply(answered.id, 'Done.');
  await stack.advance(5 * DAY);
  await stack.sweep();
  expect(await listed()).toMatchObject(
    [untaken, dropped].map(({id}) => ({id, status: 'queued', agentName: null})),
  );
  await agent('POST', `/chats/${untaken.id}/end`);
  await agent('POST', `/chats/${untaken.id}/end`);
  expect(await untaken.person.notices()).toMatchObject([{title: 'Your chat has ended'}]);
});
