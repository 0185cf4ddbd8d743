import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {ApiError} from './errors';
import type {LocalFile} from './localFile';
import {serverUrl} from './serverUrl';

const TIMEOUT_MS = 30_000;

const folder = () => `${BlobUtil.fs.dirs.CacheDir}/documents`;

let wipes = 0;

type Download = Omit<LocalFile, 'uri'> & {edition: string};

const placeOf = ({edition, filename}: Download) => `${folder()}/${edition}/${filename}`;

const asLocal = (download: Download): LocalFile => ({
  uri: `file://${placeOf(download)}`,
  filename: download.filename,
  mediaType: download.mediaType,
});

/** The system may have cleared it to make room. */
export const findDownload = async (download: Download) =>
  (await BlobUtil.fs.exists(placeOf(download))) ? asLocal(download) : undefined;

/** What a failed download leaves must not later be taken for the document. */
async function discard(file: string, error: ApiError): Promise<never> {
  if (await BlobUtil.fs.exists(file)) {
    await BlobUtil.fs.unlink(file);
  }
  throw error;
}

export async function downloadFile(
  path: string,
  download: Download,
  accessToken: string,
): Promise<LocalFile> {
  const file = placeOf(download);
  const wipesAtStart = wipes;
  const response = await BlobUtil.config({path: file, overwrite: true, timeout: TIMEOUT_MS})
    .fetch('GET', serverUrl() + path, {Authorization: `Bearer ${accessToken}`})
    .catch(() => discard(file, new ApiError(0)));
  if (wipes !== wipesAtStart) {
    // Its owner signed out while it was on its way.
    return discard(file, new ApiError(0));
  }
  const {status} = response.info();
  if (status !== 200) {
    // The library saves a refusal's body to the file too.
    const body = await BlobUtil.fs
      .readFile(file, 'utf8')
      .then(JSON.parse)
      .catch(() => undefined);
    return discard(file, new ApiError(status, body));
  }
  return asLocal(download);
}

export async function saveText(
  filename: string,
  mediaType: string,
  text: string,
): Promise<LocalFile> {
  const file = `${folder()}/${filename}`;
  await BlobUtil.fs.writeFile(file, text, 'utf8');
  return {uri: `file://${file}`, filename, mediaType};
}

export async function shareFile({uri, filename, mediaType}: LocalFile): Promise<void> {
  await Share.open({url: uri, type: mediaType, filename, failOnCancel: false});
}

export async function clearFiles(): Promise<void> {
  wipes += 1;
  if (await BlobUtil.fs.exists(folder())) {
    await BlobUtil.fs.unlink(folder());
  }
}
