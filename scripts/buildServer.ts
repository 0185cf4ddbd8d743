import {buildSync} from 'esbuild';
import {features} from '../server/src/features';
import {gather} from '../server/src/platform/feature';

const entries = {cli: 'cli/main.ts', ...gather(features, 'documents')};

buildSync({
  entryPoints: Object.entries(entries).map(([out, file]) => ({in: `server/src/${file}`, out})),
  outdir: 'dist/server',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  banner: {js: '#!/usr/bin/env node'},
});
