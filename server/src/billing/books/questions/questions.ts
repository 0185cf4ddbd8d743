import {findBillRow} from '#common/billLayout';
import type {BillQuestion, QuestionRequest} from '#common/billQuestions';
import {statementMonth} from '#common/statements';
import {notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import {compareText, differs} from '../../../platform/collections';
import type {Reader} from '../../../platform/db/database';
import {found, invalidField, Problem} from '../../../platform/http/problem';
import {newId} from '../../../platform/ids';
import {serviceTime} from '../../../platform/time';
import {findStatement, readStatement} from '../statements/read';
import type {QuestionRow} from './tables';

const MAX_UNANSWERED = 20;

function present(row: QuestionRow, {timeZone}: AccountRow): BillQuestion {
  const {id, idempotencyKey, statementId, label, amountCents, text, answer, answeredAt} = row;
  return {
    id,
    idempotencyKey,
    statementId,
    label,
    amountCents,
    text,
    createdAt: serviceTime(row.createdAt, timeZone),
    answer,
    answeredAt: answeredAt === null ? null : serviceTime(answeredAt, timeZone),
  };
}

export async function listQuestions(db: Reader, account: AccountRow): Promise<BillQuestion[]> {
  const rows = await db
    .selectFrom('bill_questions')
    .selectAll()
    .where('accountId', '=', account.id)
    .execute();
  return rows.sort((a, b) => compareText(b.id, a.id)).map(row => present(row, account));
}

export async function findQuestion(db: Reader, id: string): Promise<QuestionRow> {
  const query = db.selectFrom('bill_questions').selectAll().where('id', '=', id);
  return found(await query.executeTakeFirst(), 'question');
}

export async function askQuestion(locked: LockedAccount, request: QuestionRequest) {
  const {tx, account, now} = locked;
  const {idempotencyKey, statementId, label = null, text} = request;
  const asked = await listQuestions(tx, account);
  const earlier = asked.find(each => each.idempotencyKey === idempotencyKey);
  if (earlier) {
    if (differs(earlier, {statementId, label, text})) {
      throw new Problem(
        409,
        'idempotency_key_reused',
        'We already have this question, as you first sent it.',
      );
    }
    return earlier;
  }
  const statement = await readStatement(tx, locked, statementId);
  const line = label === null ? undefined : findBillRow(statement, label, request.amountCents);
  if (label !== null && !line) {
    throw invalidField('label', 'That charge is not on this statement as it now stands.');
  }
  if (asked.filter(each => each.answer === null).length >= MAX_UNANSWERED) {
    throw new Problem(
      409,
      'too_many_questions',
      `You have ${MAX_UNANSWERED} questions waiting for an answer. Call us if this one cannot wait.`,
    );
  }
  const row: QuestionRow = {
    id: newId(),
    accountId: account.id,
    idempotencyKey,
    statementId,
    invoiceNumber: statement.invoiceNumber,
    periodStart: statement.periodStart,
    label,
    amountCents: line?.amountCents ?? statement.totalCents,
    text,
    answer: null,
    answeredAt: null,
    createdAt: now,
  };
  await tx.insertInto('bill_questions').values(row).execute();
  return present(row, account);
}

/** The same answer again changes nothing. Another one replaces it, and is told too. */
export async function answerQuestion(locked: LockedAccount, id: string, answer: string) {
  const {tx, account, now} = locked;
  const question = await findQuestion(tx, id);
  if (question.answer === answer) {
    return present(question, account);
  }
  const changes = {answer, answeredAt: now, exportSequence: null};
  await tx.updateTable('bill_questions').set(changes).where('id', '=', id).execute();
  const {statementId, label} = question;
  const bill = `your ${statementMonth(await findStatement(tx, account, statementId))} statement`;
  await notify(locked, {
    key: `bill-question:${newId()}`,
    type: 'billing',
    title: question.answer
      ? 'We updated our answer about your bill'
      : 'We answered your question about your bill',
    body: `About ${label ? `${label} on ${bill}` : bill}: ${answer}`,
    link: {screen: 'Statement', params: {statementId}},
  });
  return present({...question, ...changes}, account);
}
