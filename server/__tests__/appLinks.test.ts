import {z} from 'zod';
import {readSettings} from '../src/platform/settings';
import {appLinks} from '../src/provider/operation/appLinks';
import {withStack} from './support/stack';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';
const fingerprint = (byte: string) => Array(32).fill(byte).join(':');

describe('with the apps named', () => {
  const {world} = withStack({
    settings: {
      IOS_APP_ID: 'A1B2C3D4E5.com.cableaccount.app',
      ANDROID_CERT_SHA256: `${fingerprint('ab')}, ${fingerprint('0C')}`,
    },
  });

  test("iOS is given the mail's paths, and not the card form's", async () => {
    const [{appIDs, components}] = (await world.visitor.get(APPLE)).applinks.details;
    const paths = components.map(component => component['/']);
    expect(appIDs).toEqual(['A1B2C3D4E5.com.cableaccount.app']);
    expect(paths).toEqual(expect.arrayContaining(['/', '/pay', '/statements/*']));
    expect(paths.filter(path => /^\/(\*|card-entry|v1)/.test(path))).toEqual([]);
  });

  test('Android is given the app and each signing key', async () => {
    expect(await world.visitor.get(ANDROID)).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'com.cableaccount.app',
          sha256_cert_fingerprints: [fingerprint('AB'), fingerprint('0C')],
        },
      },
    ]);
  });
});

describe('by default', () => {
  const {world} = withStack();

  test('no app may open links', async () => {
    expect(await world.visitor.get(APPLE)).toEqual({applinks: {details: []}});
    expect(await world.visitor.get(ANDROID)).toEqual([]);
  });
});

test('an ID without its team, or a short fingerprint, is refused by name', () => {
  const given = {IOS_APP_ID: 'com.cableaccount.app', ANDROID_CERT_SHA256: 'AB:CD'};
  expect(() => readSettings(z.object(appLinks.settings), given)).toThrow(
    /IOS_APP_ID must be the team ID.*ANDROID_CERT_SHA256 must be SHA-256/s,
  );
});
