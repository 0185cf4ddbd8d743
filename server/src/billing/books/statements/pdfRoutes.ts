import {appRoute} from '#common/appRoutes';
import {statementFileStem} from '#common/statements';
import {withAccountNumber} from '../../../account/records/lock';
import {byAccountNumber} from '../../../account/records/params';
import {presentAccount} from '../../../account/records/present';
import {Problem} from '../../../platform/http/problem';
import {Content, route} from '../../../platform/http/route';
import {readBooks} from '../ledger/readBooks';
import {summarizeAccount} from './accountSummary';
import {findInvoice} from './identify';
import {attachPdf, faultInPdf, MAX_PDF_BYTES, noSuchInvoice, readProviderPdf} from './providerPdfs';
import {readStatement} from './read';
import {invoiceNumberField} from './statementInput';

export const pdfRoutes = [
  route({
    ...appRoute('GET /v1/statements/:id/pdf'),
    summary: "A statement as a PDF: the provider's own if one is attached",
    access: 'subscriber',
    async handle({caller, params}, {db, settings, throttles, printer}) {
      const statement = await readStatement(db.read, caller, params.id);
      await throttles.count(['action', `pdf:${caller.account.id}`]);
      const pdf =
        (await readProviderPdf(db.read, statement.id)) ??
        (await printer.print('statementPdf', {
          account: presentAccount(caller.account),
          statement,
          summary: summarizeAccount(await readBooks(db.read, caller), statement.id),
          notices: settings.STATEMENT_NOTICES,
          remitAddress: settings.REMIT_ADDRESS,
        }));
      return new Content(pdf, `statement-${statementFileStem(statement)}.pdf`);
    },
  }),
  route({
    method: 'put',
    path: '/admin/v1/accounts/:number/invoices/:invoiceNumber/pdf',
    summary: "Attach the provider's own PDF, which stands in for ours until the bill is corrected",
    access: 'admin',
    params: byAccountNumber.extend({invoiceNumber: invoiceNumberField}),
    upload: 'application/pdf',
    rawBody: true,
    maxBodyBytes: MAX_PDF_BYTES,
    handle({params: {number, invoiceNumber}, req}, services) {
      const pdf: Buffer = req.body ?? Buffer.alloc(0);
      const fault = faultInPdf(pdf);
      if (fault) {
        throw fault;
      }
      return withAccountNumber(services, number, async locked => {
        const invoice = findInvoice(await readBooks(locked.tx, locked), invoiceNumber);
        if (!invoice) {
          throw noSuchInvoice(invoiceNumber);
        }
        if (invoice.withdrawn) {
          throw new Problem(
            409,
            'invoice_withdrawn',
            `Invoice ${invoiceNumber} is ${invoice.withdrawn}, so it takes no PDF.`,
          );
        }
        await attachPdf(locked.tx, invoice, pdf);
      });
    },
  }),
];
