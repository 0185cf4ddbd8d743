import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

const SMTP_PASSWORD = 'relay-secret';

/** Answers one step for this address: nothing to accept it, or a reply such as `450 Later`. */
type Answer = (address: string) => string | void | Promise<string | void>;

/** An SMTP server that asks for STARTTLS and a password, and misbehaves as `answers` say. */
export async function startSmtpServer({host = '127.0.0.1', ...options}: any = {}) {
  const answers: {sender?: Answer; recipient?: Answer; data?: Answer} = {};
  const seen = {connections: 0, logins: [] as {secure: boolean}[], mail: [] as any[]};

  async function answer(step: keyof typeof answers, address: string, done: (error?: any) => void) {
    const reply = await answers[step]?.(address);
    done(
      reply
        ? Object.assign(new Error(reply.slice(4)), {responseCode: parseInt(reply, 10)})
        : undefined,
    );
  }

  const smtp = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onConnect(_session: any, done: any) {
      seen.connections += 1;
      done();
    },
    onAuth({username, password}: any, {secure}: any, done: any) {
      seen.logins.push({secure});
      done(password === SMTP_PASSWORD ? null : new Error('Wrong password'), {user: username});
    },
    onMailFrom: ({address}: any, _: any, done: any) => answer('sender', address, done),
    onRcptTo: ({address}: any, _: any, done: any) => answer('recipient', address, done),
    async onData(stream: any, {envelope}: any, done: any) {
      const to = envelope.rcptTo[0].address;
      seen.mail.push({...(await PostalMime.parse(await buffer(stream))), to});
      await answer('data', to, done);
    },
  });
  // A client that gives up resets its connection.
  smtp.on('error', () => {});
  smtp.listen(0, host);
  await once(smtp.server, 'listening');
  const {port} = smtp.server.address() as any;

  return {
    answers,
    seen,
    /** Its certificate is self-signed, so a client must be told to trust it. */
    url: ({password = SMTP_PASSWORD, trusted = true} = {}) =>
      `smtp://app:${password}@${host}:${port}${trusted ? '?tls.rejectUnauthorized=false' : ''}`,
    close: () => new Promise<void>(resolve => smtp.close(() => resolve())),
  };
}
