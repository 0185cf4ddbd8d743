import type {CardForm, PaymentMethod} from '../../../common/cards';

export interface CardRow {
  id: string;
  accountId: string;
  type: PaymentMethod['type'];
  /** 1 to 3 while saved, and unique within the account, so there is never a fourth. */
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

export interface CardTables {
  payment_methods: CardRow;
  card_forms: CardFormRow;
}
