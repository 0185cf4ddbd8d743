import type {RawBuilder} from 'kysely';
import type {Home} from '#common/home';
import type {Reader} from '../../platform/db/database';
import type {Settings} from '../../platform/settings';
import type {AccountAt, LockedAccount} from './lock';
import type {Subscriber} from './subscriber';

/** One domain's part of Home. All parts are read by a single prepared query. */
export interface HomeSection<Value> {
  /**
   * A scalar subquery, usually of `json_object(...)`, that may refer to `accounts`, `users`
   * and `slot('now')`. It must be an index look-up whose cost does not grow with history.
   */
  column?: RawBuilder<unknown>;
  present(column: string | null, subscriber: Subscriber, settings: Settings): Value;
}

declare module '../../platform/feature' {
  interface Feature {
    homeSections?: {[Name in keyof Home]?: HomeSection<Home[Name]>};
    /** What staff on a call see of an account, as named lists. */
    staffLists?: Record<
      string,
      (db: Reader, holder: AccountAt) => Promise<Record<string, unknown>[]>
    >;
  }

  interface Events {
    /** The provider has sent the account's facts again. */
    accountChanged(locked: LockedAccount): Promise<void>;
    /** Whatever belongs to the person, and not to the account, must go. */
    loginRemoved(locked: LockedAccount): Promise<void>;
  }
}
