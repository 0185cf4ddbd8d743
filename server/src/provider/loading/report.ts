import {z} from 'zod';
import type {Findings} from '../../platform/csv/kind';

const MAX_LISTED = 100;

const listedRow = z.object({line: z.int(), accountNumber: z.string()});

const tallySchema = z.object({
  alreadyCounted: z.int().describe('Money left out: paid in the app, or in the opening balance.'),
  beforeOpeningCount: z.int().describe('Those of them that are dated within the opening balance.'),
  beforeOpening: z
    .array(listedRow.extend({date: z.string()}))
    .describe(`The first ${MAX_LISTED} of them, with their dates as read.`),
  heldCount: z.int().describe('Records that may be money already counted. They are not posted.'),
  held: z.array(listedRow.extend({message: z.string()})).describe(`The first ${MAX_LISTED}.`),
});

/** The rows of one file that were sound, and yet were not posted. */
export type Tally = z.infer<typeof tallySchema>;

export const importReportSchema = tallySchema.extend({
  rows: z.int(),
  ignoredColumns: z.array(z.string()),
  dryRun: z.boolean(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const emptyTally = (): Tally => ({
  alreadyCounted: 0,
  beforeOpeningCount: 0,
  beforeOpening: [],
  heldCount: 0,
  held: [],
});

/** Batches come by account, so the earliest lines may be in any of them. */
export const firstLines = <Item extends {line: number}>(listed: Item[], more: Item[]) =>
  [...listed, ...more].sort((a, b) => a.line - b.line).slice(0, MAX_LISTED);

export function addToTally(tally: Tally, {alreadyCounted, beforeOpening, held}: Findings): void {
  tally.alreadyCounted += alreadyCounted;
  tally.beforeOpeningCount += beforeOpening.length;
  tally.beforeOpening = firstLines(tally.beforeOpening, beforeOpening);
  tally.heldCount += held.length;
  tally.held = firstLines(tally.held, held);
}
