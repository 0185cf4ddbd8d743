import {STATUS_CODES} from 'node:http';
import type {ErrorRequestHandler} from 'express';
import type {z} from 'zod';
import type {ProblemBody} from '#common/problem';
import {isDatabaseDown} from '../db/dialects';
import type {Log} from '../log';

/** A refusal with a stable code and a message fit to show a subscriber. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    /** Extra members of the reply. `retryAfterSeconds` also sets Retry-After. */
    readonly members: object = {},
  ) {
    super(detail);
  }
}

export const notFound = (what: string) =>
  new Problem(404, 'not_found', `We could not find that ${what}.`);

/** The quick refusal of a queue that is full. */
export const busy = (reason: string) =>
  new Problem(503, 'busy', `${reason} Try again in a moment.`, {retryAfterSeconds: 5});

/** Returns the record, or refuses with a 404. */
export function found<Record>(record: Record | null | undefined, what: string): Record {
  if (record === null || record === undefined) {
    throw notFound(what);
  }
  return record;
}

const MAX_FIELD_ERRORS = 20;

export function invalidFields(
  errors: {field: string; message: string}[],
  code = 'invalid_request',
) {
  const shown = errors.slice(0, MAX_FIELD_ERRORS);
  const detail = shown.map(({field, message}) => `${field}: ${message}`).join(' ');
  return new Problem(400, code, detail, {errors: shown});
}

export const invalidField = (field: string, message: string, code?: string) =>
  invalidFields([{field, message}], code);

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw invalidFields(
      result.error.issues.map(issue => ({
        field: issue.path.join('.') || 'body',
        message: issue.message,
      })),
    );
  }
  return result.data;
}

/** Express and its body parsers mark the faults of a request with a 4xx `status`. */
function fromExpress(error: {status?: number; limit?: number; type?: string}): Problem | null {
  if (error.status === 413) {
    return new Problem(413, 'too_large', `The request is over the limit of ${error.limit} bytes.`);
  }
  if (error.type === 'entity.parse.failed') {
    return new Problem(400, 'invalid_json', 'The request body is not a valid JSON object.');
  }
  return error.status && error.status >= 400 && error.status < 500
    ? new Problem(error.status, 'invalid_request', 'The request could not be read.')
    : null;
}

export function problemHandler(log: Log): ErrorRequestHandler {
  return (error, req, res, _next) => {
    let problem = error instanceof Problem ? error : fromExpress(error);
    if (!problem) {
      log.error({err: error, method: req.method, route: req.route?.path}, 'request failed');
      problem = isDatabaseDown(error)
        ? new Problem(503, 'unavailable', 'We are briefly unavailable. Try again in a moment.', {
            retryAfterSeconds: 5,
          })
        : new Problem(500, 'server_error', 'Something went wrong on our side. Try again.');
    }
    const {status, code, message: detail, members} = problem;
    const title = STATUS_CODES[status] ?? 'Error';
    const body: ProblemBody = {...members, type: 'about:blank', title, status, code, detail};
    // A reply that streams its progress ends with the problem, as its last line.
    if (res.headersSent) {
      res.end(`${JSON.stringify(body)}\n`);
      return;
    }
    const {retryAfterSeconds} = members as {retryAfterSeconds?: number};
    if (retryAfterSeconds !== undefined) {
      res.set('Retry-After', String(retryAfterSeconds));
    }
    if (status === 401) {
      res.set('WWW-Authenticate', 'Bearer');
    }
    res.status(status).type('application/problem+json').json(body);
  };
}
