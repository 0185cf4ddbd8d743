import {spawnSync} from 'node:child_process';

export function cli(args: string[], settings = {}) {
  const command = ['-r', 'tsx/cjs', 'server/src/cli/main.ts', ...args];
  return spawnSync(process.execPath, command, {
    env: {PATH: process.env.PATH, ...settings},
    encoding: 'utf8',
  });
}
