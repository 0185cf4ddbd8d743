import {MINUTE, SECOND} from '#common/dates';

/** One column's values, by interface number. */
export type ByInterface = Record<string, number>;

/** These run from the modem's last restart, so only their growth means anything. */
export interface Counters {
  readAt: number;
  uptimeMs: number;
  uncorrectables: ByInterface;
  t3Timeouts: ByInterface;
  t4Timeouts: ByInterface;
}

const WRAPS_AT = 2 ** 32;

/** More than one channel can count in a second. */
const FASTEST = {uncorrectables: 100_000, t3Timeouts: 100, t4Timeouts: 100};

/** What was counted between two readings. Nothing, if the modem restarted between them. */
export function growthBetween(earlier: Counters, later: Counters) {
  if (later.uptimeMs < earlier.uptimeMs) {
    return null;
  }
  const elapsed = Math.max(SECOND, later.readAt - earlier.readAt);

  function growthOf(counter: keyof typeof FASTEST): number {
    let total = 0;
    for (const [row, count] of Object.entries(later[counter])) {
      const rise = count - (earlier[counter][row] ?? count);
      // A count that fell has wrapped, if it had the time to. Otherwise it was cleared.
      const hasWrapped = rise < 0 && rise + WRAPS_AT <= (FASTEST[counter] * elapsed) / SECOND;
      total += hasWrapped ? rise + WRAPS_AT : Math.max(0, rise);
    }
    return total;
  }

  return {
    uncorrectables: Math.round((growthOf('uncorrectables') * MINUTE) / elapsed),
    timeouts: growthOf('t3Timeouts') + growthOf('t4Timeouts'),
  };
}
