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

type Download = Omit<LocalFile, 'uri'> & {edition: string};

const DOWNLOADS = 'documents';
/** A page that is served without TLS has none. */
const store = globalThis.caches as CacheStorage | undefined;
const placeOf = ({edition, filename}: Download) => `/${DOWNLOADS}/${edition}/${filename}`;

export async function findDownload(download: Download) {
  const response = await store?.match(placeOf(download), {cacheName: DOWNLOADS});
  return response && keep(download.filename, await response.blob());
}

export async function downloadFile(
  path: string,
  download: Download,
  accessToken: string,
): Promise<LocalFile> {
  // Opened first, so that a reply which comes after signing out goes into the deleted cache.
  const downloads = await store?.open(DOWNLOADS).catch(() => undefined);
  const headers = {Authorization: `Bearer ${accessToken}`};
  const response = await fetch(path, {headers, signal: AbortSignal.timeout(TIMEOUT_MS)}).catch(
    () => {
      throw new ApiError(0);
    },
  );
  if (!response.ok) {
    throw new ApiError(response.status, await response.json().catch(() => undefined));
  }
  const blob = await response.blob();
  // With storage full it still opens, though only while online.
  await downloads?.put(placeOf(download), new Response(blob)).catch(() => undefined);
  return keep(download.filename, blob);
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
  await store?.delete(DOWNLOADS);
}
