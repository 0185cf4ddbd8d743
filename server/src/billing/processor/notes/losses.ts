import {notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import {alertOperator} from '../../../platform/alerts';
import {queueEmails} from '../../../platform/mail/queue';
import type {Work} from '../../../platform/services';
import type {NotesHeading} from './format';
import type {Noted} from './kind';

const TITLE = 'Please check how your bill will be paid';
const RESTORED = 'We had to restore our records from a backup';

const namesOf = (lost: Noted[]) => new Intl.ListFormat('en-US').format(lost.map(item => item.name));

export const tellLogin = (locked: LockedAccount, {changeId}: NotesHeading, lost: Noted[]) =>
  notify(locked, {
    key: `restore:${changeId}`,
    type: 'billing',
    title: TITLE,
    body: `${RESTORED}, and lost what you had set up since: ${namesOf(lost)}. Nothing more will be paid that way unless you set it up again.`,
    isMandatory: true,
    link: {screen: 'Billing'},
  });

/** For an address that the database no longer has. Nothing vouches for it, so it gets no details. */
export const tellLostAddress = (work: Work, {accountId, loginEmail}: NotesHeading) =>
  queueEmails(work, [
    {
      accountId,
      lane: 'bulk',
      recipient: loginEmail,
      subject: TITLE,
      body: `${RESTORED}, and lost this email address with them. Payment methods, AutoPay and scheduled payments that you set up lately are gone too, and will not pay your bill.\n\nPlease register again, or sign in with your earlier address, and set them up again.`,
      path: null,
    },
  ]);

export const alertOfLosses = (work: Work, {accountNumber, changeId}: NotesHeading, lost: Noted[]) =>
  alertOperator(work, {
    kind: 'lost_in_restore',
    key: changeId,
    accountNumber,
    message: `A restore lost what could not be brought back: ${namesOf(lost)}.`,
  });
