import {formatMoney} from '../../../common/money';
import {type Statement, statementMonth} from '../../../common/statements';
import {Badge} from '../../components/basics/Badge';
import {Heading} from '../../components/basics/Copy';
import {OptionRow} from '../../components/cards/OptionRow';
import {useNav} from '../../navigation/routes';
import {STATUS_BADGES} from './wording';

export function PastStatements({statements}: {statements: Statement[]}) {
  const navigation = useNav();
  return statements.length > 0 ? (
    <>
      <Heading>Past statements</Heading>
      {statements.map(statement => (
        <OptionRow
          key={statement.id}
          label={statementMonth(statement, 'MMMM yyyy')}
          detail={formatMoney(statement.totalCents)}
          trailing={<Badge {...STATUS_BADGES[statement.status]} />}
          spokenTrailing={STATUS_BADGES[statement.status].label}
          onPress={() => navigation.navigate('Statement', {statementId: statement.id})}
        />
      ))}
    </>
  ) : null;
}
