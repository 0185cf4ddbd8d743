import type {Home} from '../../../common/home';
import {formatMoney} from '../../../common/money';
import {useHome} from '../../api/home';
import {both, DataScreen} from '../../components/frame/DataScreen';
import type {RouteProps} from '../../navigation/routes';
import {describeDue} from '../billing/wording';
import {useCardForm, useCards} from './cardsApi';
import {PayForm} from './PayForm';

function describeOwed({account, billing: {due}, today}: Home): string | undefined {
  return due.length > 1
    ? `Your balance is ${formatMoney(account.balanceCents)}`
    : due[0] && describeDue(due[0], today);
}

export function PayScreen({route, navigation}: RouteProps<'Pay'>) {
  const home = useHome();
  const entered = useCardForm(route.params?.cardFormId).data?.method;
  return (
    <DataScreen
      query={both(home, useCards())}
      what="your cards"
      title="Pay"
      actions={[
        {
          label: 'Pay in person',
          icon: 'map-marker-outline',
          onPress: () => navigation.navigate('Centers'),
        },
      ]}
      subtitle={home.data && describeOwed(home.data)}>
      {([loadedHome, saved]) => <PayForm home={loadedHome} saved={saved} entered={entered} />}
    </DataScreen>
  );
}
