import {spawn} from 'node:child_process';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const RESET_OID = '1.3.6.1.2.1.69.1.1.3.0';
export const DOCS_IF = '.1.3.6.1.2.1.10.127.1';
export const DOCS_IF3 = '.1.3.6.1.4.1.4491.2.1.20.1';

/** A UDP port on loopback that takes packets and never answers. */
export async function silentAgent(port = 0, address = '127.0.0.1') {
  const socket = createSocket('udp4').bind(port, address);
  await once(socket, 'listening');
  return {
    port: socket.address().port,
    close: () => new Promise<void>(resolve => socket.close(resolve)),
  };
}

/** Debian's snmpd playing a modem on loopback. Starting it again plays the reboot. */
export async function startSnmpd(port: number, tablesFile?: string) {
  const dir = mkdtempSync(path.join(tmpdir(), 'snmpd-'));
  const config = [
    'rwcommunity write 127.0.0.1',
    'rocommunity read 127.0.0.1',
    'createUser operator SHA auth-secret AES priv-secret',
    'rwuser operator priv',
    `override -rw .${RESET_OID} integer 2`,
  ];
  for (const mib of tablesFile ? [DOCS_IF, DOCS_IF3] : []) {
    const script = path.resolve('testing/modemTables.js');
    config.push(`pass_persist ${mib} ${process.execPath} ${script} ${tablesFile} ${mib}`);
  }
  writeFileSync(path.join(dir, 'modem.conf'), config.join('\n') + '\n');
  const agent = spawn(
    'snmpd',
    ['-f', '-Lo', '-C', '-I', '-smux', '-c', path.join(dir, 'modem.conf'), `udp:127.0.0.1:${port}`],
    {
      env: {PATH: `${process.env.PATH}:/usr/sbin`, SNMP_PERSISTENT_DIR: dir, MIBS: ''},
    },
  );
  await new Promise((resolve, reject) => {
    agent.stdout.on('data', text => /NET-SNMP version/.test(String(text)) && resolve(undefined));
    agent.on('error', reject).on('exit', () => reject(new Error('snmpd did not start')));
  });
  return async () => {
    agent.kill();
    await once(agent, 'exit');
    rmSync(dir, {recursive: true});
  };
}
