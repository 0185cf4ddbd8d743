import {useMutation, useQuery} from '@tanstack/react-query';
import type {RouteReplying} from '#common/appRoutes';
import {downloadPdf, shareFile} from '../device/files';
import {UNSAVED} from './queryCache';
import {authorized} from './session';
import {urlOf} from './transport';

export interface PdfSource {
  route: RouteReplying<'application/pdf'>;
  params: Record<string, string>;
  filename: string;
}

const fetchPdf = ({route, params, filename}: PdfSource) =>
  authorized(token => downloadPdf(urlOf(route, params), filename, token));

/** Downloads again on each visit, since a statement can be corrected. */
export const usePdf = (source: PdfSource) =>
  useQuery({
    queryKey: ['pdf', source.route, source.params],
    queryFn: () => fetchPdf(source),
    meta: UNSAVED,
    staleTime: Infinity,
    gcTime: 0,
  });

export const useSharePdf = () =>
  useMutation({mutationFn: async (source: PdfSource) => shareFile(await fetchPdf(source))});
