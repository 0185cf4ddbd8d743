import {formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import {notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import {newId} from '../../../platform/ids';
import type {RunRow} from './tables';
import {describeCharge, reasonToSkip, type Terms} from './terms';

export function announceRun(locked: LockedAccount, run: RunRow, terms: Terms) {
  const willSkip = reasonToSkip(run, terms, locked.account);
  const lateness =
    run.lateFrom && !willSkip
      ? ` That is after the ${formatDay(run.lateFrom)} due date, to give you notice of the amount.`
      : '';
  return notify(locked, {
    key: `autopay:${newId()}`,
    type: 'billing',
    title: willSkip ? 'AutoPay cannot pay your next bill' : 'Your next AutoPay charge',
    body: describeCharge(run, terms, locked.account) + lateness,
    bodyForUnconfirmed: `AutoPay will ${willSkip ? 'not ' : ''}charge ${formatMoney(run.amountCents)} on ${formatDay(run.dueDate)}.`,
    isMandatory: true,
    link: {screen: 'Autopay'},
  });
}
