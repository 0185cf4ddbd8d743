import type {AddOnOrder} from '#common/addOns';
import type {Exported} from '../../platform/exports/kind';

export interface OrderRow extends Omit<AddOnOrder, 'createdAt' | 'endRequestedAt'>, Exported {
  /** The add-on until the order fails or ends. Being unique in the account, it allows one order. */
  heldAddOnId: string | null;
  /** The name, price and terms are copied, as a record of what was agreed to. */
  name: string;
  createdAt: number;
  endRequestedAt: number | null;
}

interface EndRequestRow extends Pick<OrderRow, 'accountId' | 'addOnId' | 'name'>, Exported {
  id: string;
  orderId: string;
  status: 'requested' | 'completed';
  createdAt: number;
}

declare module '../../platform/db/tables' {
  interface Tables {
    add_ons: {id: string; name: string; monthlyCents: number; terms: string};
    add_on_zips: {zip: string; addOnId: string};
    add_on_orders: OrderRow;
    add_on_end_requests: EndRequestRow;
  }
}
