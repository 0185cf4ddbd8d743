import {accounts} from './accounts';
import {addOns} from './addOns';
import {appointments} from './appointments';
import {auth} from './auth';
import {autopay} from './autopay';
import {cards} from './cards';
import {centers} from './centers';
import {chat} from './chat';
import {contact} from './contact';
import {equipment} from './equipment';
import {exportFeeds} from './exports';
import type {Feature} from './feature';
import {help} from './help';
import {home} from './home';
import {imports} from './imports';
import {ledger} from './ledger';
import {lookup} from './lookup';
import {notifications} from './notifications';
import {operation} from './operation';
import {outages} from './outages';
import {payments} from './payments';
import {outsideMoney} from './payments/outside';
import {profile} from './profile';
import {statements} from './statements';
import {usage} from './usage';

// Express tries routes in order, so the busiest comes first.
export const features: Feature[] = [
  home,
  auth,
  accounts,
  statements,
  ledger,
  outsideMoney,
  cards,
  payments,
  autopay,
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
  imports,
  lookup,
  exportFeeds,
  operation,
];

export const routes = features.flatMap(feature => feature.routes ?? []);
export const sweeps = features.flatMap(feature => Object.entries(feature.sweeps ?? {}));
export const gauges = features.flatMap(feature => Object.entries(feature.gauges ?? {}));
