import type {Feature} from '../feature';
import {unsettledPayments} from './follow';
import {paymentGauges} from './gauges';
import {operatorRoutes} from './operatorRoutes';
import {processorReadBack} from './readBack';
import {watchedCharges} from './reconcileCharge';
import {subscriberRoutes} from './subscriberRoutes';
import {webhookRoute} from './webhook';

export const payments: Feature = {
  routes: [...subscriberRoutes, ...operatorRoutes, webhookRoute],
  sweeps: {unsettledPayments, processorReadBack, watchedCharges},
  gauges: paymentGauges,
};
