import {Command} from 'commander';
import {config as loadEnvFile} from 'dotenv';
import {countOf} from '../../../common/words';
import {version} from '../../../package.json';
import {startSandbox} from '../sandbox/sandbox';
import {startServer} from '../server';
import {UsageError} from '../settings';
import {startDemo} from './demo';
import {verifyAccounts} from './verify';
import {withStorage} from './withStorage';

function stopOnSignal(running: {stop(): Promise<void>}): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= running.stop().then(() => process.exit(0))));
  }
}

loadEnvFile({quiet: true});

const program = new Command('cable-account').version(version).showHelpAfterError();

program
  .command('serve')
  .description('run the API, the browser app and the timed work')
  .action(async () => {
    const server = await startServer(process.env);
    stopOnSignal(server);
    server.services.log.info({url: server.url}, 'listening');
  });

program
  .command('sandbox')
  .description('run a stand-in card processor and mailbox on loopback')
  .action(async () => {
    const sandbox = await startSandbox(process.env);
    stopOnSignal(sandbox);
    console.log(`PAYMENTS_URL=${sandbox.url}\nSMTP_URL=${sandbox.smtpUrl}`);
  });

program
  .command('demo')
  .description('run the server and the sandbox with demo data')
  .action(async () => {
    const demo = await startDemo(process.env);
    stopOnSignal(demo);
    console.log(demo.description);
  });

program
  .command('verify')
  .description("check every account's ledger, statements and payments against each other")
  .action(async () => {
    const {accounts, faults} = await withStorage(storage => verifyAccounts(storage, console.log));
    console.log(`Checked ${countOf(accounts, 'account')}: ${countOf(faults, 'fault')}.`);
    process.exitCode = faults > 0 ? 1 : 0;
  });

program.parseAsync().catch(error => {
  console.error(error instanceof UsageError ? error.message : error);
  process.exit(1);
});
