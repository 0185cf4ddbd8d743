import type {PdfViewProps} from './PdfView';

const fill = {flex: 1, border: 0};

export function PdfView({uri, title}: PdfViewProps) {
  return <iframe title={title} src={`${uri}#view=FitH&navpanes=0`} style={fill} />;
}
