import type {RawBuilder} from 'kysely';
import type {Subscriber} from '../auth/subscriber';
import type {Settings} from '../settings';

/** One domain's part of Home. All parts are read by a single prepared query. */
export interface HomeSection<Value> {
  /**
   * A scalar subquery, usually of `json_object(...)`, that may refer to `accounts`, `users`
   * and `slot('now')`. It must be an index look-up whose cost does not grow with history.
   */
  column?: RawBuilder<unknown>;
  present(column: string | null, subscriber: Subscriber, settings: Settings): Value;
}
