import {pdfPages} from '../../../testing/pdfText';
import {features} from '../../src/features';
import {gather} from '../../src/platform/feature';
import {createLog} from '../../src/platform/log';
import {createPrinter} from '../../src/platform/pdf/printer';

// It has letters that Noto Sans lacks, and none that Noto Sans has.
const extraFontFile =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
const printer = createPrinter(createLog('silent'), gather(features, 'documents'), {extraFontFile});
afterAll(printer.close);

const serviceAddress = {line1: '1 Elm St', city: 'Madison', state: 'WI', zip: '53703'};
const payment = {
  amountCents: 100,
  createdAt: '2027-01-06T09:00:00-06:00',
  card: {brand: 'Visa', last4: '4242'},
  appliedTo: null,
};
const textFor = async (name: string) =>
  pdfPages(
    await printer.print('receiptPdf', {account: {name, serviceAddress}, payment} as any),
  ).join();

test('a letter first met as part of another still reads as text in the next document', async () => {
  expect(await textFor('Żółć Ŵǧ')).toContain('Żółć Ŵǧ');
  expect(await textFor('Zoe Wg')).toContain('Zoe Wg');
});

test('a name that needs both fonts is written whole', async () => {
  expect(await textFor('Łukasz \u{F02D1}\u{F02DC} Lee')).toContain('Łukasz \u{F02D1}\u{F02DC} Lee');
});
