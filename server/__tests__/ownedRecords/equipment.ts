async function deviceOf(owner, world) {
  await world.admin.put(`${owner.path}/devices/020000000001`, {
    type: 'modem',
    model: 'M',
    online: true,
  });
  return (await owner.get('/v1/devices')).items[0].id;
}

export default {
  '/v1/devices/:id': deviceOf,
  async '/v1/refreshes/:id'(owner, world) {
    const {id} = await owner.post(`/v1/devices/${await deviceOf(owner, world)}/refreshes`);
    return {id, body: {fixed: true}};
  },
};
