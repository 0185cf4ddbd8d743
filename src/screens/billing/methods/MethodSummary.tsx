import type {ReactNode} from 'react';
import {cardExpiry, methodName, type PaymentMethod} from '#common/cards';
import {Badge} from '../../../components/basics/Badge';
import {Copy} from '../../../components/basics/Copy';
import {IconSquare} from '../../../components/basics/IconSquare';
import {ItemLine} from '../../../components/cards/ItemLine';

export const spokenMethodName = (method: PaymentMethod) =>
  `${method.brand} ending in ${method.last4}`;

export function describeMethod(method: PaymentMethod): string {
  if (method.type === 'bank') {
    return method.disabled
      ? 'Cannot be used'
      : `${method.isDefault ? 'Default bank' : 'Bank'} account`;
  }
  if (method.expired) {
    return `Expired ${cardExpiry(method)}`;
  }
  if (!method.saved) {
    return 'For this payment only';
  }
  return `${method.isDefault ? 'Default, expires' : 'Expires'} ${cardExpiry(method)}`;
}

export function MethodSummary({method, trailing}: {method: PaymentMethod; trailing?: ReactNode}) {
  return (
    <ItemLine
      icon={
        <IconSquare
          icon={method.type === 'bank' ? 'bank' : 'credit-card'}
          fill={method.expired ? 'slate' : 'brand'}
          round
        />
      }
      aside={
        method.expired ? (
          <Badge label={method.disabled ? 'Disabled' : 'Expired'} tone="bad" />
        ) : (
          trailing
        )
      }>
      <Copy kind="strong">{methodName(method)}</Copy>
      <Copy kind="small">{describeMethod(method)}</Copy>
    </ItemLine>
  );
}
