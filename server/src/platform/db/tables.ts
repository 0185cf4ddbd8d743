/**
 * Each feature adds its own. Dates are strings, instants are epoch milliseconds, flags are 0 or 1,
 * and JSON is text.
 */
export interface Tables {
  migrations: {name: string};
}
