import {accounts} from './accounts';
import {adjustments, openingBalances, payments, reversals} from './money';
import {appointments, devices, paymentCenters} from './services';
import {statements} from './statements';
import {cycles, usage} from './usage';

/** In the order that a provider first loads them. */
export const importKinds = {
  accounts,
  'opening-balances': openingBalances,
  statements,
  payments,
  adjustments,
  reversals,
  cycles,
  usage,
  devices,
  appointments,
  'payment-centers': paymentCenters,
};

export type ImportKindName = keyof typeof importKinds;
export const importKindNames = Object.keys(importKinds) as ImportKindName[];
