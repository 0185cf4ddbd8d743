import type {Migration} from '../schemaBuilder';

export const reconciliation: Migration = async () => {};
