import {z} from 'zod';
import {type CalendarDate, formatDate} from '../../../common/dates';
import {centsField, dateField} from '../../../common/fields';
import {formatBalance, formatMoney, sumCents} from '../../../common/money';
import {lineItemSchema, statementMonth} from '../../../common/statements';
import type {LockedAccount} from '../accounts/lock';
import {invalidField} from '../http/problem';
import {newId} from '../ids';
import {post, soonestDueDate} from '../ledger/post';
import {refreshStanding} from '../ledger/standing';
import {notify} from '../notifications/notify';
import type {StatementRow} from './tables';

const MAX_LINE_ITEMS = 500;

export const statementInputSchema = z.object({
  periodEnd: dateField,
  lineItems: z.array(lineItemSchema).max(MAX_LINE_ITEMS, `Use at most ${MAX_LINE_ITEMS} lines.`),
  taxCents: centsField,
  dueDate: dateField,
});
export type StatementInput = z.infer<typeof statementInputSchema>;

type Facts = Pick<
  StatementRow,
  'periodStart' | 'periodEnd' | 'lineItems' | 'taxCents' | 'totalCents' | 'dueDate'
>;

async function issue(locked: LockedAccount, facts: Facts): Promise<string> {
  const {tx, account, today} = locked;
  const id = newId();
  await tx
    .insertInto('statements')
    .values({...facts, id, accountId: account.id, revision: 0, remainingCents: 0})
    .execute();
  await post(locked, {
    reference: `statement:${facts.periodStart}`,
    kind: 'statement',
    description: `${statementMonth(facts, 'MMMM yyyy')} statement`,
    amountCents: facts.totalCents,
    date: facts.periodEnd < today ? facts.periodEnd : today,
    statementId: id,
  });
  // One that is already past due is being loaded late, and is no news.
  if (facts.dueDate >= today) {
    const due = account.balanceCents > 0 ? `, due ${formatDate(facts.dueDate)}` : '';
    await notify(locked, {
      key: `statement:${id}`,
      type: 'billing',
      title: `Your ${statementMonth(facts)} statement is ready`,
      body: `The total is ${formatMoney(facts.totalCents)}${due}. Your balance is ${formatBalance(account.balanceCents)}.`,
      link: {screen: 'Statement', params: {statementId: id}},
    });
  }
  return id;
}

/** The ledger gets the difference; its earlier entries stay as they were. */
async function correct(locked: LockedAccount, before: StatementRow, facts: Facts): Promise<void> {
  const {tx, account, today} = locked;
  const revision = before.revision + 1;
  await tx
    .updateTable('statements')
    .set({...facts, revision})
    .where('id', '=', before.id)
    .execute();
  const deltaCents = facts.totalCents - before.totalCents;
  if (deltaCents === 0) {
    await refreshStanding(locked);
    return;
  }
  const {reference} = await post(locked, {
    reference: `statement:${facts.periodStart}:${revision}`,
    kind: 'correction',
    description: `Correction to the ${statementMonth(facts, 'MMMM yyyy')} statement`,
    amountCents: deltaCents,
    dueDate: deltaCents > 0 ? soonestDueDate(today) : null,
    statementId: before.id,
  });
  await notify(locked, {
    key: reference,
    type: 'billing',
    title: `Your ${statementMonth(facts)} statement was corrected`,
    body: `The total went from ${formatMoney(before.totalCents)} to ${formatMoney(facts.totalCents)}. Your balance is ${formatBalance(account.balanceCents)}.`,
    link: {screen: 'Statement', params: {statementId: before.id}},
  });
}

/** Issues or corrects the statement that starts on this date, and returns its ID. */
export async function putStatement(
  locked: LockedAccount,
  periodStart: CalendarDate,
  input: StatementInput,
): Promise<string> {
  for (const field of ['periodEnd', 'dueDate'] as const) {
    if (input[field] < periodStart) {
      throw invalidField(field, 'This date is before the start of the period.');
    }
  }
  const facts: Facts = {
    ...input,
    periodStart,
    lineItems: JSON.stringify(input.lineItems),
    totalCents: sumCents(input.lineItems, item => item.amountCents) + input.taxCents,
  };
  const before = await locked.tx
    .selectFrom('statements')
    .selectAll()
    .where('accountId', '=', locked.account.id)
    .where('periodStart', '=', periodStart)
    .executeTakeFirst();
  if (!before) {
    return issue(locked, facts);
  }
  if (Object.entries(facts).some(([fact, value]) => before[fact as keyof Facts] !== value)) {
    await correct(locked, before, facts);
  }
  return before.id;
}
