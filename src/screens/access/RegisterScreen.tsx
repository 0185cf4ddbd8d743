import {useState} from 'react';
import {type Registration, registrationSchema} from '#common/auth';
import {Button} from '../../components/basics/Button';
import {Failure} from '../../components/cards/Callout';
import {Field} from '../../components/forms/Field';
import {useServerForm} from '../../components/forms/useServerForm';
import {callSupport} from '../../device/dialer';
import {problemOf} from '../../device/errors';
import {AccountFactFields, BLANK_FACTS} from './AccountFactFields';
import {register} from './api';
import {CodeStep} from './CodeStep';
import {EMAIL_FIELD, NEW_PASSWORD_FIELD} from './fieldPresets';
import {GuestFrame} from './GuestFrame';

const BLANK = {...BLANK_FACTS, email: '', password: ''};

interface AwaitedCode {
  registration: Registration;
  sentTo: string;
  /** The code that earned this one, when two addresses must be proved. */
  earlierCode?: string;
}

export function RegisterScreen() {
  const [awaitingCode, setAwaitingCode] = useState<AwaitedCode>();
  const send = ({code, ...registration}: Registration) =>
    register({...registration, code}).catch(error => {
      const problem = problemOf(error);
      if (problem?.code !== 'code_required') {
        throw error;
      }
      setAwaitingCode({registration, sentTo: String(problem.sentTo), earlierCode: code});
    });
  const form = useServerForm(registrationSchema, BLANK, send);

  if (awaitingCode) {
    return (
      <CodeStep
        key={awaitingCode.earlierCode}
        {...awaitingCode}
        send={send}
        onEdit={() => setAwaitingCode(undefined)}
      />
    );
  }
  const {control} = form;
  return (
    <GuestFrame compact title="Register" subtitle="You will find the first three on your bill">
      <AccountFactFields control={control} />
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
