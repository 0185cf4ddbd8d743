import {isDuplicateKey} from './dialects';

/** For a write that looks, then inserts: the loser of a race looks again and finds the row. */
export function retryOnDuplicate<Result>(write: () => Promise<Result>): Promise<Result> {
  return write().catch(error => {
    if (!isDuplicateKey(error)) {
      throw error;
    }
    return write();
  });
}
