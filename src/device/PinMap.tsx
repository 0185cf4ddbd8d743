import {useRef} from 'react';
import {Platform} from 'react-native';
import MapView, {Marker} from 'react-native-maps';
import provider from '../../provider.json';
import {PinPlot, type PinsProps} from '../components/basics/PinPlot';
import {useBasicStyles} from '../components/basics/styles';

const edgePadding = {top: 48, right: 32, bottom: 16, left: 32};

function TiledMap({pins}: PinsProps) {
  const map = useRef<MapView>(null);
  const points = pins.map(({id, name, lat, lng}) => ({id, name, latitude: lat, longitude: lng}));
  return (
    <MapView
      ref={map}
      aria-label="Map of the centers"
      style={useBasicStyles().map}
      onMapReady={() => map.current?.fitToCoordinates(points, {edgePadding, animated: false})}>
      {points.map(({id, name, ...coordinate}) => (
        <Marker key={id} title={name} coordinate={coordinate} />
      ))}
    </MapView>
  );
}

// Without a Google key the map crashes on Android.
export const PinMap = Platform.OS === 'android' && !provider.googleMapsKey ? PinPlot : TiledMap;
