import files from 'node:fs/promises';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const ready = async () => (await world.visitor.send('GET', '/ready')).body;

test('/ready fails while the database takes no write, and recovers', async () => {
  const during = await stack.services.db.write(async tx => {
    await tx.updateTable('heartbeat').set({beats: -1}).execute();
    return ready();
  });
  expect([during, await ready()]).toMatchObject([
    {status: 503, detail: 'The database does not answer.'},
    {status: 'ok'},
  ]);
});

test('/ready fails on a full disk, if the database is on it', async () => {
  const full = jest.spyOn(files, 'statfs').mockResolvedValue({bavail: 0, bsize: 4096} as any);
  const reply = await ready().finally(() => full.mockRestore());
  expect(reply.status).toBe(globalThis.TEST_DATABASE === 'sqlite' ? 503 : 'ok');
});
