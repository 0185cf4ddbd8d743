import type {Home} from '#common/home';
import {Tile} from '../../components/cards/Tile';
import {useNav} from '../../navigation/routes';
import {summarizeOutages} from './wording';

export function OutagesTile({home}: {home: Home}) {
  const navigation = useNav();
  return (
    <Tile
      title="Outages"
      summary={summarizeOutages(home.outages, 'at your address')}
      icon="transmission-tower"
      fill="amber"
      gradient="outages"
      onPress={() => navigation.navigate('Outages')}
    />
  );
}
