// Runs every check, or those named as arguments, and ends with a summary.
import {spawnSync} from 'node:child_process';
import {findChromium} from './programs';
import {findProgram} from '../testing/findProgram';
import {findMysql, withMysql} from '../testing/mysqlServer';

interface Check {
  name: string;
  command: string;
  /** How to get the program that it needs, when that is missing. */
  missing?: string | false;
}

const noMysql = !findMysql() && 'install MariaDB or MySQL (apt-get install mariadb-server)';

const checks: Check[] = [
  {name: 'lint', command: 'npm run -s lint'},
  {name: 'types', command: 'npm run -s typecheck'},
  {name: 'build', command: 'npm run -s build'},
  {name: 'sqlite', command: 'jest --selectProjects unit sqlite'},
  {
    name: 'mysql',
    command: 'jest --selectProjects mysql',
    missing: !process.env.TEST_DATABASE_URL && noMysql,
  },
  {name: 'cluster', command: 'jest --selectProjects cluster', missing: noMysql},
  {
    name: 'snmp',
    command: 'jest --selectProjects snmp',
    missing: !findProgram('snmpd') && 'install snmpd (apt-get install snmpd)',
  },
  {name: 'app', command: 'jest --selectProjects ios android'},
  {name: 'bundles', command: 'tsx scripts/checkPhoneBundles.ts'},
  {
    name: 'browser',
    command: 'playwright test -c e2e --project tests',
    missing:
      !findChromium() &&
      'install Chromium (apt-get install chromium, or npx playwright install chromium), or set CHROMIUM_PATH',
  },
];

async function outcomeOf({name, command, missing}: Check) {
  if (missing) {
    return process.env.CI ? 'failed' : 'skipped';
  }
  console.log(`\n== ${name}: ${command}`);
  const run = () => spawnSync(command, {shell: true, stdio: 'inherit'});
  return (name === 'mysql' ? await withMysql(run) : run()).status === 0 ? 'passed' : 'failed';
}

const named = process.argv.slice(2);
const unknown = named.find(name => !checks.some(check => check.name === name));
if (unknown) {
  console.error(
    `No check is named ${unknown}. Choose from: ${checks.map(check => check.name).join(', ')}`,
  );
  process.exit(2);
}
async function main() {
  const results: (Check & {outcome: string})[] = [];
  for (const check of checks.filter(({name}) => named.length === 0 || named.includes(name))) {
    results.push({...check, outcome: await outcomeOf(check)});
  }
  console.log();
  for (const {name, outcome, missing} of results) {
    console.log(`${name.padEnd(9)}${outcome}${missing ? `: ${missing}` : ''}`);
  }
  const count = (outcome: string) => results.filter(result => result.outcome === outcome).length;
  console.log(
    `checks: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`,
  );
  process.exitCode = count('failed') > 0 ? 1 : 0;
}

main();
