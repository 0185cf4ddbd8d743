import {appRoute} from '#common/appRoutes';
import {findDeletionRequest} from '../account/administration/deletion';
import {presentAccount} from '../account/records/present';
import {findUserOfAccount, isEmailConfirmed} from '../account/records/users';
import type {Feature} from '../platform/feature';
import {found} from '../platform/http/problem';
import {route} from '../platform/http/route';
import {serviceTime} from '../platform/time';

export const profile: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/profile'),
      summary: 'The login, its account and any open deletion request',
      access: 'anySubscriber',
      async handle({caller: {account}}, {db}) {
        const {name, accountNumber, serviceAddress, balanceCents} = presentAccount(account);
        const user = found(await findUserOfAccount(db.read, account.id), 'login');
        const request = await findDeletionRequest(db.read, 'openAccountId', account.id);
        return {
          name,
          accountNumber,
          serviceAddress,
          balanceCents,
          email: user.email,
          emailConfirmed: isEmailConfirmed(user, account),
          autopayOn: account.autopayId !== null,
          deletionRequestedAt: request ? serviceTime(request.createdAt, account.timeZone) : null,
        };
      },
    }),
  ],
};
