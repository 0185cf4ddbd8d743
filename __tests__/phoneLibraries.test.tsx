// What the native libraries must be given, going by their source.
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StyleSheet} from 'react-native';
import provider from '../provider.json';
import {PinMap} from '../src/device/PinMap';
import {tray} from './support/native/notifyKit';
import {phone, withServer} from './support/phone';

const {world} = withServer();

const nativeViews = (type: string) => screen.container.queryAll(view => view.type === type);
const cardForm = () => screen.findByLabelText('Secure card form');

async function openCardForm() {
  await phone.signIn(await world.subscriber());
  await phone.menu('Payment Methods');
  await phone.tap('Add a card');
  return cardForm();
}

test('no gradient is padded or holds anything', async () => {
  await phone.signIn(await world.debtor());
  await phone.control(/^Billing\./);
  const gradients = nativeViews('LinearGradient');
  expect(gradients.length).toBeGreaterThan(3);
  for (const {props, children} of gradients) {
    expect([props.style, children]).toEqual([StyleSheet.absoluteFill, []]);
  }
});

test('the card form offers another try after each kind of failure', async () => {
  await openCardForm();
  for (const failure of ['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone']) {
    await fireEvent(await cardForm(), failure);
    await phone.sees('That did not load');
    await phone.tap('Try again');
  }
  expect(await cardForm()).toBeOnTheScreen();
});

test("the card form lets in a bank's frame, and hands nothing to other apps", async () => {
  const {originWhitelist, onShouldStartLoadWithRequest} = (await openCardForm()).props;
  const allowed = ['https://bank.example/check', 'about:srcdoc', 'about:blank'];
  const asked = [...allowed, 'intent://pay', 'file:///cards'];
  expect(originWhitelist).toEqual(['*']);
  expect(asked.filter(url => onShouldStartLoadWithRequest({url}))).toEqual(allowed);
});

test("the card form ends above Android's keyboard, and iOS is left to inset it", async () => {
  const holder = (await openCardForm()).parent;
  const layout = {x: 0, y: 100, width: 390, height: 680};
  await fireEvent(holder, 'layout', {persist() {}, nativeEvent: {layout}});
  const shown = Platform.select({ios: 'keyboardWillShow', default: 'keyboardDidShow'});
  DeviceEventEmitter.emit(shown, {endCoordinates: {screenY: 500, height: 344}});
  await waitFor(() =>
    expect(holder).toHaveStyle({paddingBottom: Platform.OS === 'android' ? 280 : 0}),
  );
  DeviceEventEmitter.emit('keyboardDidHide', {});
});

test('reminders make a sound', async () => {
  await phone.signIn(await world.debtor());
  await waitFor(() => expect(tray.scheduled).toHaveLength(2));
  expect(tray.channel.sound).toBe('default');
  expect(tray.scheduled[0]).toMatchObject({
    android: {channelId: tray.channel.id, sound: 'default'},
    ios: {sound: 'default'},
  });
});

test('the tap that launched the app is not replayed for the next person', async () => {
  const [first, next] = [await world.subscriber(), await world.debtor()];
  tray.launchedBy = {id: 'restored', data: {link: '{"screen":"Outages"}'}};
  await phone.signIn(first);
  await phone.control('Outages', 'heading');
  await phone.menu('Sign out');
  await phone.tap('Sign in');
  await phone.submitLogin(next.email);
  await waitFor(() => expect(tray.scheduled).toHaveLength(2));
  expect(screen.queryByRole('heading', {name: 'Outages'})).toBeNull();
});

test.each([
  [[[34, -118]], [34, -118, 0.02, 0.02]],
  [
    [
      [34, -118],
      [35, -120],
    ],
    [34.5, -119, 1.6, 3.2],
  ],
])(
  'the map opens around its pins',
  async (places, [latitude, longitude, latitudeDelta, longitudeDelta]) => {
    const key = jest.replaceProperty(provider, 'googleMapsKey', 'key');
    const pins = places.map(([lat, lng]) => ({id: `${lat}`, name: 'Store', lat, lng}));
    await render(<PinMap pins={pins} style={{}} fallback={<></>} />);
    key.restore();
    expect(nativeViews('MapView')[0].props.initialRegion).toEqual({
      latitude,
      longitude,
      latitudeDelta,
      longitudeDelta,
    });
  },
);
