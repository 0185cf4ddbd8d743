import type {Migration} from '../platform/db/schemaBuilder';

export const retention: Migration = async ({addColumn, addIndex}) => {
  await addColumn('nightly_load', 'restoredAt', 'instant?');
  await addIndex('notifications', ['createdAt']);
  await addIndex('refreshes', ['requestedAt']);
  await addIndex('appointments', ['windowEnd']);
};
