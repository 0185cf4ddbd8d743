import {setTimeout as sleep} from 'node:timers/promises';
import type {MethodType} from '#common/cards';
import {SECOND} from '#common/dates';
import type {LockedAccount} from '../../account/records/lock';
import type {AccountRow} from '../../account/records/tables';
import {groupBy} from '../../platform/collections';
import {gather} from '../../platform/feature';
import type {Services, Storage, WorkWithEvents} from '../../platform/services';
import type {PaymentRow} from './tables';

export type PaymentIds = Pick<PaymentRow, 'id' | 'confirmationId' | 'providerPaymentId'>;

export interface BegunPayment {
  locked: LockedAccount;
  payment: PaymentRow;
}

/** How money is taken from one type of payment method. */
export interface Collector {
  /**
   * Takes in any of its payments that a restored backup lacks, and says whether it can take one
   * now. A failure within the last `restMs` stands, so that a crowd does not ask again.
   */
  catchUp(services: Services, restMs: number): Promise<boolean>;
  /** What the subscriber reads when it cannot. */
  unavailableReason: string;
  identify(account: AccountRow, idempotencyKey: string): PaymentIds;
  /** Settles payments in the transaction that began them. Without this, they go to the processor. */
  accept?(work: WorkWithEvents, begun: BegunPayment[]): Promise<PaymentRow[]>;
}

declare module '../../platform/feature' {
  interface Feature {
    collectors?: Partial<Record<MethodType, Collector>>;
  }
}

const OTHER_TYPES_REST = 30 * SECOND;

export const collectorOf = ({features}: Pick<Storage, 'features'>, type: MethodType) =>
  gather(features, 'collectors')[type]!;

/**
 * Whether a payment of this type may go out. Every type catches up first, since a lost payment of
 * any of them may have paid the bill, but one that is down holds up no other.
 */
export async function mayCollect(
  services: Services,
  type: MethodType,
  restMs = 0,
  longestWaitMs?: number,
): Promise<boolean> {
  const isReady: Record<string, boolean> = {};
  const all = Promise.all(
    Object.entries(gather(services.features, 'collectors')).map(async ([each, {catchUp}]) => {
      isReady[each] = await catchUp(services, each === type ? restMs : OTHER_TYPES_REST);
    }),
  );
  await (longestWaitMs ? Promise.race([all, sleep(longestWaitMs, null, {ref: false})]) : all);
  return isReady[type] ?? false;
}

/** Those that come back still pending are for `sendCharge`, once they have committed. */
export async function acceptPayments(work: WorkWithEvents, begun: BegunPayment[]) {
  const payments: PaymentRow[] = [];
  for (const [type, alike] of groupBy(begun, each => each.payment.methodType)) {
    const accepted = await collectorOf(work, type).accept?.(work, alike);
    payments.push(...(accepted ?? alike.map(each => each.payment)));
  }
  return payments;
}
