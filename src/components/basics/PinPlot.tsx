import {View} from 'react-native';
import type {Place} from '#common/centers';
import {PinMap, type PinMapProps} from '../../device/PinMap';
import {Copy} from './Copy';
import {useBasicStyles} from './styles';

const SPREAD_PERCENT = 76;
const SMALLEST_SPAN = 0.01;

/** Numbered pins in their relative places, north up, for where there are no map tiles. */
function PinPlot({pins}: Pick<PinMapProps, 'pins'>) {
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

export const MapOrPlot = ({pins}: Pick<PinMapProps, 'pins'>) => (
  <PinMap pins={pins} style={useBasicStyles().map} fallback={<PinPlot pins={pins} />} />
);
