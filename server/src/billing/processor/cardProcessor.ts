import {z} from 'zod';
import {paymentSchema} from '#common/payments';
import type {Services, Storage} from '../../platform/services';

export interface ProcessorCard {
  providerCardId: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
}

/** What became of a charge or a card form. */
export type ProcessorOutcome =
  | {state: 'succeeded'; amountCents: number; card: ProcessorCard | null}
  /** The reason is fit to show a subscriber. */
  | {state: 'declined'; reason: string}
  /** The processor no longer has the card. */
  | {state: 'card_gone'}
  /** Turned away for a cause that is the operator's to mend. */
  | {state: 'refused'; cause: string}
  /** This request certainly never got in. */
  | {state: 'unsent'; cause: string}
  /** The processor gave up waiting for the card network, so money may have moved. */
  | {state: 'timed_out'}
  | {state: 'cancelled'}
  /** No card has been tried. That is normal for a form, and the end of the road for a charge. */
  | {state: 'untried'}
  /** Waiting for a person to act, which never happens to a charge made off session. */
  | {state: 'waiting'}
  /** Under way, or in a status that this client does not know. */
  | {state: 'processing'}
  /** The processor has never heard of this ID. */
  | {state: 'unknown'};

/** What each charge carries to the processor, so that its payment can be rebuilt from there. */
export const chargeLabelSchema = z.object({
  installationId: z.string(),
  accountId: z.string(),
  accountNumber: z.string(),
  paymentId: z.string(),
  confirmationId: z.string(),
  idempotencyKey: z.string(),
  origin: paymentSchema.shape.origin,
  methodId: z.string(),
  brand: z.string(),
  last4: z.string(),
});
export type ChargeLabel = z.infer<typeof chargeLabelSchema>;

export interface Charge {
  providerPaymentId: string;
  amountCents: number;
  customerId: string;
  providerCardId: string;
  /** Null on a charge that this release did not make. */
  label: ChargeLabel | null;
}

/** A refund or a dispute. */
export interface ProcessorReversal {
  id: string;
  reason: 'refund' | 'chargeback';
  amountCents: number;
  createdAt: number;
  /** Whether the money has gone back to the cardholder. */
  standing: 'not_yet' | 'returned' | 'withdrawn';
  isFinal: boolean;
}

export interface StoredCharge extends Charge {
  createdAt: number;
  reversals: ProcessorReversal[];
}

/** `charge` is there when the processor has a record of it. */
export type ProcessorRecord = ProcessorOutcome & {charge?: StoredCharge};

/** What we keep on a customer's record, where it outlives a restored backup. */
export type Notes = Record<string, unknown>;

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
  /** A charge that is cancelled as `untried` reads as `refused` from then on. */
  cancel(id: string, reason: 'abandoned' | 'untried'): Promise<void>;
  /** Pages of the charges made since an instant, newest first. */
  listCharges(
    since: number,
  ): AsyncIterable<{id: string; customerId: string; createdAt: number; hasSucceeded: boolean}[]>;
  /** The charges that have had a refund or a dispute opened since an instant. */
  listReversedCharges(since: number): Promise<string[]>;
  /** Gives the processor's reason if it refuses, and otherwise null. */
  removeCard(providerCardId: string): Promise<string | null>;
  readNotes(customerId: string): Promise<Notes>;
  /** Replaces them all, with up to 50 of 500 characters each. It adds the customer if need be. */
  writeNotes(customerId: string, notes: Notes): Promise<void>;
  /** One page of every customer's notes, and where the next begins. */
  listNotes(offset: number): Promise<{page: Notes[]; next: number | null}>;
  /** Null when the signature is wrong; otherwise the ID that the event is about, if any. */
  readWebhook(body: Buffer, signature: string): {id: string | null; isReversal: boolean} | null;
}

/** All that following a payment needs. `reconcile` runs with this much. */
export type ProcessorServices = Storage & Pick<Services, 'log' | 'processor' | 'notesFolder'>;
