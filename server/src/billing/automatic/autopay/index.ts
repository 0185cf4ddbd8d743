import {appRoute} from '#common/appRoutes';
import {methodName} from '#common/cards';
import {withAccount} from '../../../account/records/lock';
import {Problem} from '../../../platform/http/problem';
import {route} from '../../../platform/http/route';
import type {Services} from '../../../platform/services';
import type {Sweep} from '../../../platform/sweeps/sweep';
import {withNotedAccount} from '../../processor/notes/report';
import {collecting} from '../collecting';
import {autopaySection} from './homeSection';
import {autopayKind} from './kind';
import {notedAutopay} from './noted';
import {lateChargesRoute} from './operatorViews';
import {planForChangedBooks, ruledOutCharges} from './plan';
import {readAutopay} from './read';
import {autopaySettings} from './settings';
import {autopayNote, findTerms} from './terms';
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

export const autopay = collecting(autopayKind, {
  routes: [
    route({
      ...appRoute('GET /v1/autopay'),
      summary: 'Whether AutoPay is on, and what it will charge next',
      access: 'subscriber',
      handle: ({caller}, services) => readAutopay(requireOffered(services).db.read, caller),
    }),
    route({
      ...appRoute('PUT /v1/autopay'),
      summary: 'Turn AutoPay on, or change its card or limit',
      access: 'subscriber',
      async handle({caller: {account}, body}, services) {
        await requireOffered(services).throttles.count(['action', `autopay:${account.id}`]);
        return withNotedAccount(services, account.id, locked => turnOnAutopay(locked, body));
      },
    }),
    route({
      ...appRoute('DELETE /v1/autopay'),
      summary: 'Turn AutoPay off',
      access: 'anySubscriber',
      handle: ({caller: {account}}, services) =>
        withNotedAccount(services, account.id, locked =>
          turnOffAutopay(locked, 'You turned it off.'),
        ),
    }),
    lateChargesRoute,
  ],
  sweeps: {withdrawnAutopay, ruledOutCharges},
  settings: autopaySettings,
  notedKinds: {autopay: notedAutopay},
  homeSections: {autopay: autopaySection},
  dueReminderSentence: autopayNote,
  staffLists: {
    async autopay(db, holder) {
      const {state, message} = await readAutopay(db, holder);
      return [{state, message}];
    },
  },
  on: {
    booksChanged: planForChangedBooks,
    async accountChanged(locked) {
      if (locked.account.autopayElsewhere) {
        await turnOffAutopay(locked, 'Your account now pays automatically another way.');
      }
    },
    async methodRemoved(locked, card, fate) {
      if ((await findTerms(locked.tx, locked.account))?.methodId === card.id) {
        await turnOffAutopay(
          locked,
          `Its ${card.type === 'card' ? 'card' : 'bank account'}, ${methodName(card)}, ${fate}.`,
        );
      }
    },
  },
});
