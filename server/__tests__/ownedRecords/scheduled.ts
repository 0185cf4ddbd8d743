import {randomUUID} from 'node:crypto';
import {addDays} from '#common/dates';

export default {
  async '/v1/scheduled-payments/:id'(owner) {
    const date = addDays((await owner.get('/v1/home')).today, 30);
    const request = {amountCents: 500, methodId: owner.methodId, idempotencyKey: randomUUID()};
    return (await owner.post('/v1/scheduled-payments', {...request, date})).id;
  },
};
