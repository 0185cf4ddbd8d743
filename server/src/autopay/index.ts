import {autopayRequestSchema, autopaySchema} from '../../../common/autopay';
import {withAccount} from '../accounts/lock';
import type {Feature} from '../feature';
import {Problem} from '../http/problem';
import {route} from '../http/route';
import type {Services} from '../services';
import type {Sweep} from '../sweeps/sweep';
import {autopayCharges} from './charge';
import {endedAuthorizations, reportEnding, restoredAuthorizations} from './endings';
import {lateChargesRoute, waitingCharges} from './operatorViews';
import {ruledOutCharges} from './plan';
import {readAutopay} from './read';
import {turnOffAutopay} from './turnOff';
import {turnOnAutopay} from './turnOn';

function requireOffered(services: Services): Services {
  if (services.settings.AUTOPAY !== 'on') {
    throw new Problem(404, 'autopay_unavailable', 'AutoPay is not offered.');
  }
  return services;
}

/** Only an explicit `off` does this, so that a setting left out by mistake cancels nobody. */
const withdrawnAutopay: Sweep = async services => {
  if (services.settings.AUTOPAY === 'off') {
    const enrolled = await services.db.read
      .selectFrom('accounts')
      .select('id')
      .where('autopayId', '>', '')
      .limit(100)
      .execute();
    for (const {id} of enrolled) {
      await withAccount(services, id, locked =>
        turnOffAutopay(locked, 'We no longer offer AutoPay, so please pay each bill yourself.'),
      );
    }
  }
};

export const autopay: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/v1/autopay',
      summary: 'Whether AutoPay is on, and what it will charge next',
      access: 'subscriber',
      reply: autopaySchema,
      handle: ({caller}, services) => readAutopay(requireOffered(services).db.read, caller),
    }),
    route({
      method: 'put',
      path: '/v1/autopay',
      summary: 'Turn AutoPay on, or change its card or limit',
      access: 'subscriber',
      body: autopayRequestSchema,
      reply: autopaySchema,
      async handle({caller: {account}, body}, services) {
        await requireOffered(services).throttles.count(['action', `autopay:${account.id}`]);
        return withAccount(services, account.id, locked => turnOnAutopay(locked, body));
      },
    }),
    route({
      method: 'delete',
      path: '/v1/autopay',
      summary: 'Turn AutoPay off',
      access: 'anySubscriber',
      async handle({caller: {account}}, services) {
        await withAccount(services, account.id, locked =>
          turnOffAutopay(locked, 'You turned it off.'),
        );
        if (account.autopayId) {
          await reportEnding(services, {id: account.autopayId, accountId: account.id}).catch(err =>
            services.log.warn({err}, 'the end of an authorization is left for the sweep to report'),
          );
        }
      },
    }),
    lateChargesRoute,
  ],
  sweeps: {
    withdrawnAutopay,
    endedAuthorizations,
    restoredAuthorizations,
    ruledOutCharges,
    autopayCharges,
  },
  gauges: {autopay_waiting: waitingCharges},
};
