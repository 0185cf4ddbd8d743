import {readFileSync} from 'node:fs';
import {importKinds} from '../server/src/features';
import {SECRETS} from './secrets';

export const sample = (kind: string) => readFileSync(`samples/${kind}.csv`, 'utf8');

export function importer(stack: {url: string}) {
  async function upload(kind: string, body: string | Buffer, query = '') {
    const response = await fetch(`${stack.url}/admin/v1/imports/${kind}${query}`, {
      method: 'POST',
      headers: {authorization: `Bearer ${SECRETS.ADMIN_TOKEN}`, 'content-type': 'text/csv'},
      body,
    });
    // With progress, the result is the last line.
    return JSON.parse((await response.text()).trim().split('\n').at(-1)!);
  }

  async function load(kind: string, body: string | Buffer) {
    const report = await upload(kind, body);
    if (report.code) {
      throw new Error(report.detail);
    }
    return report;
  }

  async function loadSamples() {
    for (const kind of Object.keys(importKinds)) {
      await load(kind, sample(kind));
    }
  }

  return {upload, load, loadSamples};
}
