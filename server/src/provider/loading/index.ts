import {z} from 'zod';
import {readNightlyLoad} from '../../billing/books/ledger/nightlyLoad';
import {describeFault, FaultyFile} from '../../platform/csv/faults';
import type {ImportKind} from '../../platform/csv/kind';
import {fileTooLarge, MAX_FILE_BYTES} from '../../platform/csv/records';
import type {Feature} from '../../platform/feature';
import {Problem} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {perServer} from '../../platform/services';
import type {Progress} from './progress';
import {importReportSchema} from './report';
import {runImport} from './runImport';

const MAX_IMPORTS_AT_ONCE = 4;
const JSON_LINES = 'application/x-ndjson';

const running = perServer(() => ({count: 0}));

function toProblem(error: unknown): never {
  if (error instanceof FaultyFile) {
    const detail = [error.message, ...error.faults.slice(0, 5).map(describeFault)].join(' ');
    throw new Problem(400, 'faulty_file', detail, {faults: error.faults});
  }
  throw error;
}

export const loading = (kinds: Record<string, ImportKind>): Feature => ({
  gauges: {
    last_good_load_timestamp_seconds: {
      help: 'When a load last brought in new files and left none out, or 0 if none has.',
      read: async ({db, clock}) =>
        ((await readNightlyLoad(db.read, clock())).succeededAt ?? 0) / 1000,
    },
  },
  routes: [
    route({
      method: 'post',
      path: '/admin/v1/imports/:kind',
      summary: 'Import a CSV file. A file with faults changes nothing',
      access: 'admin',
      params: z.object({kind: z.enum(Object.keys(kinds))}),
      // Strict, since a mistyped dryRun must not write.
      query: z.strictObject({
        dryRun: z.stringbool().default(false),
        progress: z
          .stringbool()
          .default(false)
          .describe('Send JSON lines; the last is the result.'),
      }),
      upload: 'text/csv',
      reply: importReportSchema,
      async handle({params: {kind}, query, req, res}, services) {
        if (Number(req.headers['content-length']) > MAX_FILE_BYTES) {
          throw fileTooLarge();
        }
        if (req.is('multipart') || req.headers['content-encoding']) {
          throw new Problem(415, 'not_csv', 'Send the file itself as the body, uncompressed.');
        }
        const slots = running(services);
        if (slots.count === MAX_IMPORTS_AT_ONCE) {
          const detail = `${MAX_IMPORTS_AT_ONCE} imports are running. Try again when one ends.`;
          throw new Problem(429, 'too_many_imports', detail, {retryAfterSeconds: 30});
        }
        function onProgress(progress: Progress) {
          services.log.info({kind, ...progress}, 'importing');
          if (query.progress) {
            res.write(`${JSON.stringify(progress)}\n`);
          }
        }
        if (query.progress) {
          res.type(JSON_LINES).flushHeaders();
        }
        slots.count += 1;
        // The request outlives a fault, so that the reply can still be sent.
        const source = req.iterator({destroyOnReturn: false});
        const options = {settings: services.settings, dryRun: query.dryRun, onProgress};
        return runImport(services, kinds[kind]!, source, options)
          .catch(toProblem)
          .finally(() => {
            slots.count -= 1;
            req.resume();
          });
      },
    }),
  ],
});
