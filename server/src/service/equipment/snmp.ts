import snmp from 'net-snmp';
import type {SnmpSettings} from './settings';

const SYS_UP_TIME = '1.3.6.1.2.1.1.3.0';
const DOCS_DEV_RESET_NOW = '1.3.6.1.2.1.69.1.1.3.0';
const TIMEOUT_MS = 2000;
const MS_PER_TICK = 10;

function openSession(settings: SnmpSettings, address: string): snmp.Session {
  const {SNMP_USER: name, SNMP_AUTH_KEY: authKey, SNMP_PRIV_KEY: privKey} = settings;
  // No retries: a modem may restart before it answers, and a resent reset would restart it again.
  const options = {
    port: settings.SNMP_PORT,
    retries: 0,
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

type Done = (error: Error | null, varbinds?: snmp.Varbind[]) => void;

function ask(
  settings: SnmpSettings,
  address: string,
  request: (session: snmp.Session, done: Done) => void,
) {
  const session = openSession(settings, address);
  return new Promise<snmp.Varbind | undefined>((resolve, reject) => {
    session.on('error', reject);
    request(session, (error, varbinds) => (error ? reject(error) : resolve(varbinds?.[0])));
  }).finally(() => session.close());
}

/** Null when the modem does not answer, which is also how it treats a wrong community. */
export async function readUptimeMs(
  settings: SnmpSettings,
  address: string,
): Promise<number | null> {
  const answer = await ask(settings, address, (session, done) =>
    session.get([SYS_UP_TIME], done),
  ).catch(() => undefined);
  return typeof answer?.value === 'number' ? answer.value * MS_PER_TICK : null;
}

/** False only when the modem answers with a refusal. Silence may mean that it is restarting. */
export function orderReset(settings: SnmpSettings, address: string): Promise<boolean> {
  const reset = {oid: DOCS_DEV_RESET_NOW, type: snmp.ObjectType.Integer, value: 1};
  return ask(settings, address, (session, done) => session.set([reset], done)).then(
    () => true,
    error => error.name !== 'RequestFailedError',
  );
}
