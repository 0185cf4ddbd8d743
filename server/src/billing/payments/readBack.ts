// A restored backup cannot be told from a server that was down, so both catch up the same way.
import pMap from 'p-map';
import {MINUTE, SECOND} from '#common/dates';
import {perServer, type Services} from '../../platform/services';
import {atMostEvery} from '../../platform/sweeps/sweep';
import type {ProcessorServices} from '../processor/cardProcessor';
import {isAppCustomer} from '../processor/customers';
import {describeTrouble} from '../processor/hyperswitchCalls';
import {markProcessorDown, readProcessorState} from '../processor/state';
import {reconcileCharge} from './reconcileCharge';
import {watchCharge} from './watchList';

const READ_INTERVAL = 30 * SECOND;
/** How far the processor's clock may be behind ours. */
const CLOCK_ALLOWANCE = 5 * MINUTE;
/** How long it may take to list a charge that it has dated. */
const WRITING_ALLOWANCE = MINUTE;
const FRESH_FOR = 5 * MINUTE;

interface Reading {
  readThrough: number;
  /** What the processor's own clock is known to have reached by then, from its newest charge. */
  processorTime: number;
}

const NO_READING: Reading = {readThrough: Infinity, processorTime: 0};

/** Takes in each charge since an instant that we lack, or hold with another result. Gives the newest one's time. */
async function compareCharges(services: ProcessorServices, since: number) {
  const differing: string[] = [];
  const credibleUntil = services.clock() + CLOCK_ALLOWANCE;
  let newest = 0;
  for await (const page of services.processor.listCharges(since)) {
    newest = Math.max(newest, ...page.map(each => each.createdAt).filter(at => at < credibleUntil));
    const charges = page.filter(charge => isAppCustomer(charge.customerId));
    const ids = charges.map(charge => charge.id);
    const payments = await services.db.read
      .selectFrom('payments')
      .select(['providerPaymentId', 'status'])
      .where('providerPaymentId', 'in', ['', ...ids])
      .execute();
    const isCredited = new Map(
      payments.map(each => [each.providerPaymentId, each.status === 'completed']),
    );
    differing.push(
      ...charges.flatMap(({id, hasSucceeded}) => (isCredited.get(id) === hasSucceeded ? [] : id)),
    );
  }
  await pMap(differing.reverse(), id => reconcileCharge(services, id), {concurrency: 8});
  return newest;
}

/**
 * Reads what the processor has made since the last reading, or within `lookBack` if that is
 * longer. What it returns is the next call's `last`.
 */
export async function readBack(
  services: ProcessorServices,
  lookBack = 0,
  last = NO_READING,
): Promise<Reading> {
  const {db, processor, clock} = services;
  const startedAt = clock();
  const state = await readProcessorState(db.read);
  // Going back the whole allowance every time, reading could not keep up with a morning's AutoPay.
  function resumeFrom(readThrough: number, processorTime = 0) {
    const ours = Math.min(readThrough, startedAt - lookBack);
    const theirs = Math.max(ours - CLOCK_ALLOWANCE, Math.min(ours, processorTime));
    return Math.max(0, theirs - WRITING_ALLOWANCE);
  }
  const isRoutine = state.readThrough >= last.readThrough;
  const since = resumeFrom(state.readThrough, isRoutine ? last.processorTime : 0);
  const lists = [
    compareCharges(services, since),
    processor.listReversedCharges(resumeFrom(state.reversalsReadThrough)),
  ] as const;
  // Neither is left running when the other fails.
  await Promise.allSettled(lists);
  const [processorTime, reversed] = await Promise.all(lists);
  await db.write(async tx => {
    for (const id of reversed) {
      await watchCharge({tx, now: startedAt}, id);
    }
    await tx
      .updateTable('processor_state')
      .set({readThrough: startedAt, reversalsReadThrough: startedAt, downSince: null})
      // Not if a backup was restored under us meanwhile.
      .where('readThrough', '>=', since)
      .execute();
  });
  return {readThrough: startedAt, processorTime};
}

const reader = perServer(services => {
  let underWay: Promise<boolean> | undefined;
  const progress = {...NO_READING, failedAt: -Infinity};
  async function readOnce() {
    try {
      Object.assign(progress, await readBack(services, 0, progress), {failedAt: -Infinity});
      return true;
    } catch (err) {
      progress.failedAt = services.clock();
      services.log.warn({err}, 'the processor could not be read back');
      await markProcessorDown(services, describeTrouble(err));
      return false;
    }
  }
  return {progress, read: () => (underWay ??= readOnce().finally(() => (underWay = undefined)))};
});

/**
 * Whether a charge may go out: the processor answers, and this process has seen that we lack none
 * of its payments. A failure within the last `restMs` stands, so that a crowd does not ask again.
 */
export async function catchUpWithProcessor(services: Services, restMs = 0): Promise<boolean> {
  const {progress, read} = reader(services);
  const {readThrough, downSince} = await readProcessorState(services.db.read);
  const now = services.clock();
  if (
    !downSince &&
    readThrough >= progress.readThrough &&
    Math.abs(now - readThrough) < FRESH_FOR
  ) {
    return true;
  }
  return Math.abs(now - progress.failedAt) >= restMs && read();
}

export const processorReadBack = atMostEvery(READ_INTERVAL, async services => {
  await reader(services).read();
});
