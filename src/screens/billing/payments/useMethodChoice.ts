import {useState} from 'react';
import type {PaymentMethod} from '#common/cards';

/**
 * The chosen method: the one tapped since a method was last entered, else that one, else the first
 * that has not expired. `gone` is a chosen method that has since left the list.
 */
export function useMethodChoice(saved: PaymentMethod[], entered?: PaymentMethod | null) {
  const [tapped, setTapped] = useState<{id: string; after?: string}>();
  const methods = entered && !entered.saved ? [entered, ...saved] : saved;
  const wantedId = tapped?.after === entered?.id ? tapped?.id : entered?.id;
  const usable = methods.filter(method => !method.expired);
  const chosen = usable.find(method => method.id === wantedId) ?? usable[0];

  const [{shown, gone}, setChange] = useState<{shown?: PaymentMethod; gone?: PaymentMethod}>({
    shown: chosen,
  });
  if (shown?.id !== chosen?.id) {
    const hasLeft = shown?.saved && !saved.some(method => method.id === shown.id);
    setChange({shown: chosen, gone: hasLeft ? shown : undefined});
  }
  return {methods, chosen, gone, choose: (id: string) => setTapped({id, after: entered?.id})};
}
