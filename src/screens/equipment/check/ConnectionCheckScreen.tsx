import {useState} from 'react';
import {CARRIED, type Device, deviceName} from '#common/equipment';
import {Copy} from '../../../components/basics/Copy';
import {Column} from '../../../components/basics/Layout';
import {Pills} from '../../../components/forms/Pills';
import {DataScreen} from '../../../components/frame/DataScreen';
import type {RouteProps} from '../../../navigation/routes';
import {useDevices} from '../api';
import {NoEquipment} from '../NoEquipment';
import {DeviceCheck} from './DeviceCheck';

/** Two boxes with no label are told apart by the end of the MAC address printed on each. */
const choiceName = (device: Device, all: Device[]) =>
  all.some(other => other !== device && deviceName(other) === deviceName(device))
    ? `${deviceName(device)} ${device.mac.slice(-5)}`
    : deviceName(device);

export function ConnectionCheckScreen({
  navigation,
  route: {params},
}: RouteProps<'ConnectionCheck'>) {
  const query = useDevices();
  const devices = query.data?.items ?? [];
  // A guide's link back here names no device, and means the one that was being checked.
  const [asked, setAsked] = useState(params);
  if (params && params !== asked) {
    setAsked(params);
  }
  const device =
    devices.find(({id}) => id === asked?.deviceId) ??
    devices.find(({type}) => CARRIED[type].some(service => service === asked?.service)) ??
    devices[0];
  const lastFinished = device?.recentRefreshes.find(refresh => refresh.finishedAt);
  return (
    <DataScreen
      query={query}
      what="your equipment"
      title="Connection check"
      subtitle={device && `${deviceName(device)}, ${device.model}`}
      actions={[
        {
          label: 'Equipment',
          icon: 'router-wireless',
          onPress: () => navigation.popTo('Equipment'),
        },
      ]}>
      {list =>
        device ? (
          <>
            <DeviceCheck
              key={`${device.id} ${lastFinished?.id}`}
              device={device}
              list={list}
              receivedAt={query.dataUpdatedAt}
            />
            {devices.length > 1 && (
              <Column gap="sm">
                <Copy kind="label">Device to check</Copy>
                <Pills
                  label="Device to check"
                  options={devices.map(each => [each.id, choiceName(each, devices)])}
                  value={device.id}
                  onChange={deviceId => navigation.setParams({deviceId})}
                />
              </Column>
            )}
          </>
        ) : (
          <NoEquipment />
        )
      }
    </DataScreen>
  );
}
