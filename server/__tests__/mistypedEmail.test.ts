// Plays whoever owns the address that a subscriber typed by mistake.
import {DAY, MINUTE} from '#common/dates';
import {sender} from '../../testing/http';
import {CARDS, PASSWORD} from '../../testing/world';
import {routes} from '../src/features';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const post = (path: string, body: object) => world.visitor.send('POST', `/v1${path}`, body);
const password = 'the stranger chose this';

async function resetCodeFor(email: string) {
  await stack.advance(2 * MINUTE);
  const {length} = await world.mailTo(email);
  await post('/password-resets', {email});
  return world.codeSentTo(email, length);
}

test('the stranger learns nothing from any mail, and gains nothing by any route', async () => {
  const holder = await world.subscriber({confirmed: false, name: 'Quinn Zeller'});
  const {email} = holder;
  const methodId = await holder.addCard();
  await holder.put('/v1/autopay', {methodId, consent: true});
  const statement = await holder.bill(12345);
  await holder.pay(1111, methodId);
  await holder.pay(2222, await holder.addCard(CARDS.declined));
  await holder.bill(13456);
  for (let day = 0; day < 16; day += 1) {
    await stack.sweep();
    await stack.advance(DAY);
  }
  await holder.update({status: 'suspended'});
  await holder.update({status: 'active'});
  await holder.put('/v1/password', {currentPassword: PASSWORD, password: 'a brand new phrase'});
  await holder.put('/v1/password', {currentPassword: 'a brand new phrase', password: PASSWORD});
  await holder.post('/v1/email-codes');
  const addressCode = await world.codeSentTo(email);
  const code = await resetCodeFor(email);

  const logins = () =>
    Promise.all(
      ['users', 'sessions'].map((table: any) =>
        stack.services.db.read.selectFrom(table).selectAll().execute(),
      ),
    );
  const own = await world.subscriber();
  const unregistered = await world.account();
  const before = await logins();
  const replies = [];
  for (const route of routes.filter(({path}) => path.startsWith('/v1/'))) {
    for (const held of [addressCode, code]) {
      const body = {email, code: held, password, refreshToken: held, sessionId: held};
      const reply = await sender(stack.url, held)(
        route.method.toUpperCase(),
        route.path,
        route.method === 'get' ? undefined : body,
      );
      replies.push(reply);
      expect(reply.status === 204 || reply.status >= 400).toBe(true);
    }
  }
  const reset = async (changes: object) => {
    replies.push(await post('/password-resets/confirm', {email, code, password, ...changes}));
    return replies.at(-1).body;
  };
  // The real password gets the same answer as any other.
  expect(await reset({password: PASSWORD})).toEqual(await reset({}));
  expect((await reset({...own.registration, email})).code).toBe('account_not_found');
  const guesses = await times(12, n => reset({...holder.registration, phoneLast4: `${9000 + n}`}));
  expect(guesses.filter(({status}) => status === 429)).toHaveLength(3);

  // Being a customer too does not let them take the address from the login.
  expect(
    (await post('/registrations', {...unregistered.registration, email, code})).body.code,
  ).toBe('email_taken');
  await expect(own.post('/v1/email-confirmations', {code: addressCode})).rejects.toThrow(
    'code_invalid',
  );
  await own.post('/v1/email-changes', {email, password: PASSWORD});
  await expect(
    own.post('/v1/email-confirmations', {code: await world.codeSentTo(email)}),
  ).rejects.toThrow('email_taken');
  expect(await logins()).toEqual(before);

  await holder.post('/v1/email-changes', {email: 'right@holder.example', password: PASSWORD});
  await holder.post('/v1/email-confirmations', {
    code: await world.codeSentTo('right@holder.example'),
  });
  const mail = await world.mailTo(email);
  expect(mail.length).toBeGreaterThan(12);
  const learned = JSON.stringify([mail, replies.map(reply => reply.body)])
    .replaceAll(stack.url, '')
    .replace(/Your code is \w+/g, '');
  const secrets = [
    'Quinn',
    'Zeller',
    'Alder',
    'Los Angeles',
    '90012',
    'Visa',
    '4242',
    'holder.example',
    holder.accountNumber.slice(-4),
    holder.id,
    statement.id,
  ];
  expect(secrets.filter(secret => learned.includes(secret))).toEqual([]);
  const withAmounts = mail.filter(each => JSON.stringify(each).includes('$'));
  expect(withAmounts.length).toBeGreaterThan(0);
  expect(withAmounts.filter(({subject}) => !subject.includes('AutoPay'))).toEqual([]);

  await holder.pay(500, methodId);
  expect(await world.mailTo(email)).toHaveLength(mail.length);
});

test('the holder resets through an unconfirmed address with the three facts, which confirms it', async () => {
  const {email, registration} = await world.subscriber({confirmed: false});
  const code = await resetCodeFor(email);
  const {body} = await post('/password-resets/confirm', {email, code, password});
  // The released app shows the detail of a refusal that names none of its fields.
  expect(body).toMatchObject({
    code: 'account_facts_required',
    detail: expect.stringMatching(/account number.*ZIP.*last 4.*call 800/),
  });
  expect(body.errors).toBeUndefined();
  const tokens = (await post('/password-resets/confirm', {...registration, code, password})).body;
  expect(
    (await sender(stack.url, tokens.accessToken)('GET', '/v1/profile')).body.emailConfirmed,
  ).toBe(true);
});

test('full notices go to the contact email until the address is confirmed', async () => {
  const person = await world.subscriber({confirmed: false});
  const code = await world.codeSentTo(person.email);
  await person.update({contactEmail: 'contact@example.com'});
  const methodId = await person.addCard();
  await person.pay(1234, methodId);
  await person.post('/v1/email-confirmations', {code});
  await person.pay(5678, methodId);
  const amounts = async address =>
    (await world.mailTo(address)).flatMap(({text}) => /\$\d+\.\d\d/.exec(text) ?? []);
  expect([await amounts('contact@example.com'), await amounts(person.email)]).toEqual([
    ['$12.34'],
    ['$56.78'],
  ]);
});

test('the contact email counts as confirmed only while the provider holds it', async () => {
  const person = await world.subscriber({confirmed: false});
  const confirmedWith = async contactEmail => {
    await person.update({contactEmail});
    return (await person.get('/v1/profile')).emailConfirmed;
  };
  expect([
    await confirmedWith(person.email.toUpperCase()),
    await confirmedWith('fixed@example.com'),
  ]).toEqual([true, false]);
});
