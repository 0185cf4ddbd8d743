import {z} from 'zod';
import provider from '../provider.json';
import {methodName} from './cards';
import {digits, line} from './fields';
import {formatMoney} from './money';

export const MAX_BANK_ACCOUNTS = 2;
export const BANK_LIMIT_MESSAGE = `You can keep up to ${MAX_BANK_ACCOUNTS} bank accounts. Delete one to add another.`;

const NAME_MESSAGE = 'Enter the name on the account.';
const ROUTING_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

export function isRoutingNumber(number: string): boolean {
  const sum = ROUTING_WEIGHTS.reduce((total, weight, at) => total + weight * Number(number[at]), 0);
  return /^\d{9}$/.test(number) && sum > 0 && sum % 10 === 0;
}

export const bankConsentSchema = z.object({
  consent: z.literal(true, 'Agree to the authorization to use this account.'),
});

export const bankAccountRequestSchema = bankConsentSchema.extend({
  routingNumber: digits(/^\d{9}$/, 'Enter the 9-digit routing number.').pipe(
    z.string().refine(isRoutingNumber, 'That is not a routing number. Check each digit.'),
  ),
  accountNumber: digits(/^\d{4,17}$/, 'Enter the 4 to 17 digit account number.'),
  accountType: z.enum(['checking', 'savings'], 'Choose checking or savings.'),
  holderName: z.string(NAME_MESSAGE).trim().min(1, NAME_MESSAGE).pipe(line(100)),
});
export type BankAccountRequest = z.infer<typeof bankAccountRequestSchema>;
export type BankNumbers = Pick<
  BankAccountRequest,
  'routingNumber' | 'accountNumber' | 'accountType'
>;

export const ACCOUNT_TYPE_NAMES = {checking: 'Checking', savings: 'Savings'};

type Named = Parameters<typeof methodName>[0];

/** All that is ever shown of an account. The last four of a four-digit number would be all of it. */
export const shownOf = ({
  accountType,
  accountNumber,
}: Omit<BankNumbers, 'routingNumber'>): Named => {
  const plain = accountNumber.replace(/[^\da-z]/gi, '');
  return {brand: ACCOUNT_TYPE_NAMES[accountType], last4: plain.slice(plain.length > 4 ? -4 : -2)};
};

/** The app shows these words, and the server stores them. */
export const bankAuthorizationWording = (account?: Named) =>
  [
    `I authorize ${provider.name} to debit ${account ? methodName(account) : 'this account'} electronically for each payment that I make, schedule or set AutoPay to make with it, and to check it first with a $0.00 entry.`,
    'I am allowed to sign for this account.',
    `I can end this by deleting the account in the app or by calling ${provider.supportPhone}. Payments that I have already made will still be debited.`,
  ].join(' ');

/** What confirming one payment from a bank account agrees to. */
export const debitConsent = (amountCents: number, account: Named, when = 'today') =>
  `You authorize ${provider.name} to debit ${formatMoney(amountCents)} from ${methodName(account)} once, on or after ${when}. That usually takes a banking day or two, or about a week for a new account.`;

export const bankTermsSchema = z.object({
  offered: z.boolean().describe('Whether the provider takes payments from bank accounts.'),
});
