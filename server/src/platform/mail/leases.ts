import {MINUTE, SECOND} from '#common/dates';
import type {Storage, Work, WorkWithEvents} from '../services';
import {leaseRows} from '../sweeps/lease';
import {backOff} from '../sweeps/sweep';
import type {Outcome} from './attempt';
import type {EmailRow, Lane} from './queue';

/** Mail that a killed process was sending is taken by another after this long. */
const LEASE = 2 * MINUTE;
const FINAL: Outcome[] = ['sent', 'expired', 'mailbox_refused'];

export type Undelivered = Extract<Outcome, 'expired' | 'mailbox_refused'>;

/** Runs in the transaction that drops a mail which will never arrive. */
export type UndeliveredHandler = (
  work: WorkWithEvents,
  email: EmailRow,
  outcome: Undelivered,
) => Promise<void>;

export interface Attempted {
  email: EmailRow;
  outcome: Outcome;
}

export const findDue = ({db, clock}: Storage, lane: Lane, count: number) =>
  db.read
    .selectFrom('emails')
    .selectAll()
    .where('lane', '=', lane)
    .where('sendAt', '<=', clock())
    .orderBy('sendAt')
    .limit(count)
    .execute();

export const lease = ({tx, now}: Work, emails: EmailRow[]) =>
  leaseRows(tx, {table: 'emails', dueAt: 'sendAt'}, emails, now + LEASE);

export async function renewLeases({tx, now}: Work, ids: string[]): Promise<void> {
  if (ids.length > 0) {
    await tx
      .updateTable('emails')
      .set({sendAt: now + LEASE})
      .where('id', 'in', ids)
      .where('sendAt', '<', now + LEASE - 10 * SECOND)
      .execute();
  }
}

/** Drops the mail that is finished with, and gives the rest its next turn. */
export async function recordOutcomes(
  work: WorkWithEvents,
  tried: Attempted[],
  onUndelivered: UndeliveredHandler,
) {
  const {tx, now} = work;
  for (const {email, outcome} of tried) {
    if (outcome === 'mailbox_refused' || outcome === 'expired') {
      await onUndelivered(work, email, outcome);
    }
    if (!FINAL.includes(outcome)) {
      const sendAt =
        outcome === 'untried'
          ? email.sendAt
          : backOff(now, email.createdAt, 5 * SECOND, 30 * MINUTE);
      await tx.updateTable('emails').set({sendAt}).where('id', '=', email.id).execute();
    }
  }
  const finished = tried.flatMap(({email, outcome}) => (FINAL.includes(outcome) ? email.id : []));
  if (finished.length > 0) {
    await tx.deleteFrom('emails').where('id', 'in', finished).execute();
  }
}
