import {authorizationWording, type AutopayRequest} from '#common/autopay';
import {formatDateTime} from '#common/dates';
import {formatMoney} from '#common/money';
import {notify} from '../../../account/notifications/notify';
import type {LockedAccount} from '../../../account/records/lock';
import {requireActive} from '../../../account/records/subscriber';
import {Problem} from '../../../platform/http/problem';
import {newId} from '../../../platform/ids';
import {serviceTime} from '../../../platform/time';
import {readBooks} from '../../books/ledger/readBooks';
import {requireSavedMethod, requireUsable} from '../../methods/wallet';
import {firstCharge, readCollectible} from './collectible';
import {planAutopay} from './plan';
import {PAYS_ELSEWHERE, readAutopay} from './read';
import {findTerms} from './terms';
import {replaceAuthorization} from './turnOff';

/** Turns AutoPay on, or changes its card or limit. Charges already announced keep their dates. */
export async function turnOnAutopay(locked: LockedAccount, request: AutopayRequest) {
  const {tx, account, now} = requireActive(locked);
  const {methodId, maxCents = null, seenAmountCents = Infinity} = request;
  if (account.autopayElsewhere) {
    throw new Problem(409, 'autopay_elsewhere', PAYS_ELSEWHERE);
  }
  const card = requireUsable(await requireSavedMethod(locked, methodId), locked);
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
  const plannedThrough = before?.plannedThrough ?? books.ledger.at(-1)?.position ?? 0;
  const id = newId();
  const wording = authorizationWording(card, maxCents);
  await tx
    .insertInto('autopay_authorizations')
    .values({
      id,
      accountId: account.id,
      methodId,
      maxCents,
      wording,
      plannedThrough,
      createdAt: now,
    })
    .execute();
  await replaceAuthorization(locked, id);
  await planAutopay(locked, [books], first?.date);
  const autopay = await readAutopay(tx, locked);
  await notify(locked, {
    key: `autopay-on:${id}`,
    type: 'billing',
    title: before ? 'AutoPay was changed' : 'AutoPay is on',
    body: `${autopay.message} On ${formatDateTime(serviceTime(now, account.timeZone))} you agreed: "${wording}"`,
    link: {screen: 'Autopay'},
  });
  return autopay;
}
