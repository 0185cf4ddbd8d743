import {isDuplicateKey} from './db/dialects';
import {newId} from './ids';
import type {Storage, Work} from './services';
import {dateAt} from './time';

export interface Alert {
  /** Stable, in snake case, for the operator's scripts and for the metric's label. */
  kind: string;
  /** Names the event within its kind. A second alert with the same key is dropped. */
  key: string;
  message: string;
  accountNumber?: string;
  paymentId?: string;
  confirmationId?: string;
}

declare module './db/tables' {
  interface Tables {
    alerts: {
      id: string;
      alertKey: string;
      kind: string;
      accountNumber: string | null;
      paymentId: string | null;
      confirmationId: string | null;
      message: string;
      createdAt: number;
    };
  }
}

/** Raises an alert in the transaction that caused it. */
export async function alertOperator(
  {tx, now}: Pick<Work, 'tx' | 'now'>,
  {key, ...alert}: Alert,
): Promise<void> {
  await tx
    .insertInto('alerts')
    .values({...alert, id: newId(), alertKey: `${alert.kind}:${key}`, createdAt: now})
    .execute()
    .catch(error => (isDuplicateKey(error) ? undefined : Promise.reject(error)));
}

/** For a fault that lasts, such as a wrong password: one alert for each day that it is met. */
export function alertDaily({db, clock}: Storage, kind: string, message: string): Promise<void> {
  const now = clock();
  return db.write(tx => alertOperator({tx, now}, {kind, key: dateAt(now, 'UTC'), message}));
}
