// Reads what many accounts have stored, each between dates of its own, in one query.
import {addDays, type CalendarDate} from '#common/dates';
import {groupBy} from '../../platform/collections';
import type {Reader} from '../../platform/db/database';
import {MAX_CYCLE_DAYS} from './cycleInput';
import type {CycleRow, ReadingRow} from './tables';

interface Span {
  accountId: string;
  from: CalendarDate;
  to: CalendarDate;
}

/** From the first of these dates to the last. There must be one. */
export const spanOf = (accountId: string, dates: CalendarDate[]): Span => ({
  accountId,
  from: dates.reduce((first, date) => (date < first ? date : first)),
  to: dates.reduce((last, date) => (date > last ? date : last)),
});

async function readSpans<Row extends {accountId: string}>(
  spans: Span[],
  query: (shared: (Span & {ids: string[]})[]) => Promise<Row[]>,
): Promise<Map<string, Row[]>> {
  // In a nightly file most accounts have the same dates, and so share one condition.
  const shared = [...groupBy(spans, ({from, to}) => from + to).values()].map(same => ({
    ...same[0],
    ids: same.map(span => span.accountId),
  }));
  return groupBy(shared.length > 0 ? await query(shared) : [], row => row.accountId);
}

export const readingsWithin = (db: Reader, spans: Span[]) =>
  readSpans<ReadingRow>(spans, shared =>
    db
      .selectFrom('readings')
      .selectAll()
      .where(eb =>
        eb.or(
          shared.map(({ids, from, to}) =>
            eb.and([eb('accountId', 'in', ids), eb.between('date', from, to)]),
          ),
        ),
      )
      .execute(),
  );

export const cyclesTouching = (db: Reader, spans: Span[]) =>
  readSpans<CycleRow>(spans, shared =>
    db
      .selectFrom('cycles')
      .selectAll()
      .where(eb =>
        eb.or(
          shared.map(({ids, from, to}) =>
            eb.and([
              eb('accountId', 'in', ids),
              eb.between('cycleStart', addDays(from, -MAX_CYCLE_DAYS), to),
              eb('cycleEnd', '>=', from),
            ]),
          ),
        ),
      )
      .execute(),
  );
