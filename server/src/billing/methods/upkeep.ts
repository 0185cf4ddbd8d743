import {cardExpiry, firstOfExpiryMonth, isExpired, methodName} from '#common/cards';
import {DAY} from '#common/dates';
import {morningAfterNight} from '../../account/notifications/daytime';
import {notify} from '../../account/notifications/notify';
import {type LockedAccount, withAccount} from '../../account/records/lock';
import {alertOperator} from '../../platform/alerts';
import {backOff, sweepDueRows} from '../../platform/sweeps/sweep';
import type {MethodRow} from './tables';
import {findMethod, retireMethod} from './wallet';

/** A pending payment may be sent again, and an open form may bring this very card back. */
async function isStillNeeded(locked: LockedAccount, card: MethodRow): Promise<boolean> {
  const {tx, account} = locked;
  for (const feature of locked.features) {
    if (await feature.stillNeedsMethod?.(locked, card.id)) {
      return true;
    }
  }
  const form = await tx
    .selectFrom('card_forms')
    .select('id')
    .where('accountId', '=', account.id)
    .where('status', '=', 'pending')
    .where('customerId', '=', card.customerId)
    .executeTakeFirst();
  return Boolean(form);
}

/** A card that the processor will not delete keeps its row, and is tried again until it expires. */
async function forgetCard(locked: LockedAccount, card: MethodRow, refusal: string | null) {
  const {tx, account, now, today} = locked;
  const {id, createdAt} = card;
  if (await findMethod(tx, account.id, id)) {
    return;
  }
  if (!refusal || isExpired(card, today)) {
    await tx.deleteFrom('payment_methods').where('id', '=', id).execute();
    return;
  }
  const removeAt = backOff(now, createdAt, DAY, 30 * DAY);
  await tx.updateTable('payment_methods').set({removeAt}).where('id', '=', id).execute();
  await alertOperator(locked, {
    kind: 'card_removal_refused',
    key: refusal.slice(0, 200),
    message: `Cards that subscribers delete stay in the processor's vault until it lets them be removed. They are never charged again. ${refusal}`,
  });
}

export const removeRetiredCards = sweepDueRows({
  table: 'payment_methods',
  dueAt: 'removeAt',
  async work(services, card) {
    const removable = await withAccount(services, card.accountId, async locked => {
      const usable = await findMethod(locked.tx, card.accountId, card.id);
      if (usable?.standing === 'once') {
        await retireMethod(locked, usable);
      }
      return usable?.standing !== 'saved' && !(await isStillNeeded(locked, card));
    });
    if (removable) {
      const refusal =
        card.type === 'card' ? await services.processor.removeCard(card.providerCardId) : null;
      await withAccount(services, card.accountId, locked => forgetCard(locked, card, refusal));
    }
  },
});

export const cardExpiryReminders = sweepDueRows({
  table: 'payment_methods',
  dueAt: 'remindAt',
  work: (services, due) =>
    withAccount(services, due.accountId, async locked => {
      const {tx, account, now, today} = locked;
      const card = await findMethod(tx, account.id, due.id);
      // The card may have been renewed, or have stopped being the default, since it fell due.
      if (!card?.isDefault || firstOfExpiryMonth(card) !== firstOfExpiryMonth(due)) {
        return;
      }
      const remindAt = morningAfterNight(now, account.timeZone);
      await tx.updateTable('payment_methods').set({remindAt}).where('id', '=', card.id).execute();
      if (!remindAt && !isExpired(card, today)) {
        await notify(locked, {
          key: `card-expiry:${card.id}:${cardExpiry(card)}`,
          type: 'billing',
          title: 'Your default card expires this month',
          body: `${methodName(card)} expires at the end of ${cardExpiry(card)}. Add its replacement before your next payment.`,
          link: {screen: 'PaymentMethods'},
        });
      }
    }),
});
