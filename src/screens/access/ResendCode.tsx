import {useMutation} from '@tanstack/react-query';
import {Button} from '../../components/basics/Button';
import {Callout, Failure} from '../../components/cards/Callout';

export function ResendCode({send}: {send(): Promise<unknown>}) {
  const resend = useMutation({mutationFn: send});
  return (
    <>
      <Button
        look="whiteLink"
        label="Send a new code"
        busy={resend.isPending}
        onPress={resend.mutate}
      />
      <Failure error={resend.error} />
      {resend.isSuccess && (
        <Callout
          tone="info"
          title="Check your email"
          message="We send one code a minute at most. Look in your spam folder too."
          announce
        />
      )}
    </>
  );
}
