import {Argument, Command, Option} from 'commander';
import {config as loadEnvFile} from 'dotenv';
import {version} from '../../../package.json';
import {exportKindNames} from '../exports/kinds';
import {Problem} from '../http/problem';
import {describeFault, FaultyFile} from '../imports/faults';
import {importKindNames} from '../imports/kinds';
import {UsageError} from '../settings';
import {backupCommand, restoreCommand} from './backupCommands';
import {exportCommand} from './exportCommand';
import {importCommand} from './importCommand';
import {verifyCommand} from './verifyCommand';

function stopOnSignal(running: {stop(): Promise<void>}): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= running.stop().then(() => process.exit(0))));
  }
}

loadEnvFile({quiet: true});

const program = new Command('cable-account').version(version).showHelpAfterError();

// The first three load their code when they run, so that the short commands start quickly.
program
  .command('serve')
  .description('run the API, the browser app and the timed work')
  .action(async () => {
    const {startServer} = require('../server') as typeof import('../server');
    const server = await startServer(process.env);
    stopOnSignal(server);
    server.services.log.info({url: server.url}, 'listening');
  });

program
  .command('sandbox')
  .description('run a stand-in card processor and mailbox on loopback')
  .action(async () => {
    const {startSandbox} = require('../sandbox/sandbox') as typeof import('../sandbox/sandbox');
    const sandbox = await startSandbox(process.env);
    stopOnSignal(sandbox);
    console.log(`PAYMENTS_URL=${sandbox.url}\nSMTP_URL=${sandbox.smtpUrl}`);
  });

program
  .command('demo')
  .description('run the server and the sandbox with demo data')
  .action(async () => {
    const {startDemo} = require('./demo') as typeof import('./demo');
    const demo = await startDemo(process.env);
    stopOnSignal(demo);
    console.log(demo.description);
  });

program
  .command('import')
  .description('load a CSV file; one with faults changes nothing')
  .addArgument(new Argument('<kind>', 'what the file holds').choices(importKindNames))
  .argument('<file>', 'the file, or - for standard input')
  .option('--dry-run', 'check the file and write nothing')
  .action(importCommand);

program
  .command('export')
  .description("write CSV of what the provider's systems need back, oldest first")
  .addArgument(new Argument('<kind>', 'what the file holds').choices(exportKindNames))
  .addOption(
    new Option('--after <cursor>', 'only what is new or changed since').conflicts('cursorFile'),
  )
  .option('--cursor-file <file>', 'resume from this file, and update it at the end')
  .action(exportCommand);

program
  .command('verify')
  .description("check every account's ledger, statements and payments against each other")
  .argument('[file]', "also compare balances with the provider's CSV: account_number,balance")
  .action(verifyCommand);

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

program.parseAsync().catch(error => {
  if (error instanceof FaultyFile) {
    error.faults.forEach(fault => console.error(describeFault(fault)));
  }
  // An error with a `syscall` is the system's word on a file, such as that it is missing.
  const isMendable =
    error.syscall || [UsageError, FaultyFile, Problem].some(kind => error instanceof kind);
  console.error(isMendable ? error.message : error);
  process.exit(1);
});
