import type {Fault} from '../../../platform/csv/faults';
import {emptyTally, firstLines, type Tally} from '../report';
import type {FoundFile} from './folder';

export interface FileReport extends Tally {
  name: string;
  /** A `waiting` file has no fault of its own, and has not been loaded. */
  state: 'loaded' | 'unchanged' | 'unfinished' | 'faulty' | 'waiting';
  rows: number;
  faultCount: number;
  faults: Fault[];
  ignoredColumns: string[];
  rejectedRows: number;
  rejectsFile: string | null;
}

export interface LoadReport {
  /** `incomplete` left a whole file out and loaded the rest. `faulty` was stopped by its faults. */
  outcome: 'loaded' | 'incomplete' | 'faulty' | 'nothing_new' | 'empty';
  dryRun: boolean;
  files: FileReport[];
  unknownFiles: string[];
  accountsLeftOut: number;
  /** In a faulty load, above zero only if the data changed between the check and the writing. */
  rowsWritten: number;
}

/** A file in the course of a load. */
export interface NightFile extends FoundFile {
  digest: string;
  /** It has rows that an earlier load left out. */
  isRetry: boolean;
  report: FileReport;
  rejectedLines: Set<number>;
}

export const newFileReport = (name: string, state: FileReport['state']): FileReport => ({
  name,
  state,
  rows: 0,
  faultCount: 0,
  faults: [],
  ignoredColumns: [],
  rejectedRows: 0,
  rejectsFile: null,
  ...emptyTally(),
});

export function addFaults(report: FileReport, faults: Fault[]): void {
  report.faultCount += faults.length;
  report.faults = firstLines(report.faults, faults);
}

export const filesThatAre = (files: NightFile[], ...states: FileReport['state'][]) =>
  files.filter(({report}) => states.includes(report.state));
