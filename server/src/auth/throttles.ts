import {createHash} from 'node:crypto';
import {type RateLimiterAbstract, RateLimiterRes} from 'rate-limiter-flexible';
import {countOf} from '../../../common/words';
import type {Database} from '../db/database';
import {Problem} from '../http/problem';

const WINDOW_SECONDS = 15 * 60;

/** How many of each may happen in a window. */
const LIMITS = {
  /** Failed guesses at one login, account or code. */
  target: 10,
  /** Failed guesses from one network address, which many households may share. */
  address: 100,
  /** Uses of one costly or abusable action by one account or address. */
  action: 60,
};

/** Below every limit, so that a burst of right guesses waits its turn and is never refused. */
const GUESSES_AT_ONCE = 4;

/** A limit, and the thing that it counts against. */
export type Counter = [limit: keyof typeof LIMITS, key: string];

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
    try {
      for (const counter of counters) {
        counted.push(counter);
        await count(counter);
      }
      const right = await check();
      wasWrong = !right;
      return right;
    } finally {
      if (!wasWrong) {
        await Promise.all(counted.map(([limit, key]) => limiters[limit].reward(storedKey(key))));
      }
    }
  }

  const lanes: Promise<unknown>[] = Array.from({length: GUESSES_AT_ONCE}, async () => {});

  /** Runs a guess, which returns nothing when it is wrong. Only wrong ones stay counted. */
  function guess<Right>(counters: Counter[], check: () => Promise<Right | undefined>) {
    const result = Promise.resolve(lanes.shift()).then(() => countedGuess(counters, check));
    lanes.push(result.catch(() => {}));
    return result;
  }

  async function forgive([limit, key]: Counter): Promise<void> {
    await limiters[limit].delete(storedKey(key));
  }

  return {count, guess, forgive};
}

export type Throttles = Awaited<ReturnType<typeof createThrottles>>;
