import {View} from 'react-native';
import {usePalette} from '../../theme/appearance';
import type {Palette} from '../../theme/tokens';
import {useBasicStyles} from './styles';

interface PillBarProps {
  label: string;
  percent: number;
  fill?: keyof Palette['bars'];
}

/** Stays inside its track however far past 100 the percent goes. */
export function PillBar({label, percent, fill = 'general'}: PillBarProps) {
  const styles = useBasicStyles();
  const backgroundColor = usePalette().bars[fill];
  const shown = Math.round(Math.min(Math.max(percent, 0), 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={shown}
      style={styles.track}>
      <View style={[styles.bar, {width: `${shown}%`, backgroundColor}]} />
    </View>
  );
}
