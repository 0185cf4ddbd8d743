import {act, cleanup, screen, waitFor} from '@testing-library/react-native';
import {openLink} from '../src/navigation/navigationRef';
import {agentOf} from '../testing/services';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer();
const agent = (method, path: string, body?: object) => agentOf(stack.url)<any>(method, path, body);
const openChat = (params?: {context: string}) =>
  act(async () => openLink({screen: 'Chat', params}));
const box = () => screen.findByLabelText('Message');

const chatsOf = async ({accountNumber}) =>
  (await agent('GET', '/chats')).items.filter(chat => chat.accountNumber === accountNumber);
const textsIn = async ({id}) =>
  (await agent('GET', `/chats/${id}/messages`)).items.map(each => each.text);

async function write(text: string) {
  await phone.type('Message', text);
  await phone.tap('Send');
  await phone.sees(text);
}

async function chatter(params?: {context: string}) {
  const person = await world.subscriber();
  await phone.signIn(person);
  await openChat(params);
  await phone.sees(/^(No agent is connected|How can we help)/);
  return person;
}

const sockets: any[] = [];
globalThis.WebSocket = new Proxy(globalThis.WebSocket, {
  construct: (Real, [url]) => sockets[sockets.push(new Real(url)) - 1],
});

test('a message left with no agent waits, and the reply is a notice that opens the chat', async () => {
  const person = await chatter();
  await write('Anyone there?');
  await phone.sees(/^Your message is waiting for an answer/);
  await phone.menu('Outages');
  await waitFor(async () => expect(await chatsOf(person)).toMatchObject([{present: false}]));
  const [chat] = await chatsOf(person);
  await agent('POST', `/chats/${chat.id}/messages`, {id: 'a', text: 'It is fixed.'});
  await agent('POST', `/chats/${chat.id}/end`);
  await phone.launch();
  await phone.menu('Notifications');
  await phone.tap(/An agent replied to your chat/);
  await phone.sees('This chat has ended');
  await phone.sees('It is fixed.');

  await write('It broke again');
  await phone.sees('You are number 1 in the queue');
  expect(await textsIn((await chatsOf(person))[0])).toEqual(['It broke again']);
});

test('what was tried waits in the box, joins no queue, and can be left out', async () => {
  const person = await chatter({context: 'Tried: a restart.'});
  expect(await box()).toHaveDisplayValue('Tried: a restart.');
  await phone.type('Message', 'Tried: a restart. Still down.');
  await phone.tap('Leave out what I tried');
  expect(await box()).toHaveDisplayValue('Still down.');
  expect(await chatsOf(person)).toEqual([]);
});

test('offline, a message and a draft outlast the app; the message goes once, without Chat being opened', async () => {
  const person = await chatter();
  await phone.setOnline(false);
  await write('Sent offline');
  await phone.sees('Not sent yet');
  await phone.type('Message', 'Half a thought');
  await phone.launch();
  await phone.control('Menu');
  await phone.setOnline(true);
  await waitFor(async () => expect(await phone.stored()).not.toContain('Sent offline'));
  await phone.launch();
  await phone.control('Menu');
  await openChat();
  await phone.sees('Sent offline');
  expect(await box()).toHaveDisplayValue('Half a thought');
  expect(await textsIn((await chatsOf(person))[0])).toEqual(['Sent offline']);
});

test('a message whose echo was lost does not go again into a new chat', async () => {
  const person = await chatter();
  const socket = sockets.at(-1);
  socket.pause();
  await write('Only once');
  await waitFor(async () => expect(await chatsOf(person)).toHaveLength(1));
  await cleanup();
  socket.terminate();
  await agent('POST', `/chats/${(await chatsOf(person))[0].id}/end`);
  await phone.launch();
  await waitFor(async () => expect(await phone.stored()).not.toContain('Only once'));
  expect(await chatsOf(person)).toEqual([]);
});

test('a socket that dies without closing is replaced', async () => {
  const person = await chatter();
  await write('Hello?');
  await phone.sees('You');
  const dead = sockets.at(-1);
  dead.pause();
  await agent('POST', `/chats/${(await chatsOf(person))[0].id}/messages`, {id: 'a', text: 'Yes.'});
  expect(await screen.findByText('Yes.', {}, {timeout: 40_000})).toBeOnTheScreen();
  expect(sockets.at(-1)).not.toBe(dead);
  dead.terminate();
});

test('the return key sends without dismissing the keyboard', async () => {
  await chatter();
  await phone.type('Message', 'By the key');
  const input = await box();
  await act(async () => input.props.onSubmitEditing());
  await phone.sees('By the key');
  expect(input).toHaveProp('submitBehavior', 'submit');
});
