// Only a restore can bring back a mandate that ended. So each is checked once after any start or
// sign of a restore, and a charge then costs the processor a single call.
import pMap from 'p-map';
import {MINUTE} from '#common/dates';
import {withAccount} from '../../../account/records/lock';
import {newId} from '../../../platform/ids';
import {perServer, type Services} from '../../../platform/services';
import type {Sweep} from '../../../platform/sweeps/sweep';
import {mayCollect} from '../../payments/collectors';
import type {ProcessorServices} from '../../processor/cardProcessor';
import type {AutomaticKind, Mandate} from './kind';
import {noteName, readNotes} from './notes';
import {processorTurns} from './turns';

/** Leaves most of the processor to people who are paying. */
const CHECKS_AT_ONCE = 16;

const nothingChecked = () => ({
  /** IDs sort by time, so a mandate with a later one came from no backup. */
  since: newId(),
  checked: new Set<string>(),
  fullyChecked: new Set<AutomaticKind>(),
  newestEnding: '',
});

const memory = perServer(nothingChecked);

/** What this process has checked. It is forgotten if an ending that it saw has left the database. */
export async function sinceLastRestore(services: Services) {
  const known = memory(services);
  const seen = known.newestEnding;
  const endings = services.db.read.selectFrom('mandate_endings').select('id');
  const newest = (await endings.orderBy('id', 'desc').limit(1).executeTakeFirst())?.id ?? '';
  if (seen && seen !== newest && !(await endings.where('id', '=', seen).executeTakeFirst())) {
    Object.assign(known, nothingChecked());
  }
  if (newest > known.newestEnding) {
    known.newestEnding = newest;
  }
  return {...known};
}

/** Ends the mandate if the processor remembers that it ended. Throws if it cannot be asked. */
async function checkMandate(services: ProcessorServices, kind: AutomaticKind, mandate: Mandate) {
  const notes = await readNotes(services, mandate.accountId);
  const note = String(notes?.[noteName(kind.origin)] ?? '');
  if (kind.withEnding(note, mandate.id) === note) {
    await withAccount(services, mandate.accountId, locked => kind.endRestored(locked, mandate.id));
    return false;
  }
  return true;
}

export async function checkMandateOnce(services: Services, kind: AutomaticKind, mandate: Mandate) {
  const {since, checked} = await sinceLastRestore(services);
  if (mandate.id < since && !checked.has(mandate.id)) {
    if (await processorTurns(services)(() => checkMandate(services, kind, mandate))) {
      checked.add(mandate.id);
    }
  }
}

/** One that cannot be checked now is still checked before its next charge. */
export async function checkAllMandates(
  services: ProcessorServices,
  kind: AutomaticKind,
  check = (mandate: Mandate): Promise<unknown> => checkMandate(services, kind, mandate),
): Promise<void> {
  await pMap(
    await kind.mandatesInForce(services.db.read),
    mandate =>
      check(mandate).catch(err => services.log.warn({err}, 'a mandate could not be checked')),
    {concurrency: CHECKS_AT_ONCE},
  );
}

/** The app should not show a mandate that has ended, so this does not wait for its next charge. */
export const restoredMandates =
  (kind: AutomaticKind): Sweep =>
  async (services, stopping) => {
    const {fullyChecked} = await sinceLastRestore(services);
    if (!fullyChecked.has(kind) && (await mayCollect(services, 'card', MINUTE))) {
      await checkAllMandates(
        services,
        kind,
        async mandate => stopping.aborted || checkMandateOnce(services, kind, mandate),
      );
      fullyChecked.add(kind);
    }
  };
