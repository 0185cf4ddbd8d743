import {appRoute} from '#common/appRoutes';
import {methodName} from '#common/cards';
import {route} from '../../../platform/http/route';
import {withNotedAccount} from '../../processor/notes/report';
import {collecting} from '../collecting';
import {cancelOnRequest, cancelWaiting} from './cancel';
import {scheduledKind} from './kind';
import {notedScheduled} from './noted';
import {
  presentScheduled,
  scheduledNote,
  scheduledOf,
  scheduledSection,
  waitingPayments,
} from './read';
import {schedulePayment} from './schedule';

export const scheduled = collecting(scheduledKind, {
  routes: [
    route({
      ...appRoute('POST /v1/scheduled-payments'),
      summary: 'Schedule a payment. Repeat the request, key and all, until it is answered',
      // An account that is not active is refused further in, after a known key is answered.
      access: 'anySubscriber',
      handle: async ({caller: {account}, body}, services) =>
        presentScheduled(
          await withNotedAccount(services, account.id, locked => schedulePayment(locked, body)),
          account,
        ),
    }),
    route({
      ...appRoute('GET /v1/scheduled-payments'),
      summary: 'The payments that are waiting, soonest first',
      access: 'subscriber',
      handle: async ({caller: {account}}, {db}) => ({
        items: (await waitingPayments(db.read, account.id)).map(row =>
          presentScheduled(row, account),
        ),
      }),
    }),
    route({
      ...appRoute('DELETE /v1/scheduled-payments/:id'),
      summary: 'Cancel a payment that has not started',
      access: 'anySubscriber',
      handle: ({caller: {account}, params}, services) =>
        withNotedAccount(services, account.id, locked => cancelOnRequest(locked, params.id)),
    }),
  ],
  notedKinds: {scheduled: notedScheduled},
  homeSections: {scheduledPayments: scheduledSection},
  dueReminderSentence: scheduledNote,
  staffLists: {
    scheduledPayments: async (db, {account}) =>
      (await scheduledOf(db, account.id).orderBy('createdAt', 'desc').execute()).map(row => {
        const {date, amountCents, status, card, authorization} = presentScheduled(row, account);
        const {waitingFor} = row;
        return {date, amountCents, status, ...card, waitingFor, createdAt: authorization.givenAt};
      }),
  },
  on: {
    methodRemoved: (locked, method, fate) =>
      cancelWaiting(locked, row => row.methodId === method.id, `${methodName(method)} ${fate}.`),
  },
});
