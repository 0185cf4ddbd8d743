import type {Migration} from '../schemaBuilder';

export const logins: Migration = async () => {};
