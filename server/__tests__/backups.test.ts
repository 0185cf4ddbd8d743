import path from 'node:path';
import {scratchDatabase} from '../../testing/database';
import {sender} from '../../testing/http';
import {importer} from '../../testing/imports';
import {startServer} from '../src/server';
import {cli} from './support/cli';
import {everyRow} from './support/everyRow';
import {withStack} from './support/stack';

const {stack, world} = withStack({database: 'sqlite'});

test('a backup of a running server restores whole on either database, and overwrites nothing', async () => {
  await importer(stack).loadSamples();
  const person = await world.debtor();
  await person.pay(2000, person.methodId);
  await person.post('/v1/feedback', {rating: 5, category: 'app', comment: "It's \\ fine? 👍\n"});
  const backup = path.join(stack.environment.DATA_DIR, 'backup.db');
  expect(cli(['backup', backup], stack.environment).status).toBe(0);
  expect(cli(['backup', backup], stack.environment).stderr).toContain('already exists');

  const target = await scratchDatabase(globalThis.TEST_DATABASE);
  const restore = (file: string) => cli(['restore', file], target.settings);
  expect(restore('samples/accounts.csv').stderr).toContain('not a whole backup');
  expect(restore(backup)).toMatchObject({status: 0, stderr: ''});
  expect(restore(backup).stderr).toMatch(/has a database|already has accounts/);

  const settings = {...stack.environment, ...target.settings, PORT: '0'};
  const restored = await startServer(settings, {timers: false});
  const rows = await everyRow(restored);
  const home = await sender(restored.url, person.tokens.accessToken)('GET', '/v1/home');
  await restored.stop();
  await target.drop();
  expect(rows).toEqual(await everyRow(stack));
  expect(home.body.account.balanceCents).toBe(10000);
});
