// The library's own JavaScript runs here, over a replaced native module.
import {onlineManager} from '@tanstack/react-query';
import {DeviceEventEmitter} from 'react-native';
import {watchConnection} from '../src/device/connection';
import {dropped, network} from './support/network';

jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({type: 'wifi', isConnected: true, isInternetReachable: true}),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

async function systemSays(state: object, waitMs = 10_000) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected: true, ...state});
  await jest.advanceTimersByTimeAsync(waitMs);
}

const serverAnswers = () => network.on(/health/, async () => new Response(null, {status: 503}));

let changes: boolean[];
let stops: (() => void)[];

beforeEach(async () => {
  jest.useFakeTimers();
  serverAnswers();
  stops = [watchConnection()];
  await jest.advanceTimersByTimeAsync(0);
  changes = [];
  stops.push(onlineManager.subscribe(online => changes.push(online)));
});

afterEach(() => {
  stops.forEach(stop => stop());
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('the system\'s "unreachable" does not override a server that answers', async () => {
  await systemSays({isInternetReachable: false});
  await systemSays({isInternetReachable: false});
  expect(changes).toEqual([]);
});

test('the system\'s "reachable" does not override a server that is silent', async () => {
  network.on(/health/, dropped);
  await systemSays({isInternetReachable: true});
  expect(changes).toEqual([false]);
  serverAnswers();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(changes).toEqual([false, true]);
});

test('having no network at all counts at once', async () => {
  await systemSays({isConnected: false, isInternetReachable: false}, 0);
  expect(changes).toEqual([false]);
});
