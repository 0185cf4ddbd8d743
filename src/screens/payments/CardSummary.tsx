import type {ReactNode} from 'react';
import {cardExpiry, cardName, type PaymentMethod} from '../../../common/cards';
import {Badge} from '../../components/basics/Badge';
import {Copy} from '../../components/basics/Copy';
import {IconSquare} from '../../components/basics/IconSquare';
import {Column, Line} from '../../components/basics/Layout';

export const spokenCardName = (card: PaymentMethod) => `${card.brand} ending in ${card.last4}`;

export function describeCard(card: PaymentMethod): string {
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
    <Line>
      <IconSquare icon="credit-card" fill={card.expired ? 'slate' : 'brand'} round />
      <Column grow gap="none">
        <Copy kind="strong">{cardName(card)}</Copy>
        <Copy kind="small">{describeCard(card)}</Copy>
      </Column>
      {card.expired ? <Badge label="Expired" tone="bad" /> : trailing}
    </Line>
  );
}
