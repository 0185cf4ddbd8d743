import type {ProblemBody} from '#common/problem';

const NO_REPLY = 'We could not reach the server. Check your connection and try again.';
const SERVER_FAULT = 'Something went wrong on our side. Try again.';

/** A request that failed. Its message is fit to show. `status` is 0 when no reply came. */
export class ApiError extends Error {
  readonly problem?: ProblemBody;

  constructor(
    readonly status: number,
    body?: unknown,
  ) {
    const problem =
      typeof (body as ProblemBody)?.detail === 'string' ? (body as ProblemBody) : undefined;
    super(problem?.detail ?? (status === 0 ? NO_REPLY : SERVER_FAULT));
    this.name = 'ApiError';
    this.problem = problem;
  }

  /** Our server read the request and refused it, so sending it again would not help. */
  get isRefusal(): boolean {
    return this.problem !== undefined && this.status < 500;
  }
}

export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.isRefusal;

export const problemOf = (error: unknown) =>
  error instanceof ApiError ? error.problem : undefined;

export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
