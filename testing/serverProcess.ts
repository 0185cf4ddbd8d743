import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {listen} from '../server/src/platform/http/listen';
import type {Environment} from '../server/src/platform/settings';

const CLI = ['-r', 'tsx/cjs', 'server/src/cli/main.ts'];

export const runCli = (args: string[], settings: Environment) =>
  spawn(process.execPath, [...CLI, ...args], {
    env: {PATH: process.env.PATH, ...settings},
    stdio: ['ignore', 'ignore', 'inherit'],
  });

export async function freePort(): Promise<string> {
  const probe = await listen(0, '127.0.0.1');
  await probe.close();
  return new URL(probe.url).port;
}

/** `cable-account serve` as a process of its own, which keeps its port across kills. */
export async function serverProcess() {
  const url = `http://127.0.0.1:${await freePort()}`;
  let child: ChildProcess | undefined;
  return {
    url,
    async start(settings: Environment) {
      child = runCli(['serve'], {...settings, PORT: new URL(url).port});
      while (!(await fetch(`${url}/health`).catch(() => null))) {
        if (child.exitCode !== null) {
          throw new Error('The server did not start.');
        }
        await sleep(50);
      }
    },
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      if (child?.kill(signal)) {
        return (await once(child, 'exit'))[0];
      }
    },
  };
}
