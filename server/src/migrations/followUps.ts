import type {Migration} from '../platform/db/schemaBuilder';

export const followUps: Migration = async () => {};
