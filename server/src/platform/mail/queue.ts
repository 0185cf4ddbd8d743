import {DAY} from '#common/dates';
import {insertRows} from '../db/bulkWrites';
import {countRows} from '../db/countRows';
import {newId} from '../ids';
import type {Storage, Work} from '../services';

/** Each lane has its own line and connections, so `urgent` never waits for `bulk`. */
export type Lane = 'urgent' | 'bulk';

export interface Email {
  /** Whose mail it is. The queue only stores this, and hands it back with a refusal. */
  accountId: string;
  lane: Lane;
  recipient: string;
  subject: string;
  body: string;
  /** What it links to, under `PUBLIC_URL`. */
  path: string | null;
  /** When it stops being worth sending. */
  expiresAt?: number;
}

export interface EmailRow extends Required<Email> {
  id: string;
  createdAt: number;
  /** Its next turn or, while a process is sending it, the end of that process's lease. */
  sendAt: number;
}

declare module '../db/tables' {
  interface Tables {
    /** Mail waiting to go. A row is deleted once it is sent, refused or has expired. */
    emails: EmailRow;
  }
}

export const queueEmails = ({tx, now}: Work, emails: Email[]) =>
  insertRows(
    tx,
    'emails',
    emails.map(({expiresAt = now + 3 * DAY, ...email}) => ({
      ...email,
      id: newId(),
      createdAt: now,
      sendAt: now,
      expiresAt,
    })),
  );

export const countUnsent = ({db}: Storage) => countRows(db.read.selectFrom('emails'));
