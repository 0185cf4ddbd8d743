import {busy} from '../../../platform/http/problem';
import type {Services} from '../../../platform/services';
import {type ByInterface, type Counters, growthBetween} from '../modem/counters';
import {type ModemAnswer, type ModemReading, readModem} from '../modem/readModem';
import {addressOf} from '../settings';
import type {DeviceRow} from '../tables';
import {figureOf, levelFigures} from './grading';
import {READING_LASTS} from './signals';

/** Each holds a socket for a few seconds. */
const MAX_MODEMS_AT_ONCE = 500;

const beingRead = new Map<string, Promise<ModemAnswer>>();

/** Null for a device that this server does not reach itself. Checks that overlap share one reading. */
export async function askModem(services: Services, device: DeviceRow): Promise<ModemAnswer | null> {
  const address = addressOf(services.settings, device);
  if (!address) {
    return null;
  }
  let answer = beingRead.get(device.id);
  if (!answer) {
    if (beingRead.size >= MAX_MODEMS_AT_ONCE) {
      throw busy('Many people are checking their connection just now.');
    }
    answer = readModem(services, address).finally(() => beingRead.delete(device.id));
    beingRead.set(device.id, answer);
  }
  return answer;
}

/** A modem's figures, and the counters that its next check is to measure growth from. */
export function modemFigures(
  {levels, counts: [first, last]}: ModemReading,
  earlier: Counters | null,
) {
  const sinceEarlier =
    earlier && last.readAt - earlier.readAt <= READING_LASTS ? growthBetween(earlier, last) : null;
  const justNow = growthBetween(first, last);
  // The longer span catches what comes and goes, and the shorter what has only now begun.
  const growthFigure = (measure: 'uncorrectables' | 'timeouts', rows: ByInterface) =>
    Object.keys(rows).length > 0
      ? figureOf(measure, [Math.max(sinceEarlier?.[measure] ?? 0, justNow?.[measure] ?? 0)])
      : [];
  const ofLevels = levelFigures(levels);
  const ofGrowth = [
    ...growthFigure('uncorrectables', last.uncorrectables),
    ...growthFigure('timeouts', {...last.t3Timeouts, ...last.t4Timeouts}),
  ];
  return {
    measuredAt: last.readAt,
    // Quiet counters alone do not show that a line is good.
    figures: [
      ...ofLevels,
      ...ofGrowth.filter(({grade}) => ofLevels.length > 0 || grade !== 'good'),
    ],
    baseline: sinceEarlier ? earlier : first,
  };
}
