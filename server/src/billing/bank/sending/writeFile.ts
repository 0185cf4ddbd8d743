import type {CalendarDate} from '#common/dates';
import {sumCents} from '#common/money';
import {inChunks} from '../../../platform/collections';
import {countRows} from '../../../platform/db/countRows';
import type {Tx} from '../../../platform/db/database';
import type {Storage} from '../../../platform/services';
import {OperatorError} from '../../../platform/settings';
import {serviceTime} from '../../../platform/time';
import {BANK_TIME_ZONE, bankDateAt, settlementDay} from '../bankingDays';
import {zeroFilled} from '../nacha/layout';
import {writeNacha} from '../nacha/write';
import type {BankSettings} from '../settings';
import {lockBank} from '../state';
import {type DueBatch, markSent, recallDrafts} from './due';
import {discardDraft, publishDraft, writeDraft} from './folder';
import type {SendingRun} from './run';

const LAST_TRACE = 9_999_999;
/** One long transaction would stall payments. */
const ENTRIES_A_TRANSACTION = 128;

interface Draft {
  fileName: string;
  effectiveOn: CalendarDate;
  /** The last trace number that is in use, of those reserved for it. */
  lastTrace: number;
}

/** The draft is on disk before any entry names it, so an entry whose draft is gone has gone out. */
const openDraft = (run: SendingRun, writtenOn: CalendarDate, entries: number) =>
  run.write(async (tx, lastTrace): Promise<Draft> => {
    if (lastTrace + entries > LAST_TRACE) {
      throw new OperatorError('All 9,999,999 trace numbers have been used. No file was written.');
    }
    await tx
      .updateTable('bank_state')
      .set({lastTrace: lastTrace + entries})
      .execute();
    const fileName = `${writtenOn}-${zeroFilled(lastTrace + 1, 7)}.ach`;
    await writeDraft(run.folder, fileName, '');
    return {fileName, effectiveOn: settlementDay(writtenOn), lastTrace};
  });

/** Gives trace numbers to those of the entries that are still as they were read. */
async function claimEntries(tx: Tx, bank: BankSettings, draft: Draft, due: DueBatch['entries']) {
  const current = await tx
    .selectFrom('bank_entries')
    .select(['id', 'state', 'amountCents'])
    .where(
      'id',
      'in',
      due.map(entry => entry.id),
    )
    .execute();
  const waitingCents = new Map(
    current.map(row => [row.id, row.state === 'waiting' && row.amountCents]),
  );
  const entries = due
    .filter(entry => waitingCents.get(entry.id) === entry.amountCents)
    .map((entry, index) => ({
      ...entry,
      traceNumber:
        bank.BANK_ROUTING_NUMBER.slice(0, 8) + zeroFilled(draft.lastTrace + index + 1, 7),
    }));
  await markSent(tx, draft, entries);
  return entries;
}

async function claimBatches(run: SendingRun, bank: BankSettings, draft: Draft, due: DueBatch[]) {
  const batches = [];
  for (const batch of due) {
    const entries = [];
    for (const some of inChunks(batch.entries, ENTRIES_A_TRANSACTION)) {
      const claimed = (await run.write(tx => claimEntries(tx, bank, draft, some))) ?? [];
      draft.lastTrace += claimed.length;
      entries.push(...claimed);
    }
    batches.push({...batch, entries});
  }
  return batches.filter(batch => batch.entries.length > 0);
}

/** Writes one file of what was due at `now`. Gives nothing if a later run has taken over. */
export async function writeBankFile(
  {db}: Storage,
  run: SendingRun,
  bank: BankSettings,
  due: DueBatch[],
  now: number,
) {
  const writtenOn = bankDateAt(now);
  const draft = await openDraft(run, writtenOn, due.flatMap(batch => batch.entries).length);
  if (!draft) {
    return undefined;
  }
  const {fileName: name, effectiveOn} = draft;
  const batches = await claimBatches(run, bank, draft, due);
  const earlierFiles = await countRows(
    db.read.selectFrom('bank_files').where('writtenOn', '=', writtenOn),
  );
  const writtenAt = serviceTime(now, BANK_TIME_ZONE);
  await writeDraft(
    run.folder,
    name,
    writeNacha(bank, {writtenAt, earlierFiles, effectiveOn, batches}),
  );
  async function publish(tx: Tx) {
    await tx.insertInto('bank_files').values({name, writtenOn}).execute();
    await tx.updateTable('bank_state').set({unnotedFileAt: now}).execute();
    await publishDraft(run.folder, name);
    return true;
  }
  if (batches.length === 0 || !(await run.write(publish))) {
    await db.write(tx => lockBank(tx).then(() => recallDrafts(tx, [name])));
    await discardDraft(run.folder, name);
    return undefined;
  }
  const entries = batches.flatMap(batch => batch.entries);
  const debits = entries.filter(entry => entry.paymentId).length;
  const totalCents = sumCents(entries, entry => entry.amountCents);
  return {name, effectiveOn, debits, prenotes: entries.length - debits, totalCents};
}
