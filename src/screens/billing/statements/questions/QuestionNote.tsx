import type {BillQuestion} from '#common/billQuestions';
import {formatDate} from '#common/dates';
import {Badge} from '../../../../components/basics/Badge';
import {Copy} from '../../../../components/basics/Copy';
import {Column, Line} from '../../../../components/basics/Layout';
import {useBillStyles} from '../styles';

export const STILL_DUE =
  'A question does not change what you owe or when. Anything unpaid is still due, and automatic payments go ahead.';

/** With `about`, it names its subject, for when it is not beneath that line. */
export function QuestionNote({question, about}: {question: BillQuestion; about?: boolean}) {
  const {label, text, createdAt, answer, answeredAt} = question;
  const subject = about ? ` about ${label ?? 'this bill'}` : '';
  return (
    <Column accessible gap="xs" style={useBillStyles().question}>
      <Line>
        {answeredAt ? (
          <Badge label="Answered" tone="good" />
        ) : (
          <Badge label="In review" tone="warning" />
        )}
      </Line>
      <Copy kind="small">{`You asked${subject} on ${formatDate(createdAt)}`}</Copy>
      <Copy>{text}</Copy>
      <Copy kind="small">{answeredAt ? `Our answer, ${formatDate(answeredAt)}` : STILL_DUE}</Copy>
      {answer ? <Copy ink="heading">{answer}</Copy> : null}
    </Column>
  );
}
