import {createReadStream} from 'node:fs';
import {FaultyFile, refuseFile} from '../../../platform/csv/faults';
import {readRows} from '../../../platform/csv/readRows';
import {fileTooLarge, MAX_FILE_BYTES} from '../../../platform/csv/records';
import type {Row} from '../../../platform/csv/rowReader';
import type {Storage} from '../../../platform/services';
import {requireMonthFirst} from '../requireMonthFirst';
import {hasChanged} from './folder';
import {invoiceKey} from './matchPdfs';
import {type Feed, NIGHT, type Night, rejectRows} from './night';
import {rejectedAt, sourceName} from './rejects';
import {addFaults, filesThatAre, newFileReport, type NightFile} from './report';

/** Their rows carry no date, so the last to load wins. */
const UNDATED_KINDS = ['accounts', 'devices'];

function requireNotOvertaken({lastNightBeganAt}: Night, {name, rule}: NightFile): void {
  const isUndated = rule.parts.some(part => UNDATED_KINDS.includes(part.kindName));
  if (isUndated && lastNightBeganAt - rejectedAt(name) >= NIGHT) {
    refuseFile(
      1,
      `A later night has loaded since these rows were left out, and they would overwrite it. Delete this file, or rename it ${sourceName(name)} if they still hold.`,
    );
  }
}

/** Spools a file's sound rows, and returns the others. */
async function spoolRows(storage: Storage, night: Night, file: NightFile) {
  const {spool, progress, invoicesInFiles} = night;
  requireNotOvertaken(night, file);
  if (file.stats.size > MAX_FILE_BYTES) {
    refuseFile(1, fileTooLarge().message);
  }
  const layout = {...file.rule, parts: file.rule.parts.map((part): Feed => ({...part, file}))};
  const faulty: {feed: Feed; row: Row; key?: string}[] = [];
  const {dayFirst, ...read} = await readRows(
    createReadStream(file.path),
    layout,
    ({part, row, faults}) => {
      const key = row[part.groupBy] as string;
      if (faults) {
        addFaults(file.report, faults);
        faulty.push({feed: part, row, key});
        return;
      }
      spool.add(part, row);
      if (row.invoiceNumber) {
        invoicesInFiles?.add(invoiceKey(key, row.invoiceNumber as string));
      }
      progress.rows += 1;
    },
  );
  await requireMonthFirst(storage, dayFirst);
  Object.assign(file.report, read);
  return faulty;
}

type Result = Awaited<ReturnType<typeof spoolRows>> | Error;

async function judgeFile(night: Night, file: NightFile, result: Result): Promise<void> {
  if (await hasChanged(file)) {
    file.report = newFileReport(file.name, 'unfinished');
  } else if (Array.isArray(result)) {
    for (const {feed, row, key} of result) {
      rejectRows(night, feed, [row], key);
      if (key) {
        night.leftOut.add(key, feed.kindName);
      }
    }
  } else if (result instanceof FaultyFile) {
    file.report = newFileReport(file.name, 'faulty');
    addFaults(file.report, result.faults);
  } else {
    throw result;
  }
}

/** Reads the waiting files into the night. Each may turn out faulty as a whole, or not yet finished. */
export async function readNightFiles(storage: Storage, night: Night): Promise<void> {
  const results = new Map<NightFile, Result>();
  for (const file of filesThatAre(night.files, 'waiting')) {
    results.set(file, await spoolRows(storage, night, file).catch((error: Error) => error));
  }
  night.spool.oversized().forEach(([feed, fault]) => results.set(feed.file, fault));
  for (const [file, result] of results) {
    await judgeFile(night, file, result);
  }
}
