import {z} from 'zod';
import {activityEntrySchema} from '../../../common/activity';
import {pageOf} from '../../../common/fields';
import {withAccountNumber} from '../accounts/lock';
import type {Feature} from '../feature';
import {byAccountNumber, toPage} from '../http/params';
import {route} from '../http/route';
import {presentEntry, readActivity} from './activity';
import {bookGauges, heldRoutes} from './heldRoutes';
import {openingBalanceSchema, recordOpeningBalance} from './opening';
import {changeBooks} from './post';
import {unfinishedNightlyWork} from './review';

export const ledger: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/v1/activity',
      summary: 'Every charge, payment, credit and reversal with a running balance, newest first',
      access: 'subscriber',
      query: z.object({before: z.coerce.number().int().positive().optional()}),
      reply: pageOf(activityEntrySchema),
      async handle({caller, query}, {db}) {
        const activity = await readActivity(db.read, caller.account.id);
        const start = activity.findIndex(entry => Number(entry.id) === query.before) + 1;
        return toPage(
          query.before && !start
            ? activity.filter(entry => Number(entry.id) < query.before!)
            : activity.slice(start),
        );
      },
    }),
    route({
      method: 'put',
      path: '/admin/v1/accounts/:number/opening-balance',
      summary: 'Start the ledger from a dated balance; earlier statements are then history',
      access: 'admin',
      params: byAccountNumber,
      body: openingBalanceSchema,
      reply: activityEntrySchema,
      handle: ({params, body}, services) =>
        withAccountNumber(services, params.number, locked =>
          changeBooks(locked, books => recordOpeningBalance(books, body)),
        ).then(presentEntry),
    }),
    ...heldRoutes,
  ],
  sweeps: {unfinishedNightlyWork},
  gauges: bookGauges,
};
