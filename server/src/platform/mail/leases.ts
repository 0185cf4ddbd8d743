import {MINUTE, SECOND} from '#common/dates';
import type {Storage, Work, WorkWithEvents} from '../services';
import {backOff} from '../sweeps/sweep';
import type {Outcome} from './attempt';
import type {EmailRow, Lane} from './queue';

/** Mail that a killed process was sending is taken by another after this long. */
const LEASE = 2 * MINUTE;
const FINAL: Outcome[] = ['sent', 'expired', 'mailbox_refused'];

/** Runs in the transaction that drops a mail which its mailbox has refused for good. */
export type RefusalHandler = (work: WorkWithEvents, email: EmailRow) => Promise<void>;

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

const extendLease = ({tx, now}: Work) => tx.updateTable('emails').set({sendAt: now + LEASE});

/** Returns those that no other process took first. */
export async function lease(work: Work, emails: EmailRow[]): Promise<EmailRow[]> {
  const ids = ['', ...emails.map(email => email.id)];
  // Changes nothing, but locks the rows.
  await work.tx
    .updateTable('emails')
    .set(eb => ({createdAt: eb.ref('createdAt')}))
    .where('id', 'in', ids)
    .execute();
  const current = await work.tx
    .selectFrom('emails')
    .select(['id', 'sendAt'])
    .where('id', 'in', ids)
    .execute();
  const leased = emails.filter(({id, sendAt}) =>
    current.some(row => row.id === id && row.sendAt === sendAt),
  );
  await renewLeases(
    work,
    leased.map(email => email.id),
  );
  return leased;
}

export async function renewLeases(work: Work, ids: string[]): Promise<void> {
  if (ids.length > 0) {
    await extendLease(work)
      .where('id', 'in', ids)
      .where('sendAt', '<', work.now + LEASE - 10 * SECOND)
      .execute();
  }
}

/** Drops the mail that is finished with, and gives the rest its next turn. */
export async function recordOutcomes(
  work: WorkWithEvents,
  tried: Attempted[],
  onRefusal: RefusalHandler,
) {
  const {tx, now} = work;
  for (const {email, outcome} of tried) {
    if (outcome === 'mailbox_refused') {
      await onRefusal(work, email);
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
