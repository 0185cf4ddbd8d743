import {z} from 'zod';
import {centsField, dateField} from '../../../../common/fields';
import {formatMoney, sumCents} from '../../../../common/money';
import {lineItemSchema} from '../../../../common/statements';
import type {LockedAccount} from '../../accounts/lock';
import {invalidField, parseInput} from '../../http/problem';
import {putStatement} from '../../statements/putStatement';
import {chargeLabelField, statementInputSchema} from '../../statements/statementInput';
import * as cells from '../cells';
import {accountNumber, optional, required, type RowOf} from '../columns';
import {date} from '../dateCells';
import {byAccount, type Findings, importKind} from '../kind';
import {hasOpened} from './money';

const rules = lineItemSchema.shape;

/** A row is one line of a statement, and repeats the statement's own facts. */
const columns = {
  accountNumber,
  issuedOn: required(date, dateField),
  periodStart: required(date, dateField),
  periodEnd: required(date, dateField),
  dueDate: required(date, dateField),
  total: required(cells.money, centsField),
  label: required(cells.text, chargeLabelField),
  amount: required(cells.money, rules.amountCents),
  type: optional(cells.word, z.enum(['charge', 'tax'])),
  group: optional(cells.text, rules.group),
  explanation: optional(cells.text, rules.explanation),
  promotionEnds: optional(date, rules.promotionEnds),
  afterPromotion: optional(cells.money, rules.afterPromotionCents),
};
type Line = RowOf<typeof columns>;

const toLineItem = (line: Line) => ({
  label: line.label,
  amountCents: line.amount,
  group: line.group ?? undefined,
  explanation: line.explanation ?? undefined,
  promotionEnds: line.promotionEnds ?? undefined,
  afterPromotionCents: line.afterPromotion ?? undefined,
});

async function putLines(locked: LockedAccount, lines: [Line, ...Line[]], findings: Findings) {
  const [first] = lines;
  const faultsBefore = findings.faults.length;
  for (const line of lines) {
    findings.requireAgreement(first, line, ['issuedOn', 'periodEnd', 'dueDate', 'total']);
    await findings.attempt(line, async () => parseInput(lineItemSchema, toLineItem(line)));
  }
  if (findings.faults.length > faultsBefore) {
    return;
  }
  await findings.attempt(first, () => {
    // A missing or repeated line would otherwise be posted as a correction.
    const sum = sumCents(lines, line => line.amount);
    if (sum !== first.total) {
      throw invalidField(
        'total',
        `This statement's lines add up to ${formatMoney(sum)}, not ${formatMoney(first.total)}. The total is its own charges and taxes, without any earlier balance.`,
      );
    }
    const input = parseInput(statementInputSchema, {
      ...first,
      lineItems: lines.filter(line => line.type !== 'tax').map(toLineItem),
      taxCents: sumCents(lines, line => (line.type === 'tax' ? line.amount : 0)),
    });
    return putStatement(locked, first.periodStart, input);
  });
}

export const statements = importKind({
  columns,
  batchRows: 100,
  write: byAccount(async (locked, rows, {findings}) => {
    if (!(await hasOpened(locked, rows[0], findings))) {
      return;
    }
    const periods = new Map<string, [Line, ...Line[]]>();
    for (const row of rows.toSorted((a, b) => a.periodStart.localeCompare(b.periodStart))) {
      const lines = periods.get(row.periodStart);
      if (lines) {
        lines.push(row);
      } else {
        periods.set(row.periodStart, [row]);
      }
    }
    for (const lines of periods.values()) {
      await putLines(locked, lines, findings);
    }
  }),
});
