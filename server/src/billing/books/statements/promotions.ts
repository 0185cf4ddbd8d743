import {addDays, type CalendarDate} from '#common/dates';
import type {EndingPromotion, LineItem} from '#common/statements';
import {compareText} from '../../../platform/collections';

/** How long before its end a promotion is told of. */
export const WARNING_DAYS = [60, 30] as const;

/** Promotions whose end is still to raise the bill, soonest first. */
export const comingPromotions = (items: LineItem[], today: CalendarDate) =>
  items
    .flatMap(({label, amountCents, promotionEnds: endsOn, afterPromotionCents = 0}) =>
      endsOn && endsOn >= today && afterPromotionCents > amountCents
        ? {label, endsOn, amountCents, afterPromotionCents}
        : [],
    )
    .sort((a, b) => compareText(a.endsOn, b.endsOn));

/** Those that end within 60 days, with what the total then becomes. */
export function endingPromotions(
  items: LineItem[],
  totalCents: number,
  today: CalendarDate,
): EndingPromotion[] {
  const horizon = addDays(today, WARNING_DAYS[0]);
  let totalAfterCents = totalCents;
  return comingPromotions(items, today)
    .filter(({endsOn}) => endsOn <= horizon)
    .map(promotion => {
      totalAfterCents += promotion.afterPromotionCents - promotion.amountCents;
      return {...promotion, totalAfterCents};
    });
}
