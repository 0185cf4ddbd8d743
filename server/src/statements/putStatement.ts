import {addDays, type CalendarDate, formatDate} from '../../../common/dates';
import {formatBalance, formatMoney, sumCents} from '../../../common/money';
import {statementMonth} from '../../../common/statements';
import type {LockedAccount} from '../accounts/lock';
import {invalidField} from '../http/problem';
import {newId} from '../ids';
import {post, soonestDueDate} from '../ledger/post';
import {refreshStanding} from '../ledger/standing';
import {notify} from '../notifications/notify';
import type {StatementInput} from './statementInput';
import type {StatementRow} from './tables';

/** A statement is issued at most this long before its period starts. */
const MAX_DAYS_IN_ADVANCE = 31;

type Facts = Pick<
  StatementRow,
  'periodStart' | 'periodEnd' | 'lineItems' | 'taxCents' | 'totalCents' | 'dueDate'
>;

function isInOpening({account: {openedOn}}: LockedAccount, facts: Facts, issuedOn?: CalendarDate) {
  if (!openedOn || issuedOn) {
    return Boolean(openedOn && issuedOn && issuedOn <= openedOn);
  }
  if (facts.dueDate > openedOn && facts.periodStart <= addDays(openedOn, MAX_DAYS_IN_ADVANCE)) {
    throw invalidField(
      'issuedOn',
      `Say when this was issued, since the opening balance of ${formatDate(openedOn)} may already count it.`,
    );
  }
  return facts.dueDate <= openedOn;
}

async function issue(
  locked: LockedAccount,
  facts: Facts,
  issuedOn?: CalendarDate,
): Promise<string> {
  const {tx, account, today} = locked;
  const id = newId();
  const inOpening = isInOpening(locked, facts, issuedOn) ? 1 : null;
  await tx
    .insertInto('statements')
    .values({...facts, id, accountId: account.id, revision: 0, remainingCents: 0, inOpening})
    .execute();
  if (inOpening) {
    await refreshStanding(locked);
    return id;
  }
  const date = issuedOn ?? facts.periodEnd;
  await post(locked, {
    reference: `statement:${facts.periodStart}`,
    kind: 'statement',
    description: `${statementMonth(facts, 'MMMM yyyy')} statement`,
    amountCents: facts.totalCents,
    date: date < today ? date : today,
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
  if (deltaCents === 0 || before.inOpening) {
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
  {issuedOn, ...input}: StatementInput,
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
    return issue(locked, facts, issuedOn);
  }
  if (Object.entries(facts).some(([fact, value]) => before[fact as keyof Facts] !== value)) {
    await correct(locked, before, facts);
  }
  return before.id;
}
