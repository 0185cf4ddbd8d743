import type {Place} from '#common/centers';

export async function currentPlace(mayAsk: boolean): Promise<Place | null> {
  if (!mayAsk && (await navigator.permissions.query({name: 'geolocation'})).state !== 'granted') {
    return null;
  }
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      {timeout: 10_000, maximumAge: 600_000},
    ),
  );
}

/** On a phone, this address opens its maps app. */
export const directionsUrl = ({lat, lng}: Place) => `https://maps.apple.com/?daddr=${lat},${lng}`;
