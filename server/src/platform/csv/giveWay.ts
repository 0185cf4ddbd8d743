import {setImmediate} from 'node:timers/promises';

const TURN_MS = 5;
let turnEndsAt = 0;

/** Lets other requests in. SQLite answers without waiting, so a run of its queries never would. */
export async function giveWay(): Promise<void> {
  if (performance.now() > turnEndsAt) {
    await setImmediate();
    turnEndsAt = performance.now() + TURN_MS;
  }
}
