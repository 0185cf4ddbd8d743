import {formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import type {Notice} from '../../../account/notifications/notify';
import type {AccountRow} from '../../../account/records/tables';
import {newId} from '../../../platform/ids';
import type {RunRow} from './tables';
import {describeCharge, reasonToSkip, type Terms} from './terms';

export function announcementOf(run: RunRow, terms: Terms, account: AccountRow): Notice {
  const willSkip = reasonToSkip(run, terms, account);
  const lateness =
    run.lateFrom && !willSkip
      ? ` That is after the ${formatDay(run.lateFrom)} due date, to give you notice of the amount.`
      : '';
  return {
    key: `autopay:${newId()}`,
    type: 'billing',
    title: willSkip ? 'AutoPay cannot pay your next bill' : 'Your next AutoPay charge',
    body: describeCharge(run, terms, account) + lateness,
    bodyForUnconfirmed: `AutoPay will ${willSkip ? 'not ' : ''}charge ${formatMoney(run.amountCents)} on ${formatDay(run.dueDate)}.`,
    isMandatory: true,
    link: {screen: 'Autopay'},
  };
}
