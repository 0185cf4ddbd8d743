import {createTransport} from 'nodemailer';
import {MINUTE, SECOND} from '#common/dates';
import type {Settings} from '../settings';
import {compose} from './compose';
import type {EmailRow, Lane} from './queue';

export const CONNECTIONS: Record<Lane, number> = {urgent: 4, bulk: 8};

/** Until the server has the whole mail, giving up on it cannot cause a duplicate. */
const HAND_OVER_TIMEOUT = 20 * SECOND;
/** After that it can, so the wait is the ten minutes that RFC 5321 asks for. */
const ACCEPTANCE_TIMEOUT = 10 * MINUTE;
const CONNECTION_TIMEOUT = 8 * SECOND;
/** Shorter than a firewall takes to forget a quiet connection. */
const IDLE_TIMEOUT = 30 * SECOND;

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

function sendsCredentialsAway(smtpUrl: string): boolean {
  const {username, password, search, hostname} = new URL(smtpUrl);
  return Boolean(username || password || /auth/i.test(search)) && !THIS_MACHINE.includes(hostname);
}

/** A pool of SMTP connections for each lane. */
export function createMailer(settings: Settings) {
  const handOverTimers = new Map<string, NodeJS.Timeout>();

  function openPool(lane: Lane) {
    const pool = createTransport({
      url: settings.SMTP_URL,
      pool: true,
      maxConnections: CONNECTIONS[lane],
      requireTLS: sendsCredentialsAway(settings.SMTP_URL),
      connectionTimeout: CONNECTION_TIMEOUT,
      greetingTimeout: CONNECTION_TIMEOUT,
      socketTimeout: ACCEPTANCE_TIMEOUT,
      idleTimeout: IDLE_TIMEOUT,
    });
    pool.use('stream', ({message}, done) => {
      message.processFunc(stream =>
        stream.once('end', () => clearTimeout(handOverTimers.get(message.messageId()))),
      );
      done();
    });
    return pool;
  }

  const pools = {urgent: openPool('urgent'), bulk: openPool('bulk')};
  return {
    async send(email: EmailRow, giveUp: AbortController): Promise<void> {
      const message = compose(settings, email);
      const timer = setTimeout(() => giveUp.abort(), HAND_OVER_TIMEOUT);
      handOverTimers.set(message.messageId, timer);
      try {
        await pools[email.lane].sendMail({...message, signal: giveUp.signal});
      } finally {
        clearTimeout(timer);
        handOverTimers.delete(message.messageId);
      }
    },
    close: () => Object.values(pools).forEach(pool => pool.close()),
  };
}

export type Mailer = ReturnType<typeof createMailer>;
