// All that can be proven of the phone builds without their SDKs.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {devDependencies} from '../package.json';
import {sentryDsn} from '../provider.json';

/** Without Sentry, which a DSN adds. */
const ANDROID_LIMIT_BYTES = 6_000_000;

const HERMES_BINARIES: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = `node_modules/hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`;
const scratch = mkdtempSync(path.join(tmpdir(), 'phone-bundles-'));

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, {encoding: 'utf8', maxBuffer: 2 ** 28});
const reactNative = (...args: string[]) => run('node', 'node_modules/react-native/cli.js', ...args);

function checkAutolinking(): void {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const hasNativeCode = (name: string) =>
    ['gradle', 'gradle.kts'].some(kind => existsSync(`node_modules/${name}/android/build.${kind}`));
  const libraries = Object.keys(devDependencies).filter(hasNativeCode);
  const unlinked = libraries.filter(
    name => !linked[name]?.platforms.ios || !linked[name]?.platforms.android,
  );
  if (unlinked.length > 0) {
    throw new Error(`Not linked on both platforms: ${unlinked.join(', ')}`);
  }
  console.log(`autolinking: ${libraries.length} native libraries link on iOS and Android`);
}

function checkCodegen(platform: string): void {
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  run('node', script, '--path', '.', '--targetPlatform', platform, '--outputPath', scratch);
  console.log(`${platform}: codegen ran`);
}

/** With the flags of a release build, which keeps the source map apart. */
function compileBundle(platform: string): void {
  const bundle = path.join(scratch, `${platform}.js`);
  const flags = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'assets-dest': scratch,
  };
  reactNative('bundle', ...Object.entries(flags).flatMap(([name, value]) => [`--${name}`, value]));
  run(hermesc, '-O', '-w', '-emit-binary', '-output-source-map', '-out', `${bundle}.hbc`, bundle);
  const {size} = statSync(`${bundle}.hbc`);
  console.log(`${platform}: ${size.toLocaleString('en-US')} bytes of Hermes bytecode`);
  if (platform === 'android' && !sentryDsn && size >= ANDROID_LIMIT_BYTES) {
    throw new Error(`Android's bytecode must stay under ${ANDROID_LIMIT_BYTES / 1e6} MB`);
  }
}

try {
  checkAutolinking();
  for (const platform of ['ios', 'android']) {
    checkCodegen(platform);
    compileBundle(platform);
  }
} finally {
  rmSync(scratch, {recursive: true, force: true});
}
