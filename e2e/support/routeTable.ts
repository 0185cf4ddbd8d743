import path from 'node:path';
import {runInNewContext} from 'node:vm';
import {build, type Plugin} from 'esbuild';
import type {ScreenEntry} from '../../src/navigation/domain';

/** Keeps each domain's index and lists of screens, and empties the rest, which needs React Native. */
const indexesOnly: Plugin = {
  name: 'indexes-only',
  setup(bundler) {
    bundler.onResolve({filter: /./}, ({importer, path: imported}) =>
      /(index|screens)\.ts$/.test(importer) && !imported.endsWith('/screens')
        ? {path: 'empty', namespace: 'empty'}
        : undefined,
    );
    bundler.onLoad({filter: /./, namespace: 'empty'}, () => ({contents: 'module.exports = {}'}));
  },
};

/** The table that the app's navigator is built from. */
export async function readRouteTable(): Promise<Record<string, ScreenEntry>> {
  const {outputFiles} = await build({
    entryPoints: [path.join(__dirname, '../../src/shell/domains.ts')],
    bundle: true,
    write: false,
    globalName: 'navigation',
    plugins: [indexesOnly],
  });
  return runInNewContext(`${outputFiles[0].text}; navigation.screens`);
}
