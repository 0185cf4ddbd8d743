import {startPair} from '../server/src/cli/pair';
import {startServer} from '../server/src/server';
import {BANK_SETTINGS} from './bank';
import {type DatabaseKind, scratchDatabase} from './database';
import {SECRETS} from './secrets';

export interface StackOptions {
  database?: DatabaseKind;
  settings?: Record<string, string>;
  /** Runs timed work and webhooks as in production. Otherwise tests call `sweep`. */
  live?: boolean;
  /** What the clock reads as the server starts. By default, the real time. */
  startAt?: string;
}

/** The real server on an empty database, with the sandbox and a clock that tests can move. */
export async function startStack({
  database = 'sqlite',
  settings,
  live = false,
  startAt,
}: StackOptions = {}) {
  const scratch = await scratchDatabase(database);
  const logs: string[] = [];
  const shiftTo = (time?: string) => (time ? Date.parse(time) - Date.now() : 0);
  let shift = shiftTo(startAt);
  const clock = () => Date.now() + shift;
  const options = {clock, timers: live, logDestination: {write: (line: string) => logs.push(line)}};
  const environment = {
    ...SECRETS,
    ...BANK_SETTINGS,
    ...scratch.settings,
    PORT: '0',
    SANDBOX_PORT: '0',
    AUTOPAY: 'on',
    ...settings,
  };
  const {sandbox, serverEnvironment, ...pair} = await startPair(environment, options);
  let {server} = pair;
  const {url} = server;
  if (live) {
    sandbox.sendWebhooksTo(`${url}/webhooks/payments`);
  }

  return {
    url,
    sandboxUrl: sandbox.url,
    sandbox,
    logs,
    environment: {...serverEnvironment, ...scratch.settings},
    get services() {
      return server.services;
    },
    now: async () => clock(),
    advance: async (milliseconds: number) => (shift += milliseconds),
    /** With no time, goes back to the real one. */
    setTime: async (time?: string) => (shift = shiftTo(time)),
    sweep: (only?: string) => server.sweep(only),
    /** Stops the server and starts another on the same port and database. */
    async restart(changed: Record<string, string> = {}) {
      await server.stop();
      // Lets this process's own kept-alive connections see that they were closed.
      await new Promise(resolve => setTimeout(resolve, 30));
      server = await startServer(
        {...serverEnvironment, ...changed, PORT: new URL(url).port},
        options,
      );
    },
    async stop() {
      sandbox.sendWebhooksTo(undefined);
      await server.stop();
      await sandbox.stop();
      await scratch.drop();
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
