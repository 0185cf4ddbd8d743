import type {World} from './world';

/** Downstream power, signal to noise and upstream power. */
export const LINES = {good: [1.6, 41.9, 40.5], marginal: [-7.3, 40, 52.4], poor: [-17.5, 28, 55]};

/** A subscriber with one modem, and the calls that a provisioning system makes about it. */
export async function modemOwner(world: World, device = {}, account = {}) {
  const person = await world.subscriber(account);
  await world.admin.put(`${person.path}/devices/0200.0000.00ab`, {
    type: 'modem',
    model: 'CM8200',
    online: true,
    ...device,
  });
  const modem = async () => (await person.get('/v1/devices')).items[0];
  const {id} = await modem();
  const report = async (status: string) =>
    world.admin.send('PUT', `/refreshes/${(await modem()).lastRefresh.id}`, {status});
  return {
    ...person,
    modem,
    report,
    refresh: () => person.send('POST', `/v1/devices/${id}/refreshes`),
    check: (body?: object) => person.post(`/v1/devices/${id}/checks`, body),
    /** Sends a reading of one channel, taken this long ago by the server's clock. */
    async sendSignal([powerDbmv, snrDb, upDbmv]: number[], ageMs = 0) {
      // The server's time is given to the second.
      const now = Date.parse((await person.get('/v1/devices')).now) + 1000;
      await world.admin.put(`${person.path}/devices/0200.0000.00ab/signal`, {
        measuredAt: new Date(now - ageMs).toISOString(),
        downstream: [{powerDbmv, snrDb}],
        upstream: [{powerDbmv: upDbmv}],
      });
    },
    status: async () => (await modem()).lastRefresh?.status,
    claims: async () =>
      (await world.admin.post('/refreshes/claims', {})).items.filter(
        (claim: {accountNumber: string}) => claim.accountNumber === person.accountNumber,
      ),
  };
}
