import type {Account} from '#common/accounts';
import {formatBalance, formatMoney} from '#common/money';
import {debitNote, isReturned, type Payment, receiptFacts} from '#common/payments';
import {Paper} from '../books/statements/paper';

export function receiptPdf({account, payment}: {account: Account; payment: Payment}) {
  const paper = new Paper('Payment receipt', account);
  paper.letterhead({
    label: isReturned(payment) ? 'Payment reversed' : 'Payment received',
    value: formatMoney(payment.amountCents),
    note: isReturned(payment) ? 'It no longer counts' : 'Thank you',
  });
  paper.heading('Details');
  for (const [label, value] of receiptFacts(payment)) {
    paper.row(label, value);
  }
  paper.row('Balance after this payment', formatBalance(payment.balanceAfterCents ?? 0), {
    bold: true,
  });
  const note = debitNote(payment);
  if (note) {
    paper.paragraph(note);
  }
  return paper.finish();
}

declare module '../../platform/pdf/printer' {
  interface Documents {
    receiptPdf: Parameters<typeof receiptPdf>[0];
  }
}
