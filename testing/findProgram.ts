import {existsSync} from 'node:fs';
import path from 'node:path';

/** The first of these programs that is installed. Debian keeps servers in /usr/sbin. */
export function findProgram(...names: string[]): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin'];
  return names.flatMap(name => folders.map(folder => path.join(folder, name))).find(existsSync);
}
