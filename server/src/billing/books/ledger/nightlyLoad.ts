import {HOUR} from '#common/dates';
import type {Reader} from '../../../platform/db/database';
import type {Work} from '../../../platform/services';

/** How long notices wait for a file that is unfinished or cannot be read. */
const WAIT_FOR_FILES = 6 * HOUR;

declare module '../../../platform/db/tables' {
  interface Tables {
    /** One row. */
    nightly_load: {
      id: number;
      runId: string | null;
      /** A running load keeps pushing this forward, so one that was killed lapses by itself. */
      leasedUntil: number | null;
      succeededAt: number | null;
      /** The good load of an earlier night, which shows that loads come nightly. */
      succeededBeforeAt: number | null;
      /** The first good load of the latest night. */
      nightBeganAt: number | null;
      /** Since when loads have had to leave a whole file out. */
      incompleteSince: number | null;
      /** When a lost payment last showed this database to be a restored copy. */
      restoredAt: number | null;
    };
  }
}

export async function readNightlyLoad(db: Reader, now: number) {
  const state = await db.selectFrom('nightly_load').selectAll().executeTakeFirstOrThrow();
  return {
    ...state,
    isRunning: (state.leasedUntil ?? 0) > now,
    awaitsFiles: now < (state.incompleteSince ?? -Infinity) + WAIT_FOR_FILES,
  };
}

/** The nights since the backup are lost with it, and automatic payments must wait for them. */
export const noteRestore = ({tx, now}: Work) =>
  tx.updateTable('nightly_load').set({restoredAt: now}).execute();
