import {z} from 'zod';
import {profileSchema} from '../../../common/profile';
import {type LockedAccount, withAccount, withAccountNumber} from '../accounts/lock';
import {presentAccount} from '../accounts/present';
import {findUserOfAccount, isEmailConfirmed} from '../auth/users';
import type {Reader} from '../db/database';
import type {Feature} from '../feature';
import {byAccountNumber, byId} from '../http/params';
import {found} from '../http/problem';
import {route} from '../http/route';
import {newId} from '../ids';
import {notify} from '../notifications/notify';
import {serviceTime} from '../time';
import {loginRoutes} from './loginRoutes';
import {removeLogin} from './removeLogin';

const findRequestBy = (db: Reader, column: 'id' | 'openAccountId', value: string) =>
  db.selectFrom('deletion_requests').selectAll().where(column, '=', value).executeTakeFirst();

async function requestDeletion(locked: LockedAccount): Promise<void> {
  const {tx, account, now} = locked;
  if (!(await findRequestBy(tx, 'openAccountId', account.id))) {
    const id = newId();
    await tx
      .insertInto('deletion_requests')
      .values({
        id,
        accountId: account.id,
        openAccountId: account.id,
        status: 'requested',
        createdAt: now,
      })
      .execute();
    await notify(locked, {
      key: `deletion:${id}`,
      type: 'account',
      title: 'We have your deletion request',
      body: 'Your login will stop working once it is carried out.',
    });
  }
}

export const profile: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/v1/profile',
      summary: 'The login, its account and any open deletion request',
      access: 'anySubscriber',
      reply: profileSchema,
      async handle({caller: {account}}, {db}) {
        const {name, accountNumber, serviceAddress, balanceCents} = presentAccount(account);
        const user = found(await findUserOfAccount(db.read, account.id), 'login');
        const request = await findRequestBy(db.read, 'openAccountId', account.id);
        return {
          name,
          accountNumber,
          serviceAddress,
          balanceCents,
          email: user.email,
          emailConfirmed: isEmailConfirmed(user, account),
          autopayOn: account.autopayId !== null,
          deletionRequestedAt: request ? serviceTime(request.createdAt, account.timeZone) : null,
        };
      },
    }),
    ...loginRoutes,
    route({
      method: 'post',
      path: '/v1/deletion-requests',
      summary: 'Ask for this login and its data to be deleted',
      access: 'anySubscriber',
      handle: ({caller}, services) => withAccount(services, caller.account.id, requestDeletion),
    }),
    route({
      method: 'delete',
      path: '/admin/v1/accounts/:number/login',
      summary: 'Free an account that the wrong person claimed, so that its holder can register',
      access: 'admin',
      params: byAccountNumber,
      handle: ({params}, services) => withAccountNumber(services, params.number, removeLogin),
    }),
    route({
      method: 'put',
      path: '/admin/v1/deletion-requests/:id',
      summary: 'Carry out a request: the login, cards, chats and preferences go',
      access: 'admin',
      params: byId,
      body: z.object({status: z.literal('completed')}),
      async handle({params: {id}}, services) {
        const {accountId} = found(await findRequestBy(services.db.read, 'id', id), 'request');
        await withAccount(services, accountId, async locked => {
          // A repeat must not remove a login that was registered since.
          if ((await findRequestBy(locked.tx, 'id', id))?.status === 'requested') {
            await removeLogin(locked);
          }
        });
      },
    }),
  ],
};
