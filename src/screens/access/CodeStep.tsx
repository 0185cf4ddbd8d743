import {z} from 'zod';
import {codeField, type Registration} from '../../../common/auth';
import {problemOf} from '../../api/errors';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Failure} from '../../components/cards/Callout';
import {Field} from '../../components/forms/Field';
import {useServerForm} from '../../components/forms/useServerForm';
import {callSupport} from '../../device/dialer';
import {register} from './api';
import {CODE_FIELD} from './fieldPresets';
import {GuestFrame} from './GuestFrame';
import {ResendCode} from './ResendCode';

const codeSchema = z.object({code: codeField});

interface CodeStepProps {
  registration: Registration;
  sentTo: string;
  onEdit(): void;
}

export function CodeStep({registration, sentTo, onEdit}: CodeStepProps) {
  const form = useServerForm(codeSchema, {code: ''}, ({code}) => register({...registration, code}));
  const resend = () =>
    register(registration).catch(
      error => problemOf(error)?.code === 'code_required' || Promise.reject(error),
    );

  return (
    <GuestFrame
      compact
      title="Check your email"
      subtitle={`We sent a code to ${sentTo}, the address on this account.`}>
      <Field
        {...CODE_FIELD}
        control={form.control}
        name="code"
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      <Failure error={form.failure} />
      <Button look="white" label="Finish registering" busy={form.sending} onPress={form.submit} />
      <ResendCode send={resend} />
      <Button look="whiteLink" label="Change my details" onPress={onEdit} />
      <Copy ink="onFill" centered>
        Cannot get mail at that address?
      </Copy>
      <Button look="glass" {...callSupport} />
    </GuestFrame>
  );
}
