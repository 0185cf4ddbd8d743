import {statfs} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '#common/dates';
import {Problem} from '../../platform/http/problem';
import {perServer, type Services} from '../../platform/services';

const PATIENCE = 3 * SECOND;
/** SQLite reuses its log's space, so a small write still succeeds on a disk that is full. */
const MIN_FREE_BYTES = 16 * 2 ** 20;

declare module '../../platform/db/tables' {
  interface Tables {
    /** One row, which each check of readiness rewrites. */
    heartbeat: {id: number; beats: number};
  }
}

async function findFault({db, settings}: Services): Promise<string | null> {
  const disk = settings.DATABASE_URL ? null : await statfs(settings.DATA_DIR);
  if (disk && disk.bavail * disk.bsize < MIN_FREE_BYTES) {
    return 'The disk is full.';
  }
  await db.write(tx =>
    tx
      .updateTable('heartbeat')
      .set(eb => ({beats: eb('beats', '+', 1)}))
      .execute(),
  );
  return null;
}

/** Callers share one write, so that a database that hangs is not handed more and more of them. */
const sharedProbe = perServer(services => {
  let underWay: Promise<string | null> | undefined;
  return () =>
    (underWay ??= findFault(services)
      .catch(err => {
        services.log.error({err}, 'the database cannot be written');
        return 'The database cannot be written.';
      })
      .finally(() => (underWay = undefined)));
});

export async function requireReady(services: Services): Promise<void> {
  const fault = await Promise.race([
    sharedProbe(services)(),
    sleep(PATIENCE, 'The database does not answer.', {ref: false}),
  ]);
  if (fault) {
    throw new Problem(503, 'unavailable', fault, {retryAfterSeconds: 5});
  }
}
