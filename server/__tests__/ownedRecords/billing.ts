/** For each path that takes an ID: makes such a record for `owner`, and returns its ID. */
export default {
  '/v1/statements/:id': async owner => owner.statement.id,
  '/v1/payment-methods/:id': async owner => owner.addCard(),
  '/v1/card-forms/:id': async owner => (await owner.post('/v1/card-forms', {save: false})).id,
  '/v1/payments/:id': async owner => (await owner.pay(500, owner.methodId)).id,
  '/v1/notifications/:id': async owner => (await owner.notices())[0].id,
};
