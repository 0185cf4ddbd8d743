import {authorizationWording, type AutopayRequest} from '#common/autopay';
import {type CalendarDate, formatDateTime} from '#common/dates';
import {formatMoney} from '#common/money';
import {type Notice, notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import {requireActive} from '../../../account/records/subscriber';
import {Problem} from '../../../platform/http/problem';
import {newId} from '../../../platform/ids';
import {serviceTime} from '../../../platform/time';
import type {Books} from '../../books/ledger/books';
import {readBooks} from '../../books/ledger/readBooks';
import type {MethodRow} from '../../methods/tables';
import {requireSavedMethod, requireUsable} from '../../methods/wallet';
import {recordChange} from '../../processor/notes/changes';
import {firstCharge, readCollectible} from './collectible';
import {planAutopay} from './plan';
import {PAYS_ELSEWHERE, readAutopay} from './read';
import {findTerms} from './terms';
import {replaceAuthorization} from './turnOff';

interface Agreement {
  id: string;
  method: MethodRow;
  maxCents: number | null;
  createdAt: number;
  /** The due date of a first charge that the subscriber has been shown. */
  seenDate?: CalendarDate;
  /** Set when it takes the place of another, whose bills stay planned. */
  plannedThrough?: number;
}

/** Stores an authorization, plans its charges, and sends the subscriber their copy. */
export async function putInForce(
  locked: LockedAccount,
  books: Books,
  {method, seenDate, plannedThrough, ...given}: Agreement,
  notice: Pick<Notice, 'title' | 'isMandatory'>,
) {
  const {tx, account} = locked;
  const wording = authorizationWording(method, given.maxCents);
  await tx
    .insertInto('autopay_authorizations')
    .values({
      ...given,
      accountId: account.id,
      methodId: method.id,
      wording,
      plannedThrough: plannedThrough ?? books.ledger.at(-1)?.position ?? 0,
    })
    .execute();
  await replaceAuthorization(locked, given.id);
  await recordChange(locked, 'autopay', given.id);
  await planAutopay(locked, [books], seenDate);
  const autopay = await readAutopay(tx, locked);
  await notify(locked, {
    ...notice,
    key: `autopay-on:${given.id}`,
    type: 'billing',
    body: `${autopay.message} On ${formatDateTime(serviceTime(given.createdAt, account.timeZone))} you agreed: "${wording}"`,
    link: {screen: 'Autopay'},
  });
  return autopay;
}

/** Turns AutoPay on, or changes its card or limit. Charges already announced keep their dates. */
export async function turnOnAutopay(locked: LockedAccount, request: AutopayRequest) {
  const {tx, account, now} = requireActive(locked);
  const {methodId, maxCents = null, seenAmountCents = Infinity} = request;
  if (account.autopayElsewhere) {
    throw new Problem(409, 'autopay_elsewhere', PAYS_ELSEWHERE);
  }
  const method = requireUsable(await requireSavedMethod(locked, methodId), locked);
  const before = await findTerms(tx, account);
  if (before?.methodId === methodId && before.maxCents === maxCents) {
    return readAutopay(tx, locked);
  }
  const books = await readBooks(tx, locked);
  const first = firstCharge(await readCollectible(tx, account, books), locked.today);
  if (!before && first && first.amountCents > seenAmountCents) {
    throw new Problem(
      409,
      'first_charge_changed',
      `The first charge would now be ${formatMoney(first.amountCents)}, so AutoPay was not turned on.`,
      {firstCharge: first},
    );
  }
  return putInForce(
    locked,
    books,
    {
      id: newId(),
      method,
      maxCents,
      createdAt: now,
      seenDate: first?.date,
      plannedThrough: before?.plannedThrough,
    },
    {title: before ? 'AutoPay was changed' : 'AutoPay is on'},
  );
}
