import {type ReactElement, useRef} from 'react';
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

const edgePadding = {top: 48, right: 32, bottom: 16, left: 32};

function TiledMap({pins, style}: PinMapProps) {
  const map = useRef<MapView>(null);
  const points = pins.map(({id, name, lat, lng}) => ({id, name, latitude: lat, longitude: lng}));
  return (
    <MapView
      ref={map}
      aria-label="Map of the centers"
      style={style}
      onMapReady={() => map.current?.fitToCoordinates(points, {edgePadding, animated: false})}>
      {points.map(({id, name, ...coordinate}) => (
        <Marker key={id} title={name} coordinate={coordinate} />
      ))}
    </MapView>
  );
}

// Without a Google key the map crashes on Android.
export const PinMap = (props: PinMapProps) =>
  Platform.OS === 'android' && !provider.googleMapsKey ? props.fallback : <TiledMap {...props} />;
