import {feedbackSchema, textEnrollmentSchema, textStatusSchema} from '../../../common/contact';
import {withAccount} from '../accounts/lock';
import {presentAccount} from '../accounts/present';
import type {Feature} from '../feature';
import {route} from '../http/route';
import {newId} from '../ids';
import {requireUsMobile, setTextNumber} from './texts';

const textRoute = {path: '/v1/text-enrollment', access: 'anySubscriber'} as const;

export const contact: Feature = {
  routes: [
    route({
      ...textRoute,
      method: 'get',
      summary: 'The number enrolled for texts, if any',
      reply: textStatusSchema,
      handle: async ({caller}) => textStatusSchema.parse(presentAccount(caller.account)),
    }),
    route({
      ...textRoute,
      method: 'put',
      summary: 'Enrol a mobile number for texts',
      body: textEnrollmentSchema,
      async handle({caller: {account}, body}, services) {
        const number = requireUsMobile(body.number);
        await services.throttles.count(['action', `texts:${account.id}`]);
        await withAccount(services, account.id, locked => setTextNumber(locked, number));
      },
    }),
    route({
      ...textRoute,
      method: 'delete',
      summary: 'Withdraw consent to texts',
      handle: ({caller}, services) =>
        withAccount(services, caller.account.id, locked => setTextNumber(locked, null)),
    }),
    route({
      method: 'post',
      path: '/v1/feedback',
      summary: 'Send feedback',
      access: 'anySubscriber',
      body: feedbackSchema,
      async handle({caller: {account, now}, body}, {db, throttles}) {
        await throttles.count(['action', `feedback:${account.id}`]);
        await db.write(tx =>
          tx
            .insertInto('feedback')
            .values({...body, id: newId(), accountId: account.id, createdAt: now})
            .execute(),
        );
      },
    }),
  ],
};
