import {daysBetween, formatDate} from '#common/dates';
import {findAccountByNumber} from '../../account/records/lock';
import {type DayFirstReading, withDayFirst} from '../../platform/csv/dayFirst';
import {refuseFile} from '../../platform/csv/faults';
import type {Storage} from '../../platform/services';
import {dateAt} from '../../platform/time';

const FRESH_DAYS = 7;

/** Refuses a file that is this week's if its day comes first, and otherwise weeks or months old. */
export async function requireMonthFirst({db, clock}: Storage, dayFirst?: DayFirstReading) {
  if (!dayFirst) {
    return;
  }
  const {date, line, column, owner} = dayFirst.earliest;
  const ageOf = (day: string) => daysBetween(day, dateAt(clock(), 'UTC'));
  if (ageOf(dayFirst.from) > FRESH_DAYS || ageOf(dayFirst.to) < 0 || ageOf(date) <= FRESH_DAYS) {
    return;
  }
  // What is dated within the opening balance posts nothing, and is listed with its date.
  if (date > ((await findAccountByNumber(db.read, owner))?.openedOn ?? '')) {
    const message = `This date may be ${formatDate(date)} or ${formatDate(withDayFirst(date))}, and no other in the file shows which. Write dates as 2027-01-20, or give dateOrder in a mapping.`;
    refuseFile(line, message, column);
  }
}
