import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';

/** The first of these programs that is installed. Debian keeps servers in /usr/sbin. */
export function findProgram(...names: string[]): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin'];
  return names.flatMap(name => folders.map(folder => path.join(folder, name))).find(existsSync);
}

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    findProgram('chromium', 'chromium-browser', 'google-chrome') ??
    [chromium.executablePath()].find(existsSync)
  );
}
