import {useQuery} from '@tanstack/react-query';
import type {Place} from '#common/centers';
import {publicApi} from '../../api/client';
import {UNSAVED} from '../../api/queryCache';
import {deviceStorage} from '../../api/storage';
import {currentPlace} from '../../device/position';

const ASKED = 'askedForLocation';

/** The system's prompt is raised once on a phone, whatever the answer. */
async function findPlace(): Promise<Place | null> {
  const asked = await deviceStorage.read<boolean>(ASKED);
  await deviceStorage.write(ASKED, true);
  const place = await currentPlace(!asked).catch(() => null);
  // About a kilometre is close enough, and the exact position stays on the phone.
  return place && {lat: Number(place.lat.toFixed(2)), lng: Number(place.lng.toFixed(2))};
}

export const usePlace = () =>
  useQuery({
    queryKey: ['place'],
    queryFn: findPlace,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    meta: UNSAVED,
  });

export const useCenters = (near: Place | {zip: string}) =>
  useQuery({
    queryKey: ['centers', near],
    queryFn: async () => (await publicApi('GET /v1/payment-centers', {query: near})).items,
    meta: UNSAVED,
  });
