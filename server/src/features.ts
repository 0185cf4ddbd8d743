import {profile} from './profile';
import {chat} from './chat';
import {contact} from './contact';
import {addOns} from './addOns';
import {centers} from './centers';
import {appointments} from './appointments';
import {help} from './help';
import {equipment} from './equipment';
import {outages} from './outages';
import {usage} from './usage';
import {accounts} from './accounts';
import {auth} from './auth';
import {cards} from './cards';
import type {Feature} from './feature';
import {home} from './home';
import {ledger} from './ledger';
import {notifications} from './notifications';
import {payments} from './payments';
import {statements} from './statements';
import {imports} from './imports';
import {exportFeeds} from './exports';
import {operation} from './operation';
import {autopay} from './autopay';

// Express tries routes in order, so the busiest comes first.
export const features: Feature[] = [
  home,
  auth,
  accounts,
  statements,
  ledger,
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
  exportFeeds,
  operation,
];

export const routes = features.flatMap(feature => feature.routes ?? []);
export const sweeps = features.flatMap(feature => Object.entries(feature.sweeps ?? {}));
