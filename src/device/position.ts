import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {Place} from '#common/centers';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
const OPTIONS = {timeout: 10_000, maximumAge: 600_000, showLocationDialog: false};

/** Null when permission is refused or no position comes. It prompts only if `mayAsk`. */
export async function currentPlace(mayAsk: boolean): Promise<Place | null> {
  if ((await (mayAsk ? request : check)(PERMISSION)) !== RESULTS.GRANTED) {
    return null;
  }
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      OPTIONS,
    ),
  );
}

export const directionsUrl = ({lat, lng}: Place) =>
  Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
