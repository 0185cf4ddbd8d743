import {pathOf} from '#common/screenPaths';
import type {Email} from '../../platform/mail/queue';
import type {UserRow} from '../records/loginTables';
import type {AccountRow} from '../records/tables';
import {isEmailConfirmed} from '../records/users';
import type {Notice} from './notify';

/** The part of a notice that is mailed. */
export type Letter = Pick<Notice, 'title' | 'body' | 'link' | 'isUrgent' | 'bodyForUnconfirmed'>;

const UNCONFIRMED_NOTE =
  'We leave details out until this address is confirmed in the app. If you have no account with us, someone mistyped their address, and you can ignore this.';

/** Who is told what. An unconfirmed address may be a stranger's, so the contact email gets the rest. */
export function addressLetter(account: AccountRow, user: UserRow, letter: Letter): Email[] {
  const {title, body, link, bodyForUnconfirmed} = letter;
  const full: Email = {
    accountId: account.id,
    lane: letter.isUrgent ? 'urgent' : 'bulk',
    recipient: user.email,
    subject: title,
    body,
    path: pathOf(link),
  };
  if (isEmailConfirmed(user, account)) {
    return [full];
  }
  const guarded: Email = {
    ...full,
    subject: bodyForUnconfirmed ? title : 'You have a new notice',
    body: `${bodyForUnconfirmed ?? 'Sign in to read it.'}\n\n${UNCONFIRMED_NOTE}`,
    path: pathOf(bodyForUnconfirmed && !link?.params ? link : undefined),
  };
  return account.contactEmail ? [guarded, {...full, recipient: account.contactEmail}] : [guarded];
}
