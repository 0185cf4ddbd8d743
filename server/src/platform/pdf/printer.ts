import {availableParallelism} from 'node:os';
import path from 'node:path';
import {Piscina} from 'piscina';
import {MINUTE} from '#common/dates';
import {busy} from '../http/problem';
import type {Log} from '../log';
import {IS_SOURCE, SERVER_DIR} from '../paths';

/** What each kind of PDF is made from. A feature adds its own. */
export interface Documents {}

/** For each kind, the file under `server/src` that exports its layout by that name. Only threads load it. */
export type Layouts = {[Name in keyof Documents]?: string};

/** Every thread has these, as its `workerData`. */
export interface PrinterOptions {
  /** For the letters that the standard font lacks. */
  extraFontFile?: string;
}

const MAX_WAITING = 200;

/** Makes PDFs on threads that start at the first request and leave half the cores free. */
export function createPrinter(log: Log, layouts: Layouts, options: PrinterOptions = {}) {
  const pool = new Piscina({
    execArgv: [],
    workerData: options,
    minThreads: 0,
    maxThreads: Math.max(1, Math.floor(availableParallelism() / 2)),
    idleTimeout: 10 * MINUTE,
  });
  pool.on('error', err => log.error({err}, 'a PDF thread failed'));
  return {
    async print<Name extends keyof Documents>(name: Name, input: Documents[Name]) {
      if (pool.queueSize >= MAX_WAITING) {
        throw busy('Many documents are being made just now.');
      }
      const printing = IS_SOURCE
        ? pool.run(
            {file: path.join(SERVER_DIR, layouts[name]!), name, input},
            {filename: path.join(__dirname, 'fromSource.js')},
          )
        : pool.run(input, {filename: path.join(SERVER_DIR, `${name}.js`), name});
      return Buffer.from((await printing) as Uint8Array);
    },
    close: () => pool.destroy(),
  };
}

export type Printer = ReturnType<typeof createPrinter>;
