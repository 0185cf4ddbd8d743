import {appRoute} from '#common/appRoutes';
import {dateField} from '#common/fields';
import {statementSchema} from '#common/statements';
import {withAccountNumber} from '../../../account/records/lock';
import {byAccountNumber} from '../../../account/records/params';
import type {Feature} from '../../../platform/feature';
import {route} from '../../../platform/http/route';
import type {Books} from '../ledger/books';
import {countRecord, type RecordKind} from '../ledger/held';
import {changeBooks} from '../ledger/post';
import {recordingRoute} from '../ledger/recordingRoute';
import {adjustmentRecords, adjustmentSchema} from './adjustments';
import {adjustmentsImport} from './adjustmentsImport';
import {billingSection} from './homeSection';
import {pdfRoutes} from './pdfRoutes';
import {postBills} from './postBills';
import {promotionNotices} from './promotionNotices';
import {statementRecords, voidRecords} from './putStatement';
import {listStatements, readStatement} from './read';
import {comingDueNotices, dueDateReminders} from './reminders';
import {statementSettings} from './settings';
import {invoiceNumberField, statementInputSchema, withoutSummaryRows} from './statementInput';
import {statementsImport} from './statementsImport';

function countAndPost<Item, Result>(books: Books, kind: RecordKind<Item, Result>, record: Item) {
  const result = countRecord(books, kind, record);
  postBills(books);
  return result;
}

export const statements: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/statements'),
      summary: 'The current statement and up to twelve past ones, newest first',
      access: 'subscriber',
      handle: async ({caller}, {db}) => ({items: await listStatements(db.read, caller)}),
    }),
    route({
      ...appRoute('GET /v1/statements/:id'),
      summary: 'One statement, with what changed since the one before',
      access: 'subscriber',
      handle: ({caller, params}, {db}) => readStatement(db.read, caller, params.id),
    }),
    ...pdfRoutes,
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
  sweeps: {dueDateReminders, promotionNotices},
  settings: statementSettings,
  imports: {statements: statementsImport, adjustments: adjustmentsImport},
  homeSections: {billing: billingSection},
  comingReminders: comingDueNotices,
  documents: {statementPdf: 'billing/books/statements/statementPdf.ts'},
  staffLists: {
    statements: async (db, holder) =>
      (await listStatements(db, holder)).map(
        ({invoiceNumber, periodStart, dueDate, totalCents, remainingCents, status}) => ({
          invoiceNumber,
          periodStart,
          dueDate,
          totalCents,
          remainingCents,
          status,
        }),
      ),
  },
};
