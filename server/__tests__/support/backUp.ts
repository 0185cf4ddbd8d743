import {takeDump} from '../../../testing/dump';
import type {Stack} from '../../../testing/stack';

/** Returns the way to restore it. */
export async function backUp(stack: Stack) {
  const putBack = await takeDump(stack.services.db);
  return async ({restart = true} = {}) => {
    await putBack(stack.services.db);
    await (restart && stack.restart());
  };
}
