import {useState} from 'react';
import {type Device, DEVICE_NAMES, deviceName, isUnderWay, REFRESH_PAUSE} from '#common/equipment';
import {useOnline} from '../../api/useOnline';
import {Badge, type BadgeProps} from '../../components/basics/Badge';
import {Button} from '../../components/basics/Button';
import {Copy, Heading} from '../../components/basics/Copy';
import {IconSquare} from '../../components/basics/IconSquare';
import {Column} from '../../components/basics/Layout';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {ItemLine} from '../../components/cards/ItemLine';
import {useRequestRefresh} from './api';
import {UnplugSteps} from './NextSteps';
import {RefreshResult} from './RefreshResult';
import {RefreshSheet} from './RefreshSheet';
import {RefreshSteps} from './RefreshSteps';
import {describeRefresh, describeWait, STATUS_NAMES} from './wording';

const LOOKS = {
  modem: {icon: 'router-wireless', fill: 'brand'},
  cable_box: {icon: 'television', fill: 'violet'},
} as const;

function badgeOf({lastRefresh, online}: Device): BadgeProps {
  if (lastRefresh && isUnderWay(lastRefresh)) {
    return {label: STATUS_NAMES[lastRefresh.status], tone: 'warning'};
  }
  return online ? {label: 'Online', tone: 'good'} : {label: 'Offline', tone: 'bad'};
}

export function DeviceCard({device, now, stale}: {device: Device; now: number; stale: boolean}) {
  const online = useOnline();
  const request = useRequestRefresh(device.id);
  const [confirming, setConfirming] = useState(false);
  const refresh = device.lastRefresh;
  const underWay = isUnderWay(refresh);
  const waitMs = refresh ? Date.parse(refresh.requestedAt) + REFRESH_PAUSE - now : 0;
  const finished = device.recentRefreshes.filter(each => !isUnderWay(each));

  return (
    <Card>
      <Column>
        <ItemLine
          icon={<IconSquare {...LOOKS[device.type]} />}
          aside={<Badge {...badgeOf(device)} />}>
          <Heading>{DEVICE_NAMES[device.type]}</Heading>
          <Copy kind="small">{[device.label, device.model].filter(Boolean).join(', ')}</Copy>
        </ItemLine>
        {refresh && underWay && (
          <RefreshSteps device={device} refresh={refresh} now={now} cutOff={!online || stale} />
        )}
        {refresh?.unattended && (
          <>
            <Callout
              tone="warning"
              title="Nothing has picked this up yet"
              message="We will keep trying for 10 minutes, or you can restart it yourself."
            />
            <UnplugSteps device={device} />
          </>
        )}
        {refresh && !underWay && <RefreshResult device={device} refresh={refresh} now={now} />}
        {!underWay && (
          <>
            <Failure error={waitMs <= 0 && request.error} />
            <Button
              icon="restart"
              label="Refresh"
              spokenLabel={`Refresh ${deviceName(device)}`}
              disabled={!online || waitMs > 0}
              onPress={() => setConfirming(true)}
            />
            {waitMs > 0 && (
              <Copy kind="small" centered>
                You can refresh again in {describeWait(waitMs)}.
              </Copy>
            )}
          </>
        )}
        {finished.length > 0 && (
          <Column gap="xs">
            <Copy kind="label">Recent refreshes</Copy>
            <Copy kind="small">{finished.map(describeRefresh).join('\n')}</Copy>
          </Column>
        )}
      </Column>
      {confirming && (
        <RefreshSheet
          device={device}
          busy={request.isPending}
          onConfirm={() => request.mutate(undefined, {onSettled: () => setConfirming(false)})}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
