import type {Migration} from '../platform/db/schemaBuilder';

export const uploads: Migration = async () => {};
