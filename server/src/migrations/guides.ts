import type {Migration} from '../platform/db/schemaBuilder';

export const guides: Migration = async () => {};
