import type {Exported} from '../../platform/exports/kind';

declare module '../../platform/db/tables' {
  interface Tables {
    deletion_requests: Exported & {
      id: string;
      accountId: string;
      /** The account until the request is completed. */
      openAccountId: string | null;
      status: 'requested' | 'completed';
      createdAt: number;
    };
  }
}
