import * as cells from '../../platform/csv/cells';
import {optional, orStored, required, type RowOf} from '../../platform/csv/columns';
import {type ImportContext, importKind} from '../../platform/csv/kind';
import type {Group} from '../../platform/csv/spool';
import type {Reader} from '../../platform/db/database';
import {invalidField} from '../../platform/http/problem';
import {accountNumber, phoneLast4Cell, zipCell} from '../records/accountCells';
import {findAccountsByNumber, lockAccounts} from '../records/lock';
import type {AccountRow} from '../records/tables';
import {type AccountChange, accountFacts, accountInputSchema, saveAccounts} from './putAccount';

const rules = accountInputSchema.shape;
const address = rules.serviceAddress.shape;

/** A number that lost a leading zero may still be long enough, and would make a second account. */
const withLeadingZeros = (number: string) =>
  [10, 11, 12].flatMap(length => (length > number.length ? number.padStart(length, '0') : []));

const columns = {
  accountNumber,
  name: required(cells.text, rules.name),
  status: required(cells.word, rules.status),
  line1: required(cells.text, address.line1),
  city: required(cells.text, address.city),
  state: required(cells.text, address.state),
  zip: required(zipCell, address.zip),
  services: required(cells.words, rules.services),
  phone: required(phoneLast4Cell, rules.phoneLast4),
  contactEmail: optional(cells.text, rules.contactEmail),
  timeZone: optional(cells.text, rules.timeZone),
  autopayElsewhere: optional(cells.flag, rules.autopayElsewhere),
};

async function readChanges(
  db: Reader,
  groups: Group<RowOf<typeof columns>>[],
  accounts: AccountRow[],
  {findings, hasRowsFor}: ImportContext,
) {
  const known = new Map(accounts.map(account => [account.accountNumber, account]));
  const longer = groups.flatMap(({key}) => (known.has(key) ? [] : withLeadingZeros(key)));
  const twins = new Set(
    (await findAccountsByNumber(db, ['', ...longer])).map(each => each.accountNumber),
  );
  const changes: AccountChange[] = [];
  for (const {key, rows} of groups) {
    const stored = known.get(key);
    const twin =
      !stored && withLeadingZeros(key).find(number => twins.has(number) || hasRowsFor(number));
    for (const row of findings.distinct(rows)) {
      const {name, status, line1, city, state, zip, services, phone} = row;
      await findings.attempt(row, async () => {
        if (twin) {
          throw invalidField('accountNumber', `This is account ${twin} without its leading zeros.`);
        }
        const input = {
          name,
          status,
          serviceAddress: {line1, city, state, zip},
          services,
          phoneLast4: phone,
          autopayElsewhere: row.autopayElsewhere === null ? false : row.autopayElsewhere,
          contactEmail: row.contactEmail,
          timeZone: orStored(row.timeZone, stored?.zip === zip ? stored.timeZone : null),
        };
        changes.push({accountNumber: key, facts: accountFacts(input, stored)});
      });
    }
  }
  return changes;
}

export const accountsImport = importKind({
  columns,
  batchRows: 256,
  async check(groups, context) {
    const {db} = context;
    await readChanges(
      db,
      groups,
      await findAccountsByNumber(
        db,
        groups.map(group => group.key),
      ),
      context,
    );
  },
  async write(groups, work) {
    const locks = new Map(
      (
        await lockAccounts(
          work,
          groups.map(group => group.key),
        )
      ).map(locked => [locked.account.accountNumber, locked]),
    );
    const changes = await readChanges(
      work.tx,
      groups,
      [...locks.values()].map(locked => locked.account),
      work,
    );
    await saveAccounts(
      work,
      changes.map(change => ({...change, locked: locks.get(change.accountNumber)})),
    );
  },
});
