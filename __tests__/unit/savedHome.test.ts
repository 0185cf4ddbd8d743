import fc from 'fast-check';
import {DAY, daysBetween, HOUR} from '#common/dates';
import {comingClockChanges} from '../../server/src/account/records/clockChanges';
import {dateAt, offsetMinutes} from '../../server/src/platform/time';
import {midnightsBetween} from '../../src/api/savedHome';

function midnightsIn(timeZone: string, loadedAt: number, now: number) {
  const home = {
    today: dateAt(loadedAt, timeZone),
    utcOffsetMinutes: offsetMinutes(loadedAt, timeZone),
    clockChanges: comingClockChanges(loadedAt, timeZone),
  };
  return midnightsBetween(home, loadedAt, now);
}

test.each([
  ['2027-01-09T23:50-08:00', '2027-01-10T00:10-08:00', 1],
  ['2027-01-09T00:10-08:00', '2027-01-09T23:50-08:00', 0],
  ['2027-01-09T23:00-08:00', '2027-01-12T08:00-08:00', 3],
  ['2027-01-09T12:00-08:00', '2027-01-02T12:00-08:00', 0],
  ['2027-03-13T12:00-08:00', '2027-03-13T23:30-08:00', 0],
  ['2027-03-13T12:00-08:00', '2027-03-15T00:30-07:00', 2],
  ['2027-11-06T12:00-07:00', '2027-11-07T00:30-07:00', 1],
  ['2027-11-06T12:00-07:00', '2027-11-07T23:30-08:00', 1],
])('from %s to %s, the date in Los Angeles moves on by %i', (loadedAt, now, days) => {
  expect(midnightsIn('America/Los_Angeles', Date.parse(loadedAt), Date.parse(now))).toBe(days);
});

test("for each hour of the year after it loaded, a saved Home has the server's date", () => {
  const zones = fc.constantFrom('America/New_York', 'America/Phoenix', 'America/Adak');
  const instants = fc.integer({min: Date.parse('2027-01-01'), max: Date.parse('2033-01-01')});
  fc.assert(
    fc.property(zones, instants, (zone, loadedAt) => {
      const hours = Array.from({length: (364 * DAY) / HOUR}, (_, hour) => loadedAt + hour * HOUR);
      const truthAt = now => daysBetween(dateAt(loadedAt, zone), dateAt(now, zone));
      expect(hours.filter(now => midnightsIn(zone, loadedAt, now) !== truthAt(now))).toEqual([]);
    }),
    {seed: 1, numRuns: 10},
  );
});
