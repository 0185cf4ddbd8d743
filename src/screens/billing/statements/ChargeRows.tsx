import type {BillRow, BillSection} from '#common/billLayout';
import type {BillQuestion} from '#common/billQuestions';
import {formatMoney} from '#common/money';
import {Copy} from '../../../components/basics/Copy';
import {Column} from '../../../components/basics/Layout';
import {Tappable} from '../../../components/basics/Tappable';
import {Row} from '../../../components/cards/Rows';
import {styles} from '../styles';
import {QuestionNote} from './questions/QuestionNote';
import {useBillStyles} from './styles';

interface Questioning {
  questionsAbout(row: BillRow): BillQuestion[];
  onQuestion(row: BillRow): void;
}

function ChargeRow({row, isPart, ...questioning}: Questioning & {row: BillRow; isPart?: boolean}) {
  const billStyles = useBillStyles();
  const {label, note, parts} = row;
  const value = formatMoney(row.amountCents);
  return (
    <>
      <Tappable
        label={[isPart ? `Includes ${label}` : label, value, note].filter(Boolean).join('. ')}
        accessibilityHint="Question this charge"
        onPress={() => questioning.onQuestion(row)}>
        {isPart ? (
          <Row label={`${label}: ${value}`} value="" note={note} />
        ) : (
          <Row ink="body" label={label} value={value} note={note} />
        )}
      </Tappable>
      {questioning.questionsAbout(row).map(question => (
        <QuestionNote key={question.id} question={question} />
      ))}
      {parts && (
        <Column gap="none" style={billStyles.parts}>
          {parts.map((part, index) => (
            <ChargeRow key={index} row={part} isPart {...questioning} />
          ))}
        </Column>
      )}
    </>
  );
}

/** A group of a bill's lines. Each opens a question about it, and has its questions beneath it. */
export function ChargeRows({section, ...questioning}: Questioning & {section: BillSection}) {
  return (
    <Column gap="none">
      {section.name ? (
        <Copy kind="label" style={styles.group}>
          {section.name}
        </Copy>
      ) : null}
      {section.rows.map((row, index) => (
        <ChargeRow key={index} row={row} {...questioning} />
      ))}
    </Column>
  );
}
