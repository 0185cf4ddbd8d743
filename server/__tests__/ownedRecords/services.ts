import {offerWifi, reportOutage} from '../../../testing/services';

export default {
  '/v1/outages/:id': async (_owner, world) => ({
    id: (await reportOutage(world, 'shared')).id,
    shared: true,
  }),
  async '/v1/add-ons/:id'(owner, world) {
    await owner.update({
      serviceAddress: {line1: '1 Elm St', city: 'New York', state: 'NY', zip: '10001'},
    });
    await offerWifi(world, ['10001']);
    return {id: 'wifi', body: {}};
  },
  async '/v1/add-on-orders/:id'(owner, world) {
    await offerWifi(world, ['90012']);
    return (await owner.post('/v1/add-ons/wifi/orders', {})).id;
  },
};
