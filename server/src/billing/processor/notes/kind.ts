import type {LockedAccount} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import type {Reader} from '../../../platform/db/database';
import {type Feature, gather} from '../../../platform/feature';

/** Something that a subscriber counts on to pay: a saved method, a mandate or a bank payment. */
export interface Noted {
  id: string;
  createdAt: number;
  /** What the subscriber is told was lost, if it cannot be brought back. */
  name: string;
}

export interface NotedKind<Item extends Noted = Noted> {
  inForce(db: Reader, account: AccountRow): Promise<Item[]>;
  /** Money comes back even if the login is gone, or the subscriber has since made other plans. */
  isMoney?: boolean;
  /** Puts back one that a restored backup lacks, and says whether it could. */
  bringBack(locked: LockedAccount, item: Item, notedAt: number): Promise<boolean>;
  /** Ends one that a restored backup brought back to life. */
  endAgain?(locked: LockedAccount, id: string): Promise<void>;
  /** In place of the usual `withEnding`. */
  withEnding?: typeof withEnding;
}

declare module '../../../platform/feature' {
  interface Feature {
    /** What it has noted outside the database. Each kind comes back before those listed after it. */
    notedKinds?: Record<string, NotedKind>;
  }
}

/** As many as fit in one note, with each ID cut to its random tail. */
export const ENDINGS_NOTED = 53;
const TAIL_LENGTH = 8;

/** A kind's note of endings with this one in it: the same note if it is there already. */
function withEnding(note: string, id: string): string {
  const tails = new Set([...note.split(' ').filter(Boolean), id.slice(-TAIL_LENGTH)]);
  return [...tails].slice(-ENDINGS_NOTED).join(' ');
}

export const notedKinds = (features: Feature[]) =>
  Object.entries(gather(features, 'notedKinds')).map(([name, kind]) => ({
    name,
    endingsKey: `${name}Ended`,
    withEnding,
    ...kind,
  }));
