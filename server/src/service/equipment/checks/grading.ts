import type {Check, Figure} from '#common/equipment';
import {BANDS, type Grade, GRADES, type Measure} from '#common/signal';

export const MAX_CHANNELS = 256;

type Level = number | null | undefined;

/** Each channel's levels, as the modem or the provider gave them. */
export interface Levels {
  downstream: {powerDbmv: Level; snrDb: Level}[];
  upstream: {powerDbmv: Level}[];
}

const isWithin = ([lowest, highest]: [number, number], value: number) =>
  value >= lowest && value <= highest;

export const isPossible = (measure: Measure, value: number) =>
  isWithin(BANDS[measure].possible, value);

function gradeOf(measure: Measure, values: number[]): Grade {
  const {good, usable} = BANDS[measure];
  if (values.every(value => isWithin(good, value))) {
    return 'good';
  }
  return values.every(value => isWithin(usable, value)) ? 'marginal' : 'poor';
}

/** One figure for all the channels, or none when no channel has a believable value. */
export function figureOf(measure: Measure, channels: Level[]): Figure[] {
  const values = channels.filter(
    (value): value is number => typeof value === 'number' && isPossible(measure, value),
  );
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  return values.length > 0 ? [{measure, lowest, highest, grade: gradeOf(measure, values)}] : [];
}

export function levelFigures({downstream, upstream}: Levels): Figure[] {
  // A power of 0 dBmV is ideal, so it is the noise ratio that tells an unused channel.
  const inUse = downstream.filter(({powerDbmv, snrDb}) => snrDb ?? powerDbmv);
  return [
    ...figureOf(
      'downstreamPower',
      inUse.map(channel => channel.powerDbmv),
    ),
    ...figureOf(
      'signalToNoise',
      inUse.map(channel => channel.snrDb),
    ),
    ...figureOf(
      'upstreamPower',
      upstream.map(channel => channel.powerDbmv),
    ),
  ];
}

/** A line is as good as its worst figure. */
export const signalOf = (figures: Figure[]): Check['signal'] =>
  GRADES.find(grade => figures.some(figure => figure.grade === grade)) ?? 'unknown';
