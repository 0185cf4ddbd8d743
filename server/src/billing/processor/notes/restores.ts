// Only a restore leaves the database behind the notes. So a process reads them all once, after it
// starts or sees a sign of one, and until it has, each account's are read before it pays.
import type {Reader} from '../../../platform/db/database';
import {perServer, type Services} from '../../../platform/services';
import type {Notes, ProcessorServices} from '../cardProcessor';
import {customerIdOf} from '../customers';
import {isMissing} from '../hyperswitchCalls';
import {findChanges} from './changes';
import {reviewFolder} from './folder';
import {headingOf} from './format';
import {takeInNotes} from './takeIn';

const nothingCompared = () => ({
  hasReadFolder: false,
  /** How far the processor's customers have been read. Null once they all have. */
  offset: 0 as number | null,
  /** The accounts whose notes could not be taken in on the way. */
  skipped: new Set<string>(),
});
type Progress = ReturnType<typeof nothingCompared>;

const memory = perServer(() => ({newestChange: '', progress: nothingCompared()}));

/** What this process has compared. It is forgotten if a change that it saw has left the database. */
export async function sinceLastRestore(services: Services): Promise<Progress> {
  const known = memory(services);
  const seen = known.newestChange;
  const changes = services.db.read.selectFrom('noted_changes').select('id');
  const newest = (await changes.orderBy('id', 'desc').limit(1).executeTakeFirst())?.id ?? '';
  if (seen && seen !== newest && !(await changes.where('id', '=', seen).executeTakeFirst())) {
    Object.assign(known, {newestChange: '', progress: nothingCompared()});
  }
  if (newest > known.newestChange) {
    known.newestChange = newest;
  }
  return known.progress;
}

export const isCompared = ({offset, skipped}: Progress, accountId: string) =>
  offset === null && !skipped.has(accountId);

const hasSavedCard = async (db: Reader, accountId: string) =>
  undefined !==
  (await db
    .selectFrom('payment_methods')
    .select('id')
    .where('accountId', '=', accountId)
    .where('type', '=', 'card')
    .where('standing', '=', 'saved')
    .executeTakeFirst());

/** Takes in one account's notes, and returns them. Throws if the processor cannot be asked. */
export async function compareNotes(services: Services, accountId: string): Promise<Notes> {
  const progress = await sinceLastRestore(services);
  if (!progress.hasReadFolder) {
    await reviewFolder(services);
    progress.hasReadFolder = true;
  }
  const notes = await services.processor.readNotes(customerIdOf(accountId)).catch(async error =>
    // Where a card is saved, a missing customer means another merchant's key, and not "no notes".
    isMissing(error, 'Customer') && !(await hasSavedCard(services.db.read, accountId))
      ? {}
      : Promise.reject(error),
  );
  await takeInNotes(services, notes);
  return notes;
}

/** Takes in every customer's notes, going on from where an earlier call stopped or threw. */
export async function compareAllNotes(
  services: ProcessorServices,
  progress = nothingCompared(),
  mayGoOn = async () => true,
): Promise<void> {
  const {db, processor, log} = services;
  while (progress.offset !== null && (await mayGoOn())) {
    const {page, next} = await processor.listNotes(progress.offset);
    const ours = page.filter(headingOf);
    const known = await findChanges(
      db.read,
      ours.map(notes => String(notes.changeId)),
    );
    for (const notes of ours.filter(each => !known.has(String(each.changeId)))) {
      await takeInNotes(services, notes).catch(err => {
        log.warn({err}, "an account's notes could not be taken in");
        progress.skipped.add(String(notes.accountId));
      });
    }
    progress.offset = next;
  }
}
