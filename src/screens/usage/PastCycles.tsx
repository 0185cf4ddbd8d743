import {useState} from 'react';
import {View} from 'react-native';
import {formatPeriod} from '#common/dates';
import {type CycleSummary, formatGb, lengthOfCycle} from '#common/usage';
import {countOf} from '#common/words';
import {Copy} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {PillBar} from '../../components/basics/PillBar';
import {Tappable} from '../../components/basics/Tappable';
import {Card} from '../../components/cards/Card';
import {Pills} from '../../components/forms/Pills';
import {useNav} from '../../navigation/routes';
import {CycleBars} from './CycleBars';
import {styles} from './styles';
import {LEVELS} from './UsageBar';

const COUNTS = [3, 6, 12] as const;

export function PastCycles({cycles}: {cycles: CycleSummary[]}) {
  const navigation = useNav();
  const [count, setCount] = useState<number>(COUNTS[1]);
  const shown = cycles.slice(0, count);
  // Each choice must show more than the one before it.
  const counts = COUNTS.filter((_, index) => cycles.length > (COUNTS[index - 1] ?? 0));
  const largestGb = Math.max(1, ...shown.map(cycle => cycle.usedGb));
  return shown.length > 0 ? (
    <Card title={`Last ${countOf(shown.length, 'cycle')}`}>
      {counts.length > 1 && (
        <Pills
          label="Cycles to show"
          options={counts.map(each => [each, `${each} cycles`])}
          value={count}
          onChange={setCount}
        />
      )}
      <CycleBars cycles={shown} />
      <Column gap="none">
        {shown.map(cycle => {
          const {cycleStart, cycleEnd, usedGb, percent, level, reportedDays} = cycle;
          const period = formatPeriod(cycleStart, cycleEnd);
          const missingDays = lengthOfCycle(cycle) - reportedDays;
          const missing =
            missingDays > 0 && reportedDays > 0 && `${countOf(missingDays, 'day')} missing`;
          const total = reportedDays > 0 ? `${formatGb(usedGb, 0)} GB` : 'No data';
          const share = percent === null ? 'Unlimited' : `${percent}%`;
          return (
            <Tappable
              key={cycleStart}
              label={[`${period}: ${total}`, reportedDays > 0 && share, missing]
                .filter(Boolean)
                .join(', ')}
              onPress={() => navigation.navigate('Cycle', {cycleStart})}
              style={styles.cycle}>
              <Line wrap gap="xs">
                <Copy>{period}</Copy>
                <Copy kind="small">
                  <Copy kind="strong">{total}</Copy>
                  {reportedDays > 0 && `, ${share}`}
                </Copy>
              </Line>
              <View aria-hidden>
                <PillBar
                  label={share}
                  percent={percent ?? (usedGb / largestGb) * 100}
                  fill={LEVELS[level].fill}
                />
              </View>
              {missing && <Copy kind="small">{missing}</Copy>}
            </Tappable>
          );
        })}
      </Column>
    </Card>
  ) : null;
}
