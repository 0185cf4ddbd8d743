// A worker thread cannot start from TypeScript, so an unbuilt server starts it from here.
require('tsx/cjs');

exports.print = require('./pdfWorker.ts').print;
