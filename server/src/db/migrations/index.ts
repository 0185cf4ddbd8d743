import type {Migration} from '../schemaBuilder';
import {accounts} from './accounts';
import {autopay} from './autopay';
import {billing} from './billing';
import {equipment} from './equipment';
import {help} from './help';
import {operator} from './operator';
import {outages} from './outages';
import {services} from './services';
import {usage} from './usage';
import {voteTotals} from './voteTotals';

/** Applied in this order. A released migration is never edited: add another. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-billing': billing,
  '003-usage': usage,
  '004-outages': outages,
  '005-equipment': equipment,
  '006-help': help,
  '007-services': services,
  '008-operator': operator,
  '009-autopay': autopay,
  '010-vote-totals': voteTotals,
};
