import type {Migration} from '../platform/db/schemaBuilder';

export const scheduledPayments: Migration = async () => {};
