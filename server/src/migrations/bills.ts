import type {Migration} from '../platform/db/schemaBuilder';

export const bills: Migration = async () => {};
