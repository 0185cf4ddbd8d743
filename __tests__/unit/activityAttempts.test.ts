import {withAttempts} from '../../src/screens/billing/activity/withAttempts';

const entries = [
  {id: 'paid', date: '2027-01-09', paymentId: 'noon'},
  {id: 'billed', date: '2027-01-02', paymentId: null},
];
const payments = [
  {id: 'evening', status: 'failed', createdAt: '2027-01-09T22:00:00-08:00'},
  {id: 'noon', status: 'completed', createdAt: '2027-01-09T12:00:00-08:00'},
  {id: 'morning', status: 'failed', createdAt: '2027-01-09T09:00:00-08:00'},
  {id: 'december', status: 'failed', createdAt: '2026-12-20T09:00:00-08:00'},
];
const order = (hasOlder: boolean) => withAttempts(entries, payments, hasOlder).map(row => row.id);

test('attempts stand among the entries in the order that they happened', () => {
  expect(order(false)).toEqual(['evening', 'paid', 'morning', 'billed', 'december']);
});

test('an attempt older than the loaded entries waits for its page', () => {
  expect(order(true)).toEqual(['evening', 'paid', 'morning', 'billed']);
});
