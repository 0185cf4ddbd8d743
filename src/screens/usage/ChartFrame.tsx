import {type ReactNode, useState} from 'react';
import {Platform, View} from 'react-native';
import type {CartesianChartTheme} from 'react-native-chart-kit/v2';
import {usePalette} from '../../theme/appearance';
import {styles} from './styles';

const FONT = Platform.OS === 'web' ? '-apple-system, "Segoe UI", Roboto, sans-serif' : undefined;

interface ChartFrameProps {
  children(frame: {width: number; height: number; theme: CartesianChartTheme}): ReactNode;
}

/** Gives a chart the width of its card, and the app's colours and font. */
export function ChartFrame({children}: ChartFrameProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(260);
  const theme = {
    background: palette.surface,
    plotBackground: palette.surface,
    grid: palette.track,
    axis: palette.inputBorder,
    text: palette.muted,
    mutedText: palette.muted,
    typography: {fontFamily: FONT, axisLabelSize: 12},
  };
  return (
    <View
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
      {children({width, height: styles.chart.height, theme})}
    </View>
  );
}
