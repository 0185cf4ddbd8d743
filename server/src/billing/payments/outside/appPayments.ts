import {groupBy} from '../../../platform/collections';
import type {Reader} from '../../../platform/db/database';
import type {PaymentRow} from '../tables';

export type AppPayment = Pick<
  PaymentRow,
  | 'id'
  | 'accountId'
  | 'amountCents'
  | 'status'
  | 'confirmationId'
  | 'providerPaymentId'
  | 'createdAt'
  | 'debitOn'
>;

const NAMES_A_QUERY = 500;

/** The provider's systems may change an ID's case, or drop its dashes. */
export const plainName = (name: string) => name.toUpperCase().replace(/[\s-]/g, '');

/** Every ID that the payments export gives. */
export const namesOf = (payment: Pick<PaymentRow, 'id' | 'confirmationId' | 'providerPaymentId'>) =>
  [payment.id, payment.confirmationId, payment.providerPaymentId].map(plainName);

const STORED_FORMS = [
  ['confirmationId', /^(\w{4})(\w{4})(\w{2})$/, (parts: string[]) => parts.join('-')],
  [
    'id',
    /^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/,
    (parts: string[]) => parts.join('-').toLowerCase(),
  ],
  ['providerPaymentId', /^PAY_(\w+)$/, (parts: string[]) => `pay_${parts[0]}`],
  ['providerPaymentId', /^(\w{15})$/, (parts: string[]) => parts.join('')],
] as const;

/** The payments made here by these accounts, and by any other that one of these names points to. */
export async function readAppPayments(db: Reader, accountIds: string[], names: string[]) {
  const select = db
    .selectFrom('payments')
    .select([
      'id',
      'accountId',
      'amountCents',
      'status',
      'confirmationId',
      'providerPaymentId',
      'createdAt',
      'debitOn',
    ]);
  const own = await select.where('accountId', 'in', ['', ...accountIds]).execute();
  const byName = new Map<string, AppPayment>();
  const remember = (payment: AppPayment) =>
    namesOf(payment).forEach(name => byName.set(name, payment));
  own.forEach(remember);
  const strange = names.map(plainName).filter(name => !byName.has(name));
  for (const [column, shape, asStored] of STORED_FORMS) {
    const values = strange.flatMap(name =>
      shape.test(name) ? asStored(shape.exec(name)!.slice(1)) : [],
    );
    for (let at = 0; at < values.length; at += NAMES_A_QUERY) {
      (await select.where(column, 'in', values.slice(at, at + NAMES_A_QUERY)).execute()).forEach(
        remember,
      );
    }
  }
  const byAccount = groupBy(own, payment => payment.accountId);
  return {
    named: (name?: string) => byName.get(plainName(name ?? '')),
    of: (accountId: string): AppPayment[] => byAccount.get(accountId) ?? [],
  };
}

export type AppPayments = Awaited<ReturnType<typeof readAppPayments>>;
