import {useState} from 'react';
import {passwordResetSchema, resetRequestSchema} from '../../../common/auth';
import {Button} from '../../components/basics/Button';
import {Failure} from '../../components/cards/Callout';
import {Field} from '../../components/forms/Field';
import {useServerForm} from '../../components/forms/useServerForm';
import {requestResetCode, resetPassword} from './api';
import {CODE_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD} from './fieldPresets';
import {GuestFrame} from './GuestFrame';
import {ResendCode} from './ResendCode';

function NewPasswordStep({email}: {email: string}) {
  const form = useServerForm(passwordResetSchema, {email, code: '', password: ''}, resetPassword);
  return (
    <GuestFrame
      compact
      title="Choose a new password"
      subtitle={`If ${email} has a login, a code is on its way. It lasts 10 minutes.`}>
      <Field {...CODE_FIELD} control={form.control} name="code" autoCapitalize="characters" />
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
    </GuestFrame>
  );
}

export function ForgotPasswordScreen() {
  const [sentTo, setSentTo] = useState<string>();
  const form = useServerForm(resetRequestSchema, {email: ''}, async ({email}) => {
    await requestResetCode(email);
    setSentTo(email);
  });

  return sentTo ? (
    <NewPasswordStep email={sentTo} />
  ) : (
    <GuestFrame title="Forgot password" subtitle="We will email you a code to choose a new one">
      <Field
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Failure error={form.failure} />
      <Button look="white" label="Email me a code" busy={form.sending} onPress={form.submit} />
    </GuestFrame>
  );
}
