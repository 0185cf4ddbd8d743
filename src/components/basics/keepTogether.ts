const MONTHS = 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';
const PAIRS = new RegExp(`(?:\\b(?:${MONTHS})|••••) \\d|\\d (?:AM|PM|GB|mi|days?)\\b`, 'g');

/** Stops a line from breaking inside a date, a time, a number with its unit or a masked number. */
export const keepTogether = (text: string) =>
  text.replace(PAIRS, pair => pair.replace(' ', '\u00a0'));
