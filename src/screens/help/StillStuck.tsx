import {Button} from '../../components/basics/Button';
import {callSupport} from '../../device/dialer';
import {useNav} from '../../navigation/routes';

export function StillStuck() {
  const navigation = useNav();
  return (
    <>
      <Button
        look="outline"
        icon="headset"
        label="Contact us"
        onPress={() => navigation.navigate('Contact')}
      />
      <Button look="outline" {...callSupport} />
    </>
  );
}
