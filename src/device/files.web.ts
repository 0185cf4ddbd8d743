import {ApiError} from './errors';
import type {LocalFile} from './localFile';

const TIMEOUT_MS = 30_000;

const uris = new Map<string, string>();

function keep(filename: string, blob: Blob): LocalFile {
  URL.revokeObjectURL(uris.get(filename) ?? '');
  const uri = URL.createObjectURL(blob);
  uris.set(filename, uri);
  return {uri, filename, mediaType: blob.type};
}

export async function downloadPdf(
  path: string,
  filename: string,
  accessToken: string,
): Promise<LocalFile> {
  const headers = {Authorization: `Bearer ${accessToken}`};
  const response = await fetch(path, {headers, signal: AbortSignal.timeout(TIMEOUT_MS)}).catch(
    () => {
      throw new ApiError(0);
    },
  );
  if (!response.ok) {
    throw new ApiError(response.status, await response.json().catch(() => undefined));
  }
  return keep(filename, await response.blob());
}

export const saveText = async (filename: string, mediaType: string, text: string) =>
  keep(filename, new Blob([text], {type: mediaType}));

/** Desktop browsers have no share sheet, so sharing saves the file. */
export async function shareFile({uri, filename}: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), {href: uri, download: filename}).click();
}

export async function clearFiles(): Promise<void> {
  uris.forEach(uri => URL.revokeObjectURL(uri));
  uris.clear();
}
