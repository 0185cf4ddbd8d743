import {Tile} from '../../components/cards/Tile';
import {useNav} from '../../navigation/routes';

export function ContactTile() {
  const navigation = useNav();
  return (
    <Tile
      title="Contact"
      summary="Chat, call, texts and feedback"
      icon="headset"
      fill="confirm"
      gradient="contact"
      onPress={() => navigation.navigate('Contact')}
    />
  );
}
