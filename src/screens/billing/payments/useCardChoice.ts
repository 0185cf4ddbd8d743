import {useState} from 'react';
import type {PaymentMethod} from '#common/cards';

/**
 * The chosen card: the one tapped since a card was last entered, else that one, else the first
 * that has not expired. `gone` is a chosen card that has since left the list.
 */
export function useCardChoice(saved: PaymentMethod[], entered?: PaymentMethod | null) {
  const [tapped, setTapped] = useState<{id: string; after?: string}>();
  const cards = entered && !entered.saved ? [entered, ...saved] : saved;
  const wantedId = tapped?.after === entered?.id ? tapped?.id : entered?.id;
  const usable = cards.filter(card => !card.expired);
  const chosen = usable.find(card => card.id === wantedId) ?? usable[0];

  const [{shown, gone}, setChange] = useState<{shown?: PaymentMethod; gone?: PaymentMethod}>({
    shown: chosen,
  });
  if (shown?.id !== chosen?.id) {
    const hasLeft = shown?.saved && !saved.some(card => card.id === shown.id);
    setChange({shown: chosen, gone: hasLeft ? shown : undefined});
  }
  return {cards, chosen, gone, choose: (id: string) => setTapped({id, after: entered?.id})};
}
