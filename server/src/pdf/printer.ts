import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';
import {MINUTE} from '../../../common/dates';
import {busy} from '../http/problem';
import type {Log} from '../log';
import {PDF_WORKER_FILE} from '../paths';
import type {Documents} from '../pdfWorker';

const MAX_WAITING = 200;

/** Makes PDFs on threads that start at the first request and leave half the cores free. */
export function createPrinter(log: Log) {
  const pool = new Piscina({
    filename: PDF_WORKER_FILE,
    name: 'print',
    execArgv: [],
    minThreads: 0,
    maxThreads: Math.max(1, Math.floor(availableParallelism() / 2)),
    idleTimeout: 10 * MINUTE,
  });
  pool.on('error', err => log.error({err}, 'a PDF thread failed'));
  return {
    async print<Name extends keyof Documents>(name: Name, input: Parameters<Documents[Name]>[0]) {
      if (pool.queueSize >= MAX_WAITING) {
        throw busy('Many documents are being made just now.');
      }
      return Buffer.from((await pool.run({name, input})) as Uint8Array);
    },
    close: () => pool.destroy(),
  };
}

export type Printer = ReturnType<typeof createPrinter>;
