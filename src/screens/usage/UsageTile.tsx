import {daysBetween} from '#common/dates';
import type {Home} from '#common/home';
import {formatGb} from '#common/usage';
import {countOf} from '#common/words';
import {Copy} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {Tile} from '../../components/cards/Tile';
import {useNav} from '../../navigation/routes';
import {UsageBar} from './UsageBar';

function summarize({usage, today}: Home): string {
  if (!usage) {
    return 'No current cycle';
  }
  const used = formatGb(usage.usedGb);
  const left = countOf(daysBetween(today, usage.cycleEnd) + 1, 'day');
  return usage.allowanceGb
    ? `${used} of ${formatGb(usage.allowanceGb)} GB, ${left} left`
    : `${used} GB used, Unlimited`;
}

export function UsageTile({home}: {home: Home}) {
  const navigation = useNav();
  const {usage, account} = home;
  return usage || account.services.includes('internet') ? (
    <Tile
      title="Usage"
      summary={summarize(home)}
      icon="chart-line"
      fill="brand"
      gradient="usage"
      onPress={() => navigation.navigate('Usage')}>
      {usage && usage.percent !== null && (
        <Line>
          <Column grow>
            <UsageBar percent={usage.percent} level={usage.level} />
          </Column>
          <Copy kind="strong">{usage.percent}%</Copy>
        </Line>
      )}
    </Tile>
  ) : null;
}
