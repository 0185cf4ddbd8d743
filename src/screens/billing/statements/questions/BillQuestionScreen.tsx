import {type NavigationAction, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import {findBillRow} from '#common/billLayout';
import {MAX_QUESTION, questionRequestSchema} from '#common/billQuestions';
import {formatMoney} from '#common/money';
import {type Statement, statementMonth} from '#common/statements';
import {characterCount} from '#common/words';
import {Button} from '../../../../components/basics/Button';
import {Copy} from '../../../../components/basics/Copy';
import {Callout} from '../../../../components/cards/Callout';
import {FormCard} from '../../../../components/cards/Card';
import {Row} from '../../../../components/cards/Rows';
import {Field} from '../../../../components/forms/Field';
import {Submit} from '../../../../components/forms/Submit';
import {useServerForm} from '../../../../components/forms/useServerForm';
import {ConfirmSheet} from '../../../../components/frame/ConfirmSheet';
import {DataScreen} from '../../../../components/frame/DataScreen';
import type {RouteProps} from '../../../../navigation/routes';
import {useStatement} from '../../api';
import {useAskQuestion, useQuestions} from './api';
import {STILL_DUE} from './QuestionNote';

const formSchema = questionRequestSchema.pick({text: true});

function QuestionForm({
  statement,
  route: {params},
  navigation,
}: RouteProps<'BillQuestion'> & {statement: Statement}) {
  const ask = useAskQuestion();
  const [idempotencyKey] = useState(() => uuid());
  const isSent = useQuestions(statement.id).some(each => each.idempotencyKey === idempotencyKey);
  // A correction may have changed the line's amount, or taken it off, since it was tapped.
  const line = params.label
    ? (findBillRow(statement, params.label, Number(params.cents)) ??
      findBillRow(statement, params.label))
    : undefined;
  const form = useServerForm(formSchema, {text: ''}, ({text}) =>
    ask({
      statementId: statement.id,
      label: line?.label,
      amountCents: line?.amountCents,
      text,
      idempotencyKey,
    }),
  );
  const count = characterCount(useWatch({control: form.control, name: 'text'}).trim());
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(count > 0 && !isSent, ({data}) => setLeaving(data.action));

  if (isSent) {
    return (
      <>
        <Callout
          tone="good"
          title="Your question was sent"
          message={`Our answer will come to Notifications, and show on this bill. ${STILL_DUE}`}
          announce
        />
        <Button label="Done" onPress={navigation.goBack} />
      </>
    );
  }
  const wholeBillNote = params.label
    ? 'The line that you chose is no longer on this bill.'
    : 'To ask about one line, go back and tap it.';
  return (
    <FormCard>
      <Row
        ink="heading"
        label={line?.label ?? 'The whole bill'}
        value={formatMoney(line?.amountCents ?? statement.totalCents)}
        note={line ? line.note : wholeBillNote}
      />
      <Field
        control={form.control}
        name="text"
        label="Your question"
        hint={`${count} of ${MAX_QUESTION} characters`}
        multiline
        autoCorrect
        autoCapitalize="sentences"
      />
      <Callout
        tone="info"
        title={
          statement.remainingCents > 0
            ? `${formatMoney(statement.remainingCents)} is still due on this bill`
            : 'Nothing is left to pay on this bill'
        }
        message={STILL_DUE}
      />
      <Submit form={form} label="Send question" />
      {leaving && (
        <ConfirmSheet
          title="Discard your question?"
          confirm={{label: 'Discard', look: 'destroy', onPress: () => navigation.dispatch(leaving)}}
          onCancel={() => setLeaving(undefined)}>
          <Copy>What you have typed will be lost.</Copy>
        </ConfirmSheet>
      )}
    </FormCard>
  );
}

export function BillQuestionScreen(props: RouteProps<'BillQuestion'>) {
  const query = useStatement(props.route.params.statementId);
  return (
    <DataScreen
      query={query}
      what="this statement"
      title="Question a charge"
      subtitle={query.data && `${statementMonth(query.data, 'MMMM yyyy')} statement`}>
      {statement => <QuestionForm statement={statement} {...props} />}
    </DataScreen>
  );
}
