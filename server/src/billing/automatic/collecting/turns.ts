import {setImmediate} from 'node:timers/promises';
import pLimit from 'p-limit';
import {perServer, type Services} from '../../../platform/services';

/** Of the 64 that the processor is asked to allow. The rest are for reading back and paying by hand. */
export const CALLS_AT_ONCE = 61;

/** Every kind of automatic payment waits its turn at the processor in this one line. */
export const processorTurns = perServer(() => pLimit(CALLS_AT_ONCE));

const databaseTurns = perServer(() => pLimit(2));

/** Many runs may wait on the processor, but few use the database, which leaves it to those paying by hand. */
export const inDatabaseTurn = <Result>(services: Services, job: () => Promise<Result>) =>
  databaseTurns(services)(() => setImmediate().then(job));
