// How the scheduled payments stand against what is due.
import type {CalendarDate} from '#common/dates';
import type {Home} from '#common/home';
import {sumCents} from '#common/money';
import {confirmedPart} from '../owed';

const centsBy = (parts: Home['billing']['due'], date: CalendarDate) =>
  sumCents(parts, part => (part.date <= date ? part.amountCents : 0));

export const scheduledCentsBy = (home: Home, date: CalendarDate) =>
  centsBy(home.scheduledPayments, date);

/** The first due date that they do not cover in time, and by how much. */
export const firstShortfall = (home: Home) =>
  home.billing.due
    .map(({date}) => ({
      date,
      amountCents:
        confirmedPart(centsBy(home.billing.due, date), home) - scheduledCentsBy(home, date),
    }))
    .find(part => part.amountCents > 0);
