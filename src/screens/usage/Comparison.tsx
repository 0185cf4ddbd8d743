import {formatDay, formatPeriod} from '#common/dates';
import {
  type ComparedCycle,
  type CycleFindings,
  formatGb,
  lengthOfCycle,
  wholeDaysOf,
} from '#common/usage';
import {countOf} from '#common/words';
import {Card} from '../../components/cards/Card';
import {Row, Rows} from '../../components/cards/Rows';

/** By the day, since cycles differ in length, may lack days and may be unfinished. */
function Against({
  label,
  averageGb,
  other,
}: {
  label: string;
  averageGb: number;
  other: ComparedCycle;
}) {
  const period = formatPeriod(other.cycleStart, other.cycleEnd);
  if (other.dailyAverageGb === null) {
    return <Row label={label} value="Not known" note={`${period} has no whole day measured.`} />;
  }
  const change = averageGb - other.dailyAverageGb;
  const size = formatGb(Math.abs(change), 1);
  const missing = lengthOfCycle(other) - other.reportedDays;
  return (
    <Row
      label={label}
      value={size === '0' ? 'About the same' : `${size} GB a day ${change < 0 ? 'less' : 'more'}`}
      note={`${period} used ${formatGb(other.usedGb)} GB${missing ? `, with ${countOf(missing, 'day')} missing` : ''}.`}
    />
  );
}

export function Comparison({cycle}: {cycle: CycleFindings}) {
  const {days, dailyAverageGb: averageGb, previous, yearAgo} = cycle;
  if (averageGb === null) {
    return null;
  }
  const peak = days.reduce((most, day) => ((day.gb ?? -1) > (most.gb ?? -1) ? day : most));
  return (
    <Card title="How it compares">
      <Rows>
        <Row
          label="Daily average"
          value={`${formatGb(averageGb, averageGb < 1 ? 2 : 1)} GB`}
          note={`Over ${countOf(wholeDaysOf(days).length, 'whole day')}.`}
        />
        <Row label="Peak day" value={`${formatDay(peak.date)}, ${formatGb(peak.gb ?? 0)} GB`} />
        {previous && (
          <Against label="Against the cycle before" averageGb={averageGb} other={previous} />
        )}
        {yearAgo && <Against label="Against a year before" averageGb={averageGb} other={yearAgo} />}
      </Rows>
    </Card>
  );
}
