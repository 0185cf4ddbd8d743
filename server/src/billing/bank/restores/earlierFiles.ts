// The folder is the record of what has gone to the bank, and outlives a restored backup.
import {formatMoney} from '#common/money';
import {findAccountByNumber, withAccount} from '../../../account/records/lock';
import {alertOperator} from '../../../platform/alerts';
import {replaceRows} from '../../../platform/db/bulkWrites';
import type {Storage} from '../../../platform/services';
import {findEntryByTrace} from '../entries';
import {type ReadEntry, readNacha} from '../nacha/read';
import {readReference} from '../reference';
import {listFiles} from '../sending/folder';
import type {BankSettings} from '../settings';
import {lockBank} from '../state';
import {originOf, recoverEntry} from './recover';

/** The bank's own files may be kept in the same folder. */
const isOutgoing = (bank: BankSettings, entry: ReadEntry) =>
  !entry.answer && entry.batch.companyId === bank.BANK_COMPANY_ID.trim();

/** Takes in the folder's files that the database does not know, and moves past their traces. */
export async function readEarlierFiles(storage: Storage, bank: BankSettings, folder: string) {
  const {db, clock} = storage;
  // Listed first: a file that another run names meanwhile is in the database by then.
  const files = await listFiles(folder);
  const recorded = await db.read.selectFrom('bank_files').select('name').execute();
  const known = new Set(recorded.map(file => file.name));
  const wasEmptied = known.size > 0 && !recorded.some(file => files.has(file.name));
  const found = {wasEmptied, recovered: 0, problems: [] as string[]};

  /** False when it must be read again. */
  async function takeIn(fileName: string, entry: ReadEntry): Promise<boolean> {
    const owner = originOf(entry) && readReference(entry.reference);
    if (!owner || (await findEntryByTrace(db.read, entry.traceNumber))) {
      return true;
    }
    const account = await findAccountByNumber(db.read, owner.accountNumber);
    if (account) {
      const sent = {...entry, fileName, shortKey: owner.shortKey};
      await withAccount(storage, account.id, locked => recoverEntry(locked, bank, sent, files));
      found.recovered += 1;
    } else if (entry.amountCents > 0) {
      const message = `${fileName} debited ${formatMoney(entry.amountCents)} for account ${owner.accountNumber}, which is not here. Load the account again.`;
      found.problems.push(message);
      await db.write(tx =>
        alertOperator(
          {tx, now: clock()},
          {kind: 'bank_unmatched', key: entry.traceNumber, message},
        ),
      );
      return false;
    }
    return true;
  }

  for (const [name, file] of [...files].filter(([each]) => !known.has(each))) {
    const {writtenOn, entries} = await readNacha(file);
    let highestTrace = 0;
    let isWhole = true;
    for (const entry of entries.filter(each => isOutgoing(bank, each))) {
      highestTrace = Math.max(highestTrace, Number(entry.traceNumber.slice(8)));
      isWhole = (await takeIn(name, entry)) && isWhole;
    }
    await db.write(async tx => {
      const lastTrace = Math.max((await lockBank(tx)).lastTrace, highestTrace);
      await tx.updateTable('bank_state').set({lastTrace}).execute();
      if (isWhole) {
        await replaceRows(tx, 'bank_files', ['name', 'writtenOn'], [name, writtenOn]);
      }
    });
  }
  return found;
}
