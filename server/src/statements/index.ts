import {dateField, listOf} from '../../../common/fields';
import {statementSchema} from '../../../common/statements';
import {withAccountNumber} from '../accounts/lock';
import {presentAccount} from '../accounts/present';
import type {Feature} from '../feature';
import {byAccountNumber, byId} from '../http/params';
import {Content, route} from '../http/route';
import {Books} from '../ledger/books';
import {countRecord, type RecordKind} from '../ledger/held';
import {changeBooks} from '../ledger/post';
import {readBooks} from '../ledger/readBooks';
import {recordingRoute} from '../ledger/recordingRoute';
import {summarizeAccount} from './accountSummary';
import {adjustmentRecords, adjustmentSchema} from './adjustments';
import {postBills} from './postBills';
import {statementRecords, voidRecords} from './putStatement';
import {listStatements, readStatement} from './read';
import {dueDateReminders} from './reminders';
import {invoiceNumberField, statementInputSchema, withoutSummaryRows} from './statementInput';

function countAndPost<Item, Result>(books: Books, kind: RecordKind<Item, Result>, record: Item) {
  const result = countRecord(books, kind, record);
  postBills(books);
  return result;
}

export const statements: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/v1/statements',
      summary: 'The current statement and up to twelve past ones, newest first',
      access: 'subscriber',
      reply: listOf(statementSchema),
      handle: async ({caller}, {db}) => ({items: await listStatements(db.read, caller)}),
    }),
    route({
      method: 'get',
      path: '/v1/statements/:id',
      summary: 'One statement, with what changed since the one before',
      access: 'subscriber',
      params: byId,
      reply: statementSchema,
      handle: ({caller, params}, {db}) => readStatement(db.read, caller, params.id),
    }),
    route({
      method: 'get',
      path: '/v1/statements/:id/pdf',
      summary: 'A statement as a PDF',
      access: 'subscriber',
      params: byId,
      reply: 'application/pdf',
      async handle({caller, params}, {db, settings, throttles, printer}) {
        const statement = await readStatement(db.read, caller, params.id);
        await throttles.count(['action', `pdf:${caller.account.id}`]);
        const pdf = await printer.print('statementPdf', {
          account: presentAccount(caller.account),
          statement,
          summary: summarizeAccount(await readBooks(db.read, caller), statement.id),
          notices: settings.STATEMENT_NOTICES,
        });
        return new Content(pdf, `statement-${statement.periodStart}.pdf`);
      },
    }),
    route({
      method: 'put',
      path: '/admin/v1/accounts/:number/statements/:periodStart',
      summary: 'Issue or re-issue a statement, or correct it and post the difference',
      access: 'admin',
      params: byAccountNumber.extend({periodStart: dateField}),
      body: statementInputSchema,
      reply: statementSchema,
      handle: ({params: {number, periodStart}, body}, services) =>
        withAccountNumber(services, number, async locked => {
          const record = withoutSummaryRows({...body, periodStart});
          const id = await changeBooks(locked, books =>
            countAndPost(books, statementRecords, record),
          );
          return readStatement(locked.tx, locked, id);
        }),
    }),
    route({
      method: 'delete',
      path: '/admin/v1/accounts/:number/invoices/:invoiceNumber',
      summary: 'Void an invoice; what was paid toward it becomes a credit',
      access: 'admin',
      params: byAccountNumber.extend({invoiceNumber: invoiceNumberField}),
      handle: ({params: {number, invoiceNumber}}, services) =>
        withAccountNumber(services, number, locked =>
          changeBooks(locked, books => countAndPost(books, voidRecords, {invoiceNumber})),
        ),
    }),
    recordingRoute(
      'adjustments',
      'Record a credit or a charge',
      adjustmentSchema,
      (books, record) => countAndPost(books, adjustmentRecords, record),
    ),
  ],
  sweeps: {dueDateReminders},
};
