import type {Account, Service} from '#common/accounts';
import {duesOf} from './dues';
import type {AccountRow} from './tables';

export const servicesOf = (row: AccountRow) => row.services.split(',') as Service[];

export function presentAccount(row: AccountRow): Account {
  return {
    id: row.id,
    accountNumber: row.accountNumber,
    name: row.name,
    status: row.status,
    serviceAddress: {line1: row.line1, city: row.city, state: row.state, zip: row.zip},
    services: servicesOf(row),
    balanceCents: row.balanceCents,
    dueDate: duesOf(row)[0]?.dueDate ?? null,
    textEnrolled: row.textNumber !== null,
    textNumber: row.textNumber,
  };
}
