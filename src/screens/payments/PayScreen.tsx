import {formatDay} from '../../../common/dates';
import {formatMoney} from '../../../common/money';
import {useHome} from '../../api/home';
import {both, DataScreen} from '../../components/frame/DataScreen';
import type {RouteProps} from '../../navigation/routes';
import {useCardForm, useCards} from './cardsApi';
import {PayForm} from './PayForm';

export function PayScreen({route, navigation}: RouteProps<'Pay'>) {
  const home = useHome();
  const entered = useCardForm(route.params?.cardFormId).data?.method;
  const {dueDate, balanceCents = 0} = home.data?.account ?? {};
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
      subtitle={dueDate ? `${formatMoney(balanceCents)} due ${formatDay(dueDate)}` : undefined}>
      {([loadedHome, saved]) => <PayForm home={loadedHome} saved={saved} entered={entered} />}
    </DataScreen>
  );
}
