import {appRoute} from '#common/appRoutes';
import {textStatusSchema} from '#common/contact';
import {withAccount} from '../../account/records/lock';
import {presentAccount} from '../../account/records/present';
import {exportKind} from '../../platform/exports/kind';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import {storeFeedback} from './feedback';
import {requireUsMobile, setTextNumber} from './texts';

export const contact: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/text-enrollment'),
      access: 'anySubscriber',
      summary: 'The number enrolled for texts, if any',
      handle: async ({caller}) => textStatusSchema.parse(presentAccount(caller.account)),
    }),
    route({
      ...appRoute('PUT /v1/text-enrollment'),
      access: 'anySubscriber',
      summary: 'Enrol a mobile number for texts',
      async handle({caller: {account}, body}, services) {
        const number = requireUsMobile(body.number);
        await services.throttles.count(['action', `texts:${account.id}`]);
        await withAccount(services, account.id, locked => setTextNumber(locked, number));
      },
    }),
    route({
      ...appRoute('DELETE /v1/text-enrollment'),
      access: 'anySubscriber',
      summary: 'Withdraw consent to texts',
      handle: ({caller}, services) =>
        withAccount(services, caller.account.id, locked => setTextNumber(locked, null)),
    }),
    route({
      ...appRoute('POST /v1/feedback'),
      summary: 'Send feedback; with the same key it is stored once',
      access: 'anySubscriber',
      async handle({caller: {account}, body}, services) {
        await services.throttles.count(['action', `feedback:${account.id}`]);
        await withAccount(services, account.id, locked => storeFeedback(locked, body));
      },
    }),
  ],
  on: {loginRemoved: locked => setTextNumber(locked, null)},
  exports: {
    'text-consents': exportKind({
      table: 'text_consents',
      fields: {number: row => row.number, status: row => row.status, wording: row => row.wording},
    }),
    feedback: exportKind({
      table: 'feedback',
      fields: {
        rating: row => row.rating,
        category: row => row.category,
        comment: row => row.comment,
      },
    }),
  },
};
