import type {NodemailerError} from 'nodemailer';

export type Failure =
  /** The mailbox itself takes no mail. Only this is final. */
  | 'mailbox_refused'
  /** The mailbox asks for another try, as greylisting does. */
  | 'mailbox_deferred'
  /** The server objects to this one mail, for a reason that the operator may be able to mend. */
  | 'mail_rejected'
  /** No mail can go: the connection, TLS, the password or a sender's limit. */
  | 'mail_blocked';

const ENHANCED_STATUS = /^\d{3}[ -]#?[45]\.(\d+\.\d+)/;
/** No such mailbox or domain, a malformed or moved address, and a disabled or full mailbox. */
const MAILBOX_STATUSES = ['1.1', '1.2', '1.3', '1.6', '1.10', '2.1', '2.2'];
const MAILBOX_REPLY_CODES = [550, 551, 553];

// Many servers hold back what they have against the sender until a recipient is named.
const SENDER_LIMIT = /\b(sender|sending|limit|rate|too many|throttl)/i;
const SENDER_POLICY = /\b(relay|auth|quota|spam|block|blacklist|policy|denied|tls)/i;

export function judgeFailure({command, response = '', responseCode = 0}: NodemailerError): Failure {
  const words = response.replace(/\S+@\S+/g, '');
  const isAboutThisMail = (command === 'RCPT TO' || command === 'DATA') && responseCode !== 421;
  if (!isAboutThisMail || SENDER_LIMIT.test(words)) {
    return 'mail_blocked';
  }
  const status = ENHANCED_STATUS.exec(response)?.[1];
  const namesMailbox = MAILBOX_STATUSES.includes(status ?? '');
  if (command === 'DATA' || (!namesMailbox && SENDER_POLICY.test(words))) {
    return 'mail_rejected';
  }
  if (responseCode < 500) {
    return 'mailbox_deferred';
  }
  const isFinal = status ? namesMailbox : MAILBOX_REPLY_CODES.includes(responseCode);
  return isFinal ? 'mailbox_refused' : 'mail_rejected';
}
