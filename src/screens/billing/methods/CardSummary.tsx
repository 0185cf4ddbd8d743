import type {ReactNode} from 'react';
import {cardExpiry, methodName, type PaymentMethod} from '#common/cards';
import {Badge} from '../../../components/basics/Badge';
import {Copy} from '../../../components/basics/Copy';
import {IconSquare} from '../../../components/basics/IconSquare';
import {ItemLine} from '../../../components/cards/ItemLine';

export const spokenCardName = (card: PaymentMethod) => `${card.brand} ending in ${card.last4}`;

export function describeCard(card: PaymentMethod): string {
  if (card.type === 'bank') {
    return card.disabled ? 'Cannot be used' : `${card.isDefault ? 'Default bank' : 'Bank'} account`;
  }
  if (card.expired) {
    return `Expired ${cardExpiry(card)}`;
  }
  if (!card.saved) {
    return 'For this payment only';
  }
  return `${card.isDefault ? 'Default, expires' : 'Expires'} ${cardExpiry(card)}`;
}

export function CardSummary({card, trailing}: {card: PaymentMethod; trailing?: ReactNode}) {
  return (
    <ItemLine
      icon={
        <IconSquare
          icon={card.type === 'bank' ? 'bank' : 'credit-card'}
          fill={card.expired ? 'slate' : 'brand'}
          round
        />
      }
      aside={
        card.expired ? (
          <Badge label={card.disabled ? 'Disabled' : 'Expired'} tone="bad" />
        ) : (
          trailing
        )
      }>
      <Copy kind="strong">{methodName(card)}</Copy>
      <Copy kind="small">{describeCard(card)}</Copy>
    </ItemLine>
  );
}
