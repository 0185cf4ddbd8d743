// Attaches the folder's ACCOUNT_INVOICE.pdf files, once the night's statements are in.
import {readFile} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {lockAccounts} from '../../../account/records/lock';
import {attachPdf, faultInPdf, MAX_PDF_BYTES} from '../../../billing/books/statements/providerPdfs';
import {Problem} from '../../../platform/http/problem';
import type {Storage} from '../../../platform/services';
import {type FoundPdf, hasChanged} from './folder';
import {notYetAttached, rememberAttached} from './loadedFiles';
import {matchPdfs, type PdfOutcome, type ReadPdf} from './matchPdfs';
import type {Night} from './night';
import {addPdfFault, emptyPdfReport, filesThatAre, type PdfReport} from './report';

const LOOKED_UP_AT_ONCE = 200;
/** Bounds the memory held, and how long a payment may wait for the transaction. */
const BYTES_AT_ONCE = 2 * 1024 * 1024;
/** SQLite has one writer, and those who wait for it look again within this long. */
const PAUSE_MS = 4;

async function readPdf(file: FoundPdf): Promise<Buffer | PdfOutcome> {
  if (file.stats.size > MAX_PDF_BYTES) {
    return new Problem(413, 'too_large', `This is over the limit of ${MAX_PDF_BYTES} bytes.`);
  }
  const bytes = await readFile(file.path).catch(
    error => new Problem(400, 'unreadable', `This cannot be read (${error.code}).`),
  );
  if (file.isUnfinished || (await hasChanged(file))) {
    return 'waiting';
  }
  return bytes instanceof Problem ? bytes : (faultInPdf(bytes) ?? bytes);
}

const attachSome = ({db, clock, features}: Storage, files: ReadPdf[], night: Night) =>
  db.write(async tx => {
    const work = {tx, now: clock(), features};
    await lockAccounts(
      work,
      files.map(file => file.accountNumber),
    );
    const judged = await matchPdfs(tx, files, night, work.now);
    for (const {file, invoice} of judged.filter(each => each.outcome === 'attached')) {
      await attachPdf(tx, invoice!, file.bytes);
    }
    const settled = judged.filter(
      ({outcome}) => outcome !== 'waiting' && !(outcome instanceof Problem),
    );
    await rememberAttached(
      tx,
      settled.map(each => each.file),
    );
    return judged;
  });

/** A faulty PDF keeps out nothing else, since ours is served in its place. */
export async function loadPdfs(storage: Storage, night: Night, found: FoundPdf[]) {
  const report: PdfReport = emptyPdfReport();
  const count = ({name}: FoundPdf, outcome: PdfOutcome) =>
    outcome instanceof Problem
      ? addPdfFault(report, name, outcome.message)
      : (report[outcome] += 1);
  const lacksStatements = filesThatAre(night.files, 'faulty', 'unfinished', 'waiting').some(file =>
    file.rule.parts.some(part => part.kindName === 'statements'),
  );
  let batch: ReadPdf[] = [];
  async function finishBatch() {
    if (batch.length > 0) {
      const judged = night.dryRun
        ? await matchPdfs(storage.db.read, batch, night, storage.clock())
        : await attachSome(storage, batch, night);
      judged.forEach(({file, outcome}) => count(file, outcome));
      batch = [];
      await sleep(PAUSE_MS);
    }
  }

  for (let at = 0; at < found.length; at += LOOKED_UP_AT_ONCE) {
    const some = found.slice(at, at + LOOKED_UP_AT_ONCE);
    const fresh = await notYetAttached(storage.db.read, some);
    report.unchanged += some.length - fresh.length;
    for (const file of fresh) {
      const bytes = lacksStatements ? 'waiting' : await readPdf(file);
      if (Buffer.isBuffer(bytes)) {
        batch.push({...file, bytes});
      } else {
        count(file, bytes);
      }
      if (batch.reduce((sum, each) => sum + each.bytes.length, 0) >= BYTES_AT_ONCE) {
        await finishBatch();
      }
    }
    await finishBatch();
  }
  return report;
}
