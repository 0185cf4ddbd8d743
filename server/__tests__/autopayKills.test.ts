// Real processes keep real time, so the accounts enrol in the past and are due when they start.
import {once} from 'node:events';
import {createServer, request} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {addDays, DAY} from '#common/dates';
import {serverProcess} from '../../testing/serverProcess';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();

test('three processes, killed before and after the processor hears, charge each account once', async () => {
  await stack.advance(-10 * DAY);
  const dueDate = addDays(await world.today(), 9);
  const people = await times(8, async () => {
    const person = await world.subscriber();
    await person.bill(12000, {dueDate});
    await person.put('/v1/autopay', {methodId: await person.addCard(), consent: true});
    return person;
  });
  await stack.setTime();

  // Lets every other charge through, and says nothing of any.
  let held = 0;
  const stalling = createServer((req, res) => {
    const isCharge = req.url === '/payments';
    if (isCharge ? (held += 1) % 2 : !req.url.startsWith('/payments/pay_')) {
      req.pipe(
        request(stack.sandboxUrl + req.url, {method: req.method, headers: req.headers}, reply =>
          isCharge ? reply.resume() : reply.pipe(res),
        ),
      );
    }
  }).listen(0, '127.0.0.1');
  await once(stalling, 'listening');
  const servers = await times(3, serverProcess);
  const PAYMENTS_URL = `http://127.0.0.1:${(stalling.address() as any).port}`;
  await Promise.all(servers.map(server => server.start({...stack.environment, PAYMENTS_URL})));
  while (held < people.length || (await world.charges()).length === 0) {
    await sleep(20);
  }
  await Promise.all(servers.map(server => server.kill()));
  stalling.close();
  expect((await world.charges()).length).toBeLessThan(people.length);

  await Promise.all(servers.map(server => server.start(stack.environment)));
  const balances = () => Promise.all(people.map(person => person.balance()));
  for (let waits = 0; waits < 300 && (await balances()).some(Boolean); waits += 1) {
    await sleep(250);
  }
  await Promise.all(servers.map(server => server.kill()));
  expect(await balances()).toEqual(people.map(() => 0));
  expect((await world.charges()).map(charge => charge.amountCents)).toEqual(
    people.map(() => 12000),
  );
}, 180_000);
