import {households} from '../../server/src/sandbox/demo/households';
import {PASSWORD} from '../../testing/world';
import type {Visits} from './visit';

export const access: Visits = {
  async Welcome(app, look) {
    await app.open();
    await app.sees('without the phone call');
    await look('welcome');
    await app.tap('Outages');
    await app.sees('Check any ZIP code');
    await look('outages-guest');
  },

  async SignIn(app, look) {
    await app.open('/sign-in');
    await app.sees('Forgot password');
    await look('sign-in');
    await app.tap('Sign in');
    await app.sees('Enter your password');
    await look('sign-in-errors');
    await app.submitLogin('suspended@example.com');
    await app.sees('Amount owed');
    await look('blocked');
  },

  async Register(app, look) {
    await app.open('/register');
    await app.sees('first three');
    await look('register');
    const {accountNumber, account} = households.unregistered;
    await app.submitRegistration({
      accountNumber,
      zip: account.serviceAddress.zip,
      phoneLast4: account.phoneLast4,
      email: 'alex@example.com',
      password: PASSWORD,
    });
    await app.sees('Check your email');
    await look('register-code');
  },

  async ForgotPassword(app, look) {
    await app.open('/forgot-password');
    await app.field('Email').fill('due@example.com');
    await look('forgot-password');
    await app.tap('Email me a code');
    await app.sees('Choose a new password');
    await look('new-password');
  },
};
