import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {ApiError} from './errors';
import type {LocalFile} from './localFile';
import {serverUrl} from './serverUrl';

const TIMEOUT_MS = 30_000;

const folder = () => `${BlobUtil.fs.dirs.CacheDir}/documents`;

let wipes = 0;

export async function downloadPdf(
  path: string,
  filename: string,
  accessToken: string,
): Promise<LocalFile> {
  const file = `${folder()}/${filename}`;
  const wipesAtStart = wipes;
  const response = await BlobUtil.config({path: file, overwrite: true, timeout: TIMEOUT_MS})
    .fetch('GET', serverUrl() + path, {Authorization: `Bearer ${accessToken}`})
    .catch(() => {
      throw new ApiError(0);
    });
  if (wipes !== wipesAtStart) {
    // Its owner signed out while it was on its way.
    await BlobUtil.fs.unlink(file);
    throw new ApiError(0);
  }
  const {status} = response.info();
  if (status !== 200) {
    // The library saves a refusal's body to the file too.
    const body = await BlobUtil.fs
      .readFile(file, 'utf8')
      .then(JSON.parse)
      .catch(() => undefined);
    throw new ApiError(status, body);
  }
  return {uri: `file://${file}`, filename, mediaType: 'application/pdf'};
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
