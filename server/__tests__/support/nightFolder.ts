import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Stack} from '../../../testing/stack';
import {loadFolder, type LoadOptions} from '../../src/provider/loading/night/loadFolder';

/** Makes folders of files for `load`, and removes them after the test file. */
export function nightFolders(stack: Stack) {
  const root = mkdtempSync(path.join(tmpdir(), 'nights-'));
  afterAll(() => rmSync(root, {recursive: true}));
  return (files: Record<string, string | Buffer> = {}) => {
    const folder = mkdtempSync(path.join(root, 'night-'));
    const pathOf = (name: string) => path.join(folder, name);
    const write = (more: typeof files) =>
      Object.entries(more).forEach(([name, text]) => writeFileSync(pathOf(name), text));
    const load = (options: Partial<LoadOptions> = {}, within = '.') =>
      loadFolder(stack.services, pathOf(within), {
        settings: stack.services.settings,
        settleMs: 0,
        ...options,
      });
    write(files);
    return {pathOf, write, load};
  };
}

export const statesOf = ({files}: {files: {name: string; state: string}[]}) =>
  Object.fromEntries(files.map(({name, state}) => [name, state]));
