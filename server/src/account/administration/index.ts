import {accountSchema} from '#common/accounts';
import {retryOnDuplicate} from '../../platform/db/retryOnDuplicate';
import {exportKind} from '../../platform/exports/kind';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import {byAccountNumber} from '../records/params';
import {presentAccount} from '../records/present';
import {accountsImport} from './accountsImport';
import {deletionRoutes} from './deletion';
import {accountInputSchema, putAccount} from './putAccount';

export const accounts: Feature = {
  routes: [
    route({
      method: 'put',
      path: '/admin/v1/accounts/:number',
      summary: 'Create or replace an account',
      access: 'admin',
      params: byAccountNumber,
      body: accountInputSchema,
      reply: accountSchema,
      handle: ({params, body}, {db, clock, features}) =>
        retryOnDuplicate(() =>
          db.write(tx => putAccount({tx, now: clock(), features}, params.number, body)),
        ).then(presentAccount),
    }),
    ...deletionRoutes,
  ],
  imports: {accounts: accountsImport},
  exports: {
    'deletion-requests': exportKind({
      table: 'deletion_requests',
      fields: {status: row => row.status},
    }),
  },
};
