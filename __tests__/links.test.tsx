import {act, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {fillPath, SCREEN_PATHS} from '#common/screenPaths';
import provider from '../provider.json';
import {navigationRef} from '../src/navigation/navigationRef';
import {screens} from '../src/shell/domains';
import {sender} from '../testing/http';
import {SECRETS} from '../testing/secrets';
import {linkListeners} from './support/native/linking';
import {network} from './support/network';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer();

function launchBy(path: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(provider.serverUrl + path);
  return phone.launch();
}

const follow = (path: string, origin = provider.serverUrl) =>
  act(async () => linkListeners.forEach(hear => hear({url: origin + path})));

const isOn = (name: string) =>
  waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));

test("a mail's link opens its screen after Sign in, and not for the next person", async () => {
  const [person, next] = [await world.debtor(), await world.subscriber()];
  await waitFor(async () => expect(await world.mailTo(person.email)).toHaveLength(1));
  const [{text}] = await world.mailTo(person.email);
  await launchBy(text.split(stack.url)[1].split(/\s/)[0]);
  await phone.submitLogin(person.email);
  await phone.sees('Internet 500');
  await isOn('Statement');

  await phone.menu('Sign out');
  await phone.tap('Sign in');
  await phone.submitLogin(next.email);
  await phone.sees('Nothing is due');
  await isOn('Home');
});

test('a link that launches a signed-in app has Home behind it', async () => {
  await phone.signIn(await world.debtor());
  await phone.sees('$120.00');
  await phone.settle();
  await launchBy('/pay');
  await phone.control('Review payment');
  await phone.tap('Back');
  await isOn('Home');
});

test('each link opens its screen in a running app, fills nothing in and changes nothing', async () => {
  const person = await world.debtor();
  const payment = await person.pay(1000, person.methodId);
  const ids = {statementId: person.statement.id, paymentId: payment.id};
  await phone.signIn(person);
  await phone.sees('$110.00');
  network.seen = [];
  for (const [name, pattern] of Object.entries(SCREEN_PATHS)) {
    if (screens[name].audience !== 'guest') {
      await follow(`/${fillPath(pattern, ids)}?context=planted&cardFormId=planted&code=planted`);
      await isOn(name);
      await phone.settle(100);
      expect(JSON.stringify(navigationRef.getCurrentRoute())).not.toContain('planted');
      await follow('/');
    }
  }
  // Chat readies an empty conversation, which no agent sees until something is written.
  expect(network.seen.filter(request => !request.startsWith('GET '))).toEqual(['POST /v1/chats']);
  const queue = await sender(stack.url, SECRETS.AGENT_TOKEN)('GET', '/agent/v1/chats');
  expect(queue.body.items).toEqual([]);
}, 180_000);

test('a link that no mail has, or to another site, opens nothing', async () => {
  await phone.signIn(await world.debtor());
  await phone.sees('$120.00');
  for (const path of [
    '/new-card/save',
    '/outside?url=https://a.example',
    '/receipts/%',
    '/register',
  ]) {
    await follow(path);
  }
  await follow('/pay', `${provider.serverUrl}.other.example`);
  expect(navigationRef.getRootState().routes).toMatchObject([{name: 'Home'}]);
});
