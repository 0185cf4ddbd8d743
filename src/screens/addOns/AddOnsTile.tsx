import {Tile} from '../../components/cards/Tile';
import {useNav} from '../../navigation/routes';

export function AddOnsTile() {
  const navigation = useNav();
  return (
    <Tile
      title="Add-ons"
      summary="See what is offered at your address"
      icon="plus-box"
      fill="confirm"
      gradient="contact"
      onPress={() => navigation.navigate('AddOns')}
    />
  );
}
