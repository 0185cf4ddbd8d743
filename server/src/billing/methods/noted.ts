import {methodName} from '#common/cards';
import type {ProcessorCard} from '../processor/cardProcessor';
import {customerIdOf} from '../processor/customers';
import type {Noted, NotedKind} from '../processor/notes/kind';
import {acceptCard, requireSavedMethod, retireMethod, savedMethods} from './wallet';

interface NotedMethod extends Noted {
  /** Nothing of a bank account's numbers is noted, so it has to be saved again. */
  card: ProcessorCard | null;
}

export const notedMethods: NotedKind<NotedMethod> = {
  inForce: async (db, account) =>
    (await savedMethods(db, account.id)).map(method => {
      const {id, createdAt, providerCardId, brand, last4, expMonth, expYear} = method;
      const card = {providerCardId, brand, last4, expMonth, expYear};
      return {id, createdAt, name: methodName(method), card: method.type === 'card' ? card : null};
    }),

  async bringBack(locked, {id, card}) {
    const form = {save: 1, customerId: customerIdOf(locked.account.id)};
    return card !== null && (await acceptCard(locked, form, card, id)).standing === 'saved';
  },

  endAgain: async (locked, id) => retireMethod(locked, await requireSavedMethod(locked, id)),
};
