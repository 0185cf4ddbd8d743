import {cli} from './support/cli';
import {withStack} from './support/stack';

const {stack, world} = withStack();

const find = async (query: string) =>
  (await world.admin.get(`/accounts?q=${encodeURIComponent(query)}`)).items.map(
    account => account.accountNumber,
  );

test('staff find an account by whatever the caller can tell them', async () => {
  const person = await world.debtor();
  await world.account({name: 'José Other'});
  await person.update({name: "José O'Neil-Ruiz", contactEmail: 'home@example.com'});
  const {confirmationId} = await person.pay(5000, person.methodId);
  const spaced = person.accountNumber.replace(/\d{4}/g, '$& ');
  for (const query of [
    spaced,
    'oneil, JOSE',
    'rui',
    person.email.toUpperCase(),
    'home@example.com',
    confirmationId.toLowerCase(),
  ]) {
    expect(await find(query)).toEqual([person.accountNumber]);
  }
  expect([await find('Pat Example'), await find('%'), (await find('jose')).length]).toEqual([
    [],
    [],
    2,
  ]);

  expect(await world.admin.get(`${person.path}/books`)).toMatchObject({
    ledger: [{balanceCents: 7000}, {balanceCents: 12000}],
    payments: [{confirmationId, status: 'completed'}],
    autopay: [{state: 'off'}],
    login: [{email: person.email}],
  });
  const {stdout} = cli(['account', 'jose', 'ruiz'], stack.environment);
  expect(stdout).toMatch(new RegExp(`\\$70\\.00.*${confirmationId}.*AutoPay is off`, 's'));
  expect(stdout).toContain(person.email);
  expect(cli(['account', 'nobody'], stack.environment).status).toBe(1);
});

test('an account sent without contactEmail keeps it, and null clears it', async () => {
  const person = await world.account({contactEmail: 'kept@example.com'});
  const stored = async () => (await world.admin.get(person.path)).contactEmail;
  await person.update({contactEmail: undefined});
  expect(await stored()).toBe('kept@example.com');
  await person.update({contactEmail: null});
  expect(await stored()).toBeNull();
});
