import {z} from 'zod';
import {appRoute} from '#common/appRoutes';
import {byId} from '#common/fields';
import type {Reader} from '../../platform/db/database';
import {found} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {newId} from '../../platform/ids';
import {removeLogin} from '../login/removeLogin';
import {notify} from '../notifications/notify';
import {type LockedAccount, withAccount, withAccountNumber} from '../records/lock';
import {byAccountNumber} from '../records/params';

export const findDeletionRequest = (db: Reader, column: 'id' | 'openAccountId', value: string) =>
  db.selectFrom('deletion_requests').selectAll().where(column, '=', value).executeTakeFirst();

async function requestDeletion(locked: LockedAccount): Promise<void> {
  const {tx, account, now} = locked;
  if (!(await findDeletionRequest(tx, 'openAccountId', account.id))) {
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

export const deletionRoutes = [
  route({
    ...appRoute('POST /v1/deletion-requests'),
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
      const {accountId} = found(await findDeletionRequest(services.db.read, 'id', id), 'request');
      await withAccount(services, accountId, async locked => {
        // A repeat must not remove a login that was registered since.
        if ((await findDeletionRequest(locked.tx, 'id', id))?.status === 'requested') {
          await removeLogin(locked);
        }
      });
    },
  }),
];
