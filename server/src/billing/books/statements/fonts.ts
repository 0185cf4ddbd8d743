import {readFileSync} from 'node:fs';
import {create as parseFont, type Font} from 'fontkit';
import {workerData} from 'piscina';
import type {PrinterOptions} from '../../../platform/pdf/printer';

/** Parsed once for the thread: parsing takes longer than laying out a statement. */
function openFont(file: string) {
  const parsed = parseFont(readFileSync(file));
  // pdfkit takes a parsed font, though its types name only paths and bytes.
  return ('fonts' in parsed ? parsed.fonts[0] : parsed) as Font & string;
}

const notoSans = (name: string) =>
  openFont(require.resolve(`@expo-google-fonts/noto-sans/${name}/NotoSans_${name}.ttf`));

const {extraFontFile} = (workerData ?? {}) as PrinterOptions;

// The built-in fonts silently drop letters such as ễ and Ł.
export const FONTS = {
  regular: notoSans('400Regular'),
  bold: notoSans('700Bold'),
  extra: extraFontFile ? openFont(extraFontFile) : undefined,
};

const needsExtra = (letter: string) =>
  !FONTS.regular.hasGlyphForCodePoint(letter.codePointAt(0)!) &&
  FONTS.extra?.hasGlyphForCodePoint(letter.codePointAt(0)!);

/** Cuts text where it passes between Noto Sans and the extra font. Words of the latter stay together. */
export function fontRuns(text: string): {text: string; isExtra: boolean}[] {
  const letters = FONTS.extra ? [...new Set(text)].filter(needsExtra).join('') : '';
  if (!letters) {
    return [{text, isExtra: false}];
  }
  return text
    .split(new RegExp(`([${letters}](?: ?[${letters}])*)`, 'u'))
    .map((run, at) => ({text: run, isExtra: at % 2 === 1}))
    .filter(run => run.text);
}
