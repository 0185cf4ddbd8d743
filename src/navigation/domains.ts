import {profile} from '../screens/profile';
import {centers} from '../screens/centers';
import {addOns} from '../screens/addOns';
import {chat} from '../screens/chat';
import {contact} from '../screens/contact';
import {appointments} from '../screens/appointments';
import {outages} from '../screens/outages';
import {help} from '../screens/help';
import {equipment} from '../screens/equipment';
import {usage} from '../screens/usage';
import {access} from '../screens/access';
import {billing} from '../screens/billing';
import {home} from '../screens/home';
import {inbox} from '../screens/inbox';
import {payments} from '../screens/payments';
import type {Domain, ScreenEntry} from './domain';
import type {RouteName} from './routes';
import {autopay} from '../screens/autopay';

/** In the order of the menu and of Home's tiles. */
export const domains: Domain[] = [
  home,
  billing,
  payments,
  autopay,
  usage,
  outages,
  appointments,
  equipment,
  help,
  contact,
  chat,
  addOns,
  centers,
  inbox,
  profile,
  access,
];

export const screens = Object.assign({}, ...domains.map(domain => domain.screens)) as Record<
  RouteName,
  ScreenEntry
>;

export const screenNames = Object.keys(screens) as RouteName[];
