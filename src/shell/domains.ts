import type {Domain, ScreenEntry} from '../navigation/domain';
import type {RouteName} from '../navigation/routes';
import {access} from '../screens/access';
import {addOns} from '../screens/addOns';
import {appointments} from '../screens/appointments';
import {billing} from '../screens/billing';
import {centers} from '../screens/centers';
import {chat} from '../screens/chat';
import {contact} from '../screens/contact';
import {equipment} from '../screens/equipment';
import {help} from '../screens/help';
import {home} from '../screens/home';
import {inbox} from '../screens/inbox';
import {outages} from '../screens/outages';
import {profile} from '../screens/profile';
import {usage} from '../screens/usage';

/** In the order of the menu and of Home's tiles. */
export const domains: Domain[] = [
  home,
  billing,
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
