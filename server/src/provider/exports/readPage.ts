import {z} from 'zod';
import type {ExportKind} from '../../platform/exports/kind';
import type {Storage} from '../../platform/services';
import {serviceTime} from '../../platform/time';

export const MAX_PAGE_SIZE = 500;

export const cursorField = z.string().regex(/^\d{1,15}$/, 'Give the cursor of an earlier export.');

export const exportPageSchema = z.object({
  items: z.array(z.looseObject({id: z.string(), accountNumber: z.string(), createdAt: z.string()})),
  cursor: z.string().describe('Keep this, and send it as `after` next time.'),
  more: z.boolean().describe('False once there is nothing further for now.'),
});

/**
 * Records commit out of order, so their IDs would let a cursor skip one. They are numbered
 * here instead, after they have committed, by one transaction at a time.
 */
async function numberNewRecords({db, clock}: Storage, table: 'payments'): Promise<number> {
  return db.write(async tx => {
    await tx
      .updateTable('export_counter')
      .set(eb => ({sequence: eb('sequence', '+', 1)}))
      .execute();
    const counter = await tx.selectFrom('export_counter').selectAll().executeTakeFirstOrThrow();
    const waiting = await tx
      .selectFrom(table)
      .select('id')
      .where('exportSequence', 'is', null)
      .orderBy('id')
      .limit(MAX_PAGE_SIZE)
      .execute();
    // Keeping up with the clock leaves a cursor good even after a backup is restored.
    let sequence = Math.max(counter.sequence, clock());
    for (const {id} of waiting) {
      sequence += 1;
      await tx.updateTable(table).set({exportSequence: sequence}).where('id', '=', id).execute();
    }
    await tx.updateTable('export_counter').set({sequence}).execute();
    return waiting.length;
  });
}

/** The records that are new or changed since a cursor, oldest first. */
export async function readExportPage(
  storage: Storage,
  kind: ExportKind,
  after: string,
  limit = MAX_PAGE_SIZE,
): Promise<z.infer<typeof exportPageSchema>> {
  // The tables share the columns that are named here.
  const table = kind.table as 'payments';
  const numbered = await numberNewRecords(storage, table);
  const rows = await storage.db.read
    .selectFrom(`${table} as record`)
    .innerJoin('accounts', 'accounts.id', 'record.accountId')
    .selectAll('record')
    .select(['accountNumber', 'timeZone'])
    .where('exportSequence', '>', Number(after))
    .orderBy('exportSequence')
    .limit(limit)
    .execute();
  const items = [];
  for (const row of rows) {
    if ((await kind.isWanted?.(row, storage.db.read)) ?? true) {
      items.push({
        id: row.id,
        accountNumber: row.accountNumber,
        createdAt: serviceTime(row.createdAt, row.timeZone),
        ...Object.fromEntries(Object.entries(kind.fields).map(([name, of]) => [name, of(row)])),
      });
    }
  }
  const cursor = String(rows.at(-1)?.exportSequence ?? after);
  return {items, cursor, more: rows.length === limit || numbered === MAX_PAGE_SIZE};
}

declare module '../../platform/db/tables' {
  interface Tables {
    export_counter: {id: number; sequence: number};
  }
}
