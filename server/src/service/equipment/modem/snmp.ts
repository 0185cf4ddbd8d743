import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';
import snmp from 'net-snmp';
import {alertDaily} from '../../../platform/alerts';
import type {Services} from '../../../platform/services';
import type {SnmpSettings} from '../settings';

const SYS_UP_TIME = '1.3.6.1.2.1.1.3.0';
const DOCS_DEV_RESET_NOW = '1.3.6.1.2.1.69.1.1.3.0';
const TIMEOUT_MS = 2000;
const ASK_AGAIN_AFTER_MS = 500;
const STRANGER = {name: 'cable-account-hello', level: snmp.SecurityLevel.noAuthNoPriv};
const MS_PER_TICK = 10;

interface Patience {
  tries: number;
  /** For each try. */
  timeoutMs?: number;
}

const optionsFor = (settings: SnmpSettings, address: string, patience: Patience) => ({
  port: settings.SNMP_PORT,
  retries: patience.tries - 1,
  timeout: patience.timeoutMs ?? TIMEOUT_MS,
  transport: address.includes(':') ? ('udp6' as const) : ('udp4' as const),
});

function openSession(settings: SnmpSettings, address: string, patience: Patience): snmp.Session {
  const {SNMP_USER: name, SNMP_AUTH_KEY: authKey, SNMP_PRIV_KEY: privKey} = settings;
  const options = optionsFor(settings, address, patience);
  if (!name) {
    return snmp.createSession(address, settings.SNMP_COMMUNITY, {
      ...options,
      version: snmp.Version2c,
    });
  }
  const level = privKey ? snmp.SecurityLevel.authPriv : snmp.SecurityLevel.authNoPriv;
  const user = {
    name,
    level,
    authProtocol: snmp.AuthProtocols.sha,
    authKey,
    privProtocol: snmp.PrivProtocols.aes,
    privKey,
  };
  return snmp.createV3Session(address, user, options);
}

/** The modem answered, and did not accept who we are. */
const isDenial = (error: unknown) =>
  error instanceof snmp.ResponseInvalidError
    ? error.code === snmp.ResponseInvalidCode.EAuthFailure ||
      error.code === snmp.ResponseInvalidCode.ECouldNotDecrypt
    : error instanceof snmp.RequestFailedError &&
      error.status === snmp.ErrorStatus.AuthorizationError;

/** The modem knows us, and will not or cannot do what was asked. */
export const isDeclined = (error: unknown) =>
  error instanceof snmp.RequestFailedError && !isDenial(error);

type Talk<Result> = (session: snmp.Session) => Promise<Result>;

const converse = <Result>(session: snmp.Session, talk: Talk<Result>) =>
  new Promise<Result>((resolve, reject) => {
    session.on('error', reject);
    talk(session).then(resolve, reject);
  })
    .catch(error => (isDenial(error) ? ('denied' as const) : ('silent' as const)))
    .finally(() => session.close());

async function deniedBy(services: Services, address: string) {
  const credentials = services.settings.SNMP_USER
    ? 'SNMP_USER, SNMP_AUTH_KEY and SNMP_PRIV_KEY'
    : 'SNMP_COMMUNITY';
  await alertDaily(
    services,
    'snmp_denied',
    `The modem at ${address} refused this server's SNMP credentials, so it cannot be checked or restarted. Compare ${credentials} with its configuration.`,
  );
  return 'denied' as const;
}

/** One conversation with a modem. A denial raises an alert. */
export async function withModem<Result>(
  services: Services,
  address: string,
  patience: Patience,
  talk: Talk<Result>,
): Promise<Result | 'silent' | 'denied'> {
  const result = await converse(openSession(services.settings, address, patience), talk);
  return result === 'denied' ? deniedBy(services, address) : result;
}

export async function uptimeMsOf(session: snmp.Session): Promise<number> {
  const ticks = (await promisify(session.get.bind(session))([SYS_UP_TIME]))?.[0]?.value;
  if (typeof ticks !== 'number') {
    throw new Error('The modem gave no uptime.');
  }
  return ticks * MS_PER_TICK;
}

/** Over v3 a modem answers anyone, if only to turn them away. */
async function answersStranger(settings: SnmpSettings, address: string): Promise<boolean> {
  const options = optionsFor(settings, address, {tries: 1, timeoutMs: 3 * ASK_AGAIN_AFTER_MS});
  const session = snmp.createV3Session(address, STRANGER, options);
  return (await converse(session, uptimeMsOf)) !== 'silent';
}

/**
 * The uptime in milliseconds. A wrong community or privacy key gets no answer at all, so a modem
 * that answers a stranger, and still ignores us after that, has denied us too.
 */
export async function greetModem(services: Services, address: string, waitMs = TIMEOUT_MS) {
  const patience = {tries: waitMs / ASK_AGAIN_AFTER_MS, timeoutMs: ASK_AGAIN_AFTER_MS};
  const uptime = withModem(services, address, patience, uptimeMsOf);
  const isAlive = Promise.race([uptime, sleep(ASK_AGAIN_AFTER_MS, 'slow', {ref: false})]).then(
    first => first === 'slow' && answersStranger(services.settings, address),
    () => false,
  );
  return (await uptime) === 'silent' && (await isAlive) ? deniedBy(services, address) : uptime;
}

/** For a modem that is restarting, and may answer strangers before it has its configuration. */
export const readUptimeMs = (services: Services, address: string) =>
  withModem(services, address, {tries: 1}, uptimeMsOf);

/** Sent once: a modem may restart before it answers, and a resent reset would restart it again. */
export function orderReset(services: Services, address: string) {
  const reset = {oid: DOCS_DEV_RESET_NOW, type: snmp.ObjectType.Integer, value: 1};
  return withModem(services, address, {tries: 1}, session =>
    promisify(session.set.bind(session))([reset]).then(
      () => 'accepted' as const,
      error => (isDeclined(error) ? ('refused' as const) : Promise.reject(error)),
    ),
  );
}
