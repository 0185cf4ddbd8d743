import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {OperatorError} from '../settings';

const DRAIN_MS = 20_000;
const MAX_CONNECTIONS = 20_000;
/** Longer than a proxy's usual 60 seconds, so that it never reuses a socket as it closes. */
const KEEP_ALIVE_MS = 65_000;

interface Listener {
  http: Server;
  url: string;
  /** Stops accepting connections and waits for the requests in flight. */
  close(): Promise<void>;
}

export async function listen(port: number, host: string): Promise<Listener> {
  const http = createServer({keepAliveTimeout: KEEP_ALIVE_MS}).listen(port, host);
  http.maxConnections = MAX_CONNECTIONS;
  await once(http, 'listening').catch(error => {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Set another PORT.`);
  });
  const reachableHost = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  const urlHost = reachableHost.includes(':') ? `[${reachableHost}]` : reachableHost;
  return {
    http,
    url: `http://${urlHost}:${(http.address() as AddressInfo).port}`,
    async close() {
      const closingIdle = setInterval(() => http.closeIdleConnections(), 50);
      const givingUp = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
      await new Promise(resolve => http.close(resolve));
      clearInterval(closingIdle);
      clearTimeout(givingUp);
    },
  };
}
