// What `import` and `load` both print.
import {groupThousands} from '#common/money';
import type {Progress} from '../provider/loading/progress';
import type {Tally} from '../provider/loading/report';

const figure = (count: number) => groupThousands(String(count));

const UNCOUNTED_STAGES: Partial<Record<Progress['stage'], string>> = {
  waiting: 'for the files to settle, or another load to end',
  notifying: 'subscribers',
};

export function printProgress({stage, rows, totalRows}: Progress): void {
  const counted = `${figure(rows)}${totalRows ? ` of ${figure(totalRows)}` : ''} rows`;
  console.error(`${stage}: ${UNCOUNTED_STAGES[stage] ?? counted}`);
}

/** The listed few of `count` items, indented. */
export const someOf = (count: number, lines: string[]) =>
  [...lines, ...(count > lines.length ? [`and ${figure(count - lines.length)} more`] : [])].map(
    line => `  ${line}`,
  );

export function describeTally(tally: Tally): string[] {
  const section = (title: string, count: number, lines: string[]) =>
    count > 0 ? [`${title}: ${figure(count)}.`, ...(lines.length ? someOf(count, lines) : [])] : [];
  return [
    ...section(
      'Already counted, as paid in the app or in the opening balance',
      tally.alreadyCounted,
      [],
    ),
    ...section(
      'Dated within the opening balance, so check that these dates were read as meant',
      tally.beforeOpeningCount,
      tally.beforeOpening.map(row => `Line ${row.line}, account ${row.accountNumber}: ${row.date}`),
    ),
    ...section(
      'Held for you to settle, and not posted',
      tally.heldCount,
      tally.held.map(row => `Line ${row.line}, account ${row.accountNumber}: ${row.message}`),
    ),
  ];
}

export const describeIgnored = (columns: string[]) =>
  columns.length > 0
    ? [`Ignored columns: ${columns.map(name => JSON.stringify(name)).join(', ')}.`]
    : [];
