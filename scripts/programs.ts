import {existsSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {findProgram} from '../testing/findProgram';

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    findProgram('chromium', 'chromium-browser', 'google-chrome') ??
    [chromium.executablePath()].find(existsSync)
  );
}
