import type {Migration} from '../platform/db/schemaBuilder';

export const signals: Migration = async () => {};
