import {useState} from 'react';
import {methodName, type PaymentMethod} from '#common/cards';
import {useHome} from '../../../api/home';
import {useOnline} from '../../../api/useOnline';
import {Badge} from '../../../components/basics/Badge';
import {Button} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Line} from '../../../components/basics/Layout';
import {Callout, Failure} from '../../../components/cards/Callout';
import {Card} from '../../../components/cards/Card';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {usePaymentStyles} from '../payments/styles';
import {useDeleteCard, useMakeDefault} from './api';
import {CardSummary, spokenCardName} from './CardSummary';

export function SavedCard({card, hasOthers}: {card: PaymentMethod; hasOthers: boolean}) {
  const styles = usePaymentStyles();
  const online = useOnline();
  const makeDefault = useMakeDefault();
  const paysAutopay = useHome().data?.autopay?.methodId === card.id;
  const remove = useDeleteCard();
  const [confirming, setConfirming] = useState(false);
  return (
    <Card>
      <CardSummary card={card} trailing={paysAutopay && <Badge label="AutoPay" tone="info" />} />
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
            {methodName(card)} will be removed from your account.
            {card.isDefault && hasOthers ? ' Your newest remaining card becomes the default.' : ''}
          </Copy>
          {paysAutopay && (
            <Callout
              tone="warning"
              title="This turns AutoPay off"
              message={`You would need to pay each bill yourself.${hasOthers ? ' To keep it on, change its card first.' : ''}`}
            />
          )}
        </ConfirmSheet>
      )}
    </Card>
  );
}
