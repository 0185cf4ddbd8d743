import {lockAccount} from '../accounts/lock';
import {findUserOfAccount} from '../auth/users';
import type {RefusalHandler} from '../mail/leases';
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
  }
};
