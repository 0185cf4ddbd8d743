import {codeSchema, type Registration} from '#common/auth';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Failure} from '../../components/cards/Callout';
import {Field} from '../../components/forms/Field';
import {useServerForm} from '../../components/forms/useServerForm';
import {callSupport} from '../../device/dialer';
import {CODE_FIELD} from './fieldPresets';
import {GuestFrame} from './GuestFrame';
import {ResendCode} from './ResendCode';

interface CodeStepProps {
  registration: Registration;
  sentTo: string;
  /** Sends the registration, which may ask for a further code. */
  send(registration: Registration): Promise<void>;
  onEdit(): void;
}

export function CodeStep({registration, sentTo, send, onEdit}: CodeStepProps) {
  const form = useServerForm(codeSchema, {code: ''}, ({code}) => send({...registration, code}));

  return (
    <GuestFrame compact title="Check your email" subtitle={`We sent a code to ${sentTo}.`}>
      <Field
        {...CODE_FIELD}
        control={form.control}
        name="code"
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      <Failure error={form.failure} />
      <Button look="white" label="Finish registering" busy={form.sending} onPress={form.submit} />
      <ResendCode send={() => send(registration)} />
      <Button look="whiteLink" label="Change my details" onPress={onEdit} />
      <Copy ink="onFill" centered>
        Cannot get mail at that address?
      </Copy>
      <Button look="glass" {...callSupport} />
    </GuestFrame>
  );
}
