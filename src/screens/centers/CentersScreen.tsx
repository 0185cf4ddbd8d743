import {useState} from 'react';
import {Linking} from 'react-native';
import type {Place} from '#common/centers';
import {countOf} from '#common/words';
import {useOnline} from '../../api/useOnline';
import {Copy} from '../../components/basics/Copy';
import {MapOrPlot} from '../../components/basics/PinPlot';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import {Callout} from '../../components/cards/Callout';
import {OptionRow} from '../../components/cards/OptionRow';
import {ZipForm} from '../../components/forms/ZipForm';
import {Screen} from '../../components/frame/Screen';
import {EmptyView, ErrorView, LoadingView, OfflineView} from '../../components/states/StateViews';
import {reportError} from '../../device/crashReports';
import {callSupport} from '../../device/dialer';
import {isRefusal, problemOf} from '../../device/errors';
import {directionsUrl} from '../../device/position';
import {useCenters, usePlace} from './api';

function CenterList({near}: {near: Place | {zip: string}}) {
  const online = useOnline();
  const {data: centers, error, refetch} = useCenters(near);
  useAnnouncement(centers && `${countOf(centers.length, 'center')} found`);
  if (isRefusal(error)) {
    return (
      <Callout
        tone="bad"
        title={problemOf(error)?.errors?.[0]?.message ?? error.message}
        announce
      />
    );
  }
  if (!centers) {
    const waiting = online ? (
      <LoadingView what="the nearest centers" />
    ) : (
      <OfflineView what="the nearest centers" />
    );
    return error ? <ErrorView error={error} onRetry={refetch} /> : waiting;
  }
  if (centers.length === 0) {
    return (
      <EmptyView
        icon="store-outline"
        title="No payment centers are listed"
        message="Call us for other ways to pay."
        action={callSupport}
      />
    );
  }
  return (
    <>
      <MapOrPlot key={centers.map(center => center.id).join()} pins={centers} />
      {centers.map((center, index) => (
        <OptionRow
          key={center.id}
          fill="brand"
          label={`${index + 1}. ${center.name}, ${center.distanceMiles} mi`}
          detail={`${center.address}\n${center.hours}\nTakes: ${center.methods.join(', ')}`}
          spokenTrailing={`Directions to ${center.name}`}
          onPress={() => Linking.openURL(directionsUrl(center)).catch(reportError)}
        />
      ))}
    </>
  );
}

export function CentersScreen() {
  const place = usePlace();
  const [zip, setZip] = useState<string>();
  const near = zip ? {zip} : place.data;
  return (
    <Screen title="Pay in person" subtitle="Payment Center Finder">
      <ZipForm action="Find centers" onZip={setZip} />
      {near ? (
        <CenterList near={near} />
      ) : (
        <Copy centered>
          {place.isPending
            ? 'Finding where you are…'
            : 'Enter a ZIP code to see the nearest centers.'}
        </Copy>
      )}
    </Screen>
  );
}
