import {promisify} from 'node:util';
import snmp from 'net-snmp';
import {alertDaily} from '../../../platform/alerts';
import type {Services} from '../../../platform/services';
import type {SnmpSettings} from '../settings';

const SYS_UP_TIME = '1.3.6.1.2.1.1.3.0';
const DOCS_DEV_RESET_NOW = '1.3.6.1.2.1.69.1.1.3.0';
const TIMEOUT_MS = 2000;
const MS_PER_TICK = 10;

function openSession(settings: SnmpSettings, address: string, tries: number): snmp.Session {
  const {SNMP_USER: name, SNMP_AUTH_KEY: authKey, SNMP_PRIV_KEY: privKey} = settings;
  const options = {
    port: settings.SNMP_PORT,
    retries: tries - 1,
    timeout: TIMEOUT_MS,
    transport: address.includes(':') ? ('udp6' as const) : ('udp4' as const),
  };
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

/** One conversation with a modem. A wrong v2c community is `silent` too. A denial raises an alert. */
export async function withModem<Result>(
  services: Services,
  address: string,
  {tries}: {tries: number},
  talk: (session: snmp.Session) => Promise<Result>,
): Promise<Result | 'silent' | 'denied'> {
  const session = openSession(services.settings, address, tries);
  try {
    return await new Promise<Result>((resolve, reject) => {
      session.on('error', reject);
      talk(session).then(resolve, reject);
    });
  } catch (error) {
    if (!isDenial(error)) {
      return 'silent';
    }
    await alertDaily(
      services,
      'snmp_denied',
      `The modem at ${address} refused this server's SNMP credentials, so it cannot be checked or restarted. Compare SNMP_USER, SNMP_AUTH_KEY and SNMP_PRIV_KEY with its configuration.`,
    );
    return 'denied';
  } finally {
    session.close();
  }
}

export async function uptimeMsOf(session: snmp.Session): Promise<number> {
  const ticks = (await promisify(session.get.bind(session))([SYS_UP_TIME]))?.[0]?.value;
  if (typeof ticks !== 'number') {
    throw new Error('The modem gave no uptime.');
  }
  return ticks * MS_PER_TICK;
}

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
