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
/** Allows for the processor's clock, and for records that it was still writing. */
const OVERLAP = 5 * MINUTE;
/** For when nothing was restored. With the longer one, reading could not keep up with AutoPay. */
const ROUTINE_OVERLAP = MINUTE;
const FRESH_FOR = 5 * MINUTE;

/** Takes in each charge since an instant that we lack, or hold with another result. */
async function compareCharges(services: ProcessorServices, since: number) {
  const differing: string[] = [];
  for await (const page of services.processor.listCharges(since)) {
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
}

/**
 * Reads what the processor has made since the last reading, or within `lookBack` if that is
 * longer. Returns the instant read through, which is the next call's `lastReadThrough`.
 */
export async function readBack(
  services: ProcessorServices,
  lookBack = 0,
  lastReadThrough = Infinity,
): Promise<number> {
  const {db, processor, clock} = services;
  const startedAt = clock();
  const state = await readProcessorState(db.read);
  const resumeFrom = (readThrough: number, overlap = OVERLAP) =>
    Math.max(0, Math.min(readThrough, startedAt - lookBack) - overlap);
  const isRoutine = state.readThrough >= lastReadThrough;
  const since = resumeFrom(state.readThrough, isRoutine ? ROUTINE_OVERLAP : OVERLAP);
  await compareCharges(services, since);
  const reversed = await processor.listReversedCharges(resumeFrom(state.reversalsReadThrough));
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
  return startedAt;
}

const reader = perServer(services => {
  let underWay: Promise<boolean> | undefined;
  const progress = {readThrough: Infinity, failedAt: -Infinity};
  async function readOnce() {
    try {
      const readThrough = await readBack(services, 0, progress.readThrough);
      Object.assign(progress, {readThrough, failedAt: -Infinity});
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
