import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {usePdf} from '../../../api/pdfs';
import {Failure} from '../../../components/cards/Callout';
import {DataScreen} from '../../../components/frame/DataScreen';
import {shareFile} from '../../../device/files';
import {PdfView} from '../../../device/PdfView';
import type {RouteProps} from '../../../navigation/routes';

export function StatementPdfScreen({route: {params}}: RouteProps<'StatementPdf'>) {
  const query = usePdf({
    route: 'GET /v1/statements/:id/pdf' as const,
    params: {id: params.statementId},
    filename: `statement-${params.periodStart}.pdf`,
  });
  const share = useMutation({mutationFn: shareFile});
  const [viewError, setViewError] = useState<unknown>();
  const file = query.data;
  return (
    <DataScreen
      query={query}
      what="the PDF"
      title="Statement PDF"
      fixed
      actions={[
        file && {label: 'Share', icon: 'share-variant', onPress: () => share.mutate(file)},
      ]}>
      {({uri}) => (
        <>
          <Failure error={share.error ?? viewError} />
          <PdfView uri={uri} title="Statement PDF" onError={setViewError} />
        </>
      )}
    </DataScreen>
  );
}
