import {DAY, HOUR, MINUTE} from '#common/dates';
import {sender} from '../../testing/http';
import {SECRETS} from '../../testing/secrets';
import {CARDS} from '../../testing/world';
import {listen} from '../src/platform/http/listen';
import {paymentTools} from './support/payments';
import {withStack} from './support/stack';

const {stack, world} = withStack({settings: {SANDBOX_ALLOWED_DOMAINS: 'localhost:8443'}});
const {chargesOf, later, setOutage, alertsOf} = paymentTools(stack, world);
const metrics = async () =>
  String((await sender(stack.url, SECRETS.ADMIN_TOKEN)('GET', '/metrics')).body);

afterEach(() => setOutage('none'));

describe("a fault that is not the card's fails a payment at once, and says nothing was charged", () => {
  const faults = {
    'a wrong key': () => setOutage('wrong_key'),
    'a missing merchant': () => setOutage('no_merchant'),
    'no connector': () => world.chargesWill('no_connector'),
    "the connector's own key": () => world.chargesWill('connector_key'),
    'an outage that is already known': () => setOutage('down').then(() => later(MINUTE)),
    async 'a processor that is not listening'() {
      const gone = await listen(0, '127.0.0.1');
      await gone.close();
      await stack.restart({PAYMENTS_URL: gone.url});
    },
  };

  test.each(Object.keys(faults))('%s', async fault => {
    const person = await world.debtor();
    await later(MINUTE);
    await faults[fault]();
    const payment = await person.pay(12000, person.methodId);
    expect(payment).toMatchObject({
      status: 'failed',
      failureCode: 'processor_unavailable',
      failureReason: expect.stringContaining('Nothing was charged'),
    });
    expect((await chargesOf(payment)).filter(charge => charge.status !== 'failed')).toEqual([]);
    await Promise.all([setOutage('none'), world.chargesWill('by_card'), stack.restart()]);
    expect((await person.pay(12000, person.methodId)).status).toBe('completed');
  });
});

test('the operator gets one alert for each kind of trouble, and a metric until it is over', async () => {
  await stack.setTime('2027-06-01T12:00:00Z');
  const person = await world.debtor();
  const count = async (kind: string) =>
    (await alertsOf(kind)).filter(alert => alert.createdAt.startsWith('2027-06-01')).length;
  await world.chargesWill('no_connector');
  await person.pay(500, person.methodId);
  await person.pay(500, person.methodId);
  await setOutage('wrong_key');
  await later(MINUTE);
  await later(MINUTE);
  expect([await count('processor_refusal'), await count('processor_unavailable')]).toEqual([1, 1]);
  expect(await metrics()).toContain('cable_processor_up 0');
  await setOutage('none');
  await later(MINUTE);
  expect(await metrics()).toContain('cable_processor_up 1');
});

test('a missing merchant is not taken for "never charged"', async () => {
  const person = await world.debtor();
  await world.chargesWill('pending');
  const {id} = await person.pay(12000, person.methodId);
  await setOutage('no_merchant');
  await later(HOUR);
  expect((await person.get(`/v1/payments/${id}`)).status).toBe('pending');
});

describe("a connector's timeout is no decline", () => {
  async function timedOut() {
    const person = await world.debtor();
    await world.chargesWill('connector_timeout');
    const payment = await person.pay(12000, person.methodId);
    expect(payment.status).toBe('pending');
    await later(16 * MINUTE);
    expect((await person.get('/v1/home')).failedPayment).toMatchObject({
      failureCode: 'unconfirmed',
    });
    expect((await person.notices())[0].body).toContain('may have been charged');
    expect((await alertsOf('payment_unconfirmed'))[0].paymentId).toBe(payment.id);
    return {person, payment};
  }

  test('it is credited if the processor later finds the charge', async () => {
    const {person, payment} = await timedOut();
    await world.sandbox.post('/control/charges/settle', {
      outcome: 'completed',
      id: payment.providerPaymentId,
    });
    await later(HOUR);
    expect(await person.balance()).toBe(0);
  });

  test('or if the operator does', async () => {
    const {person, payment} = await timedOut();
    await world.admin.put(`/payments/${payment.id}/resolution`, {status: 'completed'});
    await later(HOUR);
    expect(await person.balance()).toBe(0);
  });
});

test("the connector's own words never reach a subscriber", async () => {
  const person = await world.debtor();
  await world.chargesWill('failed');
  expect((await person.pay(500, person.methodId)).failureReason).toBe('Your card was declined.');
  expect(JSON.stringify(await person.notices())).not.toContain('risk score');
});

test('a card that the processor has lost fails at once, leaves the list, and can be entered again', async () => {
  const person = await world.debtor();
  await world.sandbox.delete(`/control/cards/${(await person.cards())[0].providerCardId}`);
  expect(await person.pay(12000, person.methodId)).toMatchObject({
    status: 'failed',
    failureCode: 'card_gone',
  });
  expect(await person.cards()).toEqual([]);
  await expect(person.pay(12000, person.methodId)).rejects.toThrow('"failureCode":"card_gone"');
  expect((await person.pay(12000, await person.addCard())).status).toBe('completed');
});

describe('a saved card that is entered again with a past expiry is refused, and unharmed', () => {
  test.each([
    ['the processor', '2027-04-02T12:00:00Z'],
    ['us, if the processor takes it', '2027-04-01T08:00:00Z'],
  ])('by %s', async (_, time) => {
    await stack.setTime(time);
    const person = await world.debtor();
    const {id} = await person.post('/v1/card-forms', {save: true});
    await world.fillCardForm(id, CARDS.visa, {expMonth: 3, expYear: 2027});
    expect(await person.get(`/v1/card-forms/${id}`)).toMatchObject({
      status: 'failed',
      failureReason: expect.stringContaining('expired'),
    });
    await later(MINUTE);
    expect(await person.cards()).toMatchObject([{expYear: 2049, isDefault: true}]);
    expect((await person.pay(500, person.methodId)).status).toBe('completed');
  });
});

test('the card form loads only for the allowed host and port, and skips "Paid successfully"', async () => {
  const person = await world.subscriber();
  const form = await person.post('/v1/card-forms', {save: true});
  const [, link] = /<iframe[^>]* src="([^"]+)"/.exec(await (await fetch(form.url)).text());
  const framedBy = async (referer: string) =>
    (await fetch(link, {headers: {referer, 'sec-fetch-dest': 'iframe'}})).status;
  expect([await framedBy('https://localhost:8443/'), await framedBy('https://localhost/')]).toEqual(
    [200, 403],
  );
  const card = {number: CARDS.visa, expMonth: 8, expYear: 2049};
  expect(await world.sandbox.post(new URL(link).pathname, card)).toEqual({
    returnUrl: `${form.url}/done`,
  });
});

test('when the processor will not delete cards, the operator is told once and it is asked again only days later', async () => {
  await setOutage('no_card_removal');
  for (const person of [await world.debtor(), await world.debtor()]) {
    await person.delete(`/v1/payment-methods/${person.methodId}`);
  }
  await later(MINUTE);
  const vault = await world.sandbox.get('/control/cards');
  await setOutage('none');
  await later(HOUR);
  expect(await alertsOf('card_removal_refused')).toMatchObject([
    {message: expect.stringContaining('Deprecated route')},
  ]);
  expect(await world.sandbox.get('/control/cards')).toEqual(vault);
  await later(DAY);
  expect((await world.sandbox.get('/control/cards')).items).toHaveLength(vault.items.length - 2);
});
