import {onlineManager, skipToken, useMutation, useQuery} from '@tanstack/react-query';
import type {RouteReplying} from '#common/appRoutes';
import {ApiError} from '../device/errors';
import {downloadFile, findDownload, shareFile} from '../device/files';
import {UNSAVED} from './queryCache';
import {authorized} from './session';
import {urlOf} from './transport';

interface DocumentSource<MediaType> {
  route: RouteReplying<MediaType>;
  params: Record<string, string>;
  filename: string;
  /** Changes with its figures, so that a kept copy never shows beside newer ones. */
  edition?: string;
}
type PdfSource = DocumentSource<'application/pdf'>;

/** Downloads again each time, since a bill can be corrected. Offline, it gives the last download. */
export async function fetchDocument<MediaType extends string>(
  mediaType: MediaType,
  {route, params, filename, edition = 'only'}: DocumentSource<MediaType>,
) {
  const download = {filename, mediaType, edition};
  const file = onlineManager.isOnline()
    ? await authorized(token => downloadFile(urlOf(route, params), download, token))
    : await findDownload(download);
  if (!file) {
    throw new ApiError(0);
  }
  return file;
}

const fetchPdf = (source: PdfSource) => fetchDocument('application/pdf', source);

export const usePdf = (source?: PdfSource) =>
  useQuery({
    queryKey: ['pdf', source],
    queryFn: source ? () => fetchPdf(source) : skipToken,
    meta: UNSAVED,
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    gcTime: 0,
  });

export const useSharePdf = () =>
  useMutation({mutationFn: async (source: PdfSource) => shareFile(await fetchPdf(source))});
