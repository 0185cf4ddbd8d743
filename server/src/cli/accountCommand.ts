import {formatBalance, formatMoney} from '#common/money';
import type {AccountRow} from '../account/records/tables';
import {OperatorError} from '../platform/settings';
import {findAccounts, MAX_FOUND} from '../provider/lookup/findAccounts';
import {readStaffView} from '../provider/lookup/staffView';
import {withStorage} from './withStorage';

const inDollars = (row: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries(row).flatMap(([field, value]) =>
      value === null
        ? []
        : [
            field.endsWith('Cents')
              ? [field.slice(0, -5), formatMoney(Number(value))]
              : [field, value],
          ],
    ),
  );

const headline = ({
  accountNumber,
  name,
  line1,
  city,
  state,
  zip,
  status,
  balanceCents,
}: AccountRow) =>
  `${accountNumber}  ${name}, ${line1}, ${city}, ${state} ${zip}  ${status}  ${formatBalance(balanceCents)}`;

export const accountCommand = (query: string[]) =>
  withStorage(async storage => {
    const [account, ...others] = await findAccounts(storage.db.read, query.join(' '));
    if (!account) {
      throw new OperatorError('No account has that number, name, email or confirmation ID.');
    }
    console.log([account, ...others].map(headline).join('\n'));
    if (others.length > 0) {
      const more = others.length + 1 === MAX_FOUND ? ', and there may be more' : '';
      console.log(
        `\n${others.length + 1} accounts match${more}. Give one's number to see its books.`,
      );
      return;
    }
    if (account.outOfStepCents) {
      console.log(
        `Ours less the billing system's, on its latest bill: ${formatMoney(account.outOfStepCents)}`,
      );
    }
    for (const [name, rows] of Object.entries(await readStaffView(storage, account))) {
      console.log(`\n${name}${rows.length > 0 ? '' : ': none'}`);
      if (rows.length > 0) {
        console.table(rows.map(inDollars));
      }
    }
  });
