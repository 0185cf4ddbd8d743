import {MINUTE} from '#common/dates';
import {sender} from '../../testing/http';
import {PASSWORD} from '../../testing/world';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const NEW_PASSWORD = 'a brand new phrase';
const post = (path: string, body: object) => world.visitor.send('POST', `/v1${path}`, body);
const signIn = (email: string, password = PASSWORD) => post('/sessions', {email, password});
const reset = (email: string, code: string, password = NEW_PASSWORD) =>
  post('/password-resets/confirm', {email, code, password});
const profileOf = async ({accessToken}) =>
  (await sender(stack.url, accessToken)('GET', '/v1/profile')).body;
const subjects = async (email: string) => (await world.mailTo(email)).map(mail => mail.subject);
const changePassword = (person, password = NEW_PASSWORD) =>
  person.put('/v1/password', {currentPassword: PASSWORD, password});
const resetCodeFor = (email: string) =>
  post('/password-resets', {email}).then(() => world.codeSentTo(email));

async function emailChangeCode(person, email: string) {
  await person.post('/v1/email-changes', {email, password: PASSWORD});
  return {code: await world.codeSentTo(email)};
}
const changeEmail = async (person, email = `new.${person.email}`) =>
  person.post('/v1/email-confirmations', await emailChangeCode(person, email));

describe('the email', () => {
  test('is confirmed by a fresh code, and guesses at it are throttled', async () => {
    const person = await world.subscriber({confirmed: false});
    const confirm = code => person.send('POST', '/v1/email-confirmations', {code});
    const stale = await world.codeSentTo(person.email);
    await stack.advance(10 * MINUTE);
    expect((await confirm(stale)).body.code).toBe('code_invalid');
    await person.post('/v1/email-codes');
    await confirm(await world.codeSentTo(person.email));
    expect((await person.get('/v1/profile')).emailConfirmed).toBe(true);
    expect((await times(10, () => confirm('WRONG'))).map(reply => reply.status)).toContain(429);
  });

  test('changes with the password and a code, and both addresses are told once', async () => {
    const person = await world.subscriber();
    const email = 'changed@example.com';
    await expect(person.post('/v1/email-changes', {email, password: 'wrong'})).rejects.toThrow(
      'not your password',
    );
    const code = await emailChangeCode(person, email);
    expect((await signIn(email)).status).toBe(401);
    await times(3, () => person.post('/v1/email-confirmations', code));
    expect([(await signIn(person.email)).status, (await signIn(email)).status]).toEqual([401, 200]);
    expect(await subjects(person.email)).toEqual(['Your email was changed']);
    expect((await subjects(email)).slice(1)).toEqual(['Your email was changed']);
  });

  test('goes to one of two logins that prove it at once', async () => {
    const people = await times(2, () => world.subscriber());
    const codes = [
      await emailChangeCode(people[0], 'both@example.com'),
      await emailChangeCode(people[1], 'both@example.com'),
    ];
    const replies = await times(2, n =>
      people[n].send('POST', '/v1/email-confirmations', codes[n]),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([204, 409]);
  });

  test('does not change by a code from before a password change', async () => {
    const person = await world.subscriber();
    const code = await emailChangeCode(person, 'thief@example.com');
    await changePassword(person);
    await expect(person.post('/v1/email-confirmations', code)).rejects.toThrow('code_invalid');
  });
});

describe('moving house', () => {
  async function move(overrides = {}) {
    const old = await world.debtor();
    await old.update({status: 'closed'});
    const {registration, accountNumber} = await world.account(overrides);
    const register = async (code?: string) =>
      (await post('/registrations', {...registration, email: old.email, code})).body;
    expect((await register()).code).toBe('code_required');
    return {old, accountNumber, register};
  }

  test("takes the closed account's email once a code proves it, and nothing else of it", async () => {
    const {old, accountNumber, register} = await move();
    expect((await register('WRONG')).code).toBe('code_invalid');
    const tokens = await register(await world.codeSentTo(old.email));
    expect(await profileOf(tokens)).toMatchObject({accountNumber, emailConfirmed: true});
    expect([(await profileOf(old.tokens)).status, await old.cards(), await old.balance()]).toEqual([
      401,
      [],
      12000,
    ]);
  });

  test("still takes the code of the new account's contact email first", async () => {
    const {old, accountNumber, register} = await move({contactEmail: 'mover@example.com'});
    expect(await subjects(old.email)).not.toContain('Your Cable Account code');
    expect((await register(await world.codeSentTo('mover@example.com'))).sentTo).toBe(
      'p•••@example.com',
    );
    expect(await profileOf(await register(await world.codeSentTo(old.email)))).toMatchObject({
      accountNumber,
    });
  });

  test('is refused if the old account has reopened meanwhile', async () => {
    const {old, register} = await move();
    await old.update({status: 'active'});
    expect((await register(await world.codeSentTo(old.email))).code).toBe('email_taken');
  });
});

test.each([
  ['password', changePassword],
  ['email', changeEmail],
])('a reset code dies when the %s is changed', async (_, change) => {
  const person = await world.subscriber();
  const code = await resetCodeFor(person.email);
  await change(person);
  for (const email of [person.email, `new.${person.email}`]) {
    expect((await reset(email, code)).body.code).toBe('code_invalid');
  }
});

test('the old password is refused as the new one, and the reset code is not lost', async () => {
  const person = await world.subscriber();
  await expect(changePassword(person, PASSWORD)).rejects.toThrow('same as your current password');
  const code = await resetCodeFor(person.email);
  expect((await reset(person.email, code, PASSWORD)).body.code).toBe('password_unchanged');
  expect((await reset(person.email, code)).status).toBe(200);
});

describe('sent again, at once or after a lost reply,', () => {
  const thrice = async send => [...(await times(2, send)), await send()];

  test('Register signs in, but only with the same password', async () => {
    const {registration, email} = await world.account({contactEmail: 'again@example.com'});
    await post('/registrations', registration);
    const sent = {...registration, code: await world.codeSentTo('again@example.com')};
    for (const {body} of await thrice(() => post('/registrations', sent))) {
      expect((await profileOf(body)).email).toBe(email);
    }
    expect((await post('/registrations', {...sent, password: NEW_PASSWORD})).body.code).toBe(
      'account_already_registered',
    );
  });

  test('a reset signs in, and is mailed once', async () => {
    const {email} = await world.subscriber();
    const code = await resetCodeFor(email);
    for (const {body} of await thrice(() => reset(email, code))) {
      expect((await profileOf(body)).email).toBe(email);
    }
    expect((await subjects(email)).slice(1)).toEqual(['Your password was changed']);
  });

  test('a password change succeeds, and is mailed once', async () => {
    const person = await world.subscriber();
    await thrice(() => changePassword(person));
    expect(await subjects(person.email)).toEqual(['Your password was changed']);
  });
});

test('signing out other devices keeps this one', async () => {
  const person = await world.subscriber();
  const other = (await signIn(person.email)).body;
  await person.delete('/v1/other-sessions');
  expect((await post('/sessions/refresh', other)).body).toMatchObject({
    status: 401,
    loginRemoved: false,
  });
  expect((await post('/sessions/refresh', person.tokens)).status).toBe(200);
});

test('a completed deletion is mailed once, and the phone is told to wipe', async () => {
  const person = await world.subscriber();
  await person.post('/v1/deletion-requests');
  const {id} = (await world.admin.get('/exports/deletion-requests')).items.at(-1);
  await times(2, () => world.admin.put(`/deletion-requests/${id}`, {status: 'completed'}));
  expect(await subjects(person.email)).toEqual(['Your data deletion is complete']);
  expect((await post('/sessions/refresh', person.tokens)).body.loginRemoved).toBe(true);
});

test('toggles changed at once all stay', async () => {
  const person = await world.subscriber();
  await times(2, n => person.put('/v1/notification-prefs', {[['billing', 'dueDate'][n]]: false}));
  expect(await person.get('/v1/notification-prefs')).toEqual({
    appointment: true,
    account: true,
    billing: false,
    dueDate: false,
  });
});

test('a forwarded header alerts the operator once, unless a proxy is trusted', async () => {
  async function alertsAfterForwarding() {
    await times(3, () => fetch(`${stack.url}/health`, {headers: {'x-forwarded-for': '192.0.2.7'}}));
    return stack.services.db.read
      .selectFrom('alerts')
      .select('id')
      .where('kind', '=', 'untrusted_proxy')
      .execute();
  }
  await stack.restart({TRUSTED_PROXIES: '1'});
  expect(await alertsAfterForwarding()).toHaveLength(0);
  await stack.restart();
  expect(await alertsAfterForwarding()).toHaveLength(1);
});

test('after 100 failed sign-ins from one address, guessing is throttled but bystanders get in', async () => {
  const [victim, bystander] = await times(2, () => world.subscriber());
  await times(100, n => signIn(`guess${n}@example.com`));
  const guesses = await times(3, n => signIn(victim.email, `guess ${n}`));
  expect([...guesses, await signIn(victim.email)].map(reply => reply.status)).toEqual(
    Array(4).fill(429),
  );
  await signIn(bystander.email, 'a slip of the thumb');
  expect((await signIn(bystander.email)).status).toBe(200);
  expect((await post('/registrations', (await world.account()).registration)).status).toBe(201);
  expect((await reset(victim.email, await resetCodeFor(victim.email))).status).toBe(200);
});
