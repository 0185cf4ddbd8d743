import {
  type Paperless,
  PAPERLESS_CONSENT,
  PAPERLESS_ENDINGS,
  type PaperlessEnding,
} from '#common/paperless';
import {notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import {findUserOfAccount, isEmailConfirmed} from '../../../account/records/users';
import {compareText} from '../../../platform/collections';
import type {Reader} from '../../../platform/db/database';
import type {Exported} from '../../../platform/exports/kind';
import {found, Problem} from '../../../platform/http/problem';
import {newId} from '../../../platform/ids';
import {dateAt} from '../../../platform/time';

/** A consent has its `wording`, and a withdrawal has `endedFor`. Rows are only ever added. */
interface ConsentRow extends Exported {
  id: string;
  accountId: string;
  email: string;
  wording: string | null;
  endedFor: PaperlessEnding | null;
  createdAt: number;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    paperless_consents: ConsentRow;
  }
}

export const loginOf = async (db: Reader, account: AccountRow) =>
  found(await findUserOfAccount(db, account.id), 'login');

/** Oldest first. */
export async function listConsents(db: Reader, account: AccountRow) {
  const query = db.selectFrom('paperless_consents').selectAll().where('accountId', '=', account.id);
  return (await query.execute()).sort((a, b) => compareText(a.id, b.id));
}

export async function readPaperless(db: Reader, account: AccountRow): Promise<Paperless> {
  const user = await loginOf(db, account);
  const last = (await listConsents(db, account)).at(-1);
  const enrolled = last?.endedFor === null;
  return {
    enrolled,
    since: enrolled ? dateAt(last.createdAt, account.timeZone) : null,
    endedFor: last?.endedFor ?? null,
    email: user.email,
    emailConfirmed: isEmailConfirmed(user, account),
  };
}

async function record(
  {tx, account, now, today}: LockedAccount,
  facts: Pick<ConsentRow, 'email' | 'wording' | 'endedFor'>,
): Promise<string> {
  const row = {id: newId(), accountId: account.id, createdAt: now, ...facts};
  const paperlessSince = facts.endedFor ? null : today;
  await tx.insertInto('paperless_consents').values(row).execute();
  await tx.updateTable('accounts').set({paperlessSince}).where('id', '=', account.id).execute();
  account.paperlessSince = paperlessSince;
  return row.id;
}

export async function startPaperless(locked: LockedAccount): Promise<void> {
  const {tx, account} = locked;
  if (account.paperlessSince) {
    return;
  }
  const user = await loginOf(tx, account);
  if (!isEmailConfirmed(user, account)) {
    throw new Problem(
      409,
      'email_unconfirmed',
      'Confirm your email first, so that your bills reach you.',
    );
  }
  const id = await record(locked, {email: user.email, wording: PAPERLESS_CONSENT, endedFor: null});
  await notify(locked, {
    key: `paperless:${id}`,
    type: 'account',
    title: 'Paperless billing is on',
    body: `We will email ${user.email} when each bill is ready. One that is already printed may still come by mail. You can go back to paper at any time.`,
    link: {screen: 'Paperless'},
    isMandatory: true,
  });
}

export async function endPaperless(locked: LockedAccount, endedFor: PaperlessEnding) {
  if (!locked.account.paperlessSince) {
    return;
  }
  const {email} = (await listConsents(locked.tx, locked.account)).at(-1)!;
  const id = await record(locked, {email, wording: null, endedFor});
  if (endedFor !== 'login_removed') {
    await notify(locked, {
      key: `paperless:${id}`,
      type: 'account',
      title: 'Your bills will come on paper',
      body: PAPERLESS_ENDINGS[endedFor],
      link: {screen: 'Paperless'},
      isMandatory: true,
    });
  }
}
