import {notifyAll} from '../../../account/notifications/notify';
import type {AccountRow} from '../../../account/records/tables';
import {alertOperator} from '../../../platform/alerts';
import {changedFields} from '../../../platform/collections';
import {insertRows, replaceRows, updateRows} from '../../../platform/db/bulkWrites';
import type {Tx} from '../../../platform/db/database';
import {raise} from '../../../platform/feature';
import type {Work, WorkWithEvents} from '../../../platform/services';
import type {Books} from './books';
import {deriveFigures} from './figures';
import {outOfStepAlert} from './outOfStep';
import type {StatementRow} from './statementRow';

/** The rows that are not as they were read. */
function changedRows<Row>(stored: Row[], current: Map<string, Row>): Row[] {
  const unchanged = new Set(stored);
  return [...current.values()].filter(row => !unchanged.has(row));
}

async function saveLedger(tx: Tx, all: Books[]): Promise<void> {
  const posted = all.flatMap(books => books.ledger.slice(books.stored.ledger.length));
  await insertRows(tx, 'ledger', posted);
  for (const {accountId, position, reason, description} of all.flatMap(books => books.explained)) {
    await tx
      .updateTable('ledger')
      .set({reason, description})
      .where('accountId', '=', accountId)
      .where('position', '=', position)
      .execute();
  }
}

async function saveStatements(tx: Tx, all: Books[]): Promise<void> {
  const added: StatementRow[] = [];
  const edits: (Partial<StatementRow> & {id: string})[] = [];
  for (const {stored, statements} of all) {
    for (const row of changedRows(stored.statements, statements)) {
      const before = stored.statements.find(each => each.id === row.id);
      const changes = before && changedFields(before, row);
      if (changes) {
        edits.push({...changes, id: row.id});
      } else if (!before) {
        added.push(row);
      }
    }
  }
  await insertRows(tx, 'statements', added);
  await updateRows(tx, 'statements', edits);
}

const COUNTED_COLUMNS = [
  'accountId',
  'reference',
  'countedAs',
  'description',
  'amountCents',
  'date',
] as const;

async function saveHeld(work: Work, {account, stored, held}: Books): Promise<void> {
  for (const {id} of stored.held.filter(row => held.get(row.recordKey) !== row)) {
    await work.tx.deleteFrom('held_records').where('id', '=', id).execute();
  }
  const added = changedRows(stored.held, held);
  await insertRows(work.tx, 'held_records', added);
  const [first, ...others] = added.filter(row => row.status === 'held');
  if (first) {
    await alertOperator(work, {
      kind: 'held_record',
      key: first.id,
      accountNumber: account.accountNumber,
      message: `${others.length > 0 ? `${others.length + 1} records are held. The first` : 'A record is held'}: ${first.message}`,
    });
  }
}

/** The one way that a balance changes. The accounts must be locked, and their books read since. */
export async function saveBooks(work: WorkWithEvents, all: Books[]): Promise<void> {
  const {tx, now, isNightlyLoad} = work;
  const accounts: (Partial<AccountRow> & {id: string})[] = [];
  for (const books of all) {
    const {account} = books;
    const {figures, latestBill} = deriveFigures(books);
    const awaitsLoad = isNightlyLoad && (figures.outOfStepCents || account.reviewAt !== null);
    const reviewAt = awaitsLoad ? (account.reviewAt ?? now) : null;
    const changes = changedFields(account, {...figures, reviewAt});
    if (changes) {
      accounts.push({id: account.id, ...changes});
      Object.assign(account, changes);
    }
    if (latestBill && figures.outOfStepCents && !isNightlyLoad) {
      await alertOperator(work, outOfStepAlert(account, latestBill, figures.outOfStepCents));
    }
    await saveHeld(work, books);
  }
  await saveLedger(tx, all);
  await saveStatements(tx, all);
  await replaceRows(
    tx,
    'counted_records',
    [...COUNTED_COLUMNS],
    all
      .flatMap(books => changedRows(books.stored.counted, books.counted))
      .flatMap(row => COUNTED_COLUMNS.map(column => row[column])),
  );
  await updateRows(tx, 'accounts', accounts);
  await notifyAll(
    work,
    all.flatMap(({account, notices}) => notices.map(notice => ({account, notice}))),
  );
  await raise('booksChanged', work, all);
}

declare module '../../../platform/feature' {
  interface Events {
    booksChanged(work: WorkWithEvents, all: Books[]): Promise<void>;
  }
}
