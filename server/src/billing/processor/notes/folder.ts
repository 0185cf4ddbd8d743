// Notes that the processor cannot be given wait on this machine, where a restore leaves them alone.
import {mkdir, readdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {alertDaily} from '../../../platform/alerts';
import {inChunks} from '../../../platform/collections';
import {newId} from '../../../platform/ids';
import type {Notes, ProcessorServices} from '../cardProcessor';
import {changesOf, findChanges, isUnreported} from './changes';
import {composeNotes} from './format';
import {takeInNotes} from './takeIn';

const FILES_A_QUERY = 500;

const fileOf = ({notesFolder}: ProcessorServices, changeId: unknown) =>
  path.join(notesFolder, `${changeId}.json`);

async function writeWhole(file: string, text: string): Promise<void> {
  const partial = `${file}.${newId()}`;
  await mkdir(path.dirname(file), {recursive: true, mode: 0o700});
  await writeFile(partial, text, {mode: 0o600, flush: true});
  await rename(partial, file);
}

export async function keepInFolder(services: ProcessorServices, accountId: string): Promise<void> {
  const changes = await changesOf(services.db.read, accountId);
  if (changes.some(isUnreported)) {
    const notes = await composeNotes(services, changes);
    await writeWhole(fileOf(services, notes.changeId), JSON.stringify(notes)).catch(error =>
      alertDaily(
        services,
        'notes_unsaved',
        `NOTES_DIR cannot be written, so a restore would lose what is cancelled while the processor is down. ${error.message}`,
      ),
    );
  }
}

/** Says whether the file is done with. */
async function takeInFile(services: ProcessorServices, file: string): Promise<boolean> {
  // Another process may just have dealt with it.
  const text = await readFile(file, 'utf8').catch(error =>
    error.code === 'ENOENT' ? '{}' : Promise.reject(error),
  );
  const notes: Notes = JSON.parse(text);
  const isOurs = await takeInNotes(services, notes);
  await (isOurs && keepInFolder(services, String(notes.accountId)));
  return isOurs;
}

/** Takes in the notes that the database lacks, newest first, and drops those that were reported. */
export async function reviewFolder(services: ProcessorServices): Promise<void> {
  const ids = (await readdir(services.notesFolder).catch(() => []))
    .flatMap(name => /^([\da-f-]{36})\.json$/.exec(name)?.[1] ?? [])
    .sort()
    .reverse();
  for (const some of inChunks(ids, FILES_A_QUERY)) {
    const known = await findChanges(services.db.read, some);
    for (const id of some) {
      const [change, file] = [known.get(id), fileOf(services, id)];
      if (change ? !isUnreported(change) : await takeInFile(services, file)) {
        await rm(file, {force: true});
      }
    }
  }
}
