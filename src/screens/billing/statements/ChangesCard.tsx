import {formatSignedMoney} from '#common/money';
import {compareTotals, type Statement} from '#common/statements';
import {Card} from '../../../components/cards/Card';
import {Row, Rows} from '../../../components/cards/Rows';

const PREFIXES = {new: 'New: ', ended: 'Ended: ', changed: ''};

export function ChangesCard({statement}: {statement: Statement}) {
  const {previous, changes} = statement;
  return previous && changes.length > 0 ? (
    <Card gradient="billing" title={compareTotals(statement, previous)}>
      <Rows>
        {changes.map(({kind, label, deltaCents, explanation}, index) => (
          <Row
            key={index}
            ink="heading"
            label={PREFIXES[kind] + label}
            value={formatSignedMoney(deltaCents)}
            note={explanation}
          />
        ))}
      </Rows>
    </Card>
  ) : null;
}
