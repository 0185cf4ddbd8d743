import {allForYear} from '@18f/us-federal-holidays';
import {addDays, type CalendarDate} from '#common/dates';
import {dateAt} from '../../platform/time';

/** The Federal Reserve's, whatever the provider's or the subscriber's. */
export const BANK_TIME_ZONE = 'America/New_York';
const PRENOTE_WAIT_DAYS = 3;

const holidaysByYear = new Map<number, string[]>();

function isBankingDay(date: CalendarDate): boolean {
  const day = new Date(date);
  const year = day.getUTCFullYear();
  if (!holidaysByYear.has(year)) {
    // Unlike federal offices, the Reserve Banks open on the Friday before a Saturday holiday.
    const holidays = allForYear(year, {shiftSaturdayHolidays: false, shiftSundayHolidays: true});
    holidaysByYear.set(
      year,
      holidays.map(holiday => holiday.dateString),
    );
  }
  return ![0, 6].includes(day.getUTCDay()) && !holidaysByYear.get(year)!.includes(date);
}

export function addBankingDays(date: CalendarDate, days: number): CalendarDate {
  const next = addDays(date, 1);
  return days === 0 ? date : addBankingDays(next, days - Number(isBankingDay(next)));
}

export const bankDateAt = (instant: number) => dateAt(instant, BANK_TIME_ZONE);

/** When the entries of a file written on this day settle. */
export const settlementDay = (writtenOn: CalendarDate) => addBankingDays(writtenOn, 1);

export const firstDebitDay = (prenoteSettlesOn: CalendarDate) =>
  addBankingDays(prenoteSettlesOn, PRENOTE_WAIT_DAYS);

/** The soonest that a payment made now can leave an account. */
export function expectedDebitDay(now: number, debitFrom: CalendarDate | null): CalendarDate {
  const today = bankDateAt(now);
  const from = debitFrom ?? firstDebitDay(settlementDay(today));
  return settlementDay(from > today ? from : today);
}
