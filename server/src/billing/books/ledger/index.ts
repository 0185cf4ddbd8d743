import {activityEntrySchema} from '#common/activity';
import {appRoute} from '#common/appRoutes';
import {duesByDate, duesOf} from '../../../account/records/dues';
import {withAccountNumber} from '../../../account/records/lock';
import {byAccountNumber} from '../../../account/records/params';
import type {Feature} from '../../../platform/feature';
import {toPage} from '../../../platform/http/params';
import {route} from '../../../platform/http/route';
import {presentEntry, readActivity} from './activity';
import {ACTIVITY_KINDS} from './entries';
import {bookGauges, heldRoutes} from './heldRoutes';
import {openingBalanceSchema, recordOpeningBalance} from './opening';
import {openingImport} from './openingImport';
import {changeBooks} from './post';
import {unfinishedNightlyWork} from './review';
import {findLedgerFaults} from './verify';

export const ledger: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/activity'),
      summary: 'Every charge, payment, credit and reversal with a running balance, newest first',
      access: 'subscriber',
      async handle({caller, query}, {db}) {
        const activity = await readActivity(db.read, caller.account.id);
        const start = activity.findIndex(entry => Number(entry.id) === query.before) + 1;
        const older =
          query.before && !start
            ? activity.filter(entry => Number(entry.id) < query.before!)
            : activity.slice(start);
        return toPage(
          older.filter(
            ({kind, date}) =>
              date.startsWith(query.year ?? '') &&
              (!query.kind || ACTIVITY_KINDS[kind] === query.kind),
          ),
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
  imports: {'opening-balances': openingImport},
  findFaults: async (_, books) => findLedgerFaults(books),
  staffLists: {
    due: async (_, {account}) => duesByDate(duesOf(account)),
    ledger: async (db, {account}) =>
      (await readActivity(db, account.id)).map(
        ({date, description, amountCents, balanceCents}) => ({
          date,
          description,
          amountCents,
          balanceCents,
        }),
      ),
    held: (db, {account}) =>
      db
        .selectFrom('held_records')
        .select(['id', 'message'])
        .where('accountId', '=', account.id)
        .where('status', '=', 'held')
        .execute(),
  },
};
