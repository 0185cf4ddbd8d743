// One pass over a night's rows. Each account's rows from every file share a transaction, so that
// a dry run's bills can see its accounts, and a kill never leaves a bill without its payment.
import {markMoneyMended} from '../../../billing/books/ledger/missingMoney';
import type {Findings} from '../../../platform/csv/kind';
import type {Group} from '../../../platform/csv/spool';
import {forEachBatch} from '../../../platform/db/batches';
import type {Storage} from '../../../platform/services';
import {batchWriter, rowsIn} from '../batchWriter';
import {beginStage} from '../progress';
import {addToTally, emptyTally} from '../report';
import type {ImportOptions} from '../runImport';
import {isMoneyKind} from './leftOut';
import {type Feed, type Night, rejectRows} from './night';
import {addFaults} from './report';

type NightBatch = [Feed, Group[]][];

/** By kind, then oldest file first, and without the files that were dropped while being read. */
function inOrder({files, leftOut}: Night, batch: NightBatch): NightBatch {
  const kindPlace = (feed: Feed) => leftOut.kinds.indexOf(feed.kindName);
  return batch
    .filter(([feed]) => feed.file.report.state === 'waiting')
    .sort(
      ([a], [b]) => kindPlace(a) - kindPlace(b) || files.indexOf(a.file) - files.indexOf(b.file),
    );
}

function withoutLeftOut(night: Night, batch: NightBatch): NightBatch {
  return batch.flatMap(([feed, groups]): NightBatch => {
    const isLeftOut = ({key}: Group) => night.leftOut.has(key, feed.kindName);
    groups.filter(isLeftOut).forEach(({key, rows}) => rejectRows(night, feed, rows, key));
    const kept = groups.filter(group => !isLeftOut(group));
    return kept.length > 0 ? [[feed, kept]] : [];
  });
}

function leaveOutFaulty({leftOut}: Night, [feed, groups]: NightBatch[number], {faults}: Findings) {
  const keys = new Map(groups.flatMap(({key, rows}) => rows.map(row => [row.line, key])));
  for (const {line, column, message} of faults) {
    const key = keys.get(line);
    if (key === undefined) {
      throw new Error(
        `A fault names line ${line} of ${feed.file.name}, which is not in its batch.`,
      );
    }
    if (!leftOut.hasBefore(key, feed.kindName)) {
      const theirs = column && (feed.names?.[column] ?? column);
      addFaults(feed.file.report, [{line, column: theirs, message}]);
      leftOut.add(key, feed.kindName);
    }
  }
}

/** The accounts whose money was left out before, and has now come in. */
const mendedIn = (batch: NightBatch) =>
  batch
    .filter(([feed]) => isMoneyKind(feed.kindName) && feed.file.isRetry)
    .flatMap(([, groups]) => groups.map(group => group.key));

/**
 * A batch with faults is tried again without the accounts that have them, or, when writing without
 * `skipFaulty`, ends the pass. Returns how many rows went through.
 */
export async function passOver(
  storage: Storage,
  night: Night,
  stage: 'checking' | 'writing',
  {settings, skipFaulty, dryRun}: ImportOptions & {skipFaulty?: boolean},
) {
  const writeBatch = batchWriter(storage, {
    settings,
    isNightlyLoad: true,
    isDryRun: dryRun,
    hasRowsFor: night.spool.has,
  });
  beginStage(night.progress, stage);
  night.files.forEach(({report}) => Object.assign(report, emptyTally()));
  let rowsPassed = 0;
  await forEachBatch(storage.db, night.spool.batches(), async ([...spooled]) => {
    let batch = inOrder(night, spooled);
    while ((batch = withoutLeftOut(night, batch)).length > 0) {
      const found = await writeBatch(batch, stage);
      if (found.every(({faults}) => faults.length === 0)) {
        batch.forEach(([feed], index) => addToTally(feed.file.report, found[index]!));
        break;
      }
      batch.forEach((each, index) => leaveOutFaulty(night, each, found[index]!));
      if (stage === 'writing' && !skipFaulty) {
        return 'stop';
      }
    }
    const mended = stage === 'checking' ? [] : mendedIn(batch);
    if (mended.length > 0) {
      await storage.db.write(tx => markMoneyMended(tx, mended));
    }
    rowsPassed += rowsIn(batch);
    night.progress.rows += rowsIn(spooled);
  });
  return rowsPassed;
}
