import {execFileSync} from 'node:child_process';

// pdf.js needs real ES modules, which Jest does not give it, so it runs in a child process.
const READER = `
  import {extractText} from 'unpdf';
  import {buffer} from 'node:stream/consumers';
  const {text} = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify(text));`;

/** The text of each page. */
export function pdfPages(pdf: Buffer): string[] {
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', READER], {
    input: pdf,
  });
  return JSON.parse(String(output).trim().split('\n').at(-1));
}
