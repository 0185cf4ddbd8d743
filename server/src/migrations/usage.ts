import type {Migration} from '../platform/db/schemaBuilder';

export const usage: Migration = async ({addTable}) => {
  await addTable(
    'cycles',
    {
      accountId: 'id',
      cycleStart: 'date',
      cycleEnd: 'date',
      startsAt: 'instant',
      name: 'key',
      downMbps: 'int',
      upMbps: 'int',
      allowanceGb: 'int',
      overage: 'key?',
      usedHundredths: 'bigint',
      reportedDays: 'int',
      sumOfSquares: 'bigint',
      alertedPercent: 'int',
    },
    {primary: ['accountId', 'cycleStart']},
  );
  await addTable(
    'readings',
    {accountId: 'id', date: 'date', hundredths: 'int'},
    {primary: ['accountId', 'date']},
  );
  await addTable('meters', {accountId: 'id', measuredThrough: 'instant'}, {primary: ['accountId']});
};
