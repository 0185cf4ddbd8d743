import type {Exported} from '../../../platform/exports/kind';

export interface QuestionRow extends Exported {
  id: string;
  accountId: string;
  idempotencyKey: string;
  statementId: string;
  /** These four are as they stood when it was asked. */
  invoiceNumber: string | null;
  periodStart: string;
  label: string | null;
  amountCents: number;
  text: string;
  answer: string | null;
  answeredAt: number | null;
  createdAt: number;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    bill_questions: QuestionRow;
  }
}
