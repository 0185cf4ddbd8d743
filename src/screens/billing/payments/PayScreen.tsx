import type {Home} from '#common/home';
import {formatMoney} from '#common/money';
import {useHome} from '../../../api/home';
import {both, DataScreen} from '../../../components/frame/DataScreen';
import type {RouteProps} from '../../../navigation/routes';
import {useCardForm, useMethods} from '../methods/api';
import {overdueCents, owedParts} from '../owed';
import {describeDue} from '../wording';
import {PayForm} from './PayForm';

function describeOwed(home: Home): string | undefined {
  const [first, ...later] = owedParts(home);
  if (later.length === 0) {
    return first && describeDue(first, home.today);
  }
  const balance = formatMoney(home.account.balanceCents);
  const lateCents = overdueCents(home);
  return lateCents > 0 && lateCents < home.account.balanceCents
    ? `${formatMoney(lateCents)} of ${balance} is past due`
    : `Your balance is ${balance}`;
}

export function PayScreen({route, navigation}: RouteProps<'Pay'>) {
  const home = useHome();
  const entered = useCardForm(route.params?.cardFormId).data?.method;
  return (
    <DataScreen
      query={both(home, useMethods())}
      what="your payment methods"
      title="Pay"
      actions={[
        {
          label: 'Pay in person',
          icon: 'map-marker-outline',
          onPress: () => navigation.navigate('Centers'),
        },
      ]}
      subtitle={home.data && describeOwed(home.data)}>
      {([loadedHome, saved]) => (
        <PayForm
          home={loadedHome}
          saved={saved}
          entered={saved.find(each => each.id === route.params?.methodId) ?? entered}
        />
      )}
    </DataScreen>
  );
}
