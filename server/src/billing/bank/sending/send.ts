import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import type {Services, Storage} from '../../../platform/services';
import {OperatorError} from '../../../platform/settings';
import {describeTrouble} from '../../processor/hyperswitchCalls';
import {bankDateAt} from '../bankingDays';
import {readEarlierFiles} from '../restores/earlierFiles';
import {compareLastFile, settleRestoredDebits} from '../restores/lostFiles';
import type {BankSettings} from '../settings';
import {readBankState} from '../state';
import {intoBatches, MAX_ENTRIES_A_FILE, readDueEntries} from './due';
import {takeOverSending} from './run';
import {writeBankFile} from './writeFile';

type Sender = Storage & Partial<Pick<Services, 'processor'>>;

/** Gives the reason if it cannot. Debits do not wait for the card processor while the folder is whole. */
const askProcessor = async ({processor, ...storage}: Sender) =>
  processor
    ? compareLastFile({...storage, processor}).then(() => null, describeTrouble)
    : 'PAYMENTS_URL or PAYMENTS_API_KEY is missing.';

/** Writes every entry that is due into the folder, exactly once. */
export async function sendToBank(sender: Sender, bank: BankSettings, givenFolder: string) {
  const folder = path.resolve(givenFolder);
  await mkdir(folder, {recursive: true, mode: 0o700});
  const {wasEmptied, ...earlier} = await readEarlierFiles(sender, bank, folder);
  const trouble = await askProcessor(sender);
  if (trouble && (wasEmptied || (await readBankState(sender.db.read)).mayLackFiles)) {
    throw new OperatorError(
      `${folder} may lack earlier files, and the processor cannot say which was the last, so a debit could go twice. No file was written. ${trouble}`,
    );
  }
  const run = await takeOverSending(sender, folder);
  const files = [];
  for (;;) {
    const now = sender.clock();
    const read = await readDueEntries(sender.db.read, bankDateAt(now));
    // After the reading, so that it covers a debit that is brought back meanwhile.
    const settled = await settleRestoredDebits(sender);
    const due = read.filter(entry => !settled.has(entry.id));
    const batches = intoBatches(bank, due);
    const file = batches.length > 0 && (await writeBankFile(sender, run, bank, batches, now));
    if (file) {
      files.push(file);
      await (trouble ?? askProcessor(sender));
    }
    if (read.length < MAX_ENTRIES_A_FILE || !(file || settled.size > 0)) {
      const unreadable = due.length - batches.flatMap(batch => batch.entries).length;
      return {...earlier, files, unreadable};
    }
  }
}
