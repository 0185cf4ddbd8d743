import {useMutation} from '@tanstack/react-query';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Callout, Failure} from '../../components/cards/Callout';
import {signOutOtherDevices} from './api';

export function OtherDevices() {
  const online = useOnline();
  const request = useMutation({mutationFn: signOutOtherDevices});
  return (
    <>
      <Failure error={request.error} />
      {request.isSuccess ? (
        <Callout
          tone="good"
          title="Every other device is signed out"
          message="If someone else knows your password, change it too."
          announce
        />
      ) : (
        <Button
          look="outline"
          label="Sign out other devices"
          busy={request.isPending}
          disabled={!online}
          onPress={request.mutate}
        />
      )}
    </>
  );
}
