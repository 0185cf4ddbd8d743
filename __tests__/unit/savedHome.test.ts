import {midnightsBetween} from '../../src/api/savedHome';

test.each([
  ['2027-01-09T23:50-08:00', '2027-01-10T00:10-08:00', 1],
  ['2027-01-09T00:10-08:00', '2027-01-09T23:50-08:00', 0],
  ['2027-01-09T23:00-08:00', '2027-01-12T08:00-08:00', 3],
  ['2027-01-09T12:00-08:00', '2027-01-02T12:00-08:00', 0],
])('from %s to %s, the date in Los Angeles moves on by %i', (loadedAt, now, days) => {
  expect(midnightsBetween({utcOffsetMinutes: -480}, Date.parse(loadedAt), Date.parse(now))).toBe(
    days,
  );
});
