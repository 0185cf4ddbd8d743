import {MINUTE} from '#common/dates';
import type {Sweep} from '../../platform/sweeps/sweep';
import {afterRequests} from '../../platform/sweeps/turns';
import {reviewFolder} from '../processor/notes/folder';
import {compareAllNotes, sinceLastRestore} from '../processor/notes/restores';
import {mayCollect} from './collectors';

/** The app should show what a restore undid, so this does not wait for each account's next payment. */
export const restoredNotes: Sweep = async (services, stopping) => {
  const progress = await sinceLastRestore(services);
  // Lost payments come first, so that no AutoPay that comes back announces a bill that is paid.
  const isToRead = progress.offset !== null && (await mayCollect(services, 'card', MINUTE));
  await reviewFolder(services);
  if (isToRead) {
    const mayGoOn = () => afterRequests(services).then(() => !stopping.aborted);
    await compareAllNotes(services, progress, mayGoOn).catch(err =>
      services.log.warn({err}, "the processor's customers could not be listed"),
    );
  }
};
