import type {DeviceList} from '#common/equipment';
import {countOf} from '#common/words';
import {useHome} from '../../api/home';
import {DataScreen} from '../../components/frame/DataScreen';
import type {RouteProps} from '../../navigation/routes';
import {useDevices, useServerNow} from './api';
import {DeviceCard} from './DeviceCard';
import {NoEquipment} from './NoEquipment';

function Devices({
  list,
  receivedAt,
  stale,
}: {
  list: DeviceList;
  receivedAt: number;
  stale: boolean;
}) {
  const now = useServerNow(list, receivedAt);
  return list.items.map(device => (
    <DeviceCard key={device.id} device={device} now={now} stale={stale} />
  ));
}

export function EquipmentScreen({navigation}: RouteProps<'Equipment'>) {
  const query = useDevices();
  const address = useHome().data?.account.serviceAddress.line1;
  return (
    <DataScreen
      query={query}
      what="your equipment"
      title="Equipment"
      subtitle={
        query.data && address && `${countOf(query.data.items.length, 'device')} at ${address}`
      }
      actions={[
        {
          label: 'Guides',
          icon: 'book-open-variant',
          onPress: () => navigation.navigate('Help', undefined, {pop: true}),
        },
      ]}>
      {list =>
        list.items.length > 0 ? (
          <Devices list={list} receivedAt={query.dataUpdatedAt} stale={query.isError} />
        ) : (
          <NoEquipment />
        )
      }
    </DataScreen>
  );
}
