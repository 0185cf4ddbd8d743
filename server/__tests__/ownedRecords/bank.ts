import {addBankAccount} from '../../../testing/bank';

export default {
  '/v1/bank-accounts/:id': async owner => ({
    id: await addBankAccount(owner),
    body: {consent: true},
  }),
};
