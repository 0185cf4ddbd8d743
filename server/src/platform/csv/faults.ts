import {countOf} from '#common/words';

export const MAX_FAULTS = 100;

export interface Fault {
  line: number;
  /** Null when the fault is in the line as a whole. */
  column: string | null;
  message: string;
}

/** A cell that cannot be read. The reader adds its line and column. */
export class CellFault extends Error {}

export const effectOfFaults = (rowsWritten: number) =>
  rowsWritten
    ? `It stopped after ${countOf(rowsWritten, 'row')}; it is safe to run again.`
    : 'Nothing was changed.';

export class FaultyFile extends Error {
  readonly faults: Fault[];

  /** `rowsWritten` is above zero only if the data changed between the check and the writing. */
  constructor(faults: Fault[], rowsWritten = 0) {
    const count = `${faults.length >= MAX_FAULTS ? 'at least ' : ''}${countOf(Math.min(faults.length, MAX_FAULTS), 'fault')}`;
    super(`The file has ${count}. ${effectOfFaults(rowsWritten)}`);
    this.faults = faults.toSorted((a, b) => a.line - b.line).slice(0, MAX_FAULTS);
  }
}

export function refuseFile(line: number, message: string, column: string | null = null): never {
  throw new FaultyFile([{line, column, message}]);
}

export const describeFault = ({line, column, message}: Fault) =>
  `Line ${line}${column ? `, column ${column}` : ''}: ${message}`;
