import {useOnline} from '../../api/useOnline';
import {Button, type ButtonProps} from '../basics/Button';
import {Failure} from '../cards/Callout';

interface SubmitProps extends Pick<ButtonProps, 'label' | 'look' | 'disabled'> {
  form: {failure: Error | null; sending: boolean; submit(): unknown};
}

/** A subscriber's form ends with why it was refused, and a button that needs a connection. */
export function Submit({form, disabled, ...button}: SubmitProps) {
  const online = useOnline();
  return (
    <>
      <Failure error={form.failure} />
      <Button
        {...button}
        busy={form.sending}
        disabled={!online || disabled}
        onPress={form.submit}
      />
    </>
  );
}
