import {useState} from 'react';
import {type Registration, registrationSchema} from '../../../common/auth';
import {problemOf} from '../../api/errors';
import {Button} from '../../components/basics/Button';
import {Failure} from '../../components/cards/Callout';
import {Field} from '../../components/forms/Field';
import {useServerForm} from '../../components/forms/useServerForm';
import {callSupport} from '../../device/dialer';
import {register} from './api';
import {CodeStep} from './CodeStep';
import {EMAIL_FIELD, NEW_PASSWORD_FIELD} from './fieldPresets';
import {GuestFrame} from './GuestFrame';

const BLANK = {accountNumber: '', zip: '', phoneLast4: '', email: '', password: ''};
const DIGITS = {look: 'glass', inputMode: 'numeric'} as const;

export function RegisterScreen() {
  const [awaitingCode, setAwaitingCode] = useState<{registration: Registration; sentTo: string}>();
  const form = useServerForm(registrationSchema, BLANK, registration =>
    register(registration).catch(error => {
      const problem = problemOf(error);
      if (problem?.code !== 'code_required') {
        throw error;
      }
      setAwaitingCode({registration, sentTo: String(problem.sentTo)});
    }),
  );

  if (awaitingCode) {
    return <CodeStep {...awaitingCode} onEdit={() => setAwaitingCode(undefined)} />;
  }
  const {control} = form;
  return (
    <GuestFrame compact title="Register" subtitle="You will find the first three on your bill">
      <Field
        {...DIGITS}
        control={control}
        name="accountNumber"
        label="Account number"
        icon="pound"
        autoComplete="off"
      />
      <Field
        {...DIGITS}
        control={control}
        name="zip"
        label="Service ZIP code"
        icon="map-marker-outline"
        autoComplete="postal-code"
      />
      <Field
        {...DIGITS}
        control={control}
        name="phoneLast4"
        label="Last 4 digits of your phone"
        icon="phone-outline"
        autoComplete="off"
      />
      <Field
        {...EMAIL_FIELD}
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Field
        {...NEW_PASSWORD_FIELD}
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={form.submit}
      />
      <Failure error={form.failure} />
      <Button look="white" label="Register" busy={form.sending} onPress={form.submit} />
      {form.failure && <Button look="whiteLink" {...callSupport} />}
    </GuestFrame>
  );
}
