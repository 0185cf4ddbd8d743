import type {Migration} from '../platform/db/schemaBuilder';

export const outages: Migration = ({addTable}) =>
  addTable(
    'outages',
    {
      id: 'id',
      zip: 'word',
      service: 'word',
      status: 'word',
      description: 'text',
      startedAt: 'instant',
      etaAt: 'instant?',
      resolvedAt: 'instant?',
    },
    {primary: ['id'], indexes: [['zip', 'resolvedAt']]},
  );
