import {useState} from 'react';
import {type Service, SERVICE_NAMES, serviceSchema} from '#common/accounts';
import type {Outage} from '#common/outages';
import {useOnline} from '../../api/useOnline';
import {Badge, type BadgeProps} from '../../components/basics/Badge';
import {Copy, Heading} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {Toggle} from '../../components/forms/Toggle';
import {ZipForm} from '../../components/forms/ZipForm';
import {DataScreen} from '../../components/frame/DataScreen';
import {Screen} from '../../components/frame/Screen';
import {useOutages, useOwnAddress, useWatch} from './api';
import {restoreEstimate, summarizeOutages} from './wording';

const BADGES: Record<Outage['status'], BadgeProps> = {
  investigating: {label: 'Investigating', tone: 'bad'},
  repairing: {label: 'Repairing', tone: 'warning'},
  resolved: {label: 'No outage', tone: 'good'},
};

function WatchToggle({outageId}: {outageId: string}) {
  const online = useOnline();
  const {watching, change} = useWatch(outageId);
  return (
    <>
      <Toggle
        role="switch"
        label="Tell me when it is restored"
        checked={watching}
        disabled={!online || change.isPending}
        onChange={change.mutate}
      />
      <Failure error={change.error} />
    </>
  );
}

function ServiceCard({
  service,
  outages,
  canWatch,
}: {
  service: Service;
  outages: Outage[];
  canWatch: boolean;
}) {
  const own = outages.filter(outage => outage.service === service);
  return (
    <Card>
      <Line wrap>
        <Heading>{SERVICE_NAMES[service]}</Heading>
        <Badge {...BADGES[own[0]?.status ?? 'resolved']} />
      </Line>
      {own.map(outage => (
        <Column key={outage.id} gap="xs">
          <Copy>{outage.description}</Copy>
          <Copy kind="small">{restoreEstimate(outage)}</Copy>
          {canWatch && <WatchToggle outageId={outage.id} />}
        </Column>
      ))}
    </Card>
  );
}

export function OutagesScreen() {
  const address = useOwnAddress();
  const [typedZip, setTypedZip] = useState<string>();
  const zip = typedZip ?? address?.zip;
  const query = useOutages(zip);
  const found = query.data;
  useAnnouncement(typedZip && found?.served && summarizeOutages(found.items, `in ${typedZip}`));
  const zipForm = <ZipForm action="Check this ZIP code" onZip={setTypedZip} />;
  if (!zip) {
    return (
      <Screen title="Outages" subtitle="Check any ZIP code">
        {zipForm}
      </Screen>
    );
  }
  return (
    <DataScreen
      query={query}
      what="outages"
      title="Outages"
      subtitle={typedZip ? `In ${zip}` : `At ${address?.line1}`}>
      {({items, knownZip, served}) => (
        <>
          {served || !typedZip ? (
            serviceSchema.options.map(service => (
              <ServiceCard
                key={service}
                service={service}
                outages={items}
                canWatch={address !== undefined}
              />
            ))
          ) : (
            <Callout
              tone={knownZip ? 'info' : 'bad'}
              title={knownZip ? `We do not serve ZIP code ${zip}` : 'We do not know that ZIP code'}
              message="Check it against the service address on your bill."
              announce
            />
          )}
          {zipForm}
        </>
      )}
    </DataScreen>
  );
}
