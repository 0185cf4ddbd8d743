import type {AccountRow} from '../../account/records/tables';
import {gather} from '../../platform/feature';
import type {Storage} from '../../platform/services';
import {dateAt} from '../../platform/time';

/** All that staff on a call need of one account, as named lists. */
export async function readStaffView({db, clock, features}: Storage, account: AccountRow) {
  const holder = {account, now: clock(), today: dateAt(clock(), account.timeZone)};
  const view: Record<string, Record<string, unknown>[]> = {};
  for (const [name, read] of Object.entries(gather(features, 'staffLists'))) {
    view[name] = await read(db.read, holder);
  }
  return view;
}
