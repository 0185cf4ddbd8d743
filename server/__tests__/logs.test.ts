import {CARDS} from '../../testing/world';
import {withStack} from './support/stack';

const {stack, world} = withStack();

test('no account number, card data, token or email reaches the log', async () => {
  const person = await world.debtor();
  const secrets = [
    person.accountNumber,
    person.email,
    CARDS.visa,
    person.tokens.accessToken,
    person.tokens.refreshToken,
  ];

  await stack.restart({PAYMENTS_API_KEY: 'revoked', SMTP_URL: 'smtp://127.0.0.1:1'});
  await person.pay(500, person.methodId);
  await person.send('POST', '/v1/card-forms', {save: true});
  await stack.sweep();

  // A driver's error quotes the value that it refused.
  const {db, log} = stack.services;
  const user = await db.read.selectFrom('users').selectAll().executeTakeFirst();
  await db
    .write(tx =>
      tx
        .insertInto('users')
        .values({...user, id: 'twin', accountId: 'twin'})
        .execute(),
    )
    .catch(err => log.error({err}, 'duplicate'));
  log.error({err: Object.assign(new Error(secrets.join(' and ')), {config: secrets})}, 'quoted');

  const written = stack.logs.join('');
  for (const message of [
    'could not be read back',
    'no card form',
    'email will be retried',
    'duplicate',
    'quoted',
  ]) {
    expect(written).toContain(message);
  }
  expect(secrets.filter(secret => written.includes(secret))).toEqual([]);
});
