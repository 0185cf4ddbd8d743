export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function maskAccountNumber(accountNumber: string): string {
  return `•••• ${accountNumber.slice(-4)}`;
}

/** Characters as app and server both count them: an emoji outside the basic plane is one. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}
