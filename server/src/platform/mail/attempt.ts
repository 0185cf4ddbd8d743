import type {NodemailerError} from 'nodemailer';
import {scrub} from '#common/scrub';
import {alertDaily} from '../alerts';
import type {Services} from '../services';
import {type Failure, judgeFailure} from './failures';
import type {EmailRow} from './queue';

export type Outcome = 'sent' | 'expired' | 'untried' | Failure;

const ALERTS: Partial<Record<Failure, string>> = {
  mail_blocked: 'Mail is not leaving, and is being retried. Check SMTP_URL and your sending limit.',
  mail_rejected: 'The mail server turned down an email, which is being retried.',
};

/** Tries one mail once. It never throws. */
export async function attempt(
  services: Services,
  email: EmailRow,
  giveUp: AbortController,
): Promise<Outcome> {
  const {clock, mailer, log} = services;
  if (clock() >= email.expiresAt) {
    log.info({id: email.id}, 'an email expired unsent');
    return 'expired';
  }
  try {
    await mailer.send(email, giveUp);
    return 'sent';
  } catch (error) {
    const err = error as NodemailerError;
    const failure = judgeFailure(err);
    const fate = failure === 'mailbox_refused' ? 'was refused' : 'will be retried';
    log.warn({err, id: email.id}, `an email ${fate}`);
    if (ALERTS[failure]) {
      await alertDaily(services, failure, `${ALERTS[failure]} Cause: ${scrub(err.message)}`).catch(
        fault => log.error({err: fault}, 'an alert was not stored'),
      );
    }
    return failure;
  }
}
