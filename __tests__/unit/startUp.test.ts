import {build} from 'esbuild';

const HEAVY = /^react-native-(pdf|maps|render-html|chart-kit|webview)/;
const SCREEN = /^src\/screens\/.*Screen\.tsx$/;
const AFTER_BALANCE =
  /^(@react-navigation|react-native-(gesture-handler|reanimated|paper)|zod|axios|src\/shell\/domains)/;

let inputs;

beforeAll(async () => {
  const {metafile} = await build({
    entryPoints: ['index.js'],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
  });
  ({inputs} = metafile);
});

/** What these files run at once, of all that matches. */
function runBy(files: string[], ...patterns: RegExp[]) {
  const run = new Set(files);
  for (const file of run) {
    inputs[file]?.imports
      .filter(({kind}) => kind === 'import-statement')
      .forEach(({path}) => run.add(path));
  }
  return [...run].filter(path => patterns.some(pattern => pattern.test(path)));
}

test('the saved balance waits for no navigator, schema, HTTP client or other domain', () => {
  expect(runBy(['index.js', 'App.tsx'], AFTER_BALANCE, /BalanceCard/)).toEqual([
    'src/screens/billing/BalanceCard.tsx',
  ]);
});

test('of the screens and heavy libraries, only Home runs at start', () => {
  const start = ['index.js', 'App.tsx', 'src/shell/Shell.tsx'];
  expect(runBy(start, AFTER_BALANCE)).toContain('src/shell/domains.ts');
  expect(runBy(start, HEAVY, SCREEN)).toEqual(['src/screens/home/HomeScreen.tsx']);
});

test('an app woken in the background runs no component', () => {
  const woken = ['index.js', 'src/screens/inbox/push/checkInbox.ts'];
  expect(runBy(woken, /\.tsx$/, /^src\/api\/session/)).toEqual(['src/api/session.ts']);
});
