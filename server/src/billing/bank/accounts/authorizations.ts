import {bankAuthorizationWording} from '#common/bank';
import {methodName} from '#common/cards';
import {DAY, formatDateTime} from '#common/dates';
import {notify} from '../../../account/notifications/notify';
import {type LockedAccount, withAccount} from '../../../account/records/lock';
import type {Reader} from '../../../platform/db/database';
import {newId} from '../../../platform/ids';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import {serviceTime} from '../../../platform/time';
import type {MethodRow} from '../../methods/tables';
import {findMethod, retireMethod} from '../../methods/wallet';
import {holdWaitingEntries, updateEntry} from '../entries';

/** Two years, one of which may be a leap year. */
const RETENTION = 731 * DAY;

/** Newest first. */
export const authorizationsOf = (db: Reader, accountId: string) =>
  db
    .selectFrom('bank_authorizations')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('givenAt', 'desc')
    .execute();

const setForgetAt = ({tx}: LockedAccount, {id}: MethodRow, forgetAt: number | null) =>
  tx.updateTable('bank_accounts').set({forgetAt}).where('id', '=', id).execute();

/** Stores the words that were agreed to, and sends the subscriber their copy. */
export async function recordAuthorization(locked: LockedAccount, method: MethodRow): Promise<void> {
  const {tx, account, now} = locked;
  const id = newId();
  const wording = bankAuthorizationWording(method);
  await tx
    .insertInto('bank_authorizations')
    .values({
      id,
      accountId: account.id,
      bankAccountId: method.id,
      methodName: methodName(method),
      wording,
      givenAt: now,
    })
    .execute();
  await setForgetAt(locked, method, null);
  await notify(locked, {
    key: `bank-authorization:${id}`,
    type: 'billing',
    title: 'You authorized a bank account',
    body: `You can now pay with ${methodName(method)}. On ${formatDateTime(serviceTime(now, account.timeZone))} you agreed: "${wording}"`,
    isMandatory: true,
    link: {screen: 'PaymentMethods'},
  });
}

/** Payments already made still go. A prenote goes only if one of them waits for it. */
export async function endAuthorization(locked: LockedAccount, method: MethodRow): Promise<void> {
  const {tx, account, now} = locked;
  if (method.type !== 'bank') {
    return;
  }
  await tx
    .updateTable('bank_authorizations')
    .set({endedAt: now})
    .where('accountId', '=', account.id)
    .where('bankAccountId', '=', method.id)
    .where('endedAt', 'is', null)
    .execute();
  await setForgetAt(locked, method, now + RETENTION);
  const [only, ...others] = (await holdWaitingEntries(locked)).filter(
    entry => entry.bankAccountId === method.id,
  );
  if (only && !only.paymentId && others.length === 0) {
    await updateEntry(locked, only, {state: 'withdrawn'});
  }
}

export const endedBankAccounts = sweepDueRows({
  table: 'bank_accounts',
  dueAt: 'forgetAt',
  work: (services, {id, accountId}) =>
    withAccount(services, accountId, async locked => {
      const {tx} = locked;
      const listed = await findMethod(tx, accountId, id);
      if (listed?.disabledReason) {
        await retireMethod(locked, listed);
      } else if (listed) {
        return;
      }
      await tx.deleteFrom('bank_accounts').where('id', '=', id).execute();
      await tx
        .deleteFrom('bank_authorizations')
        .where('accountId', '=', accountId)
        .where('bankAccountId', '=', id)
        .execute();
    }),
});
