import {open} from 'node:fs/promises';

/** A file, or standard input for `-`. */
export const openInput = async (file: string): Promise<AsyncIterable<Buffer>> =>
  file === '-' ? process.stdin : (await open(file)).createReadStream();
