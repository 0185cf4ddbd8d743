// Runs in worker threads: laying out a PDF takes long enough to hold up payments.
import {receiptPdf} from './payments/receiptPdf';
import {statementPdf} from './statements/statementPdf';

const documents = {receiptPdf, statementPdf};
export type Documents = typeof documents;

export const print = ({name, input}: {name: keyof Documents; input: never}) =>
  documents[name](input);
