// The network between the phone and the server, which a test can watch and break.
import {connection} from './native/netinfo';

type Fault = (pass: () => Promise<Response>, request: Request) => Promise<Response>;

const realFetch = globalThis.fetch;
let faults: [RegExp, Fault][] = [];

export const network = {
  /** Each request so far, as `POST /v1/payments`. */
  seen: [] as string[],
  /** Handles the requests that match, in place of simply passing them on. */
  on: (pattern: RegExp, fault: Fault) => faults.unshift([pattern, fault]),
  /** Lets matching requests through but keeps their replies, until the returned function is called. */
  hold(pattern: RegExp) {
    let release: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    network.on(pattern, pass => pass().then(reply => released.then(() => reply)));
    return release;
  },
  mend: () => (faults = []),
  count: (pattern: RegExp) => network.seen.filter(request => pattern.test(request)).length,
};

export const dropped = () => Promise.reject(new TypeError('Network request failed'));

globalThis.fetch = (input, init) => {
  const request = new Request(input, init);
  const line = `${request.method} ${new URL(request.url).pathname}`;
  network.seen.push(line);
  const pass = () => (connection.isConnected ? realFetch(request.clone()) : dropped());
  const fault = faults.find(([pattern]) => pattern.test(line))?.[1];
  return fault ? fault(pass, request) : pass();
};
