import {type BuildOptions, buildSync} from 'esbuild';

export const bundleForNode = (entryPoints: BuildOptions['entryPoints'], outdir: string) =>
  buildSync({
    entryPoints,
    outdir,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    banner: {js: '#!/usr/bin/env node'},
  });
