import {HOUR, SECOND} from '#common/dates';
import type {LockedAccount} from '../../../account/records/lock';
import {newId} from '../../../platform/ids';
import type {Services} from '../../../platform/services';
import {backOff, sweepDueRows} from '../../../platform/sweeps/sweep';
import {customerIdOf} from '../../processor/customers';
import {automaticKinds} from './kind';
import {noteName, readNotes} from './notes';
import {sinceLastRestore} from './restores';
import type {EndingRow, Origin} from './tables';

export async function recordEnding(
  {tx, account, now}: LockedAccount,
  origin: Origin,
  mandateId: string,
): Promise<void> {
  await tx
    .insertInto('mandate_endings')
    .values({id: newId(), accountId: account.id, origin, mandateId, createdAt: now, reportAt: now})
    .execute();
}

const endingsOf = ({db}: Services, accountId: string) =>
  db.read
    .selectFrom('mandate_endings')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

async function writeEndings(services: Services, accountId: string, endings: EndingRow[]) {
  const {processor, features} = services;
  const stored = await readNotes(services, accountId);
  if (!stored) {
    await processor.addCustomer(customerIdOf(accountId));
  }
  const notes = {...stored};
  for (const kind of automaticKinds(features)) {
    const name = noteName(kind.origin);
    for (const {mandateId} of endings.filter(ending => ending.origin === kind.origin)) {
      notes[name] = kind.withEnding(String(notes[name] ?? ''), mandateId);
    }
  }
  await processor.writeNotes(customerIdOf(accountId), notes);
}

async function reportEndings(services: Services, accountId: string): Promise<void> {
  let endings = await endingsOf(services, accountId);
  if (endings.every(ending => ending.reportAt === null)) {
    return;
  }
  await sinceLastRestore(services);
  let written: EndingRow[] = [];
  // A slow write may have replaced that of a later ending, so it goes again with that one too.
  while (endings.length > written.length) {
    await writeEndings(services, accountId, endings);
    [written, endings] = [endings, await endingsOf(services, accountId)];
  }
  const ids = written.flatMap(ending => (ending.reportAt === null ? [] : ending.id));
  await services.db.write(tx =>
    tx
      .updateTable('mandate_endings')
      .set({reportAt: null})
      .where('id', 'in', ['', ...ids])
      .execute(),
  );
}

/** So that a subscriber who hears "cancelled" can rely on it from that moment. */
export const reportEndingsNow = (services: Services, accountId: string) =>
  reportEndings(services, accountId).catch(err =>
    services.log.warn({err}, 'the end of a mandate is left for the sweep to report'),
  );

export const endedMandates = sweepDueRows({
  table: 'mandate_endings',
  dueAt: 'reportAt',
  work: (services, {id, accountId, createdAt}) =>
    reportEndings(services, accountId).catch(async error => {
      const reportAt = backOff(services.clock(), createdAt, 30 * SECOND, HOUR);
      await services.db.write(tx =>
        tx.updateTable('mandate_endings').set({reportAt}).where('id', '=', id).execute(),
      );
      throw error;
    }),
});
