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
import {CancelledWithMethod} from '../scheduled/CancelledWithMethod';
import {useDeleteMethod, useMakeDefault} from './api';
import {AuthorizeAgain} from './AuthorizeAgain';
import {CardSummary, spokenCardName} from './CardSummary';

export function SavedCard({card, hasOthers}: {card: PaymentMethod; hasOthers: boolean}) {
  const styles = usePaymentStyles();
  const online = useOnline();
  const makeDefault = useMakeDefault(card.type);
  const paysAutopay = useHome().data?.autopay?.methodId === card.id;
  const remove = useDeleteMethod(card.type);
  const isBank = card.type === 'bank';
  const [confirming, setConfirming] = useState(false);
  return (
    <Card>
      <CardSummary card={card} trailing={paysAutopay && <Badge label="AutoPay" tone="info" />} />
      {card.disabled && <Copy kind="small">{card.disabled.reason}</Copy>}
      <Failure error={makeDefault.error ?? remove.error} />
      <Line wrap gap="xs" style={styles.cardActions}>
        {card.disabled?.mayAuthorizeAgain && <AuthorizeAgain method={card} />}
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
          title={`Delete this ${isBank ? 'bank account' : 'card'}?`}
          confirm={{
            look: 'destroy',
            label: isBank ? 'Delete account' : 'Delete card',
            busy: remove.isPending,
            onPress: () => remove.mutate(card.id, {onSettled: () => setConfirming(false)}),
          }}
          onCancel={() => setConfirming(false)}>
          <Copy>
            {methodName(card)} will be removed from your account.
            {card.isDefault && hasOthers ? ' The newest one left becomes the default.' : ''}
            {isBank && !card.disabled
              ? ' Payments that you have already made will still be debited.'
              : ''}
          </Copy>
          {paysAutopay && (
            <Callout
              tone="warning"
              title="This turns AutoPay off"
              message={`You would need to pay each bill yourself.${hasOthers ? ' To keep it on, change what it pays with first.' : ''}`}
            />
          )}
          <CancelledWithMethod methodId={card.id} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
