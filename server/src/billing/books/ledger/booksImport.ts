import {referenceField} from '#common/fields';
import {findAccountsByNumber, lockAccounts} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import * as cells from '../../../platform/csv/cells';
import {type Columns, required, type RowOf} from '../../../platform/csv/columns';
import {type Findings, type ImportKind, importKind} from '../../../platform/csv/kind';
import type {Group} from '../../../platform/csv/spool';
import type {Reader, Tx} from '../../../platform/db/database';
import {Books} from './books';
import {countOrHold, heldKey, type RecordKind} from './held';
import {AlreadyCounted} from './providerRecords';
import {readAllBooks} from './readBooks';
import {saveBooks} from './saveBooks';

type Lined = {line: number};

/** One account's part of a file. */
export class AccountFile {
  private readonly held: {row: Lined; key: string}[] = [];

  constructor(
    readonly books: Books,
    readonly findings: Findings,
  ) {}

  /** Counts a row's record, or holds it, or notes its fault. */
  async count<Item, Result>(row: Lined, kind: RecordKind<Item, Result>, read: () => Item) {
    const {books, findings} = this;
    let result: Result | undefined;
    await findings.attempt(row, async () => {
      const record = read();
      this.held.push({row, key: heldKey(kind, record)});
      try {
        result = countOrHold(books, kind, record);
      } catch (error) {
        if (error instanceof AlreadyCounted && error.date) {
          findings.beforeOpening.push({
            line: row.line,
            accountNumber: books.account.accountNumber,
            date: error.date,
          });
        }
        throw error;
      }
    });
    return result;
  }

  /** Without an opening balance, a year of old statements would be loaded as a year of debt. */
  hasOpened(row: Lined): boolean {
    const opened =
      this.books.account.openedOn !== null || this.books.ledger.some(entry => !entry.paymentId);
    if (!opened) {
      const message = `Account ${this.books.account.accountNumber} has no opening balance. Import that first; a new customer's is 0.`;
      this.findings.fault(row, 'accountNumber', message);
    }
    return opened;
  }

  /** Called last, since a later row may settle an earlier one. */
  reportHeld(): void {
    for (const {row, key} of this.held) {
      const record = this.books.held.get(key);
      if (record?.status === 'held') {
        this.findings.held.push({
          line: row.line,
          accountNumber: this.books.account.accountNumber,
          message: record.message,
        });
      }
    }
  }
}

interface BooksImport<Shape extends Columns, Shared> extends Pick<
  ImportKind<Shape>,
  'columns' | 'batchRows'
> {
  /** Reads what the rules need beside the books, once for a batch. */
  prepare?(db: Reader, all: Books[], rows: RowOf<Shape>[]): Promise<Shared>;
  apply(file: AccountFile, rows: Group<RowOf<Shape>>['rows'], shared: Shared): Promise<void>;
  /** Where no stored record can make a row faulty, the check before a real import reads none. */
  mayClash?(row: RowOf<Shape>): boolean;
  save?(tx: Tx, all: Books[]): Promise<void>;
}

/** A file of money. Checking it runs the same rules on the same books, and saves nothing. */
export function booksImport<Shape extends Columns, Shared = undefined>({
  prepare,
  apply,
  save,
  mayClash = () => true,
  ...kind
}: BooksImport<Shape, Shared>) {
  type Groups = Group<RowOf<Shape>>[];

  async function applyAll(db: Reader, groups: Groups, all: Books[], findings: Findings) {
    const shared = await prepare?.(
      db,
      all,
      groups.flatMap(group => group.rows),
    );
    const byNumber = new Map(all.map(books => [books.account.accountNumber, books]));
    for (const group of groups) {
      const books = byNumber.get(group.key);
      if (books) {
        const file = new AccountFile(books, findings);
        await apply(file, group.rows, shared as Shared);
        file.reportHeld();
      } else {
        findings.unknownAccount(group);
      }
    }
  }

  return importKind<Shape>({
    ...kind,
    batchGroups: 64,
    async check(groups, {db, now, findings, isDryRun}) {
      const accounts = await findAccountsByNumber(
        db,
        groups.map(group => group.key),
      );
      const clashing = new Set(
        groups.flatMap(({key, rows}) => (isDryRun || rows.some(mayClash) ? key : [])),
      );
      const needsBooks = (account: AccountRow) =>
        !account.openedOn || clashing.has(account.accountNumber);
      const blank = accounts
        .filter(account => !needsBooks(account))
        .map(account => new Books(account, now));
      await applyAll(
        db,
        groups,
        [...blank, ...(await readAllBooks(db, accounts.filter(needsBooks), now))],
        findings,
      );
    },
    async write(groups, work) {
      const locked = await lockAccounts(
        work,
        groups.map(group => group.key),
      );
      const all = await readAllBooks(
        work.tx,
        locked.map(each => each.account),
        work.now,
      );
      await applyAll(work.tx, groups, all, work.findings);
      await save?.(work.tx, all);
      await saveBooks(work, all);
    },
  });
}

export const reference = required(cells.identifier, referenceField);
