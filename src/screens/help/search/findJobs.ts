import {type Job, JOBS} from './jobs';
import {toTerms, toWords} from './terms';

const ASKED_AS = JOBS.map(job => ({
  job,
  wordings: [job.title, ...job.wordings.split(',')].map(text => toTerms(toWords(text))),
}));

/** A job fits only a query that asks for it and nothing else: "autopay failed" needs a guide. */
export const findJobs = (terms: string[]): Job[] =>
  ASKED_AS.filter(
    ({wordings}) =>
      wordings.some(wording => wording.every(term => terms.includes(term))) &&
      terms.every(term => wordings.some(wording => wording.includes(term))),
  ).map(({job}) => job);
