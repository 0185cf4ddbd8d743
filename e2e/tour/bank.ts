import {arrive, type Visits} from './visit';

export const bank: Visits = {
  async BankAccountEntry(app, look) {
    await arrive(app, '/payment-methods', 'Savings •••• 0001', 'bank');
    await app.tap('Delete Savings ending in 0001');
    await app.tap('Delete account');
    await app.tap('Add a bank account');
    await app.sees('Your authorization');
    await look('bank-account');
    await app.field('Routing number').fill('110000001');
    await app.field('Account number').fill('55512345');
    await app.check('I agree');
    await app.tap('Save bank account');
    await app.sees('do not match');
    await look('bank-account-errors');
    await app.open('/payment-methods');
    await app.sees('Checking •••• 6789');
    await look('bank-accounts');
    await app.open('/pay');
    await app.tap('Review payment');
    await look('bank-confirm');
    await app.tap('Pay $120.00');
    await app.sees('Confirmation ID');
    await look('bank-receipt');
  },
};
