import {DAY} from '#common/dates';
import {modemOwner} from '../../testing/equipment';
import {bookVisit} from '../../testing/services';
import {everyRow} from './support/everyRow';
import {withStack} from './support/stack';

const {stack, world} = withStack();

test('after 400 days notices, alerts, refreshes and visits go, and all else stays', async () => {
  const person = await modemOwner(world);
  const methodId = await person.addCard();
  await person.bill(12000, {issuedOn: await world.today(), amountDueCents: 100});
  await person.pay(12000, methodId);
  await person.put('/v1/autopay', {methodId, consent: true});
  await person.put('/v1/text-enrollment', {number: '608-555-0142', consent: true});
  await person.refresh();
  await bookVisit(world, person, (await stack.now()) - DAY, 'completed');
  async function countsAfter(days: number) {
    await stack.advance(days * DAY);
    await stack.sweep();
    return Object.fromEntries(
      Object.entries<string[]>(await everyRow(stack)).map(([table, rows]) => [table, rows.length]),
    );
  }
  await countsAfter(1);
  const before = await countsAfter(397);
  const pruned = {notifications: 0, alerts: 0, refreshes: 0, appointments: 0};
  expect(Object.keys(pruned).filter(table => before[table] === 0)).toEqual([]);
  expect(before).toMatchObject({
    emails: 0,
    ledger: 2,
    statements: 1,
    payments: 1,
    autopay_authorizations: 1,
    text_consents: 1,
  });
  expect(await countsAfter(4)).toEqual({...before, ...pruned});
});
