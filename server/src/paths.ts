import path from 'node:path';

// This file and the built bundle both sit two folders below the package's root.
export const PACKAGE_ROOT = path.resolve(__dirname, '../..');
export const WEB_BUILD_DIR = path.join(PACKAGE_ROOT, 'dist/web');

export const PDF_WORKER_FILE = path.join(
  __dirname,
  __filename.endsWith('.ts') ? 'pdfWorkerFromSource.js' : 'pdfWorker.js',
);
