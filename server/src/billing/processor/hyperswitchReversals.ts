import {z} from 'zod';
import type {ProcessorReversal} from './cardProcessor';

export const instant = z.iso.datetime({offset: true}).transform(time => Date.parse(time));

type Progress = Pick<ProcessorReversal, 'standing' | 'isFinal'>;

const RETURNED: Progress = {standing: 'returned', isFinal: true};
const WITHDRAWN: Progress = {standing: 'withdrawn', isFinal: true};
/** The cardholder has the money while a dispute is argued. */
const CONTESTED: Progress = {standing: 'returned', isFinal: false};

const PROGRESS: Record<string, Progress> = {
  succeeded: RETURNED,
  failed: WITHDRAWN,
  dispute_opened: CONTESTED,
  dispute_challenged: CONTESTED,
  dispute_accepted: RETURNED,
  dispute_expired: RETURNED,
  dispute_lost: RETURNED,
  dispute_cancelled: WITHDRAWN,
  dispute_won: WITHDRAWN,
};

const progressOf = (status: string): Progress =>
  PROGRESS[status] ?? {standing: 'not_yet', isFinal: false};

export const refundSchema = z
  .object({refund_id: z.string(), amount: z.int(), status: z.string(), created_at: instant})
  .transform((refund): ProcessorReversal => ({
    id: refund.refund_id,
    reason: 'refund',
    amountCents: refund.amount,
    createdAt: refund.created_at,
    ...progressOf(refund.status),
  }));

export const disputeSchema = z
  .object({
    dispute_id: z.string(),
    // Cents, as a string.
    amount: z.coerce.number().int(),
    dispute_status: z.string(),
    created_at: instant,
  })
  .transform((dispute): ProcessorReversal => ({
    id: dispute.dispute_id,
    reason: 'chargeback',
    amountCents: dispute.amount,
    createdAt: dispute.created_at,
    ...progressOf(dispute.dispute_status),
  }));
