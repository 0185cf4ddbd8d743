// What the native projects declare. Nothing here compiles them.
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser, type Element, onErrorStopParsing} from '@xmldom/xmldom';
import plist from 'plist';
import {SCREEN_PATHS} from '#common/screenPaths';
import app from '../../app.json';
import {devDependencies} from '../../package.json';
import provider from '../../provider.json';

const read = (file: string) => readFileSync(file, 'utf8');
const filesIn = (folder: string) =>
  existsSync(folder)
    ? readdirSync(folder, {recursive: true, encoding: 'utf8'}).map(file => path.join(folder, file))
    : [];
const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(hit => hit[1]);
const distinct = (values: string[]) => [...new Set(values)].sort();

const parser = new DOMParser({onError: onErrorStopParsing});
const readXml = (file: string) => parser.parseFromString(read(file), 'text/xml').documentElement;
const tags = (parent: Element, name: string) => [...parent.getElementsByTagName(name)];
const attributes = (parent: Element, tag: string, name: string) =>
  tags(parent, tag).map(element => element.getAttribute(name));

const libraries = Object.keys(devDependencies).map(name => `node_modules/${name}`);

test('release builds call an HTTPS address', () => {
  const addressWhen = (debug: boolean) => {
    Object.assign(globalThis, {__DEV__: debug});
    return require('../../src/device/serverUrl').serverUrl();
  };
  expect(addressWhen(true)).toBe(provider.devServerUrl);
  expect(new URL(addressWhen(false)).protocol).toBe('https:');
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
  const [application] = tags(manifest, 'application');
  const activity = read(filesIn(`${MAIN}/java`).find(file => file.endsWith('MainActivity.kt')));

  test('asks for these permissions only, with those that the libraries merge in', () => {
    const entries = libraries
      .map(library => `${library}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(readXml)
      .concat(manifest)
      .flatMap(each => tags(each, 'uses-permission'));
    const nameOf = (entry: Element) => entry.getAttribute('android:name').split('.').pop();
    const removed = entries
      .filter(each => each.getAttribute('tools:node') === 'remove')
      .map(nameOf);

    expect(distinct(entries.map(nameOf)).filter(name => !removed.includes(name))).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('declares the permission that the app prompts for', () => {
    const [asked] = captures(read('src/device/position.ts'), /PERMISSIONS\.ANDROID\.(\w+)/g);
    expect(attributes(manifest, 'uses-permission', 'android:name')).toContain(
      `android.permission.${asked}`,
    );
  });

  test('can see the dialer and maps apps', () => {
    const [queries] = tags(manifest, 'queries');
    expect(attributes(queries, 'data', 'android:scheme')).toEqual(['tel', 'geo']);
  });

  test("answers the links in the server's mail, and no others", () => {
    const claimed = (name: string) =>
      attributes(application, 'data', `android:${name}`).filter(Boolean);
    expect(attributes(application, 'intent-filter', 'android:autoVerify')).toEqual([null, 'true']);
    expect([...claimed('scheme'), ...claimed('host')]).toEqual(['https', '${serverHost}']);
    expect(read('android/app/build.gradle')).toMatch(/serverHost: .*branding\.serverUrl/);
    expect(
      distinct([...claimed('path'), ...claimed('pathPrefix').map(start => `${start}*`)]),
    ).toEqual(distinct(Object.values(SCREEN_PATHS).map(each => `/${each.replace(/:.*/, '*')}`)));
  });

  test('keeps app data out of backups and transfers', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
    const name = application.getAttribute('android:dataExtractionRules').slice(1);
    const rules = readXml(`${MAIN}/res/${name}.xml`);
    for (const way of ['cloud-backup', 'device-transfer']) {
      const excluded = attributes(tags(rules, way)[0], 'exclude', 'domain');
      expect(excluded).toEqual(['root', 'file', 'database', 'sharedpref']);
    }
  });

  test('a release allows no cleartext traffic', () => {
    // React Native's Gradle plugin fills this in: true for debug builds, false for release.
    expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
      '${usesCleartextTraffic}',
    );
    expect(read('android/app/build.gradle')).not.toContain('usesCleartextTraffic');
    expect(application.hasAttribute('android:networkSecurityConfig')).toBe(false);
  });

  test('a release is never signed with the debug key', () => {
    const [release] = captures(read('android/app/build.gradle'), /buildTypes.*?release {(.*?)}/gs);
    expect(captures(release, /signingConfigs\.(\w+)/g)).toEqual(['release']);
  });

  test('geolocation and maps use the same Play services location library', () => {
    const version = /layServicesLocationVersion\W+([\d.]+)/g;
    const [wanted] = captures(read('node_modules/react-native-maps/android/build.gradle'), version);
    expect(captures(read('android/build.gradle'), version)).toEqual([wanted]);
  });

  test('the activity prepares the launch screen and screens, then starts the app', () => {
    expect(activity).toMatch(/installSplashScreen\(\).*FragmentFactory\(\).*super\.onCreate\(/s);
    expect(activity).toContain(`getMainComponentName(): String = "${app.name}"`);
  });

  test('every icon, colour and theme that is named exists', () => {
    const files = filesIn(`${MAIN}/res`).filter(file => path.extname(file));
    const defined = files.flatMap(file => {
      const [type] = path.basename(path.dirname(file)).split('-');
      return type === 'values'
        ? tags(readXml(file), '*').map(each => `${each.tagName}/${each.getAttribute('name')}`)
        : `${type}/${path.parse(file).name}`;
    });
    const named = [manifest, ...files.filter(file => file.endsWith('.xml')).map(readXml)]
      // AppCompat supplies those that start with abc_.
      .flatMap(each => captures(each.toString(), /@(\w+\/(?!abc_)\w+)/g))
      .concat(`drawable/${captures(read('src/device/notices.ts'), /smallIcon: '(\w+)'/g)}`);

    expect(named).toContain('style/LaunchTheme');
    expect(named.filter(name => !defined.includes(name))).toEqual([]);
  });
});

describe('iOS', () => {
  const APP = `ios/${app.name}`;
  const CATALOGUE = `${APP}/Images.xcassets`;
  const info = plist.parse(read(`${APP}/Info.plist`));
  const project = read(`${APP}.xcodeproj/project.pbxproj`);

  test('the Podfile has a handler for each permission that the app prompts for', () => {
    const [list] = captures(read('ios/Podfile'), /^setup_permissions\((.*?)\)/gms);
    const asked = captures(read('src/device/position.ts'), /PERMISSIONS\.IOS\.(\w+)/g);
    expect(captures(list, /'(\w+)'/g).map(handler => handler.toUpperCase())).toEqual(
      asked.map(name => name.replaceAll('_', '')),
    );
  });

  // App Store Connect asks for these even when the app never reaches the call.
  test('has a usage description for each protected API that a library links', () => {
    const callsByKey = {
      NSCameraUsageDescription: 'requestAccessForMediaType',
      NSContactsUsageDescription: 'CNContactStore',
      NSLocationAlwaysAndWhenInUseUsageDescription: 'requestAlwaysAuthorization',
      NSLocationWhenInUseUsageDescription: 'requestWhenInUseAuthorization',
      NSPhotoLibraryUsageDescription: 'PHPhotoLibrary',
      NSUserTrackingUsageDescription: 'ATTrackingManager',
    };
    const sources = libraries
      // It compiles only the handlers that the Podfile names.
      .filter(library => !library.endsWith('react-native-permissions'))
      .flatMap(library => [...filesIn(`${library}/ios`), ...filesIn(`${library}/apple`)])
      .filter(file => /\.(mm?|swift)$/.test(file))
      .map(read);
    const needed = Object.keys(callsByKey).filter(key =>
      sources.some(source => source.includes(callsByKey[key])),
    );
    const described = Object.keys(info).filter(key => /UsageDescription$/.test(key) && info[key]);
    expect(described.sort()).toEqual(needed);
  });

  test('registers the font that the icons package ships', () => {
    const shipped = readdirSync(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    );
    expect(info.UIAppFonts).toEqual(shipped);
  });

  test('allows cleartext only on the local network, where Metro is', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('needs a version that sends Sec-Fetch-Dest, for the card form', () => {
    expect(distinct(captures(project, /DEPLOYMENT_TARGET = (.*);/g))).toEqual(['16.4']);
    expect(read('ios/Podfile')).toContain("platform :ios, '16.4'");
  });

  test("claims the server's links in both configurations", () => {
    const files = captures(project, /CODE_SIGN_ENTITLEMENTS = (.*);/g);
    const domains = [`applinks:${new URL(provider.serverUrl).host}`];
    expect(files.map(file => plist.parse(read(`ios/${file}`)))).toEqual(
      Array(2).fill({'com.apple.developer.associated-domains': domains}),
    );
  });

  test('declares the background task, and registers it at launch', () => {
    expect(info.UIBackgroundModes).toEqual(['fetch']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
    expect(read(`${APP}/AppDelegate.swift`)).toContain('sharedInstance().didFinishLaunching()');
  });

  test('has no scheme of its own, and needs no queried schemes since it only opens them', () => {
    expect(info.CFBundleURLTypes).toBeUndefined();
    const sources = filesIn('src').filter(file => /\.tsx?$/.test(file));
    expect(sources.filter(file => read(file).includes('canOpenURL'))).toEqual([]);
  });

  test('leaves saved data out of backups, as async-storage does unless told otherwise', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  });

  test('ships a privacy manifest that declares the data kept, and no tracking', () => {
    const privacy = plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`));
    const kinds = privacy.NSPrivacyCollectedDataTypes;
    expect(kinds.map(kind => kind.NSPrivacyCollectedDataType)).toContain(
      'NSPrivacyCollectedDataTypePaymentInfo',
    );
    expect(kinds.filter(kind => kind.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(project).toContain('xcprivacy in Resources */,');
  });

  test("starts the app under the provider's name", () => {
    expect(read(`${APP}/SceneDelegate.swift`)).toContain(`withModuleName: "${app.name}"`);
    expect(info.CFBundleDisplayName).toBe(provider.name);
  });

  test('the asset catalogue holds the icon and all that the launch screen names', () => {
    const storyboard = readXml(`${APP}/${info.UILaunchStoryboardName}.storyboard`);
    const sets = [
      'AppIcon.appiconset',
      `${attributes(storyboard, 'imageView', 'image')}.imageset`,
      `${attributes(storyboard, 'namedColor', 'name')}.colorset`,
    ];
    for (const set of sets) {
      const {images = []} = JSON.parse(read(`${CATALOGUE}/${set}/Contents.json`));
      expect(distinct(readdirSync(`${CATALOGUE}/${set}`))).toEqual(
        distinct(['Contents.json', ...images.map(image => image.filename)]),
      );
    }
  });

  test('the icon is 1024 pixels square with no alpha channel, as the App Store requires', () => {
    const RGB = 2;
    const png = readFileSync(`${CATALOGUE}/AppIcon.appiconset/icon.png`);
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB]);
  });
});
