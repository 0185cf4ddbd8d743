import {pacedWriter} from '../../../platform/db/batches';
import type {Tx} from '../../../platform/db/database';
import {newId} from '../../../platform/ids';
import type {Storage} from '../../../platform/services';
import {lockBank} from '../state';
import {recallDrafts} from './due';
import {discardDraft, listDrafts} from './folder';

/** Starts a `bank send`. It takes over from any run before it, whether that was killed or is going. */
export async function takeOverSending({db}: Storage, folder: string) {
  const runId = newId();
  const pacedWrite = pacedWriter(db);

  /** One transaction, which is left undone if a later run has taken over. */
  const write = <Result>(work: (tx: Tx, lastTrace: number) => Promise<Result>) =>
    pacedWrite(async tx => {
      const state = await lockBank(tx);
      return state.runId === runId ? work(tx, state.lastTrace) : undefined;
    });

  await db.write(async tx => {
    const state = await lockBank(tx);
    for (const each of new Set([folder, state.folder ?? folder])) {
      await recallDrafts(tx, await listDrafts(each));
    }
    await tx.updateTable('bank_state').set({runId, folder}).execute();
  });
  // A draft goes only once the recall of its entries has committed.
  await write(async () => {
    for (const name of await listDrafts(folder)) {
      await discardDraft(folder, name);
    }
  });
  return {folder, write};
}

export type SendingRun = Awaited<ReturnType<typeof takeOverSending>>;
