import {type ChildProcess, execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir, totalmem, userInfo} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {createConnection} from 'mysql2/promise';
import {findProgram} from './findProgram';
import {freePort} from './serverProcess';

export const findMysql = () => process.env.MYSQLD ?? findProgram('mariadbd', 'mysqld');

/** A throwaway MariaDB or MySQL on loopback. `MYSQLD` names the program. */
export async function startMysql() {
  const program = findMysql() as string;
  const dir = mkdtempSync(path.join(tmpdir(), 'cable-mysql-'));
  const port = await freePort();
  const url = `mysql://root@127.0.0.1:${port}`;
  const options = ['--no-defaults', `--datadir=${dir}/data`, `--user=${userInfo().username}`];
  const run = (command: string, ...args: string[]) => execFileSync(command, args, {stdio: 'pipe'});
  if (/mariadb/i.test(String(run(program, '--version')))) {
    run('mariadb-install-db', ...options, '--auth-root-authentication-method=normal');
  } else {
    run(program, ...options, '--initialize-insecure');
    options.push('--mysqlx=off');
  }
  options.push('--bind-address=127.0.0.1', `--port=${port}`, `--socket=${dir}/socket`);
  options.push(`--pid-file=${dir}/pid`, `--log-error=${dir}/log.err`);
  // The pool takes memory only as it fills, and the largest benchmark fills several gigabytes.
  options.push('--max-connections=500', `--innodb-buffer-pool-size=${Math.round(totalmem() / 3)}`);
  let child: ChildProcess;

  const answers = () =>
    createConnection(url)
      .then(link => link.end())
      .then(
        () => true,
        () => false,
      );
  async function start() {
    child = spawn(program, options, {stdio: 'ignore'});
    while (!(await answers())) {
      if (child.exitCode !== null) {
        throw new Error(readFileSync(`${dir}/log.err`, 'utf8'));
      }
      await sleep(100);
    }
  }
  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (child.kill(signal)) {
      await once(child, 'exit');
    }
  }
  await start();
  return {url, start, kill, remove: () => kill().then(() => rmSync(dir, {recursive: true}))};
}

/** Runs `work` with TEST_DATABASE_URL set, starting a server if there is none and one is installed. */
export async function withMysql<Result>(work: () => Promise<Result> | Result): Promise<Result> {
  if (process.env.TEST_DATABASE_URL || !findMysql()) {
    return work();
  }
  const server = await startMysql();
  process.env.TEST_DATABASE_URL = server.url;
  try {
    return await work();
  } finally {
    delete process.env.TEST_DATABASE_URL;
    await server.remove();
  }
}
