import type {Migration} from '../schemaBuilder';

export const usage: Migration = async () => {};
