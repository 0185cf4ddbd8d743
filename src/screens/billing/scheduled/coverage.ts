// How the scheduled payments stand against what is due.
import type {CalendarDate} from '#common/dates';
import type {Home} from '#common/home';
import {centsBy, owedParts} from '../owed';

export const scheduledCentsBy = (home: Home, date: CalendarDate) =>
  centsBy(home.scheduledPayments, date);

/** The first due date that they do not cover in time, and by how much. */
export const firstShortfall = (home: Home) =>
  owedParts(home)
    .map(({date}) => ({
      date,
      amountCents: centsBy(owedParts(home), date) - scheduledCentsBy(home, date),
    }))
    .find(part => part.amountCents > 0);
