import {View} from 'react-native';
import type {Place} from '../../../common/centers';
import {Copy} from './Copy';
import {useBasicStyles} from './styles';

export interface PinsProps {
  pins: (Place & {id: string; name: string})[];
}

const SPREAD_PERCENT = 76;
const SMALLEST_SPAN = 0.01;

/** Numbered pins in their relative places, north up, for where there are no map tiles. */
export function PinPlot({pins}: PinsProps) {
  const styles = useBasicStyles();
  function placeAlong(axis: keyof Place, value: number): number {
    const values = pins.map(pin => pin[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return (SPREAD_PERCENT * (value - (low + high) / 2)) / Math.max(high - low, SMALLEST_SPAN);
  }
  return (
    <View
      accessible
      role="img"
      aria-label="Where the centers lie, numbered as in the list"
      style={styles.map}>
      {pins.map(({id, lat, lng}, index) => (
        <View
          key={id}
          style={[
            styles.pin,
            styles.center,
            {left: `${50 + placeAlong('lng', lng)}%`, top: `${50 - placeAlong('lat', lat)}%`},
          ]}>
          <Copy kind="strong" ink="onFill" maxFontSizeMultiplier={1}>
            {index + 1}
          </Copy>
        </View>
      ))}
    </View>
  );
}
