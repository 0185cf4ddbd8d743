// Three real server processes share one database, which this test owns and so may kill.
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {joinChat} from '../../../testing/chatSocket';
import {scratchDatabase} from '../../../testing/database';
import {client, sender} from '../../../testing/http';
import {startMysql} from '../../../testing/mysqlServer';
import {SECRETS} from '../../../testing/secrets';
import {serverProcess} from '../../../testing/serverProcess';
import {agentOf} from '../../../testing/services';
import {createWorld} from '../../../testing/world';
import {startSandbox} from '../../src/sandbox/sandbox';
import {cli} from '../support/cli';
import {times} from '../support/stack';

jest.setTimeout(240_000);

let mysql, sandbox, servers, settings, world;

beforeAll(async () => {
  mysql = await startMysql();
  process.env.TEST_DATABASE_URL = mysql.url;
  sandbox = await startSandbox({...SECRETS, PORT: '0'});
  const {DATABASE_URL} = (await scratchDatabase('mysql')).settings;
  settings = {...SECRETS, DATABASE_URL, PAYMENTS_URL: sandbox.url, SMTP_URL: sandbox.smtpUrl};
  servers = await times(3, serverProcess);
  await Promise.all(servers.map(server => server.start(settings)));
  const now = async () => Date.now();
  world = createWorld({url: servers[0].url, sandboxUrl: sandbox.url, now, sweep: async () => {}});
});

afterAll(async () => {
  await Promise.all(servers.map(server => server.kill()));
  await sandbox.stop();
  await mysql.remove();
});

async function eventually(work: (turn: number) => Promise<any>) {
  for (let turn = 0; ; turn += 1) {
    try {
      return await work(turn);
    } catch (error) {
      if (turn === 600) {
        throw error;
      }
      await sleep(200);
    }
  }
}

const status = async (server, route: string) => (await sender(server.url)('GET', route)).status;

test('payments, chat, limits and timed work survive a killed process and database', async () => {
  const people = [];
  while (people.length < 12) {
    people.push(await world.debtor());
  }
  const guess = (server, email = 'nobody@example.com') =>
    sender(server.url)('POST', '/v1/sessions', {email, password: 'not the password'});
  await times(6, index => guess(servers[index % 3]));

  const [talker] = people;
  const {conversationId: chatId} = await talker.post('/v1/chats');
  const say = (id: string) =>
    eventually(turn =>
      agentOf(servers[turn % 3].url)('POST', `/chats/${chatId}/messages`, {id, text: id}),
    );
  await agentOf(servers[0].url)('PUT', `/chats/${chatId}/agent`, {name: 'Agent'});
  const first = await joinChat(servers[1].url, talker, chatId);
  await say('one');
  await first.hears({sequence: 1});

  // Each attempt goes to whichever process is next, as a load balancer would send it.
  let isPaying = true;
  const paying = people.map(async (person, index) => {
    let paid = 0;
    for (; isPaying; paid += 1) {
      const request = {amountCents: 100, methodId: person.methodId, idempotencyKey: randomUUID()};
      await eventually(async turn => {
        const api = client(
          sender(servers[(index + paid + turn) % 3].url, person.tokens.accessToken),
        );
        expect((await api.post('/v1/payments', request)).status).toBe('completed');
      });
      await sleep(100);
    }
    return paid;
  });

  await sleep(1000);
  await servers[1].kill();
  await say('two');
  const resumed = await joinChat(servers[2].url, talker, chatId, 1);
  await resumed.hears({sequence: 2});
  await servers[1].start(settings);
  for (const signal of ['SIGKILL', 'SIGTERM']) {
    await mysql.kill(signal);
    await sleep(2500);
    expect([await status(servers[0], '/health'), await status(servers[0], '/ready')]).toEqual([
      200, 503,
    ]);
    await mysql.start();
    await say(signal);
    await sleep(1000);
  }
  isPaying = false;
  const paid = await Promise.all(paying);

  await resumed.hears({sequence: 4});
  expect([first.texts(), resumed.texts()]).toEqual([['one'], ['two', 'SIGKILL', 'SIGTERM']]);

  const guesses = [];
  for (let index = 0; index < 6; index += 1) {
    guesses.push((await guess(servers[index % 3])).status);
  }
  expect(guesses).toEqual([401, 401, 401, 401, 429, 429]);

  expect(await world.charges()).toHaveLength(paid.reduce((sum, count) => sum + count));
  for (const [index, person] of people.entries()) {
    expect(await person.balance()).toBe(12000 - 100 * paid[index]);
  }
  expect(cli(['verify'], settings).status).toBe(0);

  // Nobody asks after these, so only the three processes' sweeps can settle and announce them.
  await world.chargesWill('pending');
  await Promise.all(people.map(person => person.pay(777, person.methodId)));
  await world.settleCharges('completed');
  for (const {email} of people) {
    await eventually(async () => {
      const mail = await world.mailTo(email);
      expect(mail.filter(({text}) => text.startsWith('Your $7.77 payment'))).toHaveLength(1);
    });
  }
});
