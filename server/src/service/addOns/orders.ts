import type {AddOn, AddOnOrder} from '#common/addOns';
import {formatMoney} from '#common/money';
import {notify} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import type {AccountRow} from '../../account/records/tables';
import type {Reader} from '../../platform/db/database';
import {found, Problem} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import {serviceTime} from '../../platform/time';
import type {OrderRow} from './tables';

export function presentOrder(
  {id, accountId, addOnId, status, monthlyCents, terms, createdAt, endRequestedAt}: OrderRow,
  account: AccountRow,
): AddOnOrder {
  return {
    id,
    accountId,
    addOnId,
    status,
    monthlyCents,
    terms,
    createdAt: serviceTime(createdAt, account.timeZone),
    endRequestedAt: endRequestedAt ? serviceTime(endRequestedAt, account.timeZone) : null,
  };
}

/** What is offered at the address, and what the account holds though it is offered no longer. */
export async function addOnsOf(db: Reader, account: AccountRow): Promise<AddOn[]> {
  const offered = await db
    .selectFrom('add_on_zips')
    .innerJoin('add_ons', 'add_ons.id', 'addOnId')
    .selectAll('add_ons')
    .where('zip', '=', account.zip)
    .orderBy('name')
    .execute();
  const orders = await db
    .selectFrom('add_on_orders')
    .selectAll()
    .where('accountId', '=', account.id)
    .orderBy('id', 'desc')
    .execute();
  const withdrawn = orders
    .filter(order => order.heldAddOnId && !offered.some(addOn => addOn.id === order.addOnId))
    .map(({addOnId: id, name, monthlyCents, terms}) => ({id, name, monthlyCents, terms}));
  return [...withdrawn, ...offered].map(addOn => {
    const order = orders.find(each => each.addOnId === addOn.id);
    const isShown = order && (order.heldAddOnId || !order.endRequestedAt);
    return {...addOn, code: addOn.id, order: isShown ? presentOrder(order, account) : null};
  });
}

function announce(locked: LockedAccount, {id, name, status, monthlyCents}: OrderRow) {
  const [title, body] = {
    requested: [
      `${name} is ordered`,
      `It costs ${formatMoney(monthlyCents)} a month. We will tell you when it is active.`,
    ],
    active: [`${name} is active`, `It costs ${formatMoney(monthlyCents)} a month.`],
    failed: [`${name} could not be added`, 'You can order it again, or contact us.'],
  }[status] as [string, string];
  return notify(locked, {
    key: `add-on:${id}:${status}`,
    type: 'account',
    title,
    body,
    link: {screen: 'AddOns'},
  });
}

export async function orderAddOn(
  locked: LockedAccount,
  addOnId: string,
  agreedCents?: number,
): Promise<AddOnOrder> {
  const {tx, account, now} = locked;
  const {
    name,
    monthlyCents,
    terms,
    order: earlier,
  } = found(
    (await addOnsOf(tx, account)).find(addOn => addOn.id === addOnId),
    'add-on at your address',
  );
  if (earlier && earlier.status !== 'failed') {
    return earlier;
  }
  if (agreedCents !== undefined && agreedCents !== monthlyCents) {
    throw new Problem(
      409,
      'price_changed',
      `The price is now ${formatMoney(monthlyCents)} a month. Nothing was ordered.`,
    );
  }
  const order: OrderRow = {
    id: newId(),
    accountId: account.id,
    addOnId,
    heldAddOnId: addOnId,
    status: 'requested',
    name,
    monthlyCents,
    terms,
    createdAt: now,
    endRequestedAt: null,
  };
  await tx.insertInto('add_on_orders').values(order).execute();
  await announce(locked, order);
  return presentOrder(order, account);
}

export const findOrder = (db: Reader, id: string) =>
  db.selectFrom('add_on_orders').selectAll().where('id', '=', id).executeTakeFirst();

export async function settleOrder(
  locked: LockedAccount,
  id: string,
  status: 'active' | 'failed',
): Promise<void> {
  const order = found(await findOrder(locked.tx, id), 'order');
  if (order.status === status) {
    return;
  }
  if (order.status !== 'requested') {
    throw new Problem(409, 'already_settled', `That order is already ${order.status}.`);
  }
  await locked.tx
    .updateTable('add_on_orders')
    .set({status, heldAddOnId: status === 'active' ? order.addOnId : null, exportSequence: null})
    .where('id', '=', id)
    .execute();
  await announce(locked, {...order, status});
}
