import {stat} from 'node:fs/promises';
import {MINUTE} from '#common/dates';
import {alertDaily} from '../../../platform/alerts';
import {perServer, type Services, type Storage} from '../../../platform/services';
import {OperatorError} from '../../../platform/settings';
import type {BankSettings} from '../settings';
import {readBankState} from '../state';
import {readEarlierFiles} from './earlierFiles';

const READ_AGAIN_AFTER = 5 * MINUTE;

/** Where `bank send` last wrote, if this machine has that folder. */
async function findFolder({db}: Storage) {
  const {folder, lastTrace} = await readBankState(db.read);
  const seen = folder && (await stat(folder).catch(() => null));
  return seen ? {folder, lastTrace, changedAt: seen.mtimeMs} : null;
}

/** A folder that cannot be read holds nothing up, since `bank send` reads it before it writes. */
export async function readRememberedFolder(storage: Storage, bank: BankSettings): Promise<void> {
  const found = await findFolder(storage);
  if (found) {
    await readEarlierFiles(storage, bank, found.folder).catch(error =>
      error.syscall || error instanceof OperatorError
        ? alertDaily(
            storage,
            'bank_folder_unreadable',
            `The bank folder cannot be read for debits that a restored backup would lack. ${error.message}`,
          )
        : Promise.reject(error),
    );
  }
}

const lastReading = perServer(() => ({of: '', done: Promise.resolve()}));

/** Has the server read the folder again whenever it or the database has changed. */
export async function catchUpWithFolder(services: Services): Promise<void> {
  const {bank, clock} = services;
  const found = bank && (await findFolder(services));
  if (!found) {
    return;
  }
  const reading = lastReading(services);
  const situation = JSON.stringify([found, Math.floor(clock() / READ_AGAIN_AFTER)]);
  if (reading.of !== situation) {
    reading.of = situation;
    reading.done = readRememberedFolder(services, bank).catch(error => {
      reading.of = '';
      throw error;
    });
  }
  await reading.done;
}
