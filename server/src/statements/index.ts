import {dateField, listOf} from '../../../common/fields';
import {statementSchema} from '../../../common/statements';
import {withAccountNumber} from '../accounts/lock';
import {presentAccount} from '../accounts/present';
import type {Feature} from '../feature';
import {byAccountNumber, byId} from '../http/params';
import {Content, route} from '../http/route';
import {summarizeAccount} from './accountSummary';
import {putStatement} from './putStatement';
import {listStatements, readStatement} from './read';
import {dueDateReminders} from './reminders';
import {statementInputSchema} from './statementInput';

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
          summary: await summarizeAccount(db.read, statement),
          notices: settings.STATEMENT_NOTICES,
        });
        return new Content(pdf, `statement-${statement.periodStart}.pdf`);
      },
    }),
    route({
      method: 'put',
      path: '/admin/v1/accounts/:number/statements/:periodStart',
      summary: 'Issue a statement, or correct it and post the difference',
      access: 'admin',
      params: byAccountNumber.extend({periodStart: dateField}),
      body: statementInputSchema,
      reply: statementSchema,
      handle: ({params, body}, services) =>
        withAccountNumber(services, params.number, async locked =>
          readStatement(locked.tx, locked, await putStatement(locked, params.periodStart, body)),
        ),
    }),
  ],
  sweeps: {dueDateReminders},
};
