import {useState} from 'react';
import {
  CARD_LIMIT_MESSAGE,
  cardName,
  MAX_SAVED_CARDS,
  type PaymentMethod,
} from '../../../common/cards';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Line} from '../../components/basics/Layout';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {ConfirmSheet} from '../../components/frame/ConfirmSheet';
import {DataScreen} from '../../components/frame/DataScreen';
import {EmptyView} from '../../components/states/StateViews';
import type {RouteProps} from '../../navigation/routes';
import {useCards, useDeleteCard, useMakeDefault} from './cardsApi';
import {CardSummary, spokenCardName} from './CardSummary';
import {usePaymentStyles} from './styles';
import {AutopayRow} from '../autopay/AutopayRow';
import {useHome} from '../../api/home';

function SavedCard({card, hasOthers}: {card: PaymentMethod; hasOthers: boolean}) {
  const styles = usePaymentStyles();
  const online = useOnline();
  const makeDefault = useMakeDefault();
  const paysAutopay = useHome().data?.autopay?.methodId === card.id;
  const remove = useDeleteCard();
  const [confirming, setConfirming] = useState(false);
  return (
    <Card>
      <CardSummary card={card} />
      <Failure error={makeDefault.error ?? remove.error} />
      <Line wrap gap="xs" style={styles.cardActions}>
        {!card.isDefault && !card.expired && (
          <Button
            look="link"
            label="Make default"
            spokenLabel={`Make default: ${spokenCardName(card)}`}
            disabled={!online}
            busy={makeDefault.isPending}
            onPress={() => makeDefault.mutate(card.id)}
          />
        )}
        <Button
          look="destroyLink"
          label="Delete"
          spokenLabel={`Delete ${spokenCardName(card)}`}
          disabled={!online}
          onPress={() => setConfirming(true)}
        />
      </Line>
      {confirming && (
        <ConfirmSheet
          title="Delete this card?"
          confirm={{
            look: 'destroy',
            label: 'Delete card',
            busy: remove.isPending,
            onPress: () => remove.mutate(card.id, {onSettled: () => setConfirming(false)}),
          }}
          onCancel={() => setConfirming(false)}>
          <Copy>
            {cardName(card)} will be removed from your account.
            {card.isDefault && hasOthers ? ' Your newest remaining card becomes the default.' : ''}
          </Copy>
          {paysAutopay && (
            <Callout
              tone="warning"
              title="This turns AutoPay off"
              message="It pays with this card. You would need to pay each bill yourself."
            />
          )}
        </ConfirmSheet>
      )}
    </Card>
  );
}

export function PaymentMethodsScreen({navigation}: RouteProps<'PaymentMethods'>) {
  const query = useCards();
  const online = useOnline();
  const isFull = (query.data?.length ?? 0) >= MAX_SAVED_CARDS;
  return (
    <DataScreen
      query={query}
      what="your cards"
      title="Payment Methods"
      subtitle={query.data && `${query.data.length} of ${MAX_SAVED_CARDS} cards saved`}>
      {cards => (
        <>
          {cards.length === 0 && (
            <EmptyView
              icon="wallet-outline"
              title="No saved cards"
              message="Add one to pay your bill in three taps."
            />
          )}
          {cards.map(card => (
            <SavedCard key={card.id} card={card} hasOthers={cards.length > 1} />
          ))}
          {isFull && <Callout tone="info" title={CARD_LIMIT_MESSAGE} />}
          <Button
            icon="plus"
            label="Add a card"
            disabled={isFull || !online}
            onPress={() => navigation.navigate('CardEntry', {purpose: 'save'})}
          />
          <AutopayRow />
        </>
      )}
    </DataScreen>
  );
}
