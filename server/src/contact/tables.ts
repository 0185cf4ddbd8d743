import type {Feedback} from '../../../common/contact';
import type {Exported} from '../exports/tables';

interface Submission extends Exported {
  id: string;
  accountId: string;
  createdAt: number;
}

export interface ContactTables {
  /** Each consent and each withdrawal is a row of its own. */
  text_consents: Submission & {number: string; status: 'given' | 'withdrawn'; wording: string};
  feedback: Submission & Feedback;
}
