import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {statementFileStem} from '#common/statements';
import {usePdf} from '../../../api/pdfs';
import {Failure} from '../../../components/cards/Callout';
import {DataScreen} from '../../../components/frame/DataScreen';
import {shareFile} from '../../../device/files';
import {PdfView} from '../../../device/PdfView';
import type {RouteProps} from '../../../navigation/routes';
import {useStatement} from '../api';

export function StatementPdfScreen({route: {params}}: RouteProps<'StatementPdf'>) {
  const statement = useStatement(params.statementId);
  const shown = statement.data;
  const pdf = usePdf(
    shown && {
      route: 'GET /v1/statements/:id/pdf',
      params: {id: shown.id},
      filename: `statement-${statementFileStem(shown)}.pdf`,
      edition: `${shown.id}-${shown.withdrawn ?? shown.revision}`,
    },
  );
  const query = shown ? pdf : {...statement, data: undefined};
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
