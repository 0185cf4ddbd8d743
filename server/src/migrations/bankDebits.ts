import type {Migration} from '../platform/db/schemaBuilder';

export const bankDebits: Migration = async () => {};
