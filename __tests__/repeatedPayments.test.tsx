import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {world} = withServer();

test('every sending of a key but the first is marked as a repeat, also after a restart', async () => {
  const person = await world.debtor();
  const marks: unknown[] = [];
  network.on(/POST \/v1\/payments/, async (pass, request) => {
    marks.push((await request.clone().json()).isRepeat);
    return marks.length > 3 ? pass() : dropped();
  });
  await phone.signIn(person);
  await phone.tap('Pay');
  await phone.tap('Review payment');
  await phone.tap('Pay $120.00');
  await phone.sees(/did not reach us/);
  await phone.launch();
  await phone.tap('Review $120.00 payment');
  await phone.tap('Pay $120.00');
  await phone.sees('Payment received');
  expect(marks).toEqual([undefined, true, true, true]);
});
