import {setTimeout as sleep} from 'node:timers/promises';
import {HOUR, SECOND} from '#common/dates';
import {type LockedAccount, withAccount} from '../../../account/records/lock';
import type {Services} from '../../../platform/services';
import {backOff, sweepDueRows} from '../../../platform/sweeps/sweep';
import {customerIdOf} from '../customers';
import {readProcessorState} from '../state';
import {type ChangeRow, changesOf, isUnreported} from './changes';
import {keepInFolder} from './folder';
import {composeNotes} from './format';
import {compareNotes} from './restores';

/** How long a subscriber waits for the processor before the folder stands in for it. */
const PATIENCE = 4 * SECOND;

async function reportChanges(services: Services, accountId: string): Promise<void> {
  const {db, processor} = services;
  if (!(await changesOf(db.read, accountId)).some(isUnreported)) {
    return;
  }
  // After a restore, the notes that are about to be replaced may be the only record of something.
  const earlier = await compareNotes(services, accountId);
  let written: ChangeRow[] = [];
  // A slow write may have replaced that of a later change, so it goes again with that one too.
  for (let changes; (changes = await changesOf(db.read, accountId)).length > written.length;) {
    const notes = await composeNotes(services, changes, earlier);
    await processor.writeNotes(customerIdOf(accountId), notes);
    written = changes;
  }
  const ids = written.filter(isUnreported).map(change => change.id);
  await db.write(tx =>
    tx
      .updateTable('noted_changes')
      .set({reportAt: null})
      .where('id', 'in', ['', ...ids])
      .execute(),
  );
}

const tryToReport = (services: Services, accountId: string) =>
  reportChanges(services, accountId).then(
    () => true,
    err => {
      services.log.warn({err}, "an account's notes wait for the processor");
      return false;
    },
  );

/** Gets the account's changes out of a restore's reach, so that the subscriber can rely on the reply. */
export async function secureChanges(services: Services, accountId: string): Promise<void> {
  const reporting = tryToReport(services, accountId);
  if (!(await Promise.race([reporting, sleep(PATIENCE, false, {ref: false})]))) {
    await keepInFolder(services, accountId);
  }
}

/** `withAccount`, for a request that may change what is noted. */
export async function withNotedAccount<Result>(
  services: Services,
  accountId: string,
  work: (locked: LockedAccount) => Promise<Result>,
): Promise<Result> {
  const result = await withAccount(services, accountId, work);
  await secureChanges(services, accountId);
  return result;
}

export const unreportedChanges = sweepDueRows({
  table: 'noted_changes',
  dueAt: 'reportAt',
  async work(services, {id, accountId, createdAt}) {
    const {db, clock} = services;
    const {downSince} = await readProcessorState(db.read);
    if (downSince || !(await tryToReport(services, accountId))) {
      await keepInFolder(services, accountId);
      await db.write(tx =>
        tx
          .updateTable('noted_changes')
          .set({reportAt: backOff(clock(), createdAt, 30 * SECOND, HOUR)})
          .where('id', '=', id)
          .where('reportAt', 'is not', null)
          .execute(),
      );
    }
  },
});
