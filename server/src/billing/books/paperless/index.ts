import {appRoute} from '#common/appRoutes';
import {type LockedAccount, withAccount} from '../../../account/records/lock';
import {isEmailConfirmed} from '../../../account/records/users';
import {exportKind} from '../../../platform/exports/kind';
import type {Feature} from '../../../platform/feature';
import {route} from '../../../platform/http/route';
import {serviceTime} from '../../../platform/time';
import {endPaperless, listConsents, loginOf, readPaperless, startPaperless} from './consents';
import {bounceRoute, endWhereBillsGoUnseen} from './unreached';

const statusOf = ({endedFor}: {endedFor: string | null}) => (endedFor ? 'withdrawn' : 'given');

/** A blocked account cannot open its bill, and an unconfirmed address is not told what is owed. */
async function endIfBillsCannotBeRead(locked: LockedAccount): Promise<void> {
  const {tx, account} = locked;
  if (!account.paperlessSince) {
    return;
  }
  if (account.status !== 'active') {
    await endPaperless(locked, 'account_inactive');
  } else if (!isEmailConfirmed(await loginOf(tx, account), account)) {
    await endPaperless(locked, 'email_unconfirmed');
  }
}

export const paperless: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/paperless'),
      summary: 'Whether bills come by email alone',
      access: 'subscriber',
      handle: ({caller}, {db}) => readPaperless(db.read, caller.account),
    }),
    route({
      ...appRoute('PUT /v1/paperless'),
      summary: 'Turn paperless billing on, with consent and a confirmed email, or off',
      access: 'subscriber',
      handle: ({caller, body}, services) =>
        withAccount(services, caller.account.id, async locked => {
          await (body.enrolled ? startPaperless(locked) : endPaperless(locked, 'subscriber'));
          return readPaperless(locked.tx, locked.account);
        }),
    }),
    bounceRoute,
  ],
  exports: {
    paperless: exportKind({
      table: 'paperless_consents',
      fields: {
        enrolled: row => row.endedFor === null,
        status: statusOf,
        reason: row => row.endedFor,
        email: row => row.email,
        wording: row => row.wording,
      },
    }),
  },
  staffLists: {
    paperless: async (db, {account}) =>
      (await listConsents(db, account)).map(row => ({
        at: serviceTime(row.createdAt, account.timeZone),
        status: statusOf(row),
        reason: row.endedFor,
      })),
  },
  on: {
    accountChanged: endIfBillsCannotBeRead,
    booksChanged: endWhereBillsGoUnseen,
    billsUndelivered: locked => endPaperless(locked, 'mail_refused'),
    loginRemoved: locked => endPaperless(locked, 'login_removed'),
  },
};
