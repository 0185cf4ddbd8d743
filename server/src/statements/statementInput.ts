import {z} from 'zod';
import {centsField, dateField} from '../../../common/fields';
import {lineItemSchema} from '../../../common/statements';

const MAX_LINE_ITEMS = 500;

// Whole phrases, so that "Late payment fee" and "Balance of installation" remain charges.
const NOT_CHARGES: [wording: RegExp, name: string][] = [
  [
    /^(less |total )?((previous|prev|prior|last|opening|beginning|starting|unpaid|outstanding|past due|overdue)( month s| months?| statement| bill| account)? (balance|bal|amount)|(balance|bal) (brought |carried )?(forward|fwd|over|b f|from|past due)|amount of (your )?(last|previous) (bill|statement)|past due$)(?!.*\b(fee|interest)\b)/,
    'a previous balance',
  ],
  [
    /^(?!.*\b(fee|discount|plan|returned)\b)(.*\b(payments?|pmt|pymt)\b.*\b(received|recd|rcvd|thanks?|applied|made|posted)\b|thank you\b.*\bpayment|(less |auto ?pay |card |online |last |previous )?payments?( and credits| on)?[ \d]*$)/,
    'a payment received',
  ],
  [
    /^((sub ?|grand )?total|(total )?(amount|balance) due|total (due|(new |current )?charges))$/,
    'a total',
  ],
];

/** The ledger carries balances and payments itself, so such a line would count twice. */
export const chargeLabelField = lineItemSchema.shape.label.superRefine((label, context) => {
  const words = label
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  const name = NOT_CHARGES.find(([wording]) => wording.test(words))?.[1];
  if (name) {
    context.addIssue({
      code: 'custom',
      message: `"${label}" is ${name}, not a charge, and would be counted twice. Leave this line out.`,
    });
  }
});

export const statementInputSchema = z.object({
  periodEnd: dateField,
  lineItems: z
    .array(lineItemSchema.safeExtend({label: chargeLabelField}))
    .max(MAX_LINE_ITEMS, `Use at most ${MAX_LINE_ITEMS} lines.`),
  taxCents: centsField,
  dueDate: dateField,
  issuedOn: dateField.optional().describe('Needed near the date of the opening balance.'),
});
export type StatementInput = z.infer<typeof statementInputSchema>;
