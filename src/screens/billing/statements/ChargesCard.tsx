import {useState} from 'react';
import {type BillRow, chargeSections, TAXES_AND_FEES, taxSection} from '#common/billLayout';
import {formatDate, formatPeriod} from '#common/dates';
import {formatMoney} from '#common/money';
import type {Statement} from '#common/statements';
import {Button} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Tappable} from '../../../components/basics/Tappable';
import {Card} from '../../../components/cards/Card';
import {Row, Rows, TotalRow} from '../../../components/cards/Rows';
import {useNav} from '../../../navigation/routes';
import {ChargeRows} from './ChargeRows';
import {useQuestions} from './questions/api';
import {placeQuestions} from './questions/placeQuestions';
import {QuestionNote} from './questions/QuestionNote';
import {useStatusBadge} from './useStatusBadge';

/** A brief card folds more taxes than this into one line, until that is tapped. */
const TAXES_IN_BRIEF = 3;

export function ChargesCard({statement, brief}: {statement: Statement; brief?: boolean}) {
  const navigation = useNav();
  const [isUnfolded, setUnfolded] = useState(!brief);
  const [charges, taxes] = [chargeSections(statement), taxSection(statement)];
  const sections = [...charges, taxes];
  const questionsAbout = placeQuestions(useQuestions(statement.id), sections);
  const isFolded =
    !isUnfolded &&
    taxes.rows.length > TAXES_IN_BRIEF &&
    taxes.rows.flatMap(questionsAbout).length === 0;
  const question = (row?: BillRow) =>
    navigation.navigate('BillQuestion', {
      statementId: statement.id,
      ...(row && {label: row.label, cents: String(row.amountCents)}),
    });
  const statusBadge = useStatusBadge();
  const {totalCents, remainingCents, remainingDueDate, earlierUnpaidCents, dueDate} = statement;
  const movedDueDate =
    remainingDueDate && remainingDueDate !== dueDate ? remainingDueDate : undefined;
  return (
    <Card title="This statement">
      <Copy kind="small">{formatPeriod(statement.periodStart, statement.periodEnd)}</Copy>
      <Rows>
        {(isFolded ? charges : sections).map((section, index) => (
          <ChargeRows
            key={index}
            section={section}
            questionsAbout={questionsAbout}
            onQuestion={question}
          />
        ))}
        {isFolded && (
          <Tappable
            label={`${TAXES_AND_FEES}. ${formatMoney(statement.taxCents)}. Show all ${taxes.rows.length}`}
            onPress={() => setUnfolded(true)}>
            <Row
              ink="link"
              label={TAXES_AND_FEES}
              value={formatMoney(statement.taxCents)}
              note={`Show all ${taxes.rows.length}`}
            />
          </Tappable>
        )}
      </Rows>
      <TotalRow label="Total" value={formatMoney(totalCents)} />
      <Rows>
        {statement.invoiceNumber ? (
          <Row label="Invoice number" value={statement.invoiceNumber} />
        ) : null}
        {statement.issuedOn ? <Row label="Issued" value={formatDate(statement.issuedOn)} /> : null}
        {!statement.withdrawn && <Row label="Due date" value={formatDate(dueDate)} />}
        {statement.contractEnds ? (
          <Row label="Contract ends" value={formatDate(statement.contractEnds)} />
        ) : null}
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
      {questionsAbout().map(asked => (
        <QuestionNote key={asked.id} question={asked} about />
      ))}
      <Button
        look="link"
        icon="comment-question-outline"
        label="Question a charge"
        onPress={question}
      />
    </Card>
  );
}
