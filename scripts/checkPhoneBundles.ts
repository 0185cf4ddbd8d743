// All that can be proven of the phone builds without their SDKs.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {devDependencies} from '../package.json';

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
    name !== 'react-native' &&
    statSync(`node_modules/${name}/android/build.gradle`, {throwIfNoEntry: false});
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
  const megabytes = statSync(`${bundle}.hbc`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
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
