import {useHome} from '../../../api/home';
import {OptionRow} from '../../../components/cards/OptionRow';
import {useNav} from '../../../navigation/routes';

const DETAILS = {
  off: 'Off. Turn it on to pay automatically',
  on: 'On. Change it or turn it off',
  elsewhere: 'Already set up another way',
};

export function AutopayRow() {
  const navigation = useNav();
  const autopay = useHome().data?.autopay;
  return autopay ? (
    <OptionRow
      label="AutoPay"
      detail={DETAILS[autopay.state]}
      icon="autorenew"
      fill="brand"
      onPress={() => navigation.navigate('Autopay')}
    />
  ) : null;
}
