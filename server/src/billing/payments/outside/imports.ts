import {z} from 'zod';
import {dateField, line} from '#common/fields';
import {accountNumber} from '../../../account/records/accountCells';
import {compareText, groupBy} from '../../../platform/collections';
import * as cells from '../../../platform/csv/cells';
import {optional, required} from '../../../platform/csv/columns';
import {date} from '../../../platform/csv/dateCells';
import type {Books} from '../../books/ledger/books';
import {booksImport, reference} from '../../books/ledger/booksImport';
import {adjustmentSchema} from '../../books/statements/adjustments';
import {readAppPayments} from './appPayments';
import {outsidePaymentSchema, paymentRecords} from './outsidePayments';
import {retryHeldPayments, reversalRecords, reversalSchema, saveReversedAmounts} from './reversals';

const accountIdsOf = (all: Books[]) => all.map(books => books.account.id);

export const paymentsImport = booksImport({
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

export const reversalsImport = booksImport({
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
