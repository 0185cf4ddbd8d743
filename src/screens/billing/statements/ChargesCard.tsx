import {formatDate, formatPeriod} from '#common/dates';
import {formatMoney} from '#common/money';
import {groupLineItems, type Statement} from '#common/statements';
import {Copy} from '../../../components/basics/Copy';
import {Column} from '../../../components/basics/Layout';
import {Card} from '../../../components/cards/Card';
import {Row, Rows, TotalRow} from '../../../components/cards/Rows';
import {styles} from '../styles';
import {useStatusBadge} from './useStatusBadge';

export function ChargesCard({statement}: {statement: Statement}) {
  const statusBadge = useStatusBadge();
  const {totalCents, remainingCents, remainingDueDate, earlierUnpaidCents, dueDate} = statement;
  const movedDueDate =
    remainingDueDate && remainingDueDate !== dueDate ? remainingDueDate : undefined;
  return (
    <Card title="This statement">
      <Copy kind="small">{formatPeriod(statement.periodStart, statement.periodEnd)}</Copy>
      <Rows>
        {groupLineItems(statement.lineItems).map(({name, items}) => (
          <Column key={name ?? ''} gap="none">
            {name ? (
              <Copy kind="label" style={styles.group}>
                {name}
              </Copy>
            ) : null}
            {items.map(({label, amountCents, explanation}, index) => (
              <Row
                key={index}
                ink="body"
                label={label}
                value={formatMoney(amountCents)}
                note={explanation}
              />
            ))}
          </Column>
        ))}
        <Row ink="body" label="Taxes" value={formatMoney(statement.taxCents)} />
      </Rows>
      <TotalRow label="Total" value={formatMoney(totalCents)} />
      <Rows>
        {statement.invoiceNumber ? (
          <Row label="Invoice number" value={statement.invoiceNumber} />
        ) : null}
        {statement.issuedOn ? <Row label="Issued" value={formatDate(statement.issuedOn)} /> : null}
        {!statement.withdrawn && <Row label="Due date" value={formatDate(dueDate)} />}
        <Row label="Status" value={statusBadge(statement).label} />
        {remainingCents > 0 && (remainingCents !== totalCents || movedDueDate) && (
          <Row
            label="Left to pay"
            value={formatMoney(remainingCents)}
            note={movedDueDate && `Due ${formatDate(movedDueDate)}, after a correction.`}
          />
        )}
        {earlierUnpaidCents > 0 && (
          <Row
            label="Earlier unpaid"
            value={formatMoney(earlierUnpaidCents)}
            note="From earlier statements; not in this total."
          />
        )}
      </Rows>
    </Card>
  );
}
