import {accounts} from './account/administration';
import {auth} from './account/login';
import {notifications} from './account/notifications';
import {accountRecords} from './account/records';
import {autopay} from './billing/automatic/autopay';
import {scheduled} from './billing/automatic/scheduled';
import {bank} from './billing/bank';
import {ledger} from './billing/books/ledger';
import {paperless} from './billing/books/paperless';
import {billQuestions} from './billing/books/questions';
import {statements} from './billing/books/statements';
import {billingYears} from './billing/books/years';
import {cards} from './billing/methods';
import {payments} from './billing/payments';
import {outsideMoney} from './billing/payments/outside';
import {accountNotes, cardProcessor} from './billing/processor';
import {home} from './overview/home';
import {profile} from './overview/profile';
import {type Feature, gather} from './platform/feature';
import {exportFeeds} from './provider/exports';
import {loading} from './provider/loading';
import {lookup} from './provider/lookup';
import {operation} from './provider/operation';
import {appLinks} from './provider/operation/appLinks';
import {addOns} from './service/addOns';
import {appointments} from './service/appointments';
import {equipment} from './service/equipment';
import {outages} from './service/outages';
import {usage} from './service/usage';
import {centers} from './support/centers';
import {chat} from './support/chat';
import {contact} from './support/contact';
import {help} from './support/help';

/** Handlers, sweeps and a night's files all go in this order. */
const domains: Feature[] = [
  accountRecords,
  auth,
  accounts,
  ledger,
  statements,
  billQuestions,
  billingYears,
  paperless,
  cardProcessor,
  outsideMoney,
  cards,
  payments,
  bank,
  scheduled,
  autopay,
  accountNotes,
  notifications,
  usage,
  outages,
  equipment,
  help,
  appointments,
  centers,
  addOns,
  contact,
  chat,
  profile,
];

export const importKinds = gather(domains, 'imports');
export const exportKinds = gather(domains, 'exports');

// Express tries routes in order, so the busiest comes first.
export const features: Feature[] = [
  home(domains),
  ...domains,
  loading(importKinds),
  exportFeeds(exportKinds),
  lookup,
  operation,
  appLinks,
];

export const routes = features.flatMap(feature => feature.routes ?? []);
export const sweeps = Object.entries(gather(features, 'sweeps'));
