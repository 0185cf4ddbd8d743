import {useState} from 'react';
import {LineChart, type LineChartDotRenderProps} from 'react-native-chart-kit/v2';
import {Circle, Rect} from 'react-native-svg';
import {formatDay} from '#common/dates';
import {formatGb, type UsageDay} from '#common/usage';
import {countOf} from '#common/words';
import {Copy} from '../../components/basics/Copy';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import {Card} from '../../components/cards/Card';
import {usePalette} from '../../theme/appearance';
import {noteOn} from './api';
import {ChartFrame} from './ChartFrame';

export const describeDay = (day: UsageDay) =>
  [day.gb !== null && `${formatGb(day.gb)} GB`, noteOn(day)].filter(Boolean).join(', ');

export function DailyChart({days}: {days: UsageDay[]}) {
  const palette = usePalette();
  const [touched, setTouched] = useState<number>();
  const touchedDay = days[touched ?? -1];
  const reading = touchedDay && `${formatDay(touchedDay.date)}: ${describeDay(touchedDay)}`;
  useAnnouncement(reading);
  const heaviest = Math.max(1, ...days.map(day => day.gb ?? 0));
  // The days since the last reading are simply not in yet; only those before it are gaps.
  const gaps = days.filter(
    (day, index) => day.gb === null && days.slice(index).some(later => later.gb !== null),
  ).length;
  const legend = [
    days.some(day => day.heavy) && 'A square marks an unusually heavy day.',
    gaps > 0 && `${countOf(gaps, 'day')} not reported, left as a gap.`,
    days.every(day => day.gb === null) && 'No readings have come in yet.',
  ].filter(Boolean);

  const drawDot = ({x, y, dataIndex, color}: LineChartDotRenderProps<unknown>) =>
    days[dataIndex]?.heavy ? (
      <Rect x={x - 5} y={y - 5} width={10} height={10} fill={palette.warning} />
    ) : (
      <Circle cx={x} cy={y} r={3} fill={color} />
    );

  return (
    <Card title="Daily use (GB)">
      <ChartFrame>
        {frame => (
          <LineChart
            {...frame}
            data={days.map(({date, gb}) => ({day: formatDay(date), gb}))}
            xKey="day"
            series={[{yKey: 'gb', color: palette.link, strokeWidth: 2}]}
            yDomain={{min: 0, max: heaviest, nice: true}}
            curve="linear"
            connectNulls={false}
            showDots
            renderDot={drawDot}
            showHorizontalGridLines
            labelStrategy="skip"
            labelMinGap={24}
            legend={false}
            tooltip={false}
            crosshair
            interaction={{mode: 'tap', onSelect: event => setTouched(event.index)}}
            accessibilityLabel="Chart of daily use. Day by day has the same figures as a table."
          />
        )}
      </ChartFrame>
      <Copy kind={reading ? 'strong' : 'small'}>{reading ?? 'Touch a point to see its day.'}</Copy>
      {legend.length > 0 && <Copy kind="small">{legend.join(' ')}</Copy>}
    </Card>
  );
}
