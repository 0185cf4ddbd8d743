import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import type {Stack, StackOptions} from './stack';

const CALLS = ['now', 'advance', 'setTime', 'sweep', 'restart', 'stop'] as const;
export type ForkedStack = Pick<
  Stack,
  'url' | 'sandboxUrl' | 'environment' | (typeof CALLS)[number]
>;

/** A stack in its own process, for tests whose module system is React Native's. */
export async function forkStack(options: StackOptions = {}): Promise<ForkedStack> {
  const child = fork(path.join(__dirname, 'stackProcess.ts'), [JSON.stringify(options)], {
    execArgv: ['-r', 'tsx/cjs'],
  });
  const [addresses] = await once(child, 'message');
  let queue: Promise<unknown> = Promise.resolve();
  const call = (name: string) => (argument?: unknown) =>
    (queue = queue.then(async () => {
      child.send({name, argument});
      const [{result}] = await once(child, 'message');
      return result;
    }));
  return {...addresses, ...Object.fromEntries(CALLS.map(name => [name, call(name)]))};
}
