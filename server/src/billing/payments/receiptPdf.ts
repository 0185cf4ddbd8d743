import type {Account} from '#common/accounts';
import {formatBalance, formatMoney} from '#common/money';
import {type Payment, receiptFacts} from '#common/payments';
import {Paper} from '../books/statements/paper';

export function receiptPdf({account, payment}: {account: Account; payment: Payment}) {
  const paper = new Paper('Payment receipt', account);
  paper.letterhead({
    label: 'Payment received',
    value: formatMoney(payment.amountCents),
    note: 'Thank you',
  });
  paper.heading('Details');
  for (const [label, value] of receiptFacts(payment)) {
    paper.row(label, value);
  }
  paper.row('Balance after this payment', formatBalance(payment.balanceAfterCents ?? 0), {
    bold: true,
  });
  return paper.finish();
}

declare module '../../platform/pdf/printer' {
  interface Documents {
    receiptPdf: Parameters<typeof receiptPdf>[0];
  }
}
