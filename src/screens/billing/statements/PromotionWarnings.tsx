import {formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import type {EndingPromotion} from '#common/statements';
import {Callout} from '../../../components/cards/Callout';

function describe({amountCents, afterPromotionCents, totalAfterCents}: EndingPromotion): string {
  const price =
    amountCents < 0
      ? `Your bill goes up by ${formatMoney(afterPromotionCents - amountCents)}.`
      : `Its price goes from ${formatMoney(amountCents)} to ${formatMoney(afterPromotionCents)}.`;
  return `${price} A bill like this one becomes ${formatMoney(totalAfterCents)}, before any change in taxes.`;
}

export function PromotionWarnings({promotions}: {promotions: EndingPromotion[]}) {
  return promotions.map((promotion, index) => (
    <Callout
      key={index}
      tone="warning"
      icon="tag-outline"
      title={`${promotion.label}: promotion ends ${formatDay(promotion.endsOn)}`}
      message={describe(promotion)}
    />
  ));
}
