import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import type {CalendarDate} from '#common/dates';
import {sumCents} from '#common/money';
import type {Tx} from '../../../platform/db/database';
import type {Storage} from '../../../platform/services';
import {OperatorError} from '../../../platform/settings';
import {serviceTime} from '../../../platform/time';
import {BANK_TIME_ZONE, bankDateAt, settlementDay} from '../bankingDays';
import {zeroFilled} from '../nacha/layout';
import {writeNacha} from '../nacha/write';
import type {BankSettings} from '../settings';
import {lockBank} from '../state';
import {intoBatches, markSent, MAX_ENTRIES_A_FILE, readDueEntries, recallDrafts} from './due';
import {readEarlierFiles} from './earlierFiles';
import {discardDraft, listDrafts, publishDraft, writeDraft} from './folder';

const LAST_TRACE = 9_999_999;

interface SentFile {
  name: string;
  effectiveOn: CalendarDate;
  debits: number;
  prenotes: number;
  totalCents: number;
}

/** The draft is on disk before this commits, so a recorded file with no draft has gone out. */
async function draftFile(tx: Tx, bank: BankSettings, folder: string, now: number) {
  const state = await lockBank(tx);
  for (const each of new Set([folder, state.folder ?? folder])) {
    await recallDrafts(tx, await listDrafts(each));
  }
  const writtenOn = bankDateAt(now);
  const due = await readDueEntries(tx, writtenOn);
  let {lastTrace} = state;
  const batches = intoBatches(
    bank,
    due,
    () => bank.BANK_ROUTING_NUMBER.slice(0, 8) + zeroFilled(++lastTrace, 7),
  );
  if (lastTrace > LAST_TRACE) {
    throw new OperatorError('All 9,999,999 trace numbers have been used. No file was written.');
  }
  await tx.updateTable('bank_state').set({lastTrace, folder}).execute();
  const entries = batches.flatMap(batch => batch.entries);
  const unreadable = due.length - entries.length;
  if (entries.length === 0) {
    return {unreadable};
  }
  const name = `${writtenOn}-${zeroFilled(state.lastTrace + 1, 7)}.ach`;
  const effectiveOn = settlementDay(writtenOn);
  const earlier = await tx
    .selectFrom('bank_files')
    .select('name')
    .where('writtenOn', '=', writtenOn)
    .execute();
  await tx.insertInto('bank_files').values({name, writtenOn}).execute();
  await markSent(tx, {fileName: name, effectiveOn}, entries);
  const writtenAt = serviceTime(now, BANK_TIME_ZONE);
  await writeDraft(
    folder,
    name,
    writeNacha(bank, {writtenAt, earlierFiles: earlier.length, effectiveOn, batches}),
  );
  const debits = entries.filter(entry => entry.paymentId).length;
  const totalCents = sumCents(entries, entry => entry.amountCents);
  const file: SentFile = {name, effectiveOn, debits, prenotes: entries.length - debits, totalCents};
  return {file, unreadable, isFull: due.length === MAX_ENTRIES_A_FILE};
}

/** Names this run's draft, unless another run has taken over its entries. Says whether it did. */
async function publish(tx: Tx, folder: string, own?: string): Promise<boolean> {
  await lockBank(tx);
  let isPublished = false;
  for (const name of await listDrafts(folder)) {
    const recorded = tx.selectFrom('bank_files').select('name').where('name', '=', name);
    if (!(await recorded.executeTakeFirst())) {
      await discardDraft(folder, name);
    } else if (name === own) {
      await publishDraft(folder, name);
      isPublished = true;
    }
  }
  return isPublished;
}

/** Writes every entry that is due into the folder, exactly once. */
export async function sendToBank(storage: Storage, bank: BankSettings, givenFolder: string) {
  const {db, clock} = storage;
  const folder = path.resolve(givenFolder);
  await mkdir(folder, {recursive: true, mode: 0o700});
  const earlier = await readEarlierFiles(storage, bank, folder);
  const files: SentFile[] = [];
  for (;;) {
    const {file, unreadable, isFull} = await db.write(tx => draftFile(tx, bank, folder, clock()));
    if ((await db.write(tx => publish(tx, folder, file?.name))) && file) {
      files.push(file);
    }
    if (!isFull) {
      return {...earlier, files, unreadable};
    }
  }
}
