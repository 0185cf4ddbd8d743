import type {Migration} from '../platform/db/schemaBuilder';

export const uploads: Migration = async ({addColumn}) => {
  await addColumn('readings', 'uploadHundredths', 'int?');
  await addColumn('readings', 'cutOffAt', 'instant?');
};
