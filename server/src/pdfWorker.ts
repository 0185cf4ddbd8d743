// Runs in worker threads: laying out a PDF takes long enough to hold up payments.
export {receiptPdf} from './payments/receiptPdf';
export {statementPdf} from './statements/statementPdf';
