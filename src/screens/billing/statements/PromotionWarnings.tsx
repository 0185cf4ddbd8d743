import {formatDay} from '#common/dates';
import {describeNewPrice, describeNewTotal, type EndingPromotion} from '#common/statements';
import {Callout} from '../../../components/cards/Callout';

export function PromotionWarnings({promotions}: {promotions: EndingPromotion[]}) {
  return promotions.map((promotion, index) => (
    <Callout
      key={index}
      tone="warning"
      icon="tag-outline"
      title={`${promotion.label}: promotion ends ${formatDay(promotion.endsOn)}`}
      message={`${describeNewPrice(promotion)} ${describeNewTotal(promotion)}`}
    />
  ));
}
