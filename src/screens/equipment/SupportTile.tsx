import {Tile} from '../../components/cards/Tile';
import {useNav} from '../../navigation/routes';

export function SupportTile() {
  const navigation = useNav();
  return (
    <Tile
      title="Support"
      summary="Check equipment, read guides"
      icon="lifebuoy"
      fill="sky"
      gradient="support"
      onPress={() => navigation.navigate('Support')}
    />
  );
}
