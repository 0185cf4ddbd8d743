import path from 'node:path';
import type {Command} from 'commander';
import {formatMoney} from '#common/money';
import {countOf} from '#common/words';
import {receiveFromBank} from '../billing/bank/receiving/receive';
import {sendToBank} from '../billing/bank/sending/send';
import {bankSettingsSchema} from '../billing/bank/settings';
import {OperatorError, readSettings} from '../platform/settings';
import {connectProcessor} from './connectProcessor';
import {withStorage} from './withStorage';

async function sendCommand(folder: string) {
  const bank = readSettings(bankSettingsSchema, process.env);
  const {PAYMENTS_URL, PAYMENTS_API_KEY} = process.env;
  const processor = PAYMENTS_URL && PAYMENTS_API_KEY ? connectProcessor() : {};
  const {files, recovered, problems, unreadable} = await withStorage(storage =>
    sendToBank({...storage, ...processor}, bank, folder),
  );
  if (recovered > 0) {
    console.log(
      `Entries in earlier files that this database had not recorded as sent: ${recovered}.`,
    );
  }
  problems.forEach(problem => console.log(problem));
  for (const {name, debits, totalCents, prenotes, effectiveOn} of files) {
    console.log(
      `Wrote ${path.join(folder, name)}: ${countOf(debits, 'debit')} for ${formatMoney(totalCents)} and ${countOf(prenotes, 'prenote')}, to settle on ${effectiveOn}.`,
    );
  }
  if (unreadable > 0) {
    throw new OperatorError(
      `BANK_DATA_KEY cannot read ${countOf(unreadable, 'account number')}. Those entries wait for the key that the server saved them with.`,
    );
  }
  if (files.length === 0) {
    console.log('Nothing is due, so no file was written.');
  }
}

async function receiveCommand(file: string) {
  const bank = readSettings(bankSettingsSchema, process.env);
  const {returns, changes, repeats, problems, others} = await withStorage(storage =>
    receiveFromBank(storage, bank, file),
  );
  problems.forEach(problem => console.log(problem));
  if (others > 0) {
    console.log(`Entries passed over, as neither returns nor notices of change: ${others}.`);
  }
  console.log(
    `Took in ${countOf(returns, 'return')} and ${countOf(changes, 'change')}. Already in: ${repeats}. Listed above: ${problems.length}.`,
  );
}

export function addBankCommands(program: Command): void {
  const bank = program.command('bank').description("trade NACHA files with the provider's bank");
  bank
    .command('send')
    .description("write the day's debits and prenotes as a NACHA file")
    .argument('<folder>', 'where it goes, and where the earlier files are kept')
    .action(sendCommand);
  bank
    .command('receive')
    .description('take in returns and notices of change')
    .argument('<file>', 'a NACHA file from the bank')
    .action(receiveCommand);
}
