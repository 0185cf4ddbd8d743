import {type DestinationStream, type Logger, pino} from 'pino';
import {scrub} from '#common/scrub';

export type Log = Logger;

/** Drivers attach queries, addresses and keys to their errors, so only these parts are kept. */
function describeError(error: unknown) {
  return error instanceof Error
    ? {type: error.name, message: scrub(error.message), stack: scrub(error.stack ?? '')}
    : {message: scrub(String(error))};
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({level, serializers: {err: describeError}}, destination);
}
