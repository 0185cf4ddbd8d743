import {createHash} from 'node:crypto';
import {type RateLimiterAbstract, RateLimiterRes} from 'rate-limiter-flexible';
import {countOf} from '#common/words';
import type {Database} from './db/database';
import {busy, Problem} from './http/problem';

const WINDOW_SECONDS = 15 * 60;

/** How many of each may happen in a window. */
const LIMITS = {
  /** Failed guesses at one login, account or code. */
  target: 10,
  /** Failed guesses from one network address, which many households may share. */
  address: 100,
  /** Past that, the address is crowded: its further failures at any one target, */
  crowdedTarget: 3,
  /** and at all targets together. */
  crowdedAddress: 900,
  /** Uses of one costly or abusable action by one account or address. */
  action: 60,
};

/**
 * Within every limit, so that a burst of right guesses waits its turn and is never throttled.
 * It also leaves one of Node's four worker threads free of hashing, for payments' DNS look-ups.
 */
const GUESSES_AT_ONCE = 3;
/** The last in line waits about ten seconds, which the app's timeout allows. */
export const MAX_WAITING_GUESSES = 1000;

/** A limit, and the thing that it counts against. An address also names what it is guessing at. */
type Counter = [limit: keyof typeof LIMITS, key: string, target?: string];

export const guessAt = (target: string, ip: string): Counter[] => [
  ['address', ip, target],
  ['target', target],
];

const WRONG_IN_A_CROWD =
  'That is not right, and too many wrong attempts have come from your network. Check what you typed before you try again.';

const storedKey = (key: string) => createHash('sha256').update(key).digest('base64url');

function tooManyAttempts({msBeforeNext}: RateLimiterRes): Problem {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = countOf(Math.ceil(retryAfterSeconds / 60), 'minute');
  return new Problem(429, 'too_many_attempts', `Too many attempts. Try again in ${wait}.`, {
    retryAfterSeconds,
  });
}

export async function createThrottles(db: Database) {
  const limiters = {} as Record<Counter[0], RateLimiterAbstract>;
  for (const [keyPrefix, points] of Object.entries(LIMITS)) {
    const limiter = await db.createLimiter({keyPrefix, points, duration: WINDOW_SECONDS});
    limiters[keyPrefix as Counter[0]] = limiter;
  }

  /** Counts one use, and refuses with a 429 past the limit. */
  async function count([limit, key]: Counter): Promise<void> {
    await limiters[limit].consume(storedKey(key)).catch(refusal => {
      throw refusal instanceof RateLimiterRes ? tooManyAttempts(refusal) : refusal;
    });
  }

  /** It is counted before it runs, so that guesses sent together cannot outrun the limit. */
  async function countedGuess<Right>(counters: Counter[], check: () => Promise<Right | undefined>) {
    const counted: Counter[] = [];
    let wasWrong = false;
    let crowding: Problem | undefined;

    async function admit(counter: Counter): Promise<void> {
      const [, address, target] = counter;
      counted.push(counter);
      await count(counter).catch(async refusal => {
        if (!target || !(refusal instanceof Problem)) {
          throw refusal;
        }
        // Bystanders share the address, so each target keeps a small allowance of its own.
        crowding = refusal;
        await admit(['crowdedAddress', address]);
        await admit(['crowdedTarget', `${address} ${target}`]);
      });
    }

    try {
      for (const counter of counters) {
        await admit(counter);
      }
      const right = await check();
      wasWrong = !right;
      if (wasWrong && crowding) {
        throw new Problem(429, crowding.code, WRONG_IN_A_CROWD, crowding.members);
      }
      return right;
    } finally {
      if (!wasWrong) {
        await Promise.all(counted.map(([limit, key]) => limiters[limit].reward(storedKey(key))));
      }
    }
  }

  const lanes: Promise<unknown>[] = Array.from({length: GUESSES_AT_ONCE}, async () => {});
  let waiting = 0;

  /** Runs a guess, which returns nothing when it is wrong. Only wrong ones stay counted. */
  async function guess<Right>(counters: Counter[], check: () => Promise<Right | undefined>) {
    if (waiting >= MAX_WAITING_GUESSES) {
      throw busy('Many people are signing in just now.');
    }
    waiting += 1;
    const result = Promise.resolve(lanes.shift()).then(() => countedGuess(counters, check));
    lanes.push(result.catch(() => {}).then(() => (waiting -= 1)));
    return result;
  }

  async function forgive([limit, key]: Counter): Promise<void> {
    await limiters[limit].delete(storedKey(key));
  }

  return {count, guess, forgive};
}

export type Throttles = Awaited<ReturnType<typeof createThrottles>>;
