// Notes that name a change which the database lacks are newer than it, so it is made to follow them.
import {type LockedAccount, withAccount} from '../../../account/records/lock';
import {findUserOfAccount} from '../../../account/records/users';
import {alertOperator} from '../../../platform/alerts';
import type {Storage, Work} from '../../../platform/services';
import {dateAt} from '../../../platform/time';
import {noteRestore} from '../../books/ledger/nightlyLoad';
import type {Notes} from '../cardProcessor';
import {findAccountById} from '../customers';
import {readProcessorState} from '../state';
import {type ChangeRow, changesOf, recordChange, TAKEN_IN} from './changes';
import {headingOf, itemsIn, type NotesHeading} from './format';
import {type Noted, notedKinds} from './kind';
import {alertOfLosses, tellLogin, tellLostAddress} from './losses';

const isNews = (changes: ChangeRow[], {changeId}: NotesHeading) =>
  !changes.some(
    ({id, kind, subjectId}) => id === changeId || (kind === TAKEN_IN && subjectId >= changeId),
  );

/** Ends what had ended and brings back what it can. Returns the rest. */
async function followNotes(
  locked: LockedAccount,
  notes: Notes,
  {notedAt}: NotesHeading,
  {changedSince, isSameLogin}: {changedSince: ChangeRow[]; isSameLogin: boolean},
): Promise<Noted[]> {
  const noted = itemsIn(notes);
  // Someone who found a thing missing may have set up another in its place.
  const isUndisturbed = isSameLogin && changedSince.length === 0;
  const lost: Noted[] = [];
  for (const kind of notedKinds(locked.features)) {
    const ids = (await kind.inForce(locked.tx, locked.account)).map(item => item.id);
    const endings = String(notes[kind.endingsKey] ?? '');
    for (const id of ids) {
      if (kind.withEnding(endings, id) === endings && !(id in notes)) {
        await kind.endAgain?.(locked, id);
      }
    }
    const known = new Set([...ids, ...changedSince.map(change => change.subjectId)]);
    for (const item of noted.filter(each => each.kind === kind.name && !known.has(each.id))) {
      if (!((isUndisturbed || kind.isMoney) && (await kind.bringBack(locked, item, notedAt)))) {
        lost.push(item);
      }
    }
  }
  return lost;
}

async function takeInLocked(locked: LockedAccount, notes: Notes, heading: NotesHeading) {
  const {tx, account, now} = locked;
  const changes = await changesOf(tx, account.id);
  if (!isNews(changes, heading)) {
    return;
  }
  const user = await findUserOfAccount(tx, account.id);
  const isSameLogin = user?.id === heading.loginId;
  const changedSince = changes.filter(change => change.id > heading.changeId);
  const lost = await followNotes(locked, notes, heading, {changedSince, isSameLogin});
  if (lost.length > 0) {
    await (isSameLogin && tellLogin(locked, heading, lost));
    await ((!isSameLogin || user.email !== heading.loginEmail) && tellLostAddress(locked, heading));
    await alertOfLosses(locked, heading, lost);
  }
  await recordChange(locked, TAKEN_IN, heading.changeId);
  await noteRestore(locked);
  await alertOperator(locked, {
    kind: 'notes_recovered',
    key: dateAt(now, 'UTC'),
    message:
      "Subscribers made changes that this database lacked, as after a restore. They have been made again. Load every file since the backup again, the bank's too.",
  });
}

/** An account that is loaded again gets a new ID and has no login, so nothing can come back to it. */
async function takeInWithoutAccount(work: Work, notes: Notes, heading: NotesHeading) {
  const {tx, now} = work;
  const {accountId, changeId, loginEmail} = heading;
  // Also the lock, for want of an account's.
  await noteRestore(work);
  if (!isNews(await changesOf(tx, accountId), heading)) {
    return;
  }
  await tx
    .insertInto('noted_changes')
    .values({
      id: changeId,
      accountId,
      kind: TAKEN_IN,
      subjectId: changeId,
      isEnding: 0,
      createdAt: now,
    })
    .execute();
  const lost = itemsIn(notes);
  await (loginEmail && tellLostAddress(work, heading));
  await (lost.length > 0 && alertOfLosses(work, heading, lost));
}

/** Safe to repeat. Says whether the notes are this installation's. */
export async function takeInNotes(storage: Storage, notes: Notes): Promise<boolean> {
  const {db, clock} = storage;
  const heading = headingOf(notes);
  if (!heading || !isNews(await changesOf(db.read, heading.accountId), heading)) {
    return Boolean(heading);
  }
  if (await findAccountById(db.read, heading.accountId)) {
    await withAccount(storage, heading.accountId, locked => takeInLocked(locked, notes, heading));
  } else if (heading.installationId === (await readProcessorState(db.read)).installationId) {
    await db.write(tx => takeInWithoutAccount({tx, now: clock()}, notes, heading));
  } else {
    return false;
  }
  return true;
}
