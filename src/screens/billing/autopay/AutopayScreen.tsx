import {useState} from 'react';
import type {Autopay} from '#common/autopay';
import type {PaymentMethod} from '#common/cards';
import {Badge} from '../../../components/basics/Badge';
import {Button} from '../../../components/basics/Button';
import {Callout} from '../../../components/cards/Callout';
import {both, DataScreen} from '../../../components/frame/DataScreen';
import {useScrollToTopOn} from '../../../components/frame/FormScroll';
import {EmptyView} from '../../../components/states/StateViews';
import {useNav} from '../../../navigation/routes';
import {AddMethodButtons} from '../methods/AddMethodButtons';
import {useMethods} from '../methods/api';
import {useAutopay, useTurnOffAutopay} from './api';
import {AutopayForm} from './AutopayForm';
import {AutopayTerms} from './AutopayTerms';

const BADGES = {
  on: <Badge label="On" tone="good" />,
  off: <Badge label="Off" tone="plain" />,
  elsewhere: undefined,
};

function Settings({autopay, methods}: {autopay: Autopay; methods: PaymentMethod[]}) {
  const navigation = useNav();
  const turnOff = useTurnOffAutopay();
  const [changing, setChanging] = useState(false);
  const showsTerms = autopay.state === 'on' && !changing;
  useScrollToTopOn(showsTerms);

  if (autopay.state === 'elsewhere') {
    return (
      <EmptyView
        icon="autorenew"
        title="Already set up"
        message={autopay.message}
        action={{label: 'Contact us', onPress: () => navigation.navigate('Contact')}}
      />
    );
  }
  if (showsTerms) {
    return (
      <AutopayTerms
        autopay={autopay}
        methods={methods}
        turnOff={turnOff}
        onChange={() => setChanging(true)}
      />
    );
  }
  return (
    <>
      {turnOff.isSuccess && !changing && (
        <Callout
          tone="good"
          title="AutoPay is off"
          message="Pay each bill yourself from now on."
          announce
        />
      )}
      {methods.some(method => !method.expired) ? (
        <AutopayForm autopay={autopay} methods={methods} onDone={() => setChanging(false)} />
      ) : (
        <>
          <EmptyView
            icon="autorenew"
            title="AutoPay needs a way to pay"
            message="Add one, and then turn AutoPay on here."
          />
          <AddMethodButtons />
          {changing && <Button look="outline" label="Cancel" onPress={() => setChanging(false)} />}
        </>
      )}
    </>
  );
}

export function AutopayScreen() {
  const query = useAutopay();
  return (
    <DataScreen
      query={both(query, useMethods())}
      what="AutoPay"
      title="AutoPay"
      subtitle="Pays each bill for you"
      accessory={query.data && BADGES[query.data.state]}>
      {([autopay, methods]) => <Settings autopay={autopay} methods={methods} />}
    </DataScreen>
  );
}
