import {MINUTE} from '#common/dates';
import {sender} from '../../testing/http';
import {PASSWORD} from '../../testing/world';
import {MAX_WAITING_GUESSES} from '../src/platform/throttles';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const register = (body: object) => world.visitor.send('POST', '/v1/registrations', body);
const signIn = (email: string, password = PASSWORD) =>
  world.visitor.send('POST', '/v1/sessions', {email, password});
const refresh = (refreshToken: string) =>
  world.visitor.send('POST', '/v1/sessions/refresh', {refreshToken});
const home = (accessToken: string) => sender(stack.url, accessToken)('GET', '/v1/home');
const boston = {line1: '1 Pine St', city: 'Allston', state: 'MA', zip: '02134'};

describe('registering', () => {
  test('acceptance check 1: a closed account is refused with "Account not active"', async () => {
    const {registration} = await world.account({status: 'closed'});
    expect((await register(registration)).body).toMatchObject({
      status: 403,
      detail: 'Account not active',
    });
  });

  test('leading zeros are kept as typed', async () => {
    const held = await world.account({
      accountNumber: '000123456',
      serviceAddress: boston,
      phoneLast4: '0042',
    });
    expect((await register({...held.registration, phoneLast4: '42'})).status).toBe(400);
    const {body} = await register(held.registration);
    expect((await home(body.accessToken)).body.account).toMatchObject({
      accountNumber: '000123456',
      serviceAddress: {zip: '02134'},
    });
  });

  test('spaces, dashes, ZIP+4 and capitals are accepted', async () => {
    const {registration} = await world.account({
      accountNumber: '849574123456',
      serviceAddress: boston,
    });
    const typed = {accountNumber: '8495 7412-3456', zip: '02134-1021', email: ' Pat@Example.com'};
    expect((await register({...registration, ...typed})).status).toBe(201);
    expect((await signIn('pat@example.com')).status).toBe(200);
  });

  test('any wrong fact reads "Account not found", whatever the status', async () => {
    for (const {registration} of [
      await world.account({status: 'closed'}),
      await world.subscriber(),
    ]) {
      for (const wrong of [{accountNumber: '111111111'}, {zip: '10001'}, {phoneLast4: '9999'}]) {
        expect((await register({...registration, ...wrong})).body.detail).toBe('Account not found');
      }
    }
  });

  test('of registrations for one account at once, one succeeds', async () => {
    const {registration} = await world.account();
    const replies = await times(5, n =>
      register({...registration, email: `racer${n}@example.com`}),
    );
    expect(replies.map(reply => reply.body.detail ?? 'ok').sort()).toEqual([
      ...Array(4).fill('Account already registered'),
      'ok',
    ]);
  });

  test('one email cannot take two accounts at once', async () => {
    const accounts = await times(2, () => world.account());
    const replies = await times(2, n =>
      register({...accounts[n].registration, email: 'one@example.com'}),
    );
    expect(replies.map(reply => reply.body.code ?? 'ok').sort()).toEqual(['email_taken', 'ok']);
  });

  test.each([
    'elevenchars',
    'x'.repeat(129),
    'password1234',
    'Password123!',
    '123456789012',
    'qwertyqwerty',
    'aaaaaaaaaaaa',
  ])('the password %s is refused by name', async password => {
    const {registration} = await world.account();
    expect((await register({...registration, password})).body.errors[0].field).toBe('password');
  });

  test('an account with a contact email needs the code sent there, within 10 minutes', async () => {
    const {registration} = await world.account({contactEmail: 'holder@example.com'});
    expect((await register(registration)).body).toMatchObject({
      code: 'code_required',
      sentTo: 'h•••@example.com',
    });
    const stale = await world.codeSentTo('holder@example.com');
    expect((await register({...registration, code: 'WRONG'})).body.code).toBe('code_invalid');
    await stack.advance(10 * MINUTE);
    expect((await register({...registration, code: stale})).body.code).toBe('code_invalid');
    await register(registration);
    const code = await world.codeSentTo('holder@example.com');
    expect((await register({...registration, code: ` ${code} `})).status).toBe(201);
  });

  test('guesses at one account are throttled, even when sent together', async () => {
    const {registration} = await world.account();
    const replies = await times(14, n => register({...registration, phoneLast4: `${9000 + n}`}));
    expect(replies.filter(reply => reply.status === 404)).toHaveLength(10);
    await stack.restart();
    const refused = await register(registration);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
  });
});

describe('sessions', () => {
  test('an access token lasts 15 minutes', async () => {
    const {tokens} = await world.subscriber();
    await stack.advance(14 * MINUTE);
    expect((await home(tokens.accessToken)).status).toBe(200);
    await stack.advance(MINUTE);
    expect((await home(tokens.accessToken)).status).toBe(401);
  });

  test('a refresh token works until its successor is used, and is stored hashed', async () => {
    const first = (await world.subscriber()).tokens.refreshToken;
    const replies = await times(3, () => refresh(first));
    const second = replies[0].body.refreshToken;
    expect(replies.map(reply => reply.body.refreshToken)).toEqual([second, second, second]);
    expect(second).not.toBe(first);
    const stored = await stack.services.db.read.selectFrom('sessions').selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(second.split('.')[1]);
    expect((await refresh(second)).status).toBe(200);
    expect((await refresh(first)).status).toBe(401);
  });

  test('signing out ends both tokens at once', async () => {
    const {tokens} = await world.subscriber();
    await world.visitor.post('/v1/sessions/revoke', tokens);
    expect((await home(tokens.accessToken)).status).toBe(401);
    expect((await refresh(tokens.refreshToken)).status).toBe(401);
  });

  test('an unknown email and a wrong password answer alike', async () => {
    const {email} = await world.subscriber();
    expect((await signIn(email, 'not the password')).body).toEqual(
      (await signIn('no@example.com')).body,
    );
  });

  test('right sign-ins are never throttled, even in a burst', async () => {
    const {email} = await world.subscriber();
    const replies = await times(30, () => signIn(email));
    expect(replies.map(reply => reply.status)).toEqual(Array(30).fill(200));
  });

  test('a full queue refuses a sign-in at once, and takes it when the queue has moved', async () => {
    const {email} = await world.subscriber();
    let release;
    const held = new Promise(resolve => (release = resolve));
    const queue = times(MAX_WAITING_GUESSES, () => stack.services.throttles.guess([], () => held));
    const refused = await signIn(email);
    release(true);
    await queue;
    expect([refused.status, refused.body.code, refused.headers.get('retry-after')]).toEqual([
      503,
      'busy',
      '5',
    ]);
    expect((await signIn(email)).status).toBe(200);
  });
});

describe('forgot password', () => {
  const ask = (email: string) => world.visitor.send('POST', '/v1/password-resets', {email});
  const password = 'a brand new phrase';
  const reset = (email: string, code: string, changes = {}) =>
    world.visitor.send('POST', '/v1/password-resets/confirm', {email, code, password, ...changes});

  test('the code works once and signs out every device', async () => {
    const {email, tokens} = await world.subscriber();
    expect([(await ask(email)).status, (await ask('no@example.com')).status]).toEqual([204, 204]);
    const code = await world.codeSentTo(email);
    expect((await reset(email, code.toLowerCase())).status).toBe(200);
    expect((await reset(email, code, {password: 'yet another phrase'})).body.code).toBe(
      'code_invalid',
    );
    expect((await home(tokens.accessToken)).status).toBe(401);
    expect((await refresh(tokens.refreshToken)).status).toBe(401);
    expect([(await signIn(email)).status, (await signIn(email, password)).status]).toEqual([
      401, 200,
    ]);
  });

  test("a stranger's guesses and requests never block a reset", async () => {
    const {email} = await world.subscriber();
    await times(11, () => signIn(email, 'guess'));
    expect((await signIn(email)).status).toBe(429);
    await ask(email);
    const code = await world.codeSentTo(email);
    await stack.advance(2 * MINUTE);
    await times(5, () => ask(email));
    expect(await world.mailTo(email)).toHaveLength(2);
    expect((await reset(email, code)).status).toBe(200);
    expect((await signIn(email, password)).status).toBe(200);
  });

  test('mail waits for an unreachable mail server', async () => {
    const {email} = await world.subscriber();
    await stack.restart({SMTP_URL: stack.sandboxUrl.replace(/http(.*):\d+/, 'smtp$1:1')});
    await ask(email);
    expect(await world.mailTo(email)).toEqual([]);
    await stack.restart();
    await stack.advance(MINUTE);
    expect(await world.mailTo(email)).toHaveLength(1);
  });
});

test.each(['suspended', 'closed'])('a %s account gets a 403 with the amount owed', async status => {
  const person = await world.debtor();
  await person.update({status});
  for (const path of ['/v1/home', '/v1/statements']) {
    expect((await person.send('GET', path)).body).toMatchObject({
      status: 403,
      code: 'account_inactive',
      accountStatus: status,
      balanceCents: 12000,
    });
  }
  await expect(person.pay(12000, person.methodId)).rejects.toThrow('403');
});

test('an account outside the ZIP list must state its time zone', async () => {
  const serviceAddress = {line1: '1 Calle Sol', city: 'San Juan', state: 'PR', zip: '00999'};
  await expect(world.account({serviceAddress})).rejects.toThrow('timeZone');
  const person = await world.subscriber({serviceAddress, timeZone: 'America/Puerto_Rico'});
  await stack.setTime('2027-03-16T04:30:00Z');
  expect((await person.get('/v1/home')).today).toBe('2027-03-16');
});

test('many failures from one address are throttled across accounts', async () => {
  const replies = await times(101, n =>
    register({
      accountNumber: `${700000000 + n}`,
      zip: '10001',
      phoneLast4: '0000',
      email: 'a@example.com',
      password: PASSWORD,
    }),
  );
  expect(replies.some(reply => reply.status === 429)).toBe(true);
  expect((await signIn('anyone@example.com')).status).toBe(429);
});
