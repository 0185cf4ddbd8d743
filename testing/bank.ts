import {SANDBOX_BANK, TEST_ROUTING_NUMBER} from '../server/src/sandbox/bank/testAccounts';

export const BANK_SETTINGS = {...SANDBOX_BANK, BANK_DATA_KEY: '0123456789abcdef'.repeat(4)};

export const BANK_ACCOUNTS = {
  pays: '700123456789',
  tooLittle: '700000000001',
  closes: '700000000002',
  unknown: '700000000003',
  disputes: '700000000010',
  renumbered: '700000000101',
  rerouted: '700000000102',
};

export const bankAccountRequest = (accountNumber = BANK_ACCOUNTS.pays, changes = {}) => ({
  routingNumber: TEST_ROUTING_NUMBER,
  accountNumber,
  accountType: 'checking',
  holderName: 'Pat Example',
  consent: true,
  ...changes,
});

/** Returns its method ID. */
export const addBankAccount = async (
  person: {post(path: string, body: object): Promise<any>},
  accountNumber?: string,
  changes?: object,
): Promise<string> =>
  (await person.post('/v1/bank-accounts', bankAccountRequest(accountNumber, changes))).id;
