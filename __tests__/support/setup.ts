// Only native modules are replaced. The server, its database and the processor are real.
import {configure} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {listenForLinks} from './native/linking';

configure({asyncUtilTimeout: 15_000});
// These run on real timers against a real server, so CI gives a test a second try and logs its first.
jest.retryTimes(process.env.CI ? 1 : 0, {logErrorsBeforeRetry: true});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => require('./native/netinfo'));
jest.mock('react-native-background-fetch', () => require('./native/backgroundFetch'));
jest.mock('react-native-blob-util', () => require('./native/blobUtil'));
jest.mock('react-native-keychain', () => require('./native/keychain'));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-geolocation-service', () => ({getCurrentPosition: jest.fn()}));
jest.mock('react-native-maps', () => ({__esModule: true, default: 'MapView', Marker: 'Marker'}));
jest.mock('react-native-notify-kit', () => require('./native/notifyKit'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mocked(Linking.openURL).mockResolvedValue(undefined);
jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
jest.mocked(Linking.addEventListener).mockImplementation(listenForLinks);
globalThis.WebSocket = require('ws').WebSocket;

// Real replies arrive when they will, outside any `act`, and React warns about each one.
const logError = console.error;
console.error = (...parts) =>
  /not wrapped in act|support act/.test(String(parts[0])) || logError(...parts);
