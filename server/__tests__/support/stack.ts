import {type Stack, type StackOptions, startStack} from '../../../testing/stack';
import {createWorld, type World} from '../../../testing/world';
import {verifyAccounts} from '../../src/provider/operation/verify';

/** One stack for the file, on the project's database. The books are verified at the end. */
export function withStack(options: StackOptions = {}) {
  const stack = {} as Stack;
  const world = {} as World;

  beforeAll(async () => {
    Object.setPrototypeOf(
      stack,
      await startStack({database: globalThis.TEST_DATABASE, ...options}),
    );
    Object.assign(world, createWorld(stack));
  });

  afterEach(async () => {
    await stack.setTime();
    await world.chargesWill('by_card');
  });

  afterAll(async () => {
    const faults: string[] = [];
    await verifyAccounts(stack.services, fault => faults.push(fault));
    await stack.stop();
    expect(faults).toEqual([]);
  });

  return {stack, world};
}

export const times = <Value>(count: number, make: (index: number) => Promise<Value>) =>
  Promise.all(Array.from({length: count}, (_, index) => make(index)));
