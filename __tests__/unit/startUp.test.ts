import {build} from 'esbuild';

const HEAVY = /^react-native-(pdf|maps|render-html|chart-kit|webview)/;
const SCREEN = /^src\/screens\/.*Screen\.tsx$/;

test('of the screens and heavy libraries, only Home runs at start', async () => {
  const {metafile} = await build({
    entryPoints: ['index.js'],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
  });
  const atStart = new Set(['index.js']);
  for (const file of atStart) {
    metafile.inputs[file]?.imports
      .filter(({kind}) => kind !== 'dynamic-import')
      .forEach(({path}) => atStart.add(path));
  }
  const imported = Object.values(metafile.inputs).flatMap(({imports}) => imports);
  const mustWait = imported
    .map(({path}) => path)
    .filter(path => HEAVY.test(path) || SCREEN.test(path));

  expect(atStart).toContain('src/shell/domains.ts');
  expect(mustWait).toEqual(
    expect.arrayContaining(['react-native-pdf', 'src/screens/billing/BillingScreen.tsx']),
  );
  expect(mustWait.filter(path => atStart.has(path))).toEqual(['src/screens/home/HomeScreen.tsx']);
});
