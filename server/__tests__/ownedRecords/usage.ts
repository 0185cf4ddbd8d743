import {PLAN} from '../../../testing/usage';

export default {
  async '/v1/usage/cycles/:id'(owner, world) {
    await world.admin.put(`${owner.path}/cycles/2026-10-01`, {...PLAN, cycleEnd: '2026-10-31'});
    return '2026-10-01';
  },
};
