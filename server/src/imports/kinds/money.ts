import {dateField, line, referenceField} from '../../../../common/fields';
import type {LockedAccount} from '../../accounts/lock';
import {openingBalanceSchema, recordOpeningBalance} from '../../ledger/opening';
import {
  adjustmentSchema,
  outsidePaymentSchema,
  recordAdjustment,
  recordOutsidePayment,
} from '../../ledger/outsideMoney';
import {hasProviderEntries} from '../../ledger/post';
import * as cells from '../cells';
import {accountNumber, optional, required} from '../columns';
import {date} from '../dateCells';
import {byAccount, type Findings, importKind} from '../kind';

const reference = required(cells.identifier, referenceField);

/** Without an opening balance, a year of old statements would be loaded as a year of debt. */
export async function hasOpened(locked: LockedAccount, row: {line: number}, findings: Findings) {
  const opened = locked.account.openedOn !== null || (await hasProviderEntries(locked));
  if (!opened) {
    const message = `Account ${locked.account.accountNumber} has no opening balance. Import that first; a new customer's is 0.`;
    findings.fault(row, 'accountNumber', message);
  }
  return opened;
}

export const openingBalances = importKind({
  columns: {
    accountNumber,
    asOf: required(date, openingBalanceSchema.shape.asOf),
    balance: required(cells.money, openingBalanceSchema.shape.balanceCents),
    dueDate: optional(date, openingBalanceSchema.shape.dueDate),
  },
  batchRows: 30,
  write: byAccount(async (locked, rows, {findings}) => {
    for (const row of findings.distinct(rows)) {
      const input = {asOf: row.asOf, balanceCents: row.balance, dueDate: row.dueDate ?? undefined};
      await findings.attempt(row, () => recordOpeningBalance(locked, input));
    }
  }),
});

export const payments = importKind({
  columns: {
    accountNumber,
    reference,
    paidOn: required(date, outsidePaymentSchema.shape.paidOn),
    amount: required(cells.money, outsidePaymentSchema.shape.amountCents),
    channel: optional(cells.word, outsidePaymentSchema.shape.channel),
    confirmationId: optional(cells.text, line(64)),
  },
  batchRows: 30,
  write: byAccount(async (locked, rows, {findings}) => {
    if (!(await hasOpened(locked, rows[0], findings))) {
      return;
    }
    for (const row of findings.distinct(rows, 'reference')) {
      await findings.attempt(row, async () => {
        const entry = await recordOutsidePayment(locked, row.reference, {
          amountCents: row.amount,
          paidOn: row.paidOn,
          channel: row.channel ?? 'other',
          confirmationId: row.confirmationId ?? undefined,
        });
        findings.alreadyCounted += Number(entry.kind === 'payment');
      });
    }
  }),
});

export const adjustments = importKind({
  columns: {
    accountNumber,
    reference,
    postedOn: required(date, dateField),
    amount: required(cells.money, adjustmentSchema.shape.amountCents),
    description: required(cells.text, adjustmentSchema.shape.description),
    dueDate: optional(date, adjustmentSchema.shape.dueDate),
  },
  batchRows: 30,
  write: byAccount(async (locked, rows, {findings}) => {
    if (!(await hasOpened(locked, rows[0], findings))) {
      return;
    }
    for (const row of findings.distinct(rows, 'reference')) {
      await findings.attempt(row, () =>
        recordAdjustment(locked, row.reference, {
          amountCents: row.amount,
          description: row.description,
          postedOn: row.postedOn,
          dueDate: row.dueDate ?? undefined,
        }),
      );
    }
  }),
});
