import {SECOND} from '#common/dates';
import type {Feature} from '../../platform/feature';
import {atMostEvery} from '../../platform/sweeps/sweep';
import {bankAdminRoutes} from './accounts/adminRoutes';
import {endAuthorization, endedBankAccounts} from './accounts/authorizations';
import {bankRoutes} from './accounts/routes';
import {bankCollector} from './collector';
import {bankStaffLists, overdueDebits, overdueDebitsGauge} from './oversight';
import {catchUpWithFolder} from './restores/catchUp';
import {unnotedBankFile} from './restores/lostFiles';
import {notedDebits} from './restores/notedDebits';
import {offeredBank, optionalBankSettings} from './settings';
import {findBankFaults} from './verify';

export const bank: Feature = {
  routes: [...bankRoutes, ...bankAdminRoutes],
  settings: optionalBankSettings,
  services: settings => ({bank: offeredBank(settings)}),
  collectors: {bank: bankCollector},
  notedKinds: {debit: notedDebits},
  hidesMethod: (services, method) => method.type === 'bank' && !services.bank,
  sweeps: {
    bankFolder: atMostEvery(30 * SECOND, catchUpWithFolder),
    unnotedBankFile,
    endedBankAccounts,
    overdueDebits,
  },
  gauges: {bank_debits_overdue: overdueDebitsGauge},
  staffLists: bankStaffLists,
  findFaults: findBankFaults,
  on: {methodRemoved: endAuthorization},
};
