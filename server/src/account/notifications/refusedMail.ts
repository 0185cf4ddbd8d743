import {raise} from '../../platform/feature';
import type {RefusalHandler} from '../../platform/mail/leases';
import {lockAccount, type LockedAccount} from '../records/lock';
import {findUserOfAccount} from '../records/users';
import {notify} from './notify';

/** All that follows from a mailbox's final refusal, in the transaction that drops the mail. */
export const onMailboxRefusal: RefusalHandler = async (work, {accountId, recipient}) => {
  const locked = await lockAccount(work, accountId);
  if ((await findUserOfAccount(work.tx, accountId))?.email === recipient) {
    await notify(locked, {
      key: `mail-refused:${locked.today}`,
      type: 'account',
      title: 'We could not email you',
      body: `Mail to ${recipient} was refused. Check the address in Profile.`,
      link: {screen: 'Profile'},
    });
    await raise('mailboxRefused', locked);
  }
};

declare module '../../platform/feature' {
  interface Events {
    /** The login's own address has refused a mail for good, so a bill will not reach it either. */
    mailboxRefused(locked: LockedAccount): Promise<void>;
  }
}
