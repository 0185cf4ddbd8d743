import type {Exported} from '../exports/tables';

export interface ProfileTables {
  deletion_requests: Exported & {
    id: string;
    accountId: string;
    /** The account until the request is completed. */
    openAccountId: string | null;
    status: 'requested' | 'completed';
    createdAt: number;
  };
}
