import {formatPeriod} from '#common/dates';
import {type CycleSummary, formatGb} from '#common/usage';
import {Copy} from '../../components/basics/Copy';
import {Line} from '../../components/basics/Layout';
import {Card} from '../../components/cards/Card';
import {LEVELS, UsageBar} from './UsageBar';

export function TotalCard({
  cycle,
  note,
}: {
  cycle: Omit<CycleSummary, 'reportedDays'>;
  note?: string;
}) {
  const {usedGb, allowanceGb, percent, level} = cycle;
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
      {level !== 'normal' && (
        <Copy kind="strong" ink={LEVELS[level].ink}>
          {usedGb > allowanceGb ? `${formatGb(usedGb - allowanceGb)} GB over` : LEVELS[level].words}
        </Copy>
      )}
      <Copy kind="small">
        {[formatPeriod(cycle.cycleStart, cycle.cycleEnd), note].filter(Boolean).join('\n')}
      </Copy>
    </Card>
  );
}
