import type {World} from './world';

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
    status: async () => (await modem()).lastRefresh?.status,
    claims: async () =>
      (await world.admin.post('/refreshes/claims', {})).items.filter(
        (claim: {accountNumber: string}) => claim.accountNumber === person.accountNumber,
      ),
  };
}
