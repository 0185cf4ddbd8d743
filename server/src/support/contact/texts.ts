import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {TEXT_CONSENT} from '#common/contact';
import type {LockedAccount} from '../../account/records/lock';
import {invalidField} from '../../platform/http/problem';
import {newId} from '../../platform/ids';

const US_AND_TERRITORIES = ['US', 'PR', 'GU', 'VI', 'MP', 'AS'];

/** A US number does not show whether it is a mobile, so only those that cannot be are refused. */
export function requireUsMobile(digits: string): string {
  const number = parsePhoneNumberFromString(digits, 'US');
  const type = number?.getType();
  const fault =
    (!type && 'That is not a working phone number.') ||
    (type === 'TOLL_FREE' && 'That is a toll-free number, not a mobile.') ||
    (!US_AND_TERRITORIES.includes(number?.country ?? '') && 'That number is outside the US.') ||
    (!type?.includes('MOBILE') && 'That is not a mobile number.');
  if (fault) {
    throw invalidField('number', fault);
  }
  return digits;
}

/** Enrols this number, or none, and records each consent given or withdrawn. */
export async function setTextNumber(
  {tx, account, now}: LockedAccount,
  textNumber: string | null,
): Promise<void> {
  if (textNumber === account.textNumber) {
    return;
  }
  for (const [number, status] of [
    [account.textNumber, 'withdrawn'],
    [textNumber, 'given'],
  ] as const) {
    if (number) {
      await tx
        .insertInto('text_consents')
        .values({
          id: newId(),
          accountId: account.id,
          number,
          status,
          wording: TEXT_CONSENT,
          createdAt: now,
        })
        .execute();
    }
  }
  await tx.updateTable('accounts').set({textNumber}).where('id', '=', account.id).execute();
}
