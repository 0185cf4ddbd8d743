import {useState} from 'react';
import {View} from 'react-native';
import {formatPeriod, periodMonth} from '#common/dates';
import {type CycleSummary, formatGb} from '#common/usage';
import {countOf} from '#common/words';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {PillBar} from '../../components/basics/PillBar';
import {Tappable} from '../../components/basics/Tappable';
import {Card} from '../../components/cards/Card';
import {useNav} from '../../navigation/routes';
import {CycleBars} from './CycleBars';
import {styles} from './styles';
import {LEVELS} from './UsageBar';

const SHOWN_AT_FIRST = 6;

export function PastCycles({cycles}: {cycles: CycleSummary[]}) {
  const navigation = useNav();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? cycles : cycles.slice(0, SHOWN_AT_FIRST);
  const largestGb = Math.max(1, ...shown.map(cycle => cycle.usedGb));
  return shown.length > 0 ? (
    <Card title={`Last ${countOf(shown.length, 'cycle')}`}>
      <CycleBars cycles={shown} />
      <Column gap="none">
        {shown.map(({cycleStart, cycleEnd, usedGb, percent, level, reportedDays}) => {
          const total = reportedDays > 0 ? `${formatGb(usedGb, 0)} GB` : 'No data';
          const share = percent === null ? 'Unlimited' : `${percent}%`;
          return (
            <Tappable
              key={cycleStart}
              label={`${formatPeriod(cycleStart, cycleEnd)}: ${total}, ${share}`}
              onPress={() => navigation.navigate('Cycle', {cycleStart})}
              style={styles.cycle}>
              <Line wrap gap="xs">
                <Copy>{periodMonth(cycleStart, cycleEnd, 'MMM')}</Copy>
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
            </Tappable>
          );
        })}
      </Column>
      {shown.length < cycles.length && (
        <Button look="link" label="Show earlier cycles" onPress={() => setShowsAll(true)} />
      )}
    </Card>
  ) : null;
}
