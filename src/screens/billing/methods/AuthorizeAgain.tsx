import {useState} from 'react';
import {bankAuthorizationWording} from '#common/bank';
import type {PaymentMethod} from '#common/cards';
import {useOnline} from '../../../api/useOnline';
import {Button} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Callout, Failure} from '../../../components/cards/Callout';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {useAuthorizeAgain} from './api';
import {spokenMethodName} from './MethodSummary';

export function AuthorizeAgain({method}: {method: PaymentMethod}) {
  const online = useOnline();
  const authorize = useAuthorizeAgain();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button
        look="link"
        label="Authorize again"
        spokenLabel={`Authorize again: ${spokenMethodName(method)}`}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title="Authorize this account again?"
          confirm={{
            label: 'I agree',
            busy: authorize.isPending,
            disabled: !online,
            onPress: () => authorize.mutate(method.id, {onSuccess: close}),
          }}
          onCancel={close}>
          <Failure error={authorize.error} />
          <Copy>{bankAuthorizationWording(method)}</Copy>
          <Callout
            tone="info"
            title="Ask your bank to lift any stop on our debits"
            message="Otherwise it may return the next payment too."
          />
        </ConfirmSheet>
      )}
    </>
  );
}
