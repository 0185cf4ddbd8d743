// A file is first a hidden draft. It gets its name in one step, once the database has its entries.
import {open, readdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';

const draftPath = (folder: string, name: string) =>
  path.join(folder, `.${path.basename(name, '.ach')}.draft`);

async function flush(target: string, text?: string): Promise<void> {
  const handle = await open(target, text === undefined ? 'r' : 'w', 0o600);
  try {
    await (text && handle.writeFile(text));
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** The paths of the `*.ach` files in a folder and in those below it, by name. */
export async function listFiles(folder: string): Promise<Map<string, string>> {
  const files = (await readdir(folder, {recursive: true})).filter(file =>
    /^[^.].*\.ach$/i.test(path.basename(file)),
  );
  return new Map(files.sort().map(file => [path.basename(file), path.join(folder, file)]));
}

/** The names that a folder's drafts would get. A folder that is gone has none. */
export async function listDrafts(folder: string): Promise<string[]> {
  const files = await readdir(folder).catch(error =>
    error.code === 'ENOENT' ? [] : Promise.reject(error),
  );
  return files.flatMap(file => /^\.(.+)\.draft$/.exec(file)?.[1]?.concat('.ach') ?? []);
}

export async function writeDraft(folder: string, name: string, text: string): Promise<void> {
  await flush(draftPath(folder, name), text);
  await flush(folder);
}

export async function publishDraft(folder: string, name: string): Promise<void> {
  await rename(draftPath(folder, name), path.join(folder, name));
  await flush(folder);
}

export const discardDraft = (folder: string, name: string) =>
  rm(draftPath(folder, name), {force: true});
