import type {Command} from 'commander';
import {backupCommand, restoreCommand} from './backupCommands';
import {reconcileCommand} from './reconcileCommand';
import {verifyCommand} from './verifyCommand';

/** The commands that check and protect the data. */
export function addUpkeepCommands(program: Command): void {
  program
    .command('verify')
    .description("check every account's ledger, statements and payments against each other")
    .argument('[file]', "also compare balances with the provider's CSV: account_number,balance")
    .action(verifyCommand);

  program
    .command('reconcile')
    .description('compare payments, refunds and disputes with the processor, and mend the ledger')
    .option('--days <count>', 'how far back to compare', '180')
    .action(reconcileCommand);

  program
    .command('backup')
    .description('copy the SQLite database, while the server runs')
    .argument('<file>')
    .action(backupCommand);

  program
    .command('restore')
    .description('put a backup into an empty DATA_DIR, or an empty database at DATABASE_URL')
    .argument('<file>')
    .action(restoreCommand);
}
