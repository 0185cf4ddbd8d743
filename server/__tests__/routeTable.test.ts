// Walks every route, so that a new one is held to these rules without being listed here.
import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {appRouteShapes} from '#common/appRoutes';
import {sender} from '../../testing/http';
import {SECRETS} from '../../testing/secrets';
import {routes} from '../src/features';
import {everyRow} from './support/everyRow';
import {withStack} from './support/stack';

const {stack, world} = withStack();

// A maker returns an ID, or {id, body} where the route needs a valid body to get that far.
const makers = Object.assign(
  {},
  ...readdirSync(path.join(__dirname, 'ownedRecords')).map(
    file => require(`./ownedRecords/${file}`).default,
  ),
);

const table = (keep: (route: any) => unknown) =>
  routes.filter(keep).map(route => [route.method.toUpperCase(), route.path, route] as const);
const isForSubscribers = route => route.access !== 'public' && route.path.startsWith('/v1/');

const SAMPLES = {
  year: '2026',
  periodStart: '2026-11-01',
  cycleStart: '2026-11-01',
  mac: '00:11:22:33:44:55',
};
const fill = (pattern: string, values = {}) =>
  pattern.replace(/:(\w+)/g, (_, name) => values[name] ?? SAMPLES[name] ?? 'sample');

let person;
beforeAll(async () => {
  person = await world.debtor();
});

test('the routes under /v1 are exactly those declared for the app', () => {
  const served = table(route => route.path.startsWith('/v1/')).map(
    ([method, pattern]) => `${method} ${pattern}`,
  );
  expect(served.sort()).toEqual(Object.keys(appRouteShapes).sort());
});

test('only these routes are public', () => {
  expect(
    table(route => route.access === 'public')
      .map(([method, pattern]) => `${method} ${pattern}`)
      .sort(),
  ).toEqual([
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /card-entry/:id',
    'GET /card-entry/:id/done',
    'GET /health',
    'GET /ready',
    'GET /v1/outages',
    'GET /v1/payment-centers',
    'POST /v1/password-resets',
    'POST /v1/password-resets/confirm',
    'POST /v1/registrations',
    'POST /v1/sessions',
    'POST /v1/sessions/refresh',
    'POST /v1/sessions/revoke',
    'POST /webhooks/payments',
  ]);
});

test.each(table(route => route.access !== 'public'))(
  '%s %s refuses a missing token and the wrong kind',
  async (method, pattern, route) => {
    const wrongKind = isForSubscribers(route) ? SECRETS.ADMIN_TOKEN : person.tokens.accessToken;
    const otherRoles = ['editor', 'agent']
      .filter(role => role !== route.access)
      .map(role => SECRETS[`${role.toUpperCase()}_TOKEN`]);
    for (const token of [
      undefined,
      'nonsense',
      wrongKind,
      person.tokens.refreshToken,
      ...otherRoles,
    ]) {
      const reply = await sender(stack.url, token)(method, fill(pattern));
      expect(reply.status).toBe(401);
      expect(reply.headers.get('content-type')).toContain('application/problem+json');
    }
  },
);

test.each(table(route => isForSubscribers(route) && route.path.includes(':')))(
  "%s %s answers 404 for another account's ID",
  async (method, pattern, route) => {
    const make = makers[pattern] ?? makers[pattern.replace(/(:\w+).*/, '$1')];
    const owner = await world.debtor();
    const made = await make(owner, world, stack);
    const {id = made, body = undefined, shared = false} = typeof made === 'string' ? {} : made;
    const request = [method, fill(pattern, {id}), route.body && body] as const;
    // A shared record, such as a help article, belongs to no account.
    expect((await person.send(...request)).status === 404).toBe(!shared);
    expect((await owner.send(...request)).status).toBeLessThan(300);
  },
);

test("another account's card and payment key are not found", async () => {
  const owner = await world.debtor();
  await expect(person.pay(500, owner.methodId)).rejects.toThrow('404');
  const {idempotencyKey} = await owner.pay(500, owner.methodId, randomUUID());
  expect((await person.get(`/v1/payments?idempotencyKey=${idempotencyKey}`)).items).toEqual([]);
});

test.each(table(route => route.body?.shape))(
  '%s %s names each field of the wrong type, and changes nothing',
  async (method, pattern, route) => {
    const roleToken = route.access === 'agent' ? SECRETS.AGENT_TOKEN : SECRETS.ADMIN_TOKEN;
    const token = isForSubscribers(route) ? person.tokens.accessToken : roleToken;
    const send = body =>
      sender(stack.url, token)(method, fill(pattern, {number: person.accountNumber}), body);
    const fields = Object.keys((route.body as any).shape);
    const before = await everyRow(stack);
    const reply = await send(Object.fromEntries(fields.map(field => [field, [[{}]]])));
    expect(reply.status).toBe(400);
    for (const field of fields) {
      expect(reply.body.detail).toContain(field);
    }
    expect((await send([])).status).toBe(400);
    expect(await everyRow(stack)).toEqual(before);
  },
);

test('broken and oversized bodies and unknown addresses get problems', async () => {
  const post = (body: string) =>
    fetch(`${stack.url}/v1/sessions`, {method: 'POST', body}).then(reply => reply.json());
  expect(await post('{"email":')).toMatchObject({status: 400, code: 'invalid_json'});
  expect(await post(`"${'x'.repeat(40_000)}"`)).toMatchObject({status: 413, code: 'too_large'});
  expect((await person.send('GET', '/v1/nothing')).body.code).toBe('not_found');
  expect((await person.send('GET', '/v1/statements/%E0%A4%A')).status).toBe(400);
});

test('OpenAPI describes every route', async () => {
  const {paths} = await world.visitor.get('/openapi.json');
  for (const route of routes) {
    expect(paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method].summary).toBe(route.summary);
  }
  const payment = paths['/v1/payments'].post.requestBody.content['application/json'].schema;
  expect(payment.properties.amountCents).toMatchObject({minimum: 100, maximum: 500000});
});

test.each(
  table(route => route.method === 'get' && isForSubscribers(route) && !route.path.includes(':')),
)('%s %s replies as its schema says', async (method, pattern, route) => {
  const {body} = await person.send(method, pattern);
  expect(typeof route.reply === 'string' || route.reply.safeParse(body).error?.issues || true).toBe(
    true,
  );
});
