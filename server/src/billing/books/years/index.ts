import {appRoute} from '#common/appRoutes';
import type {BillingYear} from '#common/years';
import {presentAccount} from '../../../account/records/present';
import {csvDollars, csvLines} from '../../../platform/exports/csv';
import type {Feature} from '../../../platform/feature';
import {Content, route} from '../../../platform/http/route';
import {readBooks} from '../ledger/readBooks';
import {summarizeYear, yearsOf} from './summarize';

/** It has no row of totals, so that a spreadsheet's sum of a column is the year's. */
const yearCsv = ({months}: BillingYear) =>
  csvLines([
    ['date', 'description', 'invoice_number', 'billed', 'tax', 'paid'],
    ...months
      .flatMap(month => month.items)
      .map(item => [
        item.date,
        item.description,
        item.invoiceNumber,
        ...[item.billedCents, item.taxCents, item.paidCents].map(csvDollars),
      ]),
  ]);

export const billingYears: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/years'),
      summary: 'The years that have any bill or payment, newest first',
      access: 'subscriber',
      handle: async ({caller}, {db}) => ({items: yearsOf(await readBooks(db.read, caller))}),
    }),
    route({
      ...appRoute('GET /v1/years/:year'),
      summary: 'What was billed and paid in a year, by month',
      access: 'subscriber',
      handle: async ({caller, params}, {db}) =>
        summarizeYear(await readBooks(db.read, caller), params.year),
    }),
    route({
      ...appRoute('GET /v1/years/:year/pdf'),
      summary: 'A year as a PDF',
      access: 'subscriber',
      async handle({caller, params: {year}}, {db, throttles, printer}) {
        await throttles.count(['action', `pdf:${caller.account.id}`]);
        const pdf = await printer.print('yearPdf', {
          account: presentAccount(caller.account),
          summary: summarizeYear(await readBooks(db.read, caller), year),
          today: caller.today,
        });
        return new Content(pdf, `billing-${year}.pdf`);
      },
    }),
    route({
      ...appRoute('GET /v1/years/:year/csv'),
      summary: "A year's bills, credits and payments, for a spreadsheet",
      access: 'subscriber',
      async handle({caller, params: {year}}, {db}) {
        const summary = summarizeYear(await readBooks(db.read, caller), year);
        return new Content(yearCsv(summary), `billing-${year}.csv`);
      },
    }),
  ],
  documents: {yearPdf: 'billing/books/years/yearPdf.ts'},
};
