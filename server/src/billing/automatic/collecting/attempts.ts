// An attempt's key, and so its charge's ID, follow from what it collects and from its number.
import {v5} from 'uuid';
import type {LockedAccount} from '../../../account/records/lock';
import {insertRows} from '../../../platform/db/bulkWrites';
import type {Reader} from '../../../platform/db/database';
import type {WorkWithEvents} from '../../../platform/services';
import type {MethodRow} from '../../methods/tables';
import {paymentWith} from '../../payments/begin';
import {acceptPayments} from '../../payments/collectors';
import {formsOfKey} from '../../payments/read';
import type {PaymentRow} from '../../payments/tables';
import type {Charge} from './kind';
import type {Origin} from './tables';

const KEY_NAMESPACE = '6f1c0a52-6c0e-4f0b-9d57-3b1f4f0c8e21';

/** For each of these, in order: the attempts that were made, and the key of the next. */
export async function findAttempts(
  db: Reader,
  origin: Origin,
  charges: {accountId: string; collects: string}[],
) {
  const all = charges.map(charge => ({...charge, made: [] as PaymentRow[], nextKey: ''}));
  for (let open = all; open.length > 0;) {
    for (const each of open) {
      const name = `${each.accountId} ${origin} ${each.collects} ${each.made.length + 1}`;
      each.nextKey = v5(name, KEY_NAMESPACE);
    }
    const payments = await db
      .selectFrom('payments')
      .selectAll()
      .where(
        'accountId',
        'in',
        open.map(each => each.accountId),
      )
      .where(
        'idempotencyKey',
        'in',
        open.flatMap(each => formsOfKey(each.nextKey)),
      )
      .execute();
    open = open.filter(({accountId, nextKey, made}) => {
      const attempt = payments.find(
        each => each.accountId === accountId && formsOfKey(nextKey).includes(each.idempotencyKey),
      );
      return attempt && made.push(attempt);
    });
  }
  return all;
}

export type NewAttempt = Charge & {locked: LockedAccount; method: MethodRow};

export async function beginAttempts(work: WorkWithEvents, origin: Origin, attempts: NewAttempt[]) {
  const earlier = await findAttempts(
    work.tx,
    origin,
    attempts.map(({locked, collects}) => ({accountId: locked.account.id, collects})),
  );
  const begun = attempts.map(({locked, method, amountCents}, at) => ({
    locked,
    payment: paymentWith(locked, method, {
      amountCents,
      origin,
      idempotencyKey: earlier[at]!.nextKey,
    }),
  }));
  await insertRows(
    work.tx,
    'payments',
    begun.map(each => each.payment),
  );
  return acceptPayments(work, begun);
}
