import {useMutation, useQuery} from '@tanstack/react-query';
import {downloadPdf, shareFile} from '../device/files';
import {UNSAVED} from './queryCache';
import {authorized} from './session';

export interface PdfSource {
  path: string;
  filename: string;
}

const fetchPdf = ({path, filename}: PdfSource) =>
  authorized(token => downloadPdf(path, filename, token));

/** Downloads again on each visit, since a statement can be corrected. */
export const usePdf = (source: PdfSource) =>
  useQuery({
    queryKey: ['pdf', source.path],
    queryFn: () => fetchPdf(source),
    meta: UNSAVED,
    staleTime: Infinity,
    gcTime: 0,
  });

export const useSharePdf = () =>
  useMutation({mutationFn: async (source: PdfSource) => shareFile(await fetchPdf(source))});
