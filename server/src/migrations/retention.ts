import type {Migration} from '../platform/db/schemaBuilder';

export const retention: Migration = async ({addIndex}) => {
  await addIndex('notifications', ['createdAt']);
  await addIndex('refreshes', ['requestedAt']);
  await addIndex('appointments', ['windowEnd']);
};
