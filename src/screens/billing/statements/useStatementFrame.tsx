import {formatPeriod} from '#common/dates';
import type {Statement} from '#common/statements';
import {Badge} from '../../../components/basics/Badge';
import type {Action} from '../../../components/basics/Button';
import {useNav} from '../../../navigation/routes';
import {useStatusBadge} from './useStatusBadge';

/** The period, status badge and PDF link that frame a statement, once it has loaded. */
export function useStatementFrame(statement: Statement | undefined) {
  const navigation = useNav();
  const statusBadge = useStatusBadge();
  if (!statement) {
    return {};
  }
  const {id: statementId, periodStart, periodEnd} = statement;
  const pdfAction: Action = {
    label: 'PDF',
    icon: 'file-pdf-box',
    onPress: () => navigation.navigate('StatementPdf', {statementId}),
  };
  const header = {
    subtitle: formatPeriod(periodStart, periodEnd),
    accessory: <Badge {...statusBadge(statement)} />,
  };
  return {header, pdfAction};
}
