import {accountSchema} from '../../../common/accounts';
import {retryOnDuplicate} from '../db/retryOnDuplicate';
import type {Feature} from '../feature';
import {byAccountNumber} from '../http/params';
import {route} from '../http/route';
import {presentAccount} from './present';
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
      handle: ({params, body}, {db, clock}) =>
        retryOnDuplicate(() =>
          db.write(tx => putAccount({tx, now: clock()}, params.number, body)),
        ).then(presentAccount),
    }),
  ],
};
