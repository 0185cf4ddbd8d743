import {formatPeriod} from '#common/dates';
import {type CycleSummary, describeRoom, formatGb} from '#common/usage';
import {countOf} from '#common/words';
import {Copy} from '../../components/basics/Copy';
import {Line} from '../../components/basics/Layout';
import {Card} from '../../components/cards/Card';
import {LEVELS, UsageBar} from './UsageBar';

export function TotalCard({
  cycle,
  note,
}: {
  cycle: Omit<CycleSummary, 'reportedDays'> & {missingDays: number; finished?: boolean};
  note?: string;
}) {
  const {usedGb, allowanceGb, percent, level, missingDays} = cycle;
  return (
    <Card>
      <Line wrap gap="sm" accessible>
        <Copy>
          <Copy kind="hero">{formatGb(usedGb)}</Copy>
          {percent === null ? ' GB used' : ` of ${formatGb(allowanceGb)} GB`}
        </Copy>
        <Copy kind={percent === null ? 'heading' : 'hero'} ink={LEVELS[level].ink}>
          {percent === null ? 'Unlimited' : `${percent}%`}
        </Copy>
      </Line>
      {percent !== null && <UsageBar percent={percent} level={level} />}
      {percent !== null && (
        <Line wrap gap="xs">
          <Copy kind="strong" ink={LEVELS[level].ink}>
            {describeRoom(cycle, cycle.finished ? 'unused' : 'left')}
          </Copy>
          {level === 'amber' && <Copy kind="small">{LEVELS.amber.words}</Copy>}
        </Line>
      )}
      {missingDays > 0 && (
        <Copy kind="small" ink="heading">
          {`${countOf(missingDays, 'day')} missing, so the true total may be higher.`}
        </Copy>
      )}
      <Copy kind="small">
        {[formatPeriod(cycle.cycleStart, cycle.cycleEnd), note].filter(Boolean).join('\n')}
      </Copy>
    </Card>
  );
}
