import {useMutation} from '@tanstack/react-query';
import {useController} from 'react-hook-form';
import {TEXT_CONSENT, textEnrollmentSchema} from '#common/contact';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {announce} from '../../components/basics/screenReader';
import {Callout, Failure} from '../../components/cards/Callout';
import {FormCard} from '../../components/cards/Card';
import {Field} from '../../components/forms/Field';
import {FieldError} from '../../components/forms/FieldError';
import {Submit} from '../../components/forms/Submit';
import {Toggle} from '../../components/forms/Toggle';
import {useServerForm} from '../../components/forms/useServerForm';
import {DataScreen} from '../../components/frame/DataScreen';
import {useSetTexts, useTextStatus} from './api';

function Enrol() {
  const form = useServerForm(textEnrollmentSchema, {number: '', consent: false}, useSetTexts());
  const {field, fieldState} = useController({control: form.control, name: 'consent'});
  return (
    <FormCard>
      <Field
        control={form.control}
        name="number"
        label="Mobile number"
        inputMode="tel"
        autoComplete="tel"
      />
      <Toggle
        role="checkbox"
        label={TEXT_CONSENT}
        checked={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <Submit form={form} label="Enroll" />
    </FormCard>
  );
}

function Enrolled({number}: {number: string}) {
  const online = useOnline();
  const withdraw = useMutation({
    mutationFn: useSetTexts(),
    onSuccess: () => announce('Texts are stopped'),
  });
  return (
    <>
      <Callout
        tone="good"
        title={`Texts go to ${number.replace(/(...)(...)/, '($1) $2-')}`}
        announce
      />
      <Failure error={withdraw.error} />
      <Button
        look="outline"
        label="Stop texts"
        busy={withdraw.isPending}
        disabled={!online}
        onPress={() => withdraw.mutate(null)}
      />
    </>
  );
}

export function TextsScreen() {
  return (
    <DataScreen query={useTextStatus()} what="your text settings" title="Text messages">
      {({textNumber}) => (textNumber ? <Enrolled number={textNumber} /> : <Enrol />)}
    </DataScreen>
  );
}
