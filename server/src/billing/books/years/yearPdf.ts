import type {Account} from '#common/accounts';
import {TAXES_AND_FEES} from '#common/billLayout';
import {type CalendarDate, formatDate, formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import {
  type BillingYear,
  describeMissingRecords,
  nameOfMonth,
  type YearTotals,
} from '#common/years';
import {Paper} from '../statements/paper';

interface YearDocument {
  account: Account;
  summary: BillingYear;
  today: CalendarDate;
}

const COLUMNS = ['Billed', 'Paid'];
const figuresOf = ({billedCents, paidCents}: YearTotals) =>
  [billedCents, paidCents].map(formatMoney);

export function yearPdf({account, summary, today}: YearDocument) {
  const {year, months, taxes} = summary;
  const paper = new Paper(`Summary of ${year}`, account);
  paper.letterhead(
    {
      label: `Paid in ${year}`,
      value: formatMoney(summary.paidCents),
      note: `${formatMoney(summary.billedCents)} was billed`,
    },
    [`As of ${formatDate(today)}`],
  );
  paper.paragraph(
    `This is not a bill. Each bill counts in the month of its date, with any later correction. ${describeMissingRecords(summary) ?? ''}`,
  );

  paper.heading('By month');
  paper.row('Month', COLUMNS, {bold: true});
  months.forEach(month => paper.row(nameOfMonth(month), figuresOf(month)));
  paper.row('Total', figuresOf(summary), {bold: true});

  if (taxes.length > 0) {
    paper.heading(`${TAXES_AND_FEES} within what was billed`);
    taxes.forEach(tax => paper.row(tax.label, formatMoney(tax.amountCents)));
    paper.row('Total taxes and fees', formatMoney(summary.taxCents), {bold: true});
  }

  const items = months.flatMap(month => month.items);
  for (const [heading, figure] of [
    ['Bills, credits and fees', 'billedCents'],
    ['Payments', 'paidCents'],
  ] as const) {
    const listed = items.filter(item => item[figure] !== 0);
    if (listed.length > 0) {
      paper.heading(heading);
    }
    for (const item of listed) {
      paper.row(`${formatDay(item.date)}: ${item.description}`, formatMoney(item[figure]), {
        note: item.invoiceNumber ? `Invoice ${item.invoiceNumber}` : undefined,
      });
    }
  }
  return paper.finish();
}

declare module '../../../platform/pdf/printer' {
  interface Documents {
    yearPdf: YearDocument;
  }
}
