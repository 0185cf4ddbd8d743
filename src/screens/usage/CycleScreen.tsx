import {formatDate, formatDay} from '#common/dates';
import {type CycleDetail, type CycleSummary, formatGb} from '#common/usage';
import {Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {Row, Rows} from '../../components/cards/Rows';
import {DataScreen} from '../../components/frame/DataScreen';
import type {RouteProps} from '../../navigation/routes';
import {useCycle, useExport} from './api';
import {DailyChart, describeDay} from './DailyChart';
import {TotalCard} from './TotalCard';

const averageOf = (cycle: CycleSummary) => cycle.usedGb / cycle.reportedDays;

function Figures({cycle}: {cycle: CycleDetail}) {
  const {days, previous} = cycle;
  const peak = days.reduce((most, day) => ((day.gb ?? -1) > (most.gb ?? -1) ? day : most));
  // By the day, since cycles differ in length and this one may be unfinished.
  const change = previous?.reportedDays ? averageOf(cycle) - averageOf(previous) : null;
  return (
    <Card>
      <Rows>
        <Row label="Daily average" value={`${formatGb(averageOf(cycle), 1)} GB`} />
        <Row label="Peak day" value={`${formatDay(peak.date)}, ${formatGb(peak.gb ?? 0)} GB`} />
        {previous && change !== null && (
          <Row
            label="Against the cycle before"
            value={`${formatGb(Math.abs(change), 1)} GB a day ${change < 0 ? 'less' : 'more'}`}
            note={`That cycle used ${formatGb(previous.usedGb)} GB in all.`}
          />
        )}
      </Rows>
    </Card>
  );
}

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
          {cycle.reportedDays > 0 && <Figures cycle={cycle} />}
          <DailyChart days={cycle.days} />
          <Card title="Each day">
            <Rows>
              {cycle.days.map(day => (
                <Row
                  key={day.date}
                  label={formatDate(day.date, 'EEE, MMM d')}
                  value={describeDay(day)}
                />
              ))}
            </Rows>
          </Card>
        </>
      )}
    </DataScreen>
  );
}
