import type {CardForm, PaymentMethod} from '#common/cards';
import type {LockedAccount} from '../../account/records/lock';
import type {Services} from '../../platform/services';

export interface MethodRow {
  id: string;
  accountId: string;
  type: PaymentMethod['type'];
  /** While saved: 1 to 3 for a card, 4 or 5 for a bank account. Being unique, it holds the limits. */
  slot: number | null;
  /** `once` is entered for one payment. `retired` waits to be removed at the processor. */
  standing: 'saved' | 'once' | 'retired';
  customerId: string;
  providerCardId: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
  isDefault: number;
  createdAt: number;
  removeAt: number | null;
  /** When to warn that the default card is about to expire. */
  remindAt: number | null;
  /** A sentence on why it can no longer be paid with, though it is still listed. */
  disabledReason: string | null;
  mayAuthorizeAgain: number | null;
}

export interface CardFormRow {
  /** The processor's ID for the form. */
  id: string;
  accountId: string;
  customerId: string;
  save: number;
  link: string;
  status: CardForm['status'];
  methodId: string | null;
  failureReason: string | null;
  createdAt: number;
  checkAt: number | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    payment_methods: MethodRow;
    card_forms: CardFormRow;
  }
}

declare module '../../platform/feature' {
  interface Feature {
    /** Whether a retired method must stay at the processor a while longer. */
    stillNeedsMethod?(locked: LockedAccount, methodId: string): Promise<boolean>;
    /** Whether a saved method is left out of the list, as of a type that is no longer offered. */
    hidesMethod?(services: Services, method: MethodRow): boolean;
  }

  interface Events {
    /** `fate` completes a sentence about it, such as "was deleted". */
    methodRemoved(locked: LockedAccount, method: MethodRow, fate: string): Promise<void>;
  }
}
