import type {Feedback} from '#common/contact';
import type {Exported} from '../../platform/exports/kind';

interface Submission extends Exported {
  id: string;
  accountId: string;
  createdAt: number;
}

declare module '../../platform/db/tables' {
  interface Tables {
    /** Each consent and each withdrawal is a row of its own. */
    text_consents: Submission & {number: string; status: 'given' | 'withdrawn'; wording: string};
    feedback: Submission & Feedback & {idempotencyKey: string | null};
  }
}
