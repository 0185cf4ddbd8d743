import type {Migration} from '../schemaBuilder';

export const equipment: Migration = async () => {};
