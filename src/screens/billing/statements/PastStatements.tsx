import {formatMoney} from '#common/money';
import {type Statement, statementMonth} from '#common/statements';
import {Badge} from '../../../components/basics/Badge';
import {Heading} from '../../../components/basics/Copy';
import {OptionRow} from '../../../components/cards/OptionRow';
import {useNav} from '../../../navigation/routes';
import {useStatusBadge} from './useStatusBadge';

const monthOf = (statement: Statement) => statementMonth(statement, 'MMMM yyyy');

/** Two invoices can share a month, and then only their numbers tell them apart. */
function detailOf(statement: Statement, all: Statement[]): string {
  const {totalCents, invoiceNumber} = statement;
  const hasTwin = all.some(other => other !== statement && monthOf(other) === monthOf(statement));
  return formatMoney(totalCents) + (hasTwin && invoiceNumber ? `, invoice ${invoiceNumber}` : '');
}

/** Lists all but the first, which Billing shows in full. */
export function PastStatements({all}: {all: Statement[]}) {
  const [current, ...statements] = all;
  const areAllPast = statements[0]?.periodStart !== current?.periodStart;
  const statusBadge = useStatusBadge();
  const navigation = useNav();
  return statements.length > 0 ? (
    <>
      <Heading>{areAllPast ? 'Past statements' : 'Other statements'}</Heading>
      {statements.map(statement => (
        <OptionRow
          key={statement.id}
          label={monthOf(statement)}
          detail={detailOf(statement, all)}
          trailing={<Badge {...statusBadge(statement)} />}
          spokenTrailing={statusBadge(statement).label}
          onPress={() => navigation.navigate('Statement', {statementId: statement.id})}
        />
      ))}
    </>
  ) : null;
}
