import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import {type Feedback, feedbackSchema, MAX_COMMENT} from '#common/contact';
import {characterCount} from '#common/words';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Callout} from '../../components/cards/Callout';
import {FormCard} from '../../components/cards/Card';
import {Field} from '../../components/forms/Field';
import {FieldError} from '../../components/forms/FieldError';
import {Pills} from '../../components/forms/Pills';
import {Submit} from '../../components/forms/Submit';
import {useServerForm} from '../../components/forms/useServerForm';
import {Screen} from '../../components/frame/Screen';
import type {RouteProps} from '../../navigation/routes';
import {sendFeedback} from './api';

const RATINGS = [1, 2, 3, 4, 5].map((rating): [number, string] => [rating, String(rating)]);
const CATEGORIES: [Feedback['category'], string][] = [
  ['app', 'App'],
  ['billing', 'Billing'],
  ['service', 'Service'],
  ['technician', 'Technician'],
  ['other', 'Other'],
];

export function FeedbackScreen({navigation}: RouteProps<'Feedback'>) {
  const [sent, setSent] = useState(false);
  const [idempotencyKey] = useState(() => uuid());
  const form = useServerForm(feedbackSchema, {rating: 0, category: 'app', comment: ''}, feedback =>
    sendFeedback(feedback, idempotencyKey).then(() => setSent(true)),
  );
  const {control} = form;
  const rating = useController({control, name: 'rating'});
  const category = useController({control, name: 'category'}).field;
  const count = characterCount(useWatch({control, name: 'comment'}).trim());
  return (
    <Screen title="Feedback" subtitle="Tell us how we are doing">
      {sent ? (
        <>
          <Callout tone="good" title="Thank you. Your feedback was sent." announce />
          <Button label="Done" onPress={navigation.goBack} />
        </>
      ) : (
        <FormCard>
          <Copy kind="label">Rating, from 1 (poor) to 5 (great)</Copy>
          <Pills
            label="Rating"
            options={RATINGS}
            value={rating.field.value}
            onChange={rating.field.onChange}
          />
          <FieldError message={rating.fieldState.error?.message} />
          <Copy kind="label">About</Copy>
          <Pills
            label="Category"
            options={CATEGORIES}
            value={category.value}
            onChange={category.onChange}
          />
          <Field
            control={control}
            name="comment"
            label="Comment"
            hint={`${count} of ${MAX_COMMENT} characters`}
            multiline
            autoCorrect
            autoCapitalize="sentences"
          />
          <Submit form={form} label="Send feedback" />
        </FormCard>
      )}
    </Screen>
  );
}
