import {useState} from 'react';
import {resetRequestSchema} from '#common/auth';
import {Button} from '../../components/basics/Button';
import {Failure} from '../../components/cards/Callout';
import {Field} from '../../components/forms/Field';
import {useServerForm} from '../../components/forms/useServerForm';
import {requestResetCode} from './api';
import {EMAIL_FIELD} from './fieldPresets';
import {GuestFrame} from './GuestFrame';
import {NewPasswordStep} from './NewPasswordStep';
import {typedEmail} from './typedEmail';

export function ForgotPasswordScreen() {
  const [sentTo, setSentTo] = useState<string>();
  const form = useServerForm(resetRequestSchema, {email: typedEmail.current}, async ({email}) => {
    await requestResetCode(email);
    setSentTo(email);
  });

  return sentTo ? (
    <NewPasswordStep email={sentTo} onEdit={() => setSentTo(undefined)} />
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
