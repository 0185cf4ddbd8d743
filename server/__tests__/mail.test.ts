import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE} from '#common/dates';
import {startSmtpServer} from '../../testing/smtpServer';
import {sweeps} from '../src/features';
import {queueEmails} from '../src/platform/mail/queue';
import {startServer} from '../src/server';
import {withStack} from './support/stack';

const {stack, world} = withStack();

// smtp-server warns, each time, that its built-in certificate is for tests only.
jest.spyOn(console, 'error').mockImplementation(() => {});

let smtp;
async function useSmtp(serverOptions = {}, urlOptions = {}) {
  smtp = await startSmtpServer(serverOptions);
  await stack.restart({SMTP_URL: smtp.url(urlOptions)});
}

afterEach(async () => {
  await stack.restart();
  await smtp.close();
  await stack.services.db.write(async tx => {
    await tx.deleteFrom('emails').execute();
    await tx.deleteFrom('alerts').execute();
  });
});

async function queue(recipients: string[], changes = {}) {
  const {id: accountId} = await world.account();
  const email = {accountId, lane: 'bulk' as const, subject: 'Hello', body: 'Hi', path: null};
  const emails = recipients.map(recipient => ({...email, recipient, ...changes}));
  const now = await stack.now();
  await stack.services.db.write(tx => queueEmails({tx, now}, emails));
}

const people = (count: number) => Array.from({length: count}, (_, n) => `p${n}@example.com`).sort();
const rows = table => stack.services.db.read.selectFrom(table).selectAll().execute();
const alertKinds = async () => (await rows('alerts')).map((alert: any) => alert.kind);
const arrived = () => smtp.seen.mail.map(mail => mail.to).sort();
const sweepLater = () => stack.advance(3 * MINUTE).then(() => stack.sweep());

async function until(isSo: () => unknown) {
  while (!(await isSo())) {
    await sleep(20);
  }
}

/** Holds back the server's answer at this step, until the returned function is called. */
function stall(step: string, isStalled = (_address: string) => true) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  smtp.answers[step] = address => (isStalled(address) ? released : undefined);
  return release;
}

test('mail goes over a few pooled connections, with the password only under TLS', async () => {
  await useSmtp();
  await queue(people(60));
  await stack.sweep();
  expect(arrived()).toEqual(people(60));
  expect(smtp.seen.connections).toBeLessThanOrEqual(8);
  expect(new Set(smtp.seen.logins.map(login => login.secure))).toEqual(new Set([true]));
});

// Only Linux answers on a second loopback address, which plays a host on the network.
(process.platform === 'linux' ? test : test.skip)(
  'another host that offers no TLS gets no password',
  async () => {
    await useSmtp({host: '127.0.0.2', disabledCommands: ['STARTTLS'], allowInsecureAuth: true});
    await stack.restart({SMTP_URL: `${smtp.url()}&requireTLS=false&ignoreTLS=true`});
    await queue(people(1));
    await stack.sweep();
    expect(smtp.seen).toMatchObject({connections: 1, logins: [], mail: []});
    expect(await alertKinds()).toEqual(['mail_blocked']);
  },
);

test('a server with an untrusted certificate gets no password', async () => {
  await useSmtp({}, {trusted: false});
  await queue(people(1));
  await stack.sweep();
  expect(smtp.seen).toMatchObject({connections: 1, logins: [], mail: []});
});

test('a wrong password is alerted, is not tried for every mail, and loses nothing', async () => {
  await useSmtp({}, {password: 'mistyped'});
  await queue(people(40));
  await stack.sweep();
  expect(smtp.seen.logins.length).toBeLessThanOrEqual(8);
  expect(await rows('alerts')).toMatchObject([
    {kind: 'mail_blocked', message: expect.stringContaining('535')},
  ]);
  expect(JSON.stringify([await rows('alerts'), stack.logs])).not.toContain('mistyped');
  await stack.restart({SMTP_URL: smtp.url()});
  await sweepLater();
  expect(arrived()).toEqual(people(40));
});

test.each([
  ['recipient', '450 4.2.0 Greylisted, try later', []],
  ['recipient', '452 4.2.2 The mailbox is over quota', []],
  ['recipient', '550 5.4.5 Daily user sending limit exceeded', ['mail_blocked']],
  ['recipient', '550 5.1.1 <no-reply@example.com>: Sender address rejected', ['mail_blocked']],
  ['recipient', '554 5.7.1 Relay access denied', ['mail_rejected']],
  ['recipient', '550 relay not permitted', ['mail_rejected']],
  ['sender', '550 Not verified', ['mail_blocked']],
  ['data', '454 Throttling failure', ['mail_blocked']],
  ['data', '554 5.7.0 Looks like spam', ['mail_rejected']],
])('at the %s, "%s" is retried', async (step, reply, alerts) => {
  await useSmtp();
  smtp.answers[step] = () => reply;
  await queue(people(1));
  await stack.sweep();
  expect(await alertKinds()).toEqual(alerts);
  delete smtp.answers[step];
  smtp.seen.mail = [];
  await sweepLater();
  expect([arrived(), await rows('emails')]).toEqual([people(1), []]);
});

test.each([
  '550 5.1.1 <rate@example.com>: User unknown in relay recipient table',
  '550 No such user here',
  '552 5.2.2 The mailbox is over quota',
])('"%s" is final, holds up no other mail, and shows in the inbox', async reply => {
  const person = await world.subscriber();
  await useSmtp();
  smtp.answers.recipient = address => (address === person.email ? reply : undefined);
  await person.bill(12000);
  await queue(people(20));
  await stack.sweep();
  expect([arrived(), await rows('emails'), await alertKinds()]).toEqual([people(20), [], []]);
  expect((await person.notices())[0].title).toBe('We could not email you');
});

test('a server that stalls past the lease gets no duplicate from a second process', async () => {
  await useSmtp();
  const {clock} = stack.services;
  const environment = {...stack.environment, SMTP_URL: smtp.url(), LOG_LEVEL: 'silent'};
  const second = await startServer(environment, {clock, timers: false});
  const release = stall('data', address => address === 'slow@example.com');
  await queue(['slow@example.com']);
  const sending = stack.sweep('sendEmails');
  await until(() => arrived().length);
  for (let minute = 0; minute < 3; minute += 1) {
    await stack.advance(MINUTE);
    await until(async () => ((await rows('emails'))[0] as any).sendAt > clock() + 1.5 * MINUTE);
    await second.sweep('sendEmails');
  }
  await queue(people(100));
  await Promise.all([second.sweep('sendEmails'), stack.sweep('sendEmails')]);
  release();
  await Promise.all([sending, second.stop()]);
  await sweepLater();
  expect(arrived()).toEqual([...people(100), 'slow@example.com']);
});

test('a code passes a bill run that has stalled every bulk connection', async () => {
  const {email} = await world.subscriber();
  await useSmtp();
  const release = stall('data', address => address !== email);
  await queue(people(30));
  const sending = stack.sweep('sendEmails');
  await until(() => arrived().length === 8);
  await world.visitor.post('/v1/password-resets', {email});
  await stack.sweep('sendUrgentEmails');
  expect(smtp.seen.mail.slice(8)).toMatchObject([{to: email}]);
  release();
  await sending;
});

test('a stall is given up before the mail is handed over, and waited out after', async () => {
  await useSmtp();
  const [early, late] = people(2);
  stall('recipient', address => address === early);
  const release = stall('data');
  await queue([late, early]);
  const sending = stack.sweep();
  await until(async () => (await alertKinds()).includes('mail_blocked'));
  release();
  await sending;
  delete smtp.answers.recipient;
  await sweepLater();
  expect(arrived()).toEqual([early, late]);
}, 120_000);

test('a shutdown finishes the mail on its connections, and leaves the rest for the next start', async () => {
  await useSmtp();
  const release = stall('data');
  await queue(people(20));
  const stopping = new AbortController();
  const sending = new Map(sweeps).get('sendEmails')(stack.services, stopping.signal);
  await until(() => arrived().length === 8);
  stopping.abort();
  release();
  await sending;
  expect(await rows('emails')).toHaveLength(12);
  await stack.sweep();
  expect(arrived()).toEqual(people(20));
});

test('a mail links to its screen in both parts, and its words stay text', async () => {
  const person = await world.subscriber();
  await useSmtp();
  const {id} = await person.bill(12000);
  await stack.sweep();
  await queue(people(1), {subject: '<b>\r\nBcc: spy@example.com', body: '<img src=x>'});
  await stack.sweep();
  const [bill, odd] = smtp.seen.mail;
  expect(bill.text).toContain(`\n${stack.url}/statements/${id}\n`);
  expect(bill.html).toContain(`href="${stack.url}/statements/${id}"`);
  expect(bill.html).toMatch(/#1D4ED8.*Cable Account.*\$120\.00/s);
  expect(odd.html).not.toMatch(/<img|<b>/);
  expect(odd.bcc).toBeUndefined();
});
