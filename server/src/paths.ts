import path from 'node:path';

// This file and the built bundle both sit two folders below the package's root.
export const PACKAGE_ROOT = path.resolve(__dirname, '../..');
export const WEB_BUILD_DIR = path.join(PACKAGE_ROOT, 'dist/web');

export const RUNS_FROM_SOURCE = path.extname(__filename) === '.ts';
export const PDF_WORKER_FILE = path.join(__dirname, `pdfWorker${path.extname(__filename)}`);
