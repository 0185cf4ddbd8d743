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

/** How many of the folder's PDFs came to each end. */
export interface PdfReport {
  attached: number;
  unchanged: number;
  /** Its invoice has been corrected since this file was attached, or is withdrawn. */
  outdated: number;
  /** It is still being written, or rows that it may depend on were left out. */
  waiting: number;
  faultCount: number;
  faults: {name: string; message: string}[];
}

const MAX_PDF_FAULTS = 100;

export const emptyPdfReport = (): PdfReport => ({
  attached: 0,
  unchanged: 0,
  outdated: 0,
  waiting: 0,
  faultCount: 0,
  faults: [],
});

export function addPdfFault(report: PdfReport, name: string, message: string): void {
  if ((report.faultCount += 1) <= MAX_PDF_FAULTS) {
    report.faults.push({name, message});
  }
}

export interface LoadReport {
  /** `incomplete` left a whole file out and loaded the rest. `faulty` was stopped by its faults. */
  outcome: 'loaded' | 'incomplete' | 'faulty' | 'nothing_new' | 'empty';
  dryRun: boolean;
  files: FileReport[];
  pdfs: PdfReport;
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
