import {SERVICE_NAMES} from '../../../common/accounts';
import type {Home} from '../../../common/home';
import {Tile} from '../../components/cards/Tile';
import {useNav} from '../../navigation/routes';

export function OutagesTile({home}: {home: Home}) {
  const navigation = useNav();
  return (
    <Tile
      title="Outages"
      summary={
        home.outages.length > 0
          ? `Down: ${[...new Set(home.outages.map(each => SERVICE_NAMES[each.service]))].join(', ')}`
          : 'None reported at your address'
      }
      icon="transmission-tower"
      fill="amber"
      gradient="outages"
      onPress={() => navigation.navigate('Outages')}
    />
  );
}
