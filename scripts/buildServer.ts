import {buildSync} from 'esbuild';

buildSync({
  entryPoints: {cli: 'server/src/cli/main.ts', pdfWorker: 'server/src/pdfWorker.ts'},
  outdir: 'dist/server',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  banner: {js: '#!/usr/bin/env node'},
});
