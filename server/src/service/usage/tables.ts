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
  /** This and the next two sum up the readings, so that no request reads an earlier cycle's days. */
  usedHundredths: number;
  reportedDays: number;
  sumOfSquares: number;
  alertedPercent: number;
}

declare module '../../platform/db/tables' {
  interface Tables {
    cycles: CycleRow;
    readings: {accountId: string; date: string; hundredths: number};
    meters: {accountId: string; measuredThrough: number};
  }
}
