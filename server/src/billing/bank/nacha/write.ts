import type {CalendarDate, ServiceTime} from '#common/dates';
import provider from '../../../../../provider.json';
import type {BankSettings} from '../settings';
import {controlTotals, type Entry, FILLER, RECORD_LENGTH, zeroFilled} from './layout';

interface DebitBatch {
  description: string;
  descriptiveDate: CalendarDate;
  isRecurring: boolean;
  entries: (Entry & {holderName: string})[];
}

interface DebitFile {
  writtenAt: ServiceTime;
  /** How many files that day has had. */
  earlierFiles: number;
  effectiveOn: CalendarDate;
  batches: DebitBatch[];
}

const DEBITS_ONLY = '225';
const RECORDS_A_BLOCK = 10;
const FILE_MODIFIERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';

/** Letters that Unicode does not split into a plain one and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  Æ: 'AE',
  Ð: 'D',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  Þ: 'TH',
  '’': "'",
};

const toAscii = (text: string) =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? '')
    .trim();

const spaceFilled = (text: string, width: number) => toAscii(text).slice(0, width).padEnd(width);
const shortDate = (date: CalendarDate) => date.slice(2, 10).replaceAll('-', '');

function batchRecords(bank: BankSettings, file: DebitFile, batch: DebitBatch, index: number) {
  const ending = [bank.BANK_ROUTING_NUMBER.slice(0, 8), zeroFilled(index + 1, 7)];
  const header = [
    `5${DEBITS_ONLY}`,
    spaceFilled(provider.name, 16),
    spaceFilled('', 20),
    bank.BANK_COMPANY_ID,
    'WEB',
    spaceFilled(batch.description, 10),
    shortDate(batch.descriptiveDate),
    shortDate(file.effectiveOn),
    // The network fills in the settlement date. The 1 is the originator's status.
    '   1',
    ...ending,
  ];
  const entries = batch.entries.map(entry => [
    `6${entry.transactionCode}`,
    entry.routingNumber,
    spaceFilled(entry.accountNumber, 17),
    zeroFilled(entry.amountCents, 10),
    entry.reference,
    // The name may not be blank, and banks post by the number.
    spaceFilled(toAscii(entry.holderName) || 'Account holder', 22),
    batch.isRecurring ? 'R ' : 'S ',
    '0',
    entry.traceNumber,
  ]);
  const control = [
    `8${DEBITS_ONLY}`,
    zeroFilled(entries.length, 6),
    controlTotals(batch.entries),
    bank.BANK_COMPANY_ID,
    spaceFilled('', 25),
    ...ending,
  ];
  return [header, ...entries, control];
}

export function writeNacha(bank: BankSettings, file: DebitFile): string {
  const entries = file.batches.flatMap(batch => batch.entries);
  const header = [
    `101 ${bank.BANK_ROUTING_NUMBER}`,
    bank.BANK_COMPANY_ID,
    shortDate(file.writtenAt),
    file.writtenAt.slice(11, 16).replace(':', ''),
    FILE_MODIFIERS.charAt(file.earlierFiles % FILE_MODIFIERS.length),
    `${zeroFilled(RECORD_LENGTH, 3)}${RECORDS_A_BLOCK}1`,
    spaceFilled(bank.BANK_NAME, 23),
    spaceFilled(provider.name, 23),
  ];
  const body = file.batches.flatMap((batch, index) => batchRecords(bank, file, batch, index));
  const blocks = Math.ceil((body.length + 2) / RECORDS_A_BLOCK);
  const control = [
    '9',
    zeroFilled(file.batches.length, 6),
    zeroFilled(blocks, 6),
    zeroFilled(entries.length, 8),
    controlTotals(entries),
  ];
  const records = [header, ...body, control].map(fields => fields.join('').padEnd(RECORD_LENGTH));
  return Array.from(
    {length: blocks * RECORDS_A_BLOCK},
    (_, at) => `${records[at] ?? FILLER}\n`,
  ).join('');
}
