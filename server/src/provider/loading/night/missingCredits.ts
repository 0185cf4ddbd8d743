// Names the payments and credits that a load left out, so that AutoPay can wait for each.
import {markMoneyLeftOut} from '../../../billing/books/ledger/missingMoney';
import {readAppPayments} from '../../../billing/payments/outside/appPayments';
import type {Row} from '../../../platform/csv/rowReader';
import type {Work} from '../../../platform/services';

export interface MissingCredit {
  reference: string;
  /** Any of these may show it to be one of the app's own payments, which is not missing. */
  names: string[];
}

const CREDITS: Record<string, {prefix: string; sign: number}> = {
  payments: {prefix: 'outside', sign: 1},
  adjustments: {prefix: 'adjustment', sign: -1},
};

/** A row whose amount cannot be read may be one. */
export function creditsAmong(kindName: string, rows: Row[]): MissingCredit[] {
  const credit = CREDITS[kindName];
  return rows.flatMap(({amount, reference = '', confirmationId}) =>
    credit && Math.sign(amount as number) !== -credit.sign
      ? {reference: `${credit.prefix}:${reference}`, names: [reference, confirmationId].map(String)}
      : [],
  );
}

export async function markMissingMoney(work: Work, missing: Map<string, MissingCredit[]>) {
  const names = [...missing.values()].flat().flatMap(credit => credit.names);
  const {named} = await readAppPayments(work.tx, [], names);
  const marks = [...missing].flatMap(([accountNumber, credits]) =>
    [{reference: ''}, ...credits.filter(credit => !credit.names.some(named))].map(
      ({reference}) => ({accountNumber, reference}),
    ),
  );
  await markMoneyLeftOut(work, marks);
}
