import {readFileSync} from 'node:fs';
import {version} from '../../package.json';

test("both iOS configurations have the package's version", () => {
  const project = readFileSync('ios/CableAccount.xcodeproj/project.pbxproj', 'utf8');
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});

test("Android reads the package's version, whose parts fit its build number", () => {
  const gradle = readFileSync('android/app/build.gradle', 'utf8');
  expect(gradle).toMatch(/def appVersion = .*package\.json[^]*versionName appVersion/);
  expect(version).toMatch(/^\d+\.\d\d?\.\d\d?$/);
});
