export const MIN_PAYMENT_CENTS = 100;
export const MAX_PAYMENT_CENTS = 500_000;

/** `$1,200.00`, or `-$15.00`. Built by hand because Hermes's Intl differs by phone. */
export function formatMoney(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}$${groupThousands(digits.slice(0, -2))}.${digits.slice(-2)}`;
}

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatSignedMoney(cents: number): string {
  return (cents > 0 ? '+' : '') + formatMoney(cents);
}

export function formatBalance(cents: number): string {
  return cents < 0 ? `${formatMoney(-cents)} credit` : formatMoney(cents);
}

export function sumCents<T>(items: readonly T[], centsOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + centsOf(item), 0);
}

type ParsedDollars = {cents: number} | {problem: string};

/** Reads dollars as a person types them, without passing through a float. */
export function parseDollars(typed: string): ParsedDollars {
  const text = typed.trim().replace(/^\$\s*/, '');
  if (text === '') {
    return {problem: 'Enter an amount.'};
  }
  if (text.startsWith('-')) {
    return {problem: 'The amount cannot be negative.'};
  }
  const match = /^([\d,]*)(?:\.(\d*))?$/.exec(text);
  if (!match || !/\d/.test(text)) {
    return {problem: 'Use digits only, such as 45.50.'};
  }
  const [, dollars = '', fraction = ''] = match;
  if (dollars.includes(',') && !/^[1-9]\d{0,2}(,\d{3})+$/.test(dollars)) {
    return {problem: 'Use a period before the cents, such as 12.34.'};
  }
  if (fraction.length > 2) {
    return {problem: 'Use at most two digits after the period.'};
  }
  const cents = Number(dollars.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? {cents} : {problem: 'That amount is too large.'};
}

/** The balance held within the payment limits, or null when nothing is due. */
export function suggestedPaymentCents(balanceCents: number): number | null {
  return balanceCents <= 0
    ? null
    : Math.min(Math.max(balanceCents, MIN_PAYMENT_CENTS), MAX_PAYMENT_CENTS);
}
