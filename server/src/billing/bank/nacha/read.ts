import {readFile, stat} from 'node:fs/promises';
import type {CalendarDate} from '#common/dates';
import {OperatorError} from '../../../platform/settings';
import {controlTotals, type Entry, FILLER, RECORD_LENGTH, zeroFilled} from './layout';

/** What a return (addenda 99) or a notice of change (addenda 98) says. */
export interface Answer {
  kind: 'return' | 'change';
  code: string;
  originalTrace: string;
  correctedData: string;
}

export interface ReadEntry extends Entry {
  batch: {
    companyId: string;
    description: string;
    descriptiveDate: CalendarDate;
    effectiveOn: CalendarDate;
  };
  addendaCount: number;
  answer?: Answer;
}

const MAX_FILE_MEGABYTES = 50;

/** Each kind of record, with the fields that must be digits. A space at its end may be missing. */
const RECORDS = {
  'the file header': /^1.{22}\d{6}.{5}094.{0,57}$/,
  'a batch header': /^5\d{3}.{83}\d{7}$/,
  'an entry': /^6\d{11}.{17}\d{10}.{40}\d{15}$/,
  'an addenda record': /^7(9[89]\w{3}\d{15}.{73}|(?!9[89])\d\d.{91})$/,
  'a batch control record': /^8\d{43}.{43}\d{7}$/,
  'the file control record': /^(?!9{55})9\d{54}.{0,39}$/,
};

// Only these two end in spaces. Trimmed, and with no line end, they are known by what follows.
const SHORT_HEADER = /^1.{39,92}(?=52\d\d.{46}[A-Z]{3}.{34}\d{7}6)/;
const SHORT_CONTROL = /(?!9{55})9\d{54}(?=9{94})/;
const ANY_RECORD = new RegExp(
  `${SHORT_HEADER.source}|${SHORT_CONTROL.source}|.{1,${RECORD_LENGTH}}`,
  'g',
);

/** By the standard's positions, which count from 1 and include both ends. */
const field = (record: string, from: number, to: number) => record.slice(from - 1, to).trim();
const dateField = (record: string, from: number) =>
  field(record, from, from + 5).replace(/(..)(..)(..)/, '20$1-$2-$3');

class Records {
  private at = 0;
  private readonly all: string[];

  constructor(
    private readonly fileName: string,
    text: string,
  ) {
    // Mainframes end a file with Ctrl-Z, and may put no line ends between its records.
    const pieces = text.replaceAll('\x1a', '').match(ANY_RECORD);
    this.all = (pieces ?? []).map(piece => piece.trimEnd()).filter(Boolean);
  }

  get next(): string | undefined {
    return this.all[this.at];
  }

  take(kind: keyof typeof RECORDS): string {
    const record = this.all[this.at++] ?? this.refuse(`is missing, and should be ${kind}`);
    if (RECORDS[kind].test(record)) {
      return record;
    }
    return this.refuse(
      record.length < RECORD_LENGTH && !/^[19]/.test(record)
        ? `or the one before it is not ${RECORD_LENGTH} characters long`
        : `cannot be read as ${kind}`,
    );
  }

  skipFiller(): void {
    while (this.next === FILLER) {
      this.at += 1;
    }
  }

  /** It never quotes the record, which may hold an account number. */
  refuse(fault: string): never {
    throw new OperatorError(
      `${this.fileName} is damaged, or is not a NACHA file: record ${this.at} ${fault}. Nothing in it was used.`,
    );
  }
}

const recordCount = (entries: ReadEntry[]) =>
  entries.reduce((count, entry) => count + 1 + entry.addendaCount, 0);

function readEntry(records: Records, batch: ReadEntry['batch']): ReadEntry {
  const record = records.take('an entry');
  const entry: ReadEntry = {
    batch,
    transactionCode: field(record, 2, 3),
    routingNumber: field(record, 4, 12),
    accountNumber: field(record, 13, 29),
    amountCents: Number(field(record, 30, 39)),
    reference: field(record, 40, 54),
    traceNumber: field(record, 80, 94),
    addendaCount: 0,
  };
  for (; records.next?.startsWith('7'); entry.addendaCount += 1) {
    const addenda = records.take('an addenda record');
    const kind = ({99: 'return', 98: 'change'} as const)[field(addenda, 2, 3)];
    entry.answer ??= kind && {
      kind,
      code: field(addenda, 4, 6),
      originalTrace: field(addenda, 7, 21),
      correctedData: field(addenda, 36, 64),
    };
  }
  return entry;
}

function readBatch(records: Records): ReadEntry[] {
  const header = records.take('a batch header');
  const batch = {
    companyId: field(header, 41, 50),
    description: field(header, 54, 63),
    descriptiveDate: dateField(header, 64),
    effectiveOn: dateField(header, 70),
  };
  const entries: ReadEntry[] = [];
  while (records.next?.startsWith('6')) {
    entries.push(readEntry(records, batch));
  }
  const control = records.take('a batch control record');
  if (field(control, 5, 44) !== zeroFilled(recordCount(entries), 6) + controlTotals(entries)) {
    records.refuse("has a count or a total that differs from its batch's entries");
  }
  return entries;
}

function readBatches(records: Records): ReadEntry[] {
  const batches: ReadEntry[][] = [];
  while (records.next?.startsWith('5')) {
    batches.push(readBatch(records));
  }
  const entries = batches.flat();
  const control = records.take('the file control record');
  if (
    Number(field(control, 2, 7)) !== batches.length ||
    field(control, 14, 55) !== zeroFilled(recordCount(entries), 8) + controlTotals(entries)
  ) {
    records.refuse("has a count or a total that differs from the file's batches");
  }
  return entries;
}

/** Reads a whole file, or several that a bank has joined, and checks every control total. */
export async function readNacha(file: string) {
  if ((await stat(file)).size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new OperatorError(`${file} is over ${MAX_FILE_MEGABYTES} MB. Nothing in it was used.`);
  }
  const records = new Records(file, new TextDecoder().decode(await readFile(file)));
  const parts: ReadEntry[][] = [];
  let writtenOn: CalendarDate;
  do {
    writtenOn = dateField(records.take('the file header'), 24);
    parts.push(readBatches(records));
    records.skipFiller();
  } while (records.next);
  return {writtenOn, entries: parts.flat()};
}
