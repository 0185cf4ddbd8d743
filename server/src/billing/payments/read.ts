import type {Payment} from '#common/payments';
import type {Reader} from '../../platform/db/database';
import {codeFor} from '../../platform/ids';
import {serviceTime} from '../../platform/time';
import type {PaymentRow} from './tables';

export const findPaymentBy = (
  db: Reader,
  column: 'id' | 'providerPaymentId' | 'pendingAccountId',
  value: string,
) => db.selectFrom('payments').selectAll().where(column, '=', value).executeTakeFirst();

export const findPaymentsBy = (db: Reader, column: 'id' | 'pendingAccountId', values: string[]) =>
  db.selectFrom('payments').selectAll().where(column, 'in', values).execute();

export const readPayment = (db: Reader, id: string) =>
  db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** All that a bank file has room for of a key, and so all that a payment rebuilt from one has. */
export const shortKey = (idempotencyKey: string) => codeFor(idempotencyKey, 7);

export const formsOfKey = (idempotencyKey: string) => [idempotencyKey, shortKey(idempotencyKey)];

export const findPaymentByKey = (db: Reader, accountId: string, idempotencyKey: string) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('idempotencyKey', 'in', formsOfKey(idempotencyKey))
    .executeTakeFirst();

export function presentPayment(row: PaymentRow, timeZone: string): Payment {
  return {
    id: row.id,
    accountId: row.accountId,
    amountCents: row.amountCents,
    methodId: row.methodId,
    methodType: row.methodType,
    debitOn: row.debitOn,
    card: {brand: row.brand, last4: row.last4},
    status: row.status,
    origin: row.origin,
    providerPaymentId: row.providerPaymentId,
    idempotencyKey: row.idempotencyKey,
    confirmationId: row.confirmationId,
    createdAt: serviceTime(row.createdAt, timeZone),
    failureCode: row.failureCode,
    failureReason: row.failureReason,
    appliedTo: row.appliedTo,
    balanceAfterCents: row.balanceAfterCents,
    reversedCents: row.reversedCents,
    returnReason: row.returnReason,
  };
}
