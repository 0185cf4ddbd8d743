import {type RawBuilder, sql} from 'kysely';

export class Slot {
  constructor(readonly name: string) {}
}

/** A named gap in a query for `Database.prepare`. */
export const slot = <Value extends string | number>(name: string) =>
  sql.val(new Slot(name)) as RawBuilder<unknown> as RawBuilder<Value>;
