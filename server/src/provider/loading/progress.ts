const INTERVAL_MS = 1000;

export interface Progress {
  stage: 'waiting' | 'reading' | 'checking' | 'writing' | 'notifying';
  rows: number;
  /** Unknown while reading. */
  totalRows: number | null;
}

/** Reports each second how far `work` says that it has come. */
export function withProgress<Result>(
  onProgress: ((progress: Progress) => void) | undefined,
  work: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  const progress: Progress = {stage: 'reading', rows: 0, totalRows: null};
  const reporting = setInterval(() => onProgress?.({...progress}), INTERVAL_MS);
  return work(progress).finally(() => clearInterval(reporting));
}

/** Begins a pass over the rows that were read. */
export function beginStage(progress: Progress, stage: Progress['stage']): void {
  Object.assign(progress, {stage, rows: 0, totalRows: progress.totalRows ?? progress.rows});
}
