import {daysBetween, formatDay} from '#common/dates';
import {type CycleSummary, formatGb, type Insight, type UsageDay, wholeDaysOf} from '#common/usage';
import {countOf} from '#common/words';
import {findLastingRise, type Rise} from './lastingRise';
import {type DaysSummary, medianOf, spreadOf, summarizeDays, sumOf} from './statistics';

const MAX_INSIGHTS = 3;
/** At most so many days, among at least so many, in a cycle so many times as uneven as usual. */
const FEW_DAYS = {most: 5, among: 10, timesUneven: 2.5};
/** A rise that began longer than this before a cycle is the earlier cycle's news. */
const RISE_NEWS_DAYS = 14;
const OUTGROWN = {times: 3, ofLast: 6};

export const INSIGHT_GUIDES: Record<Insight['kind'], string> = {
  upload_jump: 'high-upload',
  rise: 'high-data-use',
  heavy_days: 'heavy-data-days',
  outgrown_plan: 'data-allowance',
};

const describeRise = ({fromGb, toGb}: Rise) =>
  `a typical day went from ${formatGb(fromGb, fromGb < 1 ? 2 : 1)} GB to ${formatGb(toGb, 1)} GB`;

function describeRises(days: UsageDay[], daysBefore: UsageDay[]) {
  const whole = wholeDaysOf(days).length > 0 ? wholeDaysOf([...daysBefore, ...days]) : [];
  const ifNews = (rise: Rise | null) =>
    rise && daysBetween(rise.since, days[0]!.date) <= RISE_NEWS_DAYS ? rise : null;
  const total = ifNews(findLastingRise(whole));
  const uploads = whole.flatMap(({date, uploadGb: gb}) => (gb === null ? [] : {date, gb}));
  // Once upload is no longer sent, nothing shows that it stayed up.
  const upload =
    uploads.at(-1)?.date === whole.at(-1)?.date ? ifNews(findLastingRise(uploads)) : null;
  const sizeOf = (rise: Rise | null) => (rise ? rise.toGb - rise.fromGb : 0);
  return {
    upload_jump:
      upload &&
      `Upload jumped on ${formatDay(upload.since)} and stayed up: ${describeRise(upload)}.`,
    // A rise that is mostly the upload's is the same news.
    rise:
      total && sizeOf(total) > 2 * sizeOf(upload)
        ? `Your use rose from ${formatDay(total.since)}: ${describeRise(total)}.`
        : null,
  };
}

function describeHeavyDays(days: UsageDay[], earlier: DaysSummary[]): string | null {
  const amounts = wholeDaysOf(days).map(day => day.gb);
  const heavy = days.filter(day => day.heavy);
  const totalOf = (some: UsageDay[]) => sumOf(some.flatMap(day => day.gb ?? []));
  const percent = Math.floor((100 * totalOf(heavy)) / totalOf(days));
  const standsOut =
    percent > 50 &&
    heavy.length <= FEW_DAYS.most &&
    amounts.length >= Math.max(FEW_DAYS.among, 4 * heavy.length) &&
    // Some households' months always look like this.
    spreadOf(summarizeDays(amounts)) > FEW_DAYS.timesUneven * medianOf(earlier.map(spreadOf));
  return standsOut
    ? `${countOf(heavy.length, 'day')} (${heavy.map(day => formatDay(day.date)).join(', ')}) made up ${percent}% of the data measured in this cycle.`
    : null;
}

type Total = Pick<CycleSummary, 'usedGb' | 'allowanceGb'>;

function describeOutgrowing(allowanceGb: number, earlier: Total[]): string | null {
  const recent = earlier.slice(0, OUTGROWN.ofLast);
  const changedAt = recent.findIndex(cycle => cycle.allowanceGb !== allowanceGb);
  const onThisPlan = changedAt < 0 ? recent : recent.slice(0, changedAt);
  const isOver = (cycle: Total) => allowanceGb > 0 && cycle.usedGb > allowanceGb;
  const times = onThisPlan.filter(isOver).length;
  return times >= OUTGROWN.times && onThisPlan.slice(0, 2).some(isOver)
    ? `You went over your ${formatGb(allowanceGb)} GB allowance in ${times} of the ${onThisPlan.length} cycles before this one.`
    : null;
}

interface Evidence {
  allowanceGb: number;
  days: UsageDay[];
  /** The days of the cycle before, so that a change near a cycle's start is seen too. */
  daysBefore: UsageDay[];
  /** Newest first. */
  earlier: (Total & DaysSummary)[];
}

/** What stands out in a cycle. It names no cause, since the figures show none. */
export function findInsights({allowanceGb, days, daysBefore, earlier}: Evidence): Insight[] {
  const texts: Record<Insight['kind'], string | null> = {
    ...describeRises(days, daysBefore),
    heavy_days: describeHeavyDays(
      days,
      earlier.filter(cycle => cycle.count >= FEW_DAYS.among),
    ),
    outgrown_plan: describeOutgrowing(allowanceGb, earlier),
  };
  return (Object.keys(texts) as Insight['kind'][])
    .flatMap(kind => (texts[kind] ? {kind, text: texts[kind], guideId: INSIGHT_GUIDES[kind]} : []))
    .slice(0, MAX_INSIGHTS);
}
