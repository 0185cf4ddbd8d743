import {alertDaily, alertOperator} from '../../platform/alerts';
import type {Reader} from '../../platform/db/database';
import type {Storage, Work} from '../../platform/services';
import {dateAt} from '../../platform/time';
import {describeTrouble, isFinalRefusal} from './hyperswitchCalls';

declare module '../../platform/db/tables' {
  interface Tables {
    /** One row. */
    processor_state: {
      /** Tells our charges from those of another installation with the same merchant. */
      installationId: string;
      /** Every charge made before this is in our books. A restored backup sets it back. */
      readThrough: number;
      reversalsReadThrough: number;
      /** Refunds and disputes from before this were the operator's to record. */
      postsReversalsFrom: number;
      downSince: number | null;
    };
  }
}

export const readProcessorState = (db: Reader) =>
  db.selectFrom('processor_state').selectAll().executeTakeFirstOrThrow();

/** Nothing more is charged until reading back has worked again. */
export async function markProcessorDown(storage: Storage, cause: string): Promise<void> {
  await storage.db.write(tx =>
    tx
      .updateTable('processor_state')
      .set({downSince: storage.clock()})
      .where('downSince', 'is', null)
      .execute(),
  );
  await alertDaily(
    storage,
    'processor_unavailable',
    `The card processor cannot be used, so AutoPay waits and nobody can pay by card. Check PAYMENTS_URL, PAYMENTS_API_KEY and the processor. ${cause}`,
  );
}

export const alertRefusal = (work: Work, cause: string) =>
  alertOperator(work, {
    kind: 'processor_refusal',
    key: dateAt(work.now, 'UTC'),
    message: `The card processor refuses cards for a reason in its own set-up. AutoPay will try again. ${cause}`,
  });

/** A refusal, such as of a missing customer, holds up only its own account. */
export const reportTrouble = (storage: Storage, error: unknown) =>
  isFinalRefusal(error)
    ? storage.db.write(tx => alertRefusal({tx, now: storage.clock()}, describeTrouble(error)))
    : markProcessorDown(storage, describeTrouble(error));
