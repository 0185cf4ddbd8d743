import {SECRETS} from './secrets';

/** The frame of a PDF around these bytes, which is all that the server looks at. */
export const pdfAround = (content: string | Buffer) =>
  Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.from(content), Buffer.from('\n%%EOF\n')]);

export async function putPdf(url: string, accountNumber: string, invoice: string, pdf: Buffer) {
  const path = `/admin/v1/accounts/${accountNumber}/invoices/${encodeURIComponent(invoice)}/pdf`;
  const reply = await fetch(url + path, {
    method: 'PUT',
    headers: {authorization: `Bearer ${SECRETS.ADMIN_TOKEN}`, 'content-type': 'application/pdf'},
    body: new Uint8Array(pdf),
  });
  return reply.ok ? {status: reply.status} : reply.json();
}

const GROUPS = ['Internet', 'TV', 'Phone', 'Equipment', 'One-time charges'];

/** 60 lines with long labels, and a dozen taxes. */
export const LONG_BILL = {
  invoiceNumber: 'WI-MAD-2027-000041877-03',
  contractEnds: '2049-06-30',
  franchiseAuthority: 'Example Cable Commission, 1 Main St, Madison, WI 53703. 608-555-0100.',
  lineItems: Array.from({length: 60}, (_, n) => ({
    group: GROUPS[n % 5],
    label: `Item ${n + 1}: Premier Whole-Home Entertainment package${n % 3 ? ' with cloud recording, prorated for part of the period' : ''}`,
    amountCents: n % 11 === 10 ? -1500 : 199 + 137 * n,
    tvProgramming: n % 5 === 1 && n < 20,
    ...(n % 11 === 10 && {
      promotionEnds: '2049-03-31',
      explanation: 'A discount for your first year.',
    }),
  })),
  taxes: Array.from({length: 12}, (_, n) => ({
    label: `Tax ${n + 1}: State Telecommunications Relay Service surcharge`,
    amountCents: 25 * (n + 1),
  })),
  taxCents: 1950,
};
