import {
  type Device,
  DEVICE_NAMES,
  deviceName,
  isUnderWay,
  REFRESH_DEADLINE,
} from '#common/equipment';
import {useOnline} from '../../api/useOnline';
import {Badge, type BadgeProps} from '../../components/basics/Badge';
import {Button} from '../../components/basics/Button';
import {Copy, Heading} from '../../components/basics/Copy';
import {IconSquare} from '../../components/basics/IconSquare';
import {Column} from '../../components/basics/Layout';
import {Card} from '../../components/cards/Card';
import {ItemLine} from '../../components/cards/ItemLine';
import {useNav} from '../../navigation/routes';
import {OutOfTouch} from './refresh/OutOfTouch';
import {RefreshButton} from './refresh/RefreshButton';
import {RefreshResult} from './refresh/RefreshResult';
import {RefreshSteps} from './refresh/RefreshSteps';
import {StillWaiting} from './refresh/StillWaiting';
import {describeRefresh, STATUS_NAMES} from './wording';

const LOOKS = {
  modem: {icon: 'router-wireless', fill: 'brand'},
  cable_box: {icon: 'television', fill: 'violet'},
} as const;

function badgeOf(device: Device, outOfTouch: boolean): BadgeProps {
  const {lastRefresh, lastCheck} = device;
  if (lastRefresh && isUnderWay(lastRefresh)) {
    return {label: outOfTouch ? 'Unknown' : STATUS_NAMES[lastRefresh.status], tone: 'warning'};
  }
  return (lastCheck ?? device).online
    ? {label: 'Online', tone: 'good'}
    : {label: 'Offline', tone: 'bad'};
}

export function DeviceCard({device, now, stale}: {device: Device; now: number; stale: boolean}) {
  const navigation = useNav();
  const cutOff = !useOnline() || stale;
  const refresh = device.lastRefresh;
  const underWay = isUnderWay(refresh) ? refresh : null;
  const outOfTouch =
    cutOff && underWay !== null && now >= Date.parse(underWay.requestedAt) + REFRESH_DEADLINE;
  const finished = device.recentRefreshes.filter(each => !isUnderWay(each));

  return (
    <Card>
      <Column>
        <ItemLine
          icon={<IconSquare {...LOOKS[device.type]} />}
          aside={<Badge {...badgeOf(device, outOfTouch)} />}>
          <Heading>{DEVICE_NAMES[device.type]}</Heading>
          <Copy kind="small">{[device.label, device.model].filter(Boolean).join(', ')}</Copy>
        </ItemLine>
        {outOfTouch && <OutOfTouch device={device} />}
        {underWay && !outOfTouch && (
          <>
            <RefreshSteps device={device} refresh={underWay} now={now} cutOff={cutOff} />
            {!cutOff && <StillWaiting refresh={underWay} now={now} />}
          </>
        )}
        {!underWay && (
          <>
            {refresh && <RefreshResult device={device} refresh={refresh} now={now} />}
            <Column gap="sm">
              <Button
                icon="pulse"
                label="Check my connection"
                spokenLabel={`Check my connection: ${deviceName(device)}`}
                onPress={() => navigation.push('ConnectionCheck', {deviceId: device.id})}
              />
              <RefreshButton device={device} now={now} look="outline" />
            </Column>
          </>
        )}
        {finished.length > 0 && (
          <Column gap="xs">
            <Copy kind="label">Recent refreshes</Copy>
            <Copy kind="small">{finished.map(describeRefresh).join('\n')}</Copy>
          </Column>
        )}
      </Column>
    </Card>
  );
}
