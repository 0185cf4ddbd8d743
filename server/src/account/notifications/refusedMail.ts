import {linkAt} from '#common/screenPaths';
import {raise} from '../../platform/feature';
import type {UndeliveredHandler} from '../../platform/mail/leases';
import {lockAccount, type LockedAccount} from '../records/lock';
import {findUserOfAccount} from '../records/users';
import {notify} from './notify';

/** All that follows from the final refusal of the login's own mailbox. */
export async function takeRefusal(locked: LockedAccount, recipient: string): Promise<void> {
  await notify(locked, {
    key: `mail-refused:${locked.today}`,
    type: 'account',
    title: 'We could not email you',
    body: `Mail to ${recipient} was refused. Check the address in Profile.`,
    link: {screen: 'Profile'},
  });
  await raise('billsUndelivered', locked);
}

export const onUndeliveredMail: UndeliveredHandler = async (work, email, outcome) => {
  const {accountId, recipient, path} = email;
  const isBill = linkAt(`/${path}`)?.screen === 'Statement';
  if (
    (outcome === 'mailbox_refused' || isBill) &&
    (await findUserOfAccount(work.tx, accountId))?.email === recipient
  ) {
    const locked = await lockAccount(work, accountId);
    await (outcome === 'expired'
      ? raise('billsUndelivered', locked)
      : takeRefusal(locked, recipient));
  }
};

declare module '../../platform/feature' {
  interface Events {
    /** The login's address has refused a mail for good, or a bill's mail to it has expired unsent. */
    billsUndelivered(locked: LockedAccount): Promise<void>;
  }
}
