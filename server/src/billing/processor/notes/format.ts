// An account's notes: whose they are, one for each thing in force, and one of each kind's endings.
import {validate as isUuid} from 'uuid';
import {z} from 'zod';
import type {Storage} from '../../../platform/services';
import type {Notes} from '../cardProcessor';
import {type ChangeRow, isUnreported} from './changes';
import {type Noted, notedKinds} from './kind';

const headingSchema = z.object({
  installationId: z.string(),
  accountId: z.string(),
  accountNumber: z.string(),
  /** The last change that they reflect. */
  changeId: z.string(),
  notedAt: z.coerce.number(),
  /** Empty unless something is in force that belongs to the login. */
  loginId: z.string(),
  loginEmail: z.string(),
});
export type NotesHeading = z.infer<typeof headingSchema>;

/** Undefined for a customer that has no notes of ours. */
export const headingOf = (notes: Notes) => headingSchema.safeParse(notes).data;

/** Oldest first. */
export const itemsIn = (notes: Notes): (Noted & {kind: string})[] =>
  Object.entries(notes)
    .flatMap(([id, json]) => (isUuid(id) ? {...JSON.parse(String(json)), id} : []))
    .sort((a, b) => a.createdAt - b.createdAt);

/** `changes` are all of one account's. Endings that only the `earlier` notes have are kept. */
export async function composeNotes(
  {db, clock, features}: Storage,
  changes: ChangeRow[],
  earlier: Notes = {},
): Promise<Notes> {
  const {id: changeId, accountId} = changes.findLast(isUnreported) ?? changes.at(-1)!;
  const {installationId, loginId, loginEmail, ...account} = await db.read
    .selectFrom(['processor_state', 'accounts'])
    .leftJoin('users', 'users.accountId', 'accounts.id')
    .selectAll('accounts')
    .select(['installationId', 'users.id as loginId', 'users.email as loginEmail'])
    .where('accounts.id', '=', accountId)
    .executeTakeFirstOrThrow();
  const notes: Notes = {
    ...Object.fromEntries(Object.entries(earlier).filter(([key]) => !isUuid(key))),
    installationId,
    accountId,
    accountNumber: account.accountNumber,
    changeId,
    notedAt: String(clock()),
    loginId: '',
    loginEmail: '',
  };
  for (const kind of notedKinds(features)) {
    for (const {id, ...item} of await kind.inForce(db.read, account)) {
      notes[id] = JSON.stringify({...item, kind: kind.name});
      if (loginId && !kind.isMoney) {
        Object.assign(notes, {loginId, loginEmail});
      }
    }
    for (const {subjectId} of changes.filter(each => each.kind === kind.name && each.isEnding)) {
      notes[kind.endingsKey] = kind.withEnding(String(notes[kind.endingsKey] ?? ''), subjectId);
    }
  }
  return notes;
}
