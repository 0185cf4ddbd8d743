import {useState} from 'react';
import {LineChart, type LineChartDotRenderProps} from 'react-native-chart-kit/v2';
import {Circle, Rect} from 'react-native-svg';
import {formatDay} from '#common/dates';
import type {UsageDay} from '#common/usage';
import {Copy} from '../../components/basics/Copy';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import {Card} from '../../components/cards/Card';
import {usePalette} from '../../theme/appearance';
import {ChartFrame} from './ChartFrame';
import {ChartKey} from './ChartKey';
import {describeDay, describeSplit, downloadGbOf, hasUploads} from './dayWords';

export function DailyChart({days}: {days: UsageDay[]}) {
  const palette = usePalette();
  const [touched, setTouched] = useState<number>();
  const touchedDay = days[touched ?? -1];
  const reading = touchedDay && `${formatDay(touchedDay.date)}: ${describeDay(touchedDay)}`;
  const split = touchedDay && describeSplit(touchedDay);
  useAnnouncement(split ? `${reading}. ${split}` : reading);
  const heaviest = Math.max(1, ...days.map(day => day.gb ?? 0));
  const legend = [
    days.some(day => day.heavy) && 'A square marks an unusually heavy day.',
    days.some(day => day.partial) && 'A hollow mark is only part of a day.',
    days.every(day => day.gb === null)
      ? 'No readings have come in yet.'
      : days.slice(0, -1).some(day => day.gb === null) && 'A day not reported is left as a gap.',
  ].filter(Boolean);

  const lines = [
    {yKey: 'gb', label: 'Total', color: palette.link},
    {
      yKey: 'downloadGb',
      label: 'Download',
      color: palette.muted,
      strokeDasharray: [1, 4],
      dot: false,
    },
    {yKey: 'uploadGb', label: 'Upload', color: palette.good, strokeDasharray: [6, 4], dot: false},
  ] as const;
  const drawn = lines.slice(0, hasUploads(days) ? lines.length : 1);

  function drawDot({x, y, dataIndex, color}: LineChartDotRenderProps<unknown>) {
    const {heavy, partial} = days[dataIndex] ?? {};
    const ink = heavy ? palette.warning : color;
    const paint = partial ? {fill: palette.surface, stroke: ink, strokeWidth: 2} : {fill: ink};
    return heavy ? (
      <Rect x={x - 5} y={y - 5} width={10} height={10} {...paint} />
    ) : (
      <Circle cx={x} cy={y} r={partial ? 4 : 3} {...paint} />
    );
  }

  return (
    <Card title="Daily use (GB)">
      <ChartFrame>
        {frame => (
          <LineChart
            {...frame}
            data={days.map(day => ({
              ...day,
              day: formatDay(day.date),
              downloadGb: downloadGbOf(day),
            }))}
            xKey="day"
            series={drawn.map(line => ({...line, strokeWidth: 2}))}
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
            activeDot={false}
            interaction={{mode: 'tap', onSelect: event => setTouched(event.index)}}
            accessibilityLabel="Chart of daily use. Day by day has the same figures as a table."
          />
        )}
      </ChartFrame>
      {drawn.length > 1 && <ChartKey lines={drawn} />}
      <Copy kind={reading ? 'strong' : 'small'}>{reading ?? 'Touch a point to see its day.'}</Copy>
      {split && <Copy kind="small">{split}</Copy>}
      {legend.length > 0 && <Copy kind="small">{legend.join(' ')}</Copy>}
    </Card>
  );
}
