import {z} from 'zod';
import {appRoute} from '#common/appRoutes';
import {billQuestionSchema} from '#common/billQuestions';
import {byId, paragraphs} from '#common/fields';
import {withAccount} from '../../../account/records/lock';
import {exportKind} from '../../../platform/exports/kind';
import type {Feature} from '../../../platform/feature';
import {route} from '../../../platform/http/route';
import {answerQuestion, askQuestion, findQuestion, listQuestions} from './questions';

const MAX_ANSWER = 2000;

export const billQuestions: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/bill-questions'),
      summary: 'Questions about charges, with their answers, newest first',
      access: 'subscriber',
      handle: async ({caller}, {db}) => ({items: await listQuestions(db.read, caller.account)}),
    }),
    route({
      ...appRoute('POST /v1/bill-questions'),
      summary: 'Question a line or a whole bill; the amount stays due',
      access: 'subscriber',
      handle: ({caller, body}, services) =>
        withAccount(services, caller.account.id, locked => askQuestion(locked, body)),
    }),
    route({
      method: 'put',
      path: '/admin/v1/bill-questions/:id',
      summary: 'Answer a question about a charge, and tell the subscriber',
      access: 'admin',
      params: byId,
      body: z.object({answer: paragraphs(MAX_ANSWER).min(1, 'Enter some text.')}),
      reply: billQuestionSchema,
      async handle({params: {id}, body}, services) {
        const {accountId} = await findQuestion(services.db.read, id);
        return withAccount(services, accountId, locked => answerQuestion(locked, id, body.answer));
      },
    }),
  ],
  exports: {
    'bill-questions': exportKind({
      table: 'bill_questions',
      fields: {
        statementId: row => row.statementId,
        invoiceNumber: row => row.invoiceNumber,
        periodStart: row => row.periodStart,
        label: row => row.label,
        amountCents: row => row.amountCents,
        text: row => row.text,
        answer: row => row.answer,
      },
    }),
  },
  staffLists: {
    questions: async (db, {account}) =>
      (await listQuestions(db, account)).map(({id, label, amountCents, text, answer}) => ({
        id,
        label,
        amountCents,
        text,
        answer,
      })),
  },
  on: {
    async loginRemoved({tx, account}) {
      await tx.deleteFrom('bill_questions').where('accountId', '=', account.id).execute();
    },
  },
};
