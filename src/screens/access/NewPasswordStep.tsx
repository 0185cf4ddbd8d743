import {useState} from 'react';
import {type PasswordReset, passwordResetSchema} from '#common/auth';
import {Button} from '../../components/basics/Button';
import {Callout, Failure} from '../../components/cards/Callout';
import {Field} from '../../components/forms/Field';
import {useServerForm} from '../../components/forms/useServerForm';
import {callSupport} from '../../device/dialer';
import {problemOf} from '../../device/errors';
import {AccountFactFields, BLANK_FACTS} from './AccountFactFields';
import {requestResetCode, resetPassword} from './api';
import {CODE_FIELD, NEW_PASSWORD_FIELD} from './fieldPresets';
import {GuestFrame} from './GuestFrame';
import {ResendCode} from './ResendCode';

interface NewPasswordStepProps {
  email: string;
  onEdit(): void;
}

interface ResetFormProps extends NewPasswordStepProps {
  /** What was typed before the server asked for the three facts. */
  refused?: PasswordReset;
  onFactsRequired(reset: PasswordReset): void;
}

function ResetForm({email, refused, onEdit, onFactsRequired}: ResetFormProps) {
  const typed = refused ? {...refused, ...BLANK_FACTS} : {email, code: '', password: ''};
  const form = useServerForm(passwordResetSchema, typed, reset =>
    resetPassword(reset).catch(error =>
      problemOf(error)?.code === 'account_facts_required'
        ? onFactsRequired(reset)
        : Promise.reject(error),
    ),
  );
  return (
    <GuestFrame
      compact
      title="Choose a new password"
      subtitle={
        refused
          ? `For ${email}`
          : `If ${email} has a login, a code is on its way. It lasts 10 minutes.`
      }>
      {refused && (
        <>
          <Callout
            tone="info"
            title="One more step"
            message="This email was never confirmed, so we also need three details from your bill."
            announce
          />
          <AccountFactFields control={form.control} />
        </>
      )}
      <Field
        {...CODE_FIELD}
        control={form.control}
        name="code"
        autoCapitalize="characters"
        autoFocus={!refused}
      />
      <Field
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submit}
      />
      <Failure error={form.failure} />
      <Button look="white" label="Save and sign in" busy={form.sending} onPress={form.submit} />
      <ResendCode send={() => requestResetCode(email)} />
      <Button look="whiteLink" label="Use a different email" onPress={onEdit} />
      <Button look="glass" {...callSupport} />
    </GuestFrame>
  );
}

export function NewPasswordStep(props: NewPasswordStepProps) {
  const [refused, setRefused] = useState<PasswordReset>();
  return (
    <ResetForm
      key={refused ? 'facts' : 'code'}
      {...props}
      refused={refused}
      onFactsRequired={setRefused}
    />
  );
}
