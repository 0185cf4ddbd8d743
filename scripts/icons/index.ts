// Redraws the icons and launch screens, after a change to the mark or to the provider's colours.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {chromium, type Page} from '@playwright/test';
import {findChromium} from '../programs';
import {androidFiles} from './android';
import {iosFiles} from './ios';
import {type IconFiles, markSvg} from './mark';

const FOLDERS: Record<string, IconFiles> = {
  'android/app/src/main/res': androidFiles,
  'ios/CableAccount/Images.xcassets': iosFiles,
  'web/public': {
    'favicon.svg': markSvg(0.84, 'rounded'),
    'apple-touch-icon.png': {svg: markSvg(0.72, 'square'), pixels: 180},
  },
};

async function toPng(page: Page, svg: string, pixels: number): Promise<Buffer> {
  await page.setViewportSize({width: pixels, height: pixels});
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  return page.screenshot({omitBackground: true});
}

async function main(): Promise<void> {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    for (const [folder, files] of Object.entries(FOLDERS)) {
      for (const [name, source] of Object.entries(files)) {
        const file = path.join(folder, name);
        mkdirSync(path.dirname(file), {recursive: true});
        writeFileSync(
          file,
          typeof source === 'string' ? source : await toPng(page, source.svg, source.pixels),
        );
      }
      console.log(`${folder}: ${Object.keys(files).length} files`);
    }
  } finally {
    await browser.close();
  }
}

main();
