import {formatDay, formatTime} from '#common/dates';
import {Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {DataScreen} from '../../components/frame/DataScreen';
import {EmptyView} from '../../components/states/StateViews';
import type {RouteProps} from '../../navigation/routes';
import {useExport, useUsage} from './api';
import {Comparison} from './Comparison';
import {DailyChart} from './DailyChart';
import {Insights} from './Insights';
import {OutlookCard, PaceWarning, SilentMeter} from './Outlook';
import {PastCycles} from './PastCycles';
import {TotalCard} from './TotalCard';

export function UsageScreen({navigation}: RouteProps<'Usage'>) {
  const query = useUsage();
  const exporting = useExport();
  const {plan, days = []} = query.data ?? {};
  return (
    <DataScreen
      query={query}
      what="your usage"
      title="Usage"
      overlap
      subtitle={plan ? `${plan.name}: ${plan.downMbps} down, ${plan.upMbps} up (Mbps)` : undefined}
      actions={[
        plan && {
          label: 'Day by day',
          icon: 'table',
          onPress: () => navigation.navigate('Cycle', {cycleStart: plan.cycleStart}),
        },
        plan && {label: 'Export', icon: 'download', onPress: () => exporting.mutate(days)},
      ]}>
      {usage => (
        <>
          {plan ? (
            <>
              <TotalCard
                cycle={{...usage, ...plan}}
                note={
                  usage.measuredThrough
                    ? `Measured through ${formatDay(usage.measuredThrough)}, ${formatTime(usage.measuredThrough)}`
                    : 'Nothing measured yet'
                }
              />
              <Failure error={exporting.error} />
              <SilentMeter silentSince={usage.silentSince} />
              <PaceWarning forecast={usage.forecast} />
              <DailyChart days={days} />
              <Insights insights={usage.insights} />
              <OutlookCard usage={usage} />
              <Comparison cycle={usage} />
            </>
          ) : (
            <Card>
              <EmptyView
                icon="chart-line"
                title="No cycle covers today"
                message="This cycle's use will show here once it is being measured. Check back tomorrow."
              />
            </Card>
          )}
          <PastCycles cycles={usage.cycles} />
        </>
      )}
    </DataScreen>
  );
}
