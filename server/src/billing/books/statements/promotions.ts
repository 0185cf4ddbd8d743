import {addDays, type CalendarDate} from '#common/dates';
import type {EndingPromotion, LineItem} from '#common/statements';

const WARNING_DAYS = 60;

/** Promotions that end within 60 days, soonest first, with what the total then becomes. */
export function endingPromotions(
  items: LineItem[],
  totalCents: number,
  today: CalendarDate,
): EndingPromotion[] {
  const horizon = addDays(today, WARNING_DAYS);
  let totalAfterCents = totalCents;
  return items
    .flatMap(({label, amountCents, promotionEnds: endsOn, afterPromotionCents = 0}) =>
      endsOn && endsOn >= today && endsOn <= horizon && afterPromotionCents > amountCents
        ? {label, endsOn, amountCents, afterPromotionCents}
        : [],
    )
    .sort((a, b) => a.endsOn.localeCompare(b.endsOn))
    .map(promotion => {
      totalAfterCents += promotion.afterPromotionCents - promotion.amountCents;
      return {...promotion, totalAfterCents};
    });
}
