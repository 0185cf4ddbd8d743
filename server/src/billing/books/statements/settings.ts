import {readFileSync} from 'node:fs';
import {z} from 'zod';
import type {SettingsOf} from '../../../platform/settings';

const lines = z
  .string()
  .default('')
  .transform(text => text.split(/\n|\|/).flatMap(each => each.trim() || []));

/** How TrueType and OpenType files, and collections of them, begin. */
const FONT_MARKS = ['\0\x01\0\0', 'true', 'OTTO', 'ttcf'];

function isFontFile(file: string): boolean {
  try {
    return FONT_MARKS.includes(readFileSync(file).toString('latin1', 0, 4));
  } catch {
    return false;
  }
}

export const statementSettings = {
  STATEMENT_NOTICES: lines,
  REMIT_ADDRESS: lines.refine(
    address => address.length <= 5 && address.every(each => each.length <= 40),
    'must be at most 5 lines of 40 characters, split by |',
  ),
  PDF_FONT_FILE: z
    .string()
    .refine(isFontFile, 'must be the path of a readable .ttf, .otf or .ttc file')
    .optional(),
};

declare module '../../../platform/settings' {
  interface Settings extends SettingsOf<typeof statementSettings> {}
}
