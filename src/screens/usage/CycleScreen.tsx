import {formatDate} from '#common/dates';
import {Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {Row, Rows} from '../../components/cards/Rows';
import {DataScreen} from '../../components/frame/DataScreen';
import type {RouteProps} from '../../navigation/routes';
import {useCycle, useExport} from './api';
import {Comparison} from './Comparison';
import {DailyChart} from './DailyChart';
import {describeDay, describeSplit} from './dayWords';
import {Insights} from './Insights';
import {TotalCard} from './TotalCard';

export function CycleScreen({route}: RouteProps<'Cycle'>) {
  const query = useCycle(route.params.cycleStart);
  const exporting = useExport();
  const days = query.data?.days;
  return (
    <DataScreen
      query={query}
      what="this cycle"
      title="Day by day"
      subtitle={query.data?.name}
      actions={[
        days && {label: 'Export', icon: 'download', onPress: () => exporting.mutate(days)},
      ]}>
      {cycle => (
        <>
          <TotalCard cycle={cycle} />
          <Failure error={exporting.error} />
          <Insights insights={cycle.insights} />
          <Comparison cycle={cycle} />
          <DailyChart days={cycle.days} />
          <Card title="Each day">
            <Rows>
              {cycle.days.map(day => (
                <Row
                  key={day.date}
                  label={formatDate(day.date, 'EEE, MMM d')}
                  value={describeDay(day)}
                  note={describeSplit(day)}
                />
              ))}
            </Rows>
          </Card>
        </>
      )}
    </DataScreen>
  );
}
