import type {Migration} from '../schemaBuilder';

export const help: Migration = async () => {};
