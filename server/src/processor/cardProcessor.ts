export interface ProcessorCard {
  providerCardId: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
}

/** The processor's own record of a charge or a card form. */
export type ProcessorRecord =
  | {state: 'succeeded'; amountCents: number; card: ProcessorCard | null}
  | {state: 'declined'; reason: string}
  | {state: 'cancelled'}
  /** Waiting for a person to act, which never happens to a charge made off session. */
  | {state: 'waiting'}
  /** Under way, or in a status that this client does not know. */
  | {state: 'processing'}
  /** The processor has never heard of this ID. */
  | {state: 'unknown'};

export interface Charge {
  providerPaymentId: string;
  amountCents: number;
  customerId: string;
  providerCardId: string;
}

/** Any method may throw, and a throw says nothing about whether money moved. */
export interface CardProcessor {
  /** Returns the address of a form, which must be shown in a frame. */
  createCardForm(form: {
    id: string;
    customerId: string;
    returnUrl: string;
    lifetimeSeconds: number;
  }): Promise<string>;
  /** Safe to repeat: one ID is charged at most once. */
  charge(charge: Charge): Promise<ProcessorRecord>;
  retrieve(id: string): Promise<ProcessorRecord>;
  cancel(id: string): Promise<void>;
  removeCard(providerCardId: string): Promise<void>;
  /** Null when the signature is wrong; otherwise the ID that the event is about, if any. */
  readWebhook(body: Buffer, signature: string): {id: string | null} | null;
}
