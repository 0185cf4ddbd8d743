import * as cells from '../../platform/csv/cells';
import {optional, orStored, required} from '../../platform/csv/columns';
import {importKind} from '../../platform/csv/kind';
import type {Reader} from '../../platform/db/database';
import {invalidField} from '../../platform/http/problem';
import {accountNumber} from '../records/byAccount';
import {findAccountByNumber} from '../records/lock';
import {accountInputSchema, putAccount} from './putAccount';

const rules = accountInputSchema.shape;
const address = rules.serviceAddress.shape;

/** A number that lost a leading zero may still be long enough, and would make a second account. */
async function requireNoLongerTwin(db: Reader, number: string): Promise<void> {
  for (let padded = `0${number}`; padded.length <= 12; padded = `0${padded}`) {
    if (await findAccountByNumber(db, padded)) {
      throw invalidField('accountNumber', `This is account ${padded} without its leading zeros.`);
    }
  }
}

export const accountsImport = importKind({
  columns: {
    accountNumber,
    name: required(cells.text, rules.name),
    status: required(cells.word, rules.status),
    line1: required(cells.text, address.line1),
    city: required(cells.text, address.city),
    state: required(cells.text, address.state),
    zip: required(cells.zip, address.zip),
    services: required(cells.words, rules.services),
    phone: required(cells.phoneLast4, rules.phoneLast4),
    contactEmail: optional(cells.text, rules.contactEmail),
    timeZone: optional(cells.text, rules.timeZone),
    autopayElsewhere: optional(cells.flag, rules.autopayElsewhere),
  },
  batchRows: 100,
  async write(groups, work) {
    const {tx, findings} = work;
    for (const {key, rows} of groups) {
      for (const row of findings.distinct(rows)) {
        const {name, status, line1, city, state, zip, services, phone} = row;
        const stored = await findAccountByNumber(tx, key);
        await findings.attempt(row, async () => {
          if (!stored) {
            await requireNoLongerTwin(tx, key);
          }
          await putAccount(work, key, {
            name,
            status,
            serviceAddress: {line1, city, state, zip},
            services,
            phoneLast4: phone,
            autopayElsewhere: row.autopayElsewhere === null ? false : row.autopayElsewhere,
            contactEmail: orStored(row.contactEmail, stored?.contactEmail),
            timeZone: orStored(row.timeZone, stored?.zip === zip ? stored.timeZone : null),
          });
        });
      }
    }
  },
});
