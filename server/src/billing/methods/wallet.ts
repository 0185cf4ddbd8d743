import {
  cardExpiry,
  firstOfExpiryMonth,
  isExpired,
  MAX_SAVED_CARDS,
  methodExpiry,
  methodName,
  type PaymentMethod,
} from '#common/cards';
import {type CalendarDate, HOUR} from '#common/dates';
import {morningOf} from '../../account/notifications/daytime';
import type {LockedAccount} from '../../account/records/lock';
import type {Reader} from '../../platform/db/database';
import {raise} from '../../platform/feature';
import {Problem} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import type {ProcessorCard} from '../processor/cardProcessor';
import {recordChange, recordEnding} from '../processor/notes/changes';
import type {CardFormRow, MethodRow} from './tables';

const SLOTS = Array.from({length: MAX_SAVED_CARDS}, (_, index) => index + 1);
const UNUSED_CARD_LIFETIME = HOUR;

/** Newest first. */
export const savedMethods = (db: Reader, accountId: string) =>
  db
    .selectFrom('payment_methods')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('standing', '=', 'saved')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();

/** A card of this account that has not been deleted or used up. */
export const findMethod = (db: Reader, accountId: string, id: string) =>
  db
    .selectFrom('payment_methods')
    .selectAll()
    .where('id', '=', id)
    .where('accountId', '=', accountId)
    .where('standing', '!=', 'retired')
    .executeTakeFirst();

/** The same for many, by ID, where the IDs come from our own records. */
export async function findMethods(db: Reader, ids: string[]): Promise<Map<string, MethodRow>> {
  const query = db
    .selectFrom('payment_methods')
    .selectAll()
    .where('id', 'in', ['', ...ids]);
  const methods = await query.where('standing', '!=', 'retired').execute();
  return new Map(methods.map(method => [method.id, method]));
}

export function requireMethod(card: MethodRow | undefined): MethodRow {
  if (!card) {
    throw new Problem(404, 'not_found', 'That card is no longer on your account.', {
      failureCode: 'card_gone',
    });
  }
  return card;
}

export async function requireSavedMethod({tx, account}: LockedAccount, id: string) {
  const card = await findMethod(tx, account.id, id);
  return requireMethod(card?.standing === 'saved' ? card : undefined);
}

export const isUsable = (method: MethodRow, today: CalendarDate) =>
  !method.disabledReason && !isExpired(method, today);

export function requireUsable(card: MethodRow, {today}: LockedAccount): MethodRow {
  if (card.disabledReason) {
    throw new Problem(
      422,
      'method_disabled',
      `${methodName(card)} cannot be used. ${card.disabledReason}`,
    );
  }
  if (isExpired(card, today)) {
    throw new Problem(
      422,
      'card_expired',
      `${methodName(card)} expired in ${cardExpiry(card)}. Choose another card.`,
    );
  }
  return card;
}

export async function makeDefault({tx, account}: LockedAccount, card: MethodRow): Promise<void> {
  const update = tx.updateTable('payment_methods');
  await update.set({isDefault: 0, remindAt: null}).where('accountId', '=', account.id).execute();
  const remindAt = methodExpiry(card)
    ? morningOf(firstOfExpiryMonth(card), account.timeZone)
    : null;
  await update.set({isDefault: 1, remindAt}).where('id', '=', card.id).execute();
}

/** A saved method becomes the default unless another that can be paid with already is. */
export async function offerAsDefault(locked: LockedAccount, method: MethodRow): Promise<MethodRow> {
  const usual = (await savedMethods(locked.tx, locked.account.id)).find(each => each.isDefault);
  if (usual && usual.id !== method.id && isUsable(usual, locked.today)) {
    return method;
  }
  await makeDefault(locked, method);
  return {...method, isDefault: 1};
}

async function takeOutOfUse(
  locked: LockedAccount,
  method: MethodRow,
  fate: string,
  changes: Partial<MethodRow>,
): Promise<void> {
  const {tx, account, today} = locked;
  await raise('methodRemoved', locked, method, fate);
  await tx
    .updateTable('payment_methods')
    .set({...changes, isDefault: 0, remindAt: null})
    .where('id', '=', method.id)
    .execute();
  const others = method.isDefault ? await savedMethods(tx, account.id) : [];
  const newest =
    others.find(other => isUsable(other, today)) ?? others.find(other => !other.disabledReason);
  if (newest) {
    await makeDefault(locked, newest);
  }
}

/** A sweep removes it at the processor once no payment needs it. */
export async function retireMethod(locked: LockedAccount, card: MethodRow, fate = 'was deleted') {
  await takeOutOfUse(locked, card, fate, {standing: 'retired', slot: null, removeAt: locked.now});
  if (card.standing === 'saved') {
    await recordEnding(locked, 'method', card.id);
  }
}

/** It stays in the list, with the reason, until the subscriber deals with it. */
export const disableMethod = (
  locked: LockedAccount,
  method: MethodRow,
  {reason, mayAuthorizeAgain}: NonNullable<PaymentMethod['disabled']>,
) =>
  takeOutOfUse(locked, method, 'can no longer be used', {
    disabledReason: reason,
    mayAuthorizeAgain: Number(mayAuthorizeAgain),
  });

type FormTerms = Pick<CardFormRow, 'save' | 'customerId'>;

async function placeFor(
  {tx, account, now, today}: LockedAccount,
  form: FormTerms,
  taken: ProcessorCard,
  known?: MethodRow,
) {
  const nowhere = {standing: 'retired' as const, slot: null, removeAt: now};
  if (isExpired(taken, today)) {
    return nowhere;
  }
  if (!form.save) {
    return {standing: 'once' as const, slot: null, removeAt: now + UNUSED_CARD_LIFETIME};
  }
  const filled = (await savedMethods(tx, account.id)).map(card => card.slot);
  const slot = known?.slot ?? SLOTS.find(each => !filled.includes(each));
  return slot ? {standing: 'saved' as const, slot, removeAt: null} : nowhere;
}

/**
 * Stores the card that a form took. A new one comes back `retired` when it has expired or there
 * was no room for it. A past expiry never changes a card that we have.
 */
export async function acceptCard(
  locked: LockedAccount,
  form: FormTerms,
  taken: ProcessorCard,
  idBeforeRestore?: string,
) {
  const {tx, account, now} = locked;
  const known = await tx
    .selectFrom('payment_methods')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('providerCardId', '=', taken.providerCardId)
    .executeTakeFirst();
  if (known && isExpired(taken, locked.today)) {
    return known;
  }
  const card: MethodRow = {
    id: known?.standing === 'saved' ? known.id : (idBeforeRestore ?? known?.id ?? newId()),
    accountId: account.id,
    type: 'card',
    customerId: form.customerId,
    isDefault: known?.isDefault ?? 0,
    createdAt: known?.standing === 'saved' ? known.createdAt : now,
    remindAt: null,
    disabledReason: null,
    mayAuthorizeAgain: null,
    ...taken,
    ...(await placeFor(locked, form, taken, known)),
  };
  await (known
    ? tx.updateTable('payment_methods').set(card).where('id', '=', known.id).execute()
    : tx.insertInto('payment_methods').values(card).execute());
  if (card.standing !== 'saved') {
    return card;
  }
  await recordChange(locked, 'method', card.id);
  return offerAsDefault(locked, card);
}

export async function retireAllMethods(locked: LockedAccount): Promise<void> {
  const {tx, account} = locked;
  const cards = await tx
    .selectFrom('payment_methods')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('standing', '!=', 'retired')
    .execute();
  for (const card of cards) {
    await retireMethod(locked, {...card, isDefault: 0});
  }
  // A form that is still open may yet take a card, which must not be saved for the next login.
  await tx.updateTable('card_forms').set({save: 0}).where('accountId', '=', account.id).execute();
}
