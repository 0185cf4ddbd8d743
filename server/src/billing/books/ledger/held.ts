import {Problem} from '../../../platform/http/problem';
import {newId} from '../../../platform/ids';
import type {Books} from './books';

/** A record that cannot be counted as it stands. A route refuses it; in a file it is held. */
export class Unsettled extends Problem {
  constructor(
    problem: Problem,
    readonly lowersBalance: boolean,
  ) {
    super(problem.status, problem.code, problem.message, problem.members);
  }
}

/** We cannot tell whether it is the same money as `other`. Sending it with `field` settles that. */
export const mayBeCounted = (
  code: string,
  detail: string,
  {lowersBalance, ...members}: {other: string; field: string; lowersBalance: boolean},
) => new Unsettled(new Problem(409, code, detail, members), lowersBalance);

export interface RecordKind<Item = never, Result = unknown> {
  name: string;
  /** The same for each arrival of one record. */
  keyOf(record: Item): string;
  /** Changes nothing if it throws. */
  count(books: Books, record: Item): Result;
  /** Whatever it is held for, automatic payments then wait for it. */
  showsLessOwed?(books: Books, record: Item): boolean;
}

export const heldKey = <Item>(kind: RecordKind<Item>, record: Item) =>
  `${kind.name}:${kind.keyOf(record)}`;

/** Counts a record, which ends any hold on an earlier arrival of it. */
export function countRecord<Item, Result>(
  books: Books,
  kind: RecordKind<Item, Result>,
  record: Item,
): Result {
  const result = kind.count(books, record);
  books.held.delete(heldKey(kind, record));
  return result;
}

export function countOrHold<Item, Result>(
  books: Books,
  kind: RecordKind<Item, Result>,
  item: Item,
): Result | undefined {
  try {
    return countRecord(books, kind, item);
  } catch (error) {
    if (!(error instanceof Unsettled)) {
      throw error;
    }
    const recordKey = heldKey(kind, item);
    const record = JSON.stringify(item);
    if (books.held.get(recordKey)?.record !== record) {
      books.held.set(recordKey, {
        id: newId(),
        accountId: books.account.id,
        kind: kind.name,
        recordKey,
        record,
        code: error.code,
        message: error.message,
        lowersBalance: Number(error.lowersBalance || Boolean(kind.showsLessOwed?.(books, item))),
        status: 'held',
        createdAt: books.now,
      });
    }
  }
}

/** Counts the held records that others have since settled. */
export function retryHeld(books: Books, kinds: RecordKind[]): void {
  for (let before = Infinity; books.held.size < before;) {
    before = books.held.size;
    for (const row of books.held.values()) {
      const kind = kinds.find(each => each.name === row.kind);
      try {
        if (kind && row.status === 'held') {
          countRecord(books, kind, JSON.parse(row.record) as never);
        }
      } catch (error) {
        if (!(error instanceof Problem)) {
          throw error;
        }
      }
    }
  }
}
