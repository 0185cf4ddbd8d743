import {setImmediate} from 'node:timers/promises';
import pLimit from 'p-limit';
import {SECOND} from '#common/dates';
import {perServer} from '../services';
import type {Sweep} from '../sweeps/sweep';
import {requestsAhead} from '../sweeps/turns';
import {attempt} from './attempt';
import {
  type Attempted,
  findDue,
  lease,
  recordOutcomes,
  type UndeliveredHandler,
  renewLeases,
} from './leases';
import type {EmailRow, Lane} from './queue';
import {CONNECTIONS} from './transport';

/** A blocked lane waits this long, or a wrong password would be tried once for every mail. */
const REST: Record<Lane, number> = {urgent: 5 * SECOND, bulk: 15 * SECOND};
const SHUTDOWN_GRACE = 10 * SECOND;
/** Bulk mail is leased ahead, so that no connection waits for the database. */
const HELD: Record<Lane, number> = {urgent: CONNECTIONS.urgent, bulk: 6 * CONNECTIONS.bulk};
/** A commit costs more than a mail, so outcomes wait up to a second for this many. */
const RECORDED_TOGETHER: Record<Lane, number> = {urgent: 1, bulk: 4 * CONNECTIONS.bulk};

/**
 * Sends a lane's due mail. Each lease is renewed for as long as the server takes.
 * Meanwhile the other connections go on taking new mail.
 */
export function sendLane(lane: Lane, onUndelivered: UndeliveredHandler): Sweep {
  const stateOf = perServer(() => ({blockedAt: 0}));

  return async (services, stopping) => {
    const {db, clock, log} = services;
    const state = stateOf(services);
    const held = new Map<string, AbortController>();
    const attempted: Attempted[] = [];
    let wake = () => {};
    let giveUpAt = Infinity;

    const onConnection = pLimit(CONNECTIONS[lane]);
    const mayStart = () => !stopping.aborted && Math.abs(clock() - state.blockedAt) >= REST[lane];
    const isTimeToRecord = () => attempted.length >= Math.min(held.size, RECORDED_TOGETHER[lane]);

    async function send(email: EmailRow) {
      const giveUp = new AbortController();
      held.set(email.id, giveUp);
      const outcome = await onConnection(async () => {
        await (lane === 'bulk' && requestsAhead(services));
        const result = mayStart() ? await attempt(services, email, giveUp) : 'untried';
        if (result === 'mail_blocked') {
          state.blockedAt = clock();
        }
        return result;
      });
      attempted.push({email, outcome});
      if (isTimeToRecord()) {
        wake();
      }
    }

    /** Records, renews and leases in one transaction. Says whether any work may be left. */
    async function recordAndLease(): Promise<boolean> {
      const finished = [...attempted];
      const room = HELD[lane] - held.size + finished.length;
      const due = mayStart() ? await findDue(services, lane, room) : [];
      if (due.length + held.size === 0) {
        return false;
      }
      const leased = await db.write(async tx => {
        const work = {tx, now: clock(), features: services.features};
        await renewLeases(work, [...held.keys()]);
        await recordOutcomes(work, finished, onUndelivered);
        return due.length > 0 ? lease(work, due) : [];
      });
      attempted.splice(0, finished.length).forEach(({email}) => held.delete(email.id));
      leased.forEach(send);
      return true;
    }

    /** Forgetting what was sent because the database is away would send it again. */
    function keepHolding(err: unknown): boolean {
      if (held.size === 0 || performance.now() > giveUpAt) {
        throw err;
      }
      log.warn({err}, 'sent mail is not yet recorded');
      return true;
    }

    async function outcomesOrSecond() {
      const timer = setTimeout(() => wake(), SECOND);
      await new Promise<void>(resolve => (wake = resolve));
      clearTimeout(timer);
    }

    while (await recordAndLease().catch(err => outcomesOrSecond().then(() => keepHolding(err)))) {
      if (!isTimeToRecord()) {
        await outcomesOrSecond();
      }
      // Lets requests in, and lets replies that came together share a turn.
      await setImmediate();
      if (stopping.aborted) {
        giveUpAt = Math.min(giveUpAt, performance.now() + SHUTDOWN_GRACE);
      }
      if (performance.now() > giveUpAt) {
        held.forEach(giveUp => giveUp.abort());
      }
    }
  };
}
