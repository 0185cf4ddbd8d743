/** Amounts are hundredths of a GB, where a GB is 10⁹ bytes. */
export interface CycleRow {
  accountId: string;
  cycleStart: string;
  cycleEnd: string;
  /** The instant at which the first day begins, so that Home's query needs no date. */
  startsAt: number;
  name: string;
  downMbps: number;
  upMbps: number;
  allowanceGb: number;
  /** JSON, when the plan states a price for going over. */
  overage: string | null;
  /** This and the next two sum up the readings, so that no request reads a long history's days. */
  usedHundredths: number;
  reportedDays: number;
  sumOfSquares: number;
  /** The highest threshold told of under this allowance. */
  alertedPercent: number;
}

export interface ReadingRow {
  accountId: string;
  date: string;
  hundredths: number;
  /** The part of `hundredths` that was upload, where the provider says. */
  uploadHundredths: number | null;
  /** When it was measured, if that was over an hour before its day's end. */
  cutOffAt: number | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    cycles: CycleRow;
    readings: ReadingRow;
    meters: {accountId: string; measuredThrough: number};
  }
}
