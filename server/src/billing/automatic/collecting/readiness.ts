import DataLoader from 'dataloader';
import type {MethodType} from '#common/cards';
import {SECOND} from '#common/dates';
import {perServer, type Services} from '../../../platform/services';
import {mayCollect} from '../../payments/collectors';
import {compareNotes, isCompared, sinceLastRestore} from '../../processor/notes/restores';
import {reportTrouble} from '../../processor/state';

const PROCESSOR_REST = 10 * SECOND;

async function readReadiness(services: Services) {
  const types: MethodType[] = [];
  for (const type of ['card', 'bank'] as const) {
    if (await mayCollect(services, type, PROCESSOR_REST)) {
      types.push(type);
    }
  }
  return {types, progress: await sinceLastRestore(services)};
}

/** Runs that come up together share one reading. */
const readiness = perServer(
  services =>
    new DataLoader(
      (accountIds: readonly string[]) =>
        readReadiness(services).then(read => accountIds.map(() => read)),
      {cache: false, batchScheduleFn: setImmediate},
    ),
);

/** The types of method that may be charged now. Asked with no lock, since it may call the processor. */
export async function readyTypes(services: Services, accountId: string): Promise<MethodType[]> {
  const {types, progress} = await readiness(services).load(accountId);
  if (isCompared(progress, accountId)) {
    return types;
  }
  // A debit needs the processor too, while a card payment or a cancellation may be missing.
  if (!types.includes('card')) {
    return [];
  }
  return compareNotes(services, accountId).then(
    () => types,
    error => reportTrouble(services, error).then(() => []),
  );
}
