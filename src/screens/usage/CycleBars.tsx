import {BarChart} from 'react-native-chart-kit/v2';
import {Rect} from 'react-native-svg';
import {formatDay} from '#common/dates';
import {type CycleSummary, formatGb} from '#common/usage';
import {useNav} from '../../navigation/routes';
import {usePalette} from '../../theme/appearance';
import {ChartFrame} from './ChartFrame';
import {LEVELS} from './UsageBar';

/** The cycles' totals on one scale, oldest first, each coloured by its own allowance. */
export function CycleBars({cycles}: {cycles: CycleSummary[]}) {
  const navigation = useNav();
  const {bars} = usePalette();
  const data = [...cycles].reverse();
  // By the first day, since two cycles can share a month.
  const names = data.map(cycle => formatDay(cycle.cycleStart));
  return (
    <ChartFrame>
      {frame => (
        <BarChart
          {...frame}
          data={data}
          xKey="cycleStart"
          yKey="usedGb"
          yDomain={{min: 0, max: Math.max(1, ...data.map(cycle => cycle.usedGb)), nice: true}}
          formatXLabel={(_, index) => names[index] ?? ''}

          formatYLabel={gb => formatGb(gb)}
          renderBar={({bar: {x, y, width, height, raw}, radius}) => (
            <Rect
              {...{x, y, width, height}}
              rx={radius}
              fill={bars[LEVELS[raw?.level ?? 'normal'].fill]}
            />
          )}
          interaction={{
            mode: 'tap',
            onSelect: ({x}) => navigation.navigate('Cycle', {cycleStart: String(x)}),
          }}
          accessibilityLabel="Chart of each cycle's total in GB. The list below has the same figures."
        />
      )}
    </ChartFrame>
  );
}
