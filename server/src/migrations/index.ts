import type {Migration} from '../platform/db/schemaBuilder';
import {accounts} from './accounts';
import {alerts, paymentAlertsMoved} from './alerts';
import {autopay} from './autopay';
import {bankDebits} from './bankDebits';
import {billing} from './billing';
import {bills} from './bills';
import {equipment} from './equipment';
import {followUps} from './followUps';
import {guides} from './guides';
import {help} from './help';
import {invoices} from './invoices';
import {logins} from './logins';
import {nameWords} from './nameWords';
import {nightlyLoads} from './nightlyLoads';
import {operator} from './operator';
import {outages} from './outages';
import {reconciliation} from './reconciliation';
import {retention} from './retention';
import {scheduledPayments} from './scheduledPayments';
import {services} from './services';
import {signals} from './signals';
import {uploads} from './uploads';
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
  '011-alerts': alerts,
  '012-payment-alerts-moved': paymentAlertsMoved,
  '013-nightly-loads': nightlyLoads,
  '014-invoices': invoices,
  '015-reconciliation': reconciliation,
  '016-logins': logins,
  '017-name-words': nameWords,
  '018-bills': bills,
  '019-bank-debits': bankDebits,
  '020-scheduled-payments': scheduledPayments,
  '021-uploads': uploads,
  '022-signals': signals,
  '023-guides': guides,
  '024-follow-ups': followUps,
  '025-retention': retention,
};
