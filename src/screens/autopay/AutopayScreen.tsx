import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import type {Autopay} from '../../../common/autopay';
import {cardName, type PaymentMethod} from '../../../common/cards';
import {formatDateTime} from '../../../common/dates';
import {formatMoney} from '../../../common/money';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {Row, Rows} from '../../components/cards/Rows';
import {both, DataScreen} from '../../components/frame/DataScreen';
import {EmptyView} from '../../components/states/StateViews';
import {useNav} from '../../navigation/routes';
import {useCards} from '../payments/cardsApi';
import {useAutopay, useSetAutopay} from './api';
import {AutopayCallout} from './AutopayCallout';
import {AutopayForm} from './AutopayForm';

interface Loaded {
  autopay: Autopay;
  cards: PaymentMethod[];
}

function Terms({autopay: {methodId, maxCents, authorization}, cards}: Loaded) {
  const card = cards.find(each => each.id === methodId);
  return (
    <Card>
      <Rows>
        <Row label="Card" value={card ? cardName(card) : 'Saved card'} />
        <Row label="Limit" value={maxCents ? formatMoney(maxCents) : 'None'} />
      </Rows>
      {authorization && (
        <Copy kind="small">
          On {formatDateTime(authorization.givenAt)} you agreed: {authorization.wording}
        </Copy>
      )}
    </Card>
  );
}

function Settings({autopay, cards}: Loaded) {
  const navigation = useNav();
  const online = useOnline();
  const turnOff = useMutation({mutationFn: useSetAutopay()});
  const [changing, setChanging] = useState(false);

  if (autopay.state === 'elsewhere') {
    return (
      <>
        <EmptyView icon="autorenew" title="Already set up" message={autopay.message} />
        <Button label="Contact us" onPress={() => navigation.navigate('Contact')} />
      </>
    );
  }
  if (autopay.state === 'on' && !changing) {
    return (
      <>
        <AutopayCallout autopay={autopay} note="There is no need to pay it yourself." announce />
        <Terms autopay={autopay} cards={cards} />
        <Failure error={turnOff.error} />
        <Button look="outline" label="Change card or limit" onPress={() => setChanging(true)} />
        <Button
          look="destroy"
          label="Turn off AutoPay"
          busy={turnOff.isPending}
          disabled={!online}
          onPress={() => turnOff.mutate(null)}
        />
      </>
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
      {cards.some(card => !card.expired) ? (
        <AutopayForm autopay={autopay} cards={cards} onDone={() => setChanging(false)} />
      ) : (
        <>
          <EmptyView
            icon="autorenew"
            title="AutoPay needs a saved card"
            message="Add one, and then turn AutoPay on here."
          />
          <Button label="Payment Methods" onPress={() => navigation.navigate('PaymentMethods')} />
          {changing && <Button look="outline" label="Cancel" onPress={() => setChanging(false)} />}
        </>
      )}
    </>
  );
}

export function AutopayScreen() {
  const query = useAutopay();
  const subtitle = query.data && {on: 'On', off: 'Off', elsewhere: undefined}[query.data.state];
  return (
    <DataScreen query={both(query, useCards())} what="AutoPay" title="AutoPay" subtitle={subtitle}>
      {([autopay, cards]) => <Settings autopay={autopay} cards={cards} />}
    </DataScreen>
  );
}
