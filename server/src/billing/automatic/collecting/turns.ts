import pLimit from 'p-limit';
import {perServer} from '../../../platform/services';

export const CALLS_AT_ONCE = 64;

/** Every kind of automatic payment waits its turn at the processor in this one line. */
export const processorTurns = perServer(() => pLimit(CALLS_AT_ONCE));
