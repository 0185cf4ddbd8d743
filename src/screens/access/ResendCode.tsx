import {useMutation} from '@tanstack/react-query';
import {Button} from '../../components/basics/Button';
import {Callout, Failure} from '../../components/cards/Callout';

interface ResendCodeProps {
  look?: 'link' | 'whiteLink';
  send(): Promise<unknown>;
}

export function ResendCode({look = 'whiteLink', send}: ResendCodeProps) {
  const resend = useMutation({mutationFn: send});
  return (
    <>
      <Button look={look} label="Send a new code" busy={resend.isPending} onPress={resend.mutate} />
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
