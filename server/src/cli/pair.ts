import type {Environment} from '../platform/settings';
import {startSandbox} from '../sandbox/sandbox';
import {type ServerOptions, startServer} from '../server';

/** Starts the sandbox, and a server that uses it as its processor and mail server. */
export async function startPair(
  environment: Environment & {SANDBOX_PORT: string},
  options: ServerOptions,
) {
  const sandbox = await startSandbox(
    {...environment, PORT: environment.SANDBOX_PORT},
    options.clock,
  );
  const serverEnvironment = {PAYMENTS_URL: sandbox.url, SMTP_URL: sandbox.smtpUrl, ...environment};
  const server = await startServer(serverEnvironment, options).catch(async error => {
    await sandbox.stop();
    throw error;
  });
  return {
    server,
    sandbox,
    serverEnvironment,
    async stop() {
      sandbox.sendWebhooksTo(undefined);
      await server.stop();
      await sandbox.stop();
    },
  };
}
