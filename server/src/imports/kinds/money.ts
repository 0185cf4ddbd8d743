import {z} from 'zod';
import {dateField, line, referenceField} from '../../../../common/fields';
import {compareText, groupBy} from '../../collections';
import {Books} from '../../ledger/books';
import {booksImport} from '../../ledger/booksImport';
import {openingBalanceSchema, recordOpeningBalance} from '../../ledger/opening';
import {readAppPayments} from '../../payments/outside/appPayments';
import {outsidePaymentSchema, paymentRecords} from '../../payments/outside/outsidePayments';
import {
  retryHeldPayments,
  reversalRecords,
  reversalSchema,
  saveReversedAmounts,
} from '../../payments/outside/reversals';
import {adjustmentRecords, adjustmentSchema} from '../../statements/adjustments';
import {postBills} from '../../statements/postBills';
import * as cells from '../cells';
import {accountNumber, optional, required} from '../columns';
import {date} from '../dateCells';

export const reference = required(cells.identifier, referenceField);

export const openingBalances = booksImport({
  columns: {
    accountNumber,
    asOf: required(date, openingBalanceSchema.shape.asOf),
    balance: required(cells.money, openingBalanceSchema.shape.balanceCents),
    dueDate: optional(date, openingBalanceSchema.shape.dueDate),
  },
  batchRows: 200,
  async apply({books, findings}, rows) {
    for (const row of findings.distinct(rows)) {
      const input = {asOf: row.asOf, balanceCents: row.balance, dueDate: row.dueDate ?? undefined};
      await findings.attempt(row, async () => recordOpeningBalance(books, input));
    }
  },
});

const accountIdsOf = (all: Books[]) => all.map(books => books.account.id);

export const payments = booksImport({
  columns: {
    accountNumber,
    reference,
    paidOn: required(date, outsidePaymentSchema.shape.paidOn),
    amount: required(cells.money, adjustmentSchema.shape.amountCents),
    channel: optional(cells.word, outsidePaymentSchema.shape.channel),
    confirmationId: optional(cells.text, line(64)),
    payment: optional(cells.identifier, reversalSchema.shape.payment),
    reason: optional(cells.word, reversalSchema.shape.reason),
  },
  batchRows: 200,
  prepare: (db, all, rows) =>
    readAppPayments(
      db,
      accountIdsOf(all),
      rows.flatMap(row => [row.reference, row.confirmationId ?? '']),
    ),
  async apply(file, rows, appPayments) {
    const {findings} = file;
    const negative = rows.filter(each => each.amount < 0);
    if (!file.hasOpened(rows[0]) || !findings.requireFew(negative, 'negative rows')) {
      return;
    }
    const inDateOrder = rows.toSorted((a, b) => compareText(a.paidOn, b.paidOn));
    for (const row of findings.distinct(
      inDateOrder.filter(each => each.amount > 0),
      'reference',
    )) {
      const entry = await file.count(row, paymentRecords(appPayments), () => ({
        reference: row.reference,
        amountCents: row.amount,
        paidOn: row.paidOn,
        channel: row.channel ?? undefined,
        confirmationId: row.confirmationId ?? undefined,
      }));
      findings.alreadyCounted += Number(entry?.kind === 'payment');
    }
    for (const row of findings.distinct(
      inDateOrder.filter(each => each.amount < 0),
      'reference',
    )) {
      await file.count(row, reversalRecords(appPayments), () => ({
        reference: row.reference,
        amountCents: -row.amount,
        reversedOn: row.paidOn,
        payment: row.payment ?? row.confirmationId ?? undefined,
        reason: row.reason ?? undefined,
      }));
    }
    retryHeldPayments(file.books, appPayments);
  },
  save: saveReversedAmounts,
});

export const reversals = booksImport({
  columns: {
    accountNumber,
    reference,
    payment: required(cells.identifier, reversalSchema.shape.payment),
    amount: required(cells.money, reversalSchema.shape.amountCents),
    reason: required(cells.word, reversalSchema.shape.reason),
    reversedOn: optional(date, dateField),
    void: optional(cells.flag, z.boolean()),
  },
  batchRows: 200,
  prepare: (db, all) => readAppPayments(db, accountIdsOf(all), []),
  async apply(file, rows, appPayments) {
    for (const alike of groupBy(rows, row => Boolean(row.void)).values()) {
      for (const row of file.findings.distinct(alike, 'reference')) {
        await file.count(row, reversalRecords(appPayments), () => ({
          reference: row.reference,
          payment: row.payment,
          amountCents: row.amount,
          reason: row.reason,
          reversedOn: row.reversedOn ?? undefined,
          isUndone: row.void || undefined,
        }));
      }
    }
    retryHeldPayments(file.books, appPayments);
  },
  save: saveReversedAmounts,
});

export const adjustments = booksImport({
  columns: {
    accountNumber,
    reference,
    postedOn: required(date, dateField),
    amount: required(cells.money, adjustmentSchema.shape.amountCents),
    description: required(cells.text, adjustmentSchema.shape.description),
    dueDate: optional(date, adjustmentSchema.shape.dueDate),
  },
  batchRows: 200,
  async apply(file, rows) {
    if (!file.hasOpened(rows[0])) {
      return;
    }
    for (const row of file.findings.distinct(rows, 'reference')) {
      await file.count(row, adjustmentRecords, () => ({
        reference: row.reference,
        amountCents: row.amount,
        description: row.description,
        postedOn: row.postedOn,
        dueDate: row.dueDate ?? undefined,
      }));
    }
    postBills(file.books);
  },
});
