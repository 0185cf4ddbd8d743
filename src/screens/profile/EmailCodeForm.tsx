import {codeSchema} from '#common/auth';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {FormCard} from '../../components/cards/Card';
import {Field} from '../../components/forms/Field';
import {Submit} from '../../components/forms/Submit';
import {useServerForm} from '../../components/forms/useServerForm';
import {CODE_FIELD} from '../access/fieldPresets';
import {ResendCode} from '../access/ResendCode';
import {useConfirmEmail} from './api';

interface EmailCodeFormProps {
  instructions: string;
  resend(): Promise<unknown>;
  onWrongAddress(): void;
  onConfirmed?(): void;
}

export function EmailCodeForm({
  instructions,
  resend,
  onWrongAddress,
  onConfirmed,
}: EmailCodeFormProps) {
  const confirmEmail = useConfirmEmail();
  const form = useServerForm(codeSchema, {code: ''}, ({code}) =>
    confirmEmail(code).then(onConfirmed),
  );
  return (
    <FormCard>
      <Copy>{instructions}</Copy>
      <Field
        {...CODE_FIELD}
        look="plain"
        control={form.control}
        name="code"
        inputMode="numeric"
        hint="A code lasts 10 minutes."
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label="Confirm email" />
      <ResendCode look="link" send={resend} />
      <Button look="link" label="Use a different email" onPress={onWrongAddress} />
    </FormCard>
  );
}
