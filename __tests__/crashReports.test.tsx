import * as Sentry from '@sentry/react-native';
import {render, screen} from '@testing-library/react-native';
import provider from '../provider.json';
import {CrashBoundary} from '../src/components/states/CrashBoundary';
import {reportError, startCrashReports} from '../src/device/crashReports';

// The real client builds each event; only its way out to the network is replaced.
const mockSent: string[] = [];
jest.mock('@sentry/react-native', () => {
  const real = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async envelope => mockSent.push(JSON.stringify(envelope)) && {},
    flush: async () => true,
  });
  const init = options =>
    real.init({
      ...options,
      transport,
      enableNative: false,
      integrations: defaults => defaults.filter(each => !/Symbolicator|Tracing/.test(each.name)),
    });
  return {...real, init};
});

const PRIVATE = [
  '849574123456',
  '4242 4242 4242 4242',
  'pat@example.com',
  'eyJhbGci.eyJzdWIi.c2ln',
  'rt_abc.secret',
];

test('with no DSN, nothing starts', () => {
  startCrashReports();
  reportError(new Error('unseen'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('crashes and caught errors are reported, without account, card, token or email', async () => {
  provider.sentryDsn = 'http://key@127.0.0.1:1/1';
  startCrashReports();
  Sentry.setUser({email: PRIVATE[2]});
  Sentry.setExtra('request', PRIVATE);
  Sentry.addBreadcrumb({message: PRIVATE.join()});
  reportError(new Error(`caught ${PRIVATE.join(' and ')}`));

  const Broken = () => {
    throw new Error(`crashed for ${PRIVATE[0]}`);
  };
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await render(
    <CrashBoundary>
      <Broken />
    </CrashBoundary>,
  );
  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();

  await Sentry.flush();
  await Sentry.close();
  const sent = mockSent.join();
  expect(sent).toContain('caught [number]');
  expect(sent).toContain('crashed for [number]');
  expect(PRIVATE.filter(secret => sent.includes(secret))).toEqual([]);
});
