import {appRoute} from '#common/appRoutes';
import type {CardForm} from '#common/cards';
import {withAccount} from '../../account/records/lock';
import type {Subscriber} from '../../account/records/subscriber';
import type {Feature} from '../../platform/feature';
import {found} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import type {Services} from '../../platform/services';
import {withNotedAccount} from '../processor/notes/report';
import {formPages} from './formPages';
import {checkForm, findForm, formPageUrl, oldCardForms, openCardForms, openForm} from './forms';
import {notedMethods} from './noted';
import {presentMethod} from './present';
import type {CardFormRow} from './tables';
import {cardExpiryReminders, removeRetiredCards} from './upkeep';
import {
  findMethod,
  makeDefault,
  requireSavedMethod,
  requireUsable,
  retireAllMethods,
  retireMethod,
  savedMethods,
} from './wallet';

async function presentForm(
  services: Services,
  caller: Subscriber,
  form: CardFormRow,
): Promise<CardForm> {
  const {id, status, methodId, failureReason} = form;
  const card = methodId && (await findMethod(services.db.read, form.accountId, methodId));
  const method = card ? presentMethod(card, caller.today) : null;
  return {id, url: formPageUrl(services, id), status, methodId, method, failureReason};
}

export const cards: Feature = {
  routes: [
    route({
      ...appRoute('POST /v1/card-forms'),
      summary: "Open the processor's card form, to save a card or to use one once",
      access: 'subscriber',
      status: 201,
      handle: async ({caller, body}, services) =>
        presentForm(services, caller, await openForm(services, caller.account.id, body.save)),
    }),
    route({
      ...appRoute('GET /v1/card-forms/:id'),
      summary: 'Whether a card form has taken a card',
      access: 'subscriber',
      async handle({caller, params}, services) {
        const stored = await findForm(services.db.read, params.id);
        const form = found(stored?.accountId === caller.account.id ? stored : null, 'card form');
        const checked = await checkForm(services, form).catch(err => {
          services.log.warn({err}, 'a card form could not be checked');
          return form;
        });
        return presentForm(services, caller, checked);
      },
    }),
    route({
      ...appRoute('GET /v1/payment-methods'),
      summary: 'Saved cards and bank accounts, the default first',
      access: 'subscriber',
      async handle({caller}, services) {
        const saved = (await savedMethods(services.db.read, caller.account.id)).filter(
          method => !services.features.some(feature => feature.hidesMethod?.(services, method)),
        );
        saved.sort((a, b) => b.isDefault - a.isDefault);
        return {items: saved.map(card => presentMethod(card, caller.today))};
      },
    }),
    route({
      ...appRoute('PUT /v1/payment-methods/:id/default'),
      summary: 'Make a saved method the default',
      access: 'subscriber',
      handle: ({caller, params}, services) =>
        withAccount(services, caller.account.id, async locked => {
          const card = requireUsable(await requireSavedMethod(locked, params.id), locked);
          await makeDefault(locked, card);
          return presentMethod({...card, isDefault: 1}, locked.today);
        }),
    }),
    route({
      ...appRoute('DELETE /v1/payment-methods/:id'),
      summary: 'Delete a saved card or bank account',
      access: 'subscriber',
      handle: ({caller, params}, services) =>
        withNotedAccount(services, caller.account.id, async locked =>
          retireMethod(locked, await requireSavedMethod(locked, params.id)),
        ),
    }),
    ...formPages,
  ],
  sweeps: {openCardForms, removeRetiredCards, cardExpiryReminders, oldCardForms},
  notedKinds: {method: notedMethods},
  on: {loginRemoved: retireAllMethods},
};
