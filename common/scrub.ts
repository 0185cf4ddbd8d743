const PRIVATE_TEXT: [RegExp, string][] = [
  [/\bBearer\s+\S+/gi, '[token]'],
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]+/g, '[token]'],
  [/\brt_[\w-]+\.[\w-]+/g, '[token]'],
  [/[\w.+'%-]{1,64}(@|%40)[\w-]+(\.[\w-]+)+/g, '[email]'],
  [/•••• ?\d{4}/g, '[number]'],
  // Account, phone and card numbers, however they are spaced.
  [/\d(?:[ -]?\d){8,}/g, '[number]'],
];

/** Removes what could identify a subscriber from text bound for a log or a crash report. */
export function scrub(text: string): string {
  return PRIVATE_TEXT.reduce((clean, [pattern, mask]) => clean.replace(pattern, mask), text);
}
