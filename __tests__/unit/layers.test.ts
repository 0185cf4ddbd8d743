import {execFileSync} from 'node:child_process';

const ZONES = 'import/no-restricted-paths';
const CASES = [
  ['server/src/platform/ids.ts', '../account/records/lock', ZONES],
  ['server/src/billing/methods/wallet.ts', '../payments/read', ZONES],
  ['server/src/service/usage/read.ts', '../../support/help/votes', ZONES],
  ['src/device/dialer.ts', '../theme/tokens', ZONES],
  ['src/screens/home/index.ts', '../../shell/domains', ZONES],
  ['common/words.ts', '../server/src/platform/ids', ZONES],
  ['server/src/platform/ids.ts', '#common/payments', ZONES],
  ['common/words.ts', '#common/fields', 'import/no-cycle'],
  ['src/api/client.ts', '#common/appRoutes', 'no-restricted-imports'],
  ['src/api/client.ts', '../../common/money', 'no-restricted-imports'],
];

// ESLint loads its configuration as an ES module, which Jest does not allow.
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  const lint = ([filePath, from]) => eslint.lintText(\`import {a} from '\${from}';\\nexport const b = a;\\n\`, {filePath});
  Promise.all(JSON.parse(process.argv[1]).map(lint)).then(results =>
    console.log(JSON.stringify(results.map(([{messages}]) => messages.map(each => each.ruleId)))));`;

test('a wrong-way import fails the linter, and a right one passes', () => {
  const files = [...CASES, ['server/src/billing/payments/read.ts', '#common/money']];
  const broken = JSON.parse(
    String(execFileSync(process.execPath, ['-e', LINT, JSON.stringify(files)])),
  );
  expect(broken).toEqual([...CASES.map(([, , rule]) => expect.arrayContaining([rule])), []]);
});
