import type {ReactElement} from 'react';
import {Platform, type ViewStyle} from 'react-native';
import MapView, {Marker} from 'react-native-maps';
import type {Place} from '#common/centers';
import provider from '../../provider.json';

export interface PinMapProps {
  pins: (Place & {id: string; name: string})[];
  style: ViewStyle;
  /** Shown where there are no map tiles. */
  fallback: ReactElement;
}

const ROOM_AROUND_PINS = 1.6;
/** About a mile, so that a lone pin has streets around it. */
const LEAST_DEGREES = 0.02;

function extentOf(degrees: number[]): [middle: number, span: number] {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return [(least + most) / 2, Math.max((most - least) * ROOM_AROUND_PINS, LEAST_DEGREES)];
}

function regionAround(pins: Place[]) {
  const [latitude, latitudeDelta] = extentOf(pins.map(pin => pin.lat));
  const [longitude, longitudeDelta] = extentOf(pins.map(pin => pin.lng));
  return {latitude, longitude, latitudeDelta, longitudeDelta};
}

function TiledMap({pins, style}: PinMapProps) {
  const points = pins.map(({id, name, lat, lng}) => ({id, name, latitude: lat, longitude: lng}));
  return (
    <MapView aria-label="Map of the centers" style={style} initialRegion={regionAround(pins)}>
      {points.map(({id, name, ...coordinate}) => (
        <Marker key={id} title={name} coordinate={coordinate} />
      ))}
    </MapView>
  );
}

// Without a Google key the map crashes on Android.
export const PinMap = (props: PinMapProps) =>
  Platform.OS === 'android' && !provider.googleMapsKey ? props.fallback : <TiledMap {...props} />;
