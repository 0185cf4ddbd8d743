import {Command} from 'commander';
import {config as loadEnvFile} from 'dotenv';
import {version} from '../../../package.json';
import {describeFault, FaultyFile} from '../platform/csv/faults';
import {Problem} from '../platform/http/problem';
import {OperatorError} from '../platform/settings';
import {accountCommand} from './accountCommand';
import {addBankCommands} from './bankCommands';
import {addFileCommands} from './fileCommands';
import {addUpkeepCommands} from './upkeepCommands';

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
  .command('account')
  .description('find an account, and print its books, payments, AutoPay and login')
  .argument('<query...>', 'an account number, a name, an email or a confirmation ID')
  .action(accountCommand);

addFileCommands(program);
addBankCommands(program);
addUpkeepCommands(program);

program.parseAsync().catch(error => {
  if (error instanceof FaultyFile) {
    error.faults.forEach(fault => console.error(describeFault(fault)));
  }
  // An error with a `syscall` is the system's word on a file, such as that it is missing.
  const isMendable =
    error.syscall || [OperatorError, FaultyFile, Problem].some(kind => error instanceof kind);
  console.error(isMendable ? error.message : error);
  process.exit(1);
});
