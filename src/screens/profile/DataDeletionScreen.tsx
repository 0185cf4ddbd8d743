import {useState} from 'react';
import {formatDate} from '#common/dates';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {ConfirmSheet} from '../../components/frame/ConfirmSheet';
import {DataScreen} from '../../components/frame/DataScreen';
import {useProfile, useRequestDeletion} from './api';
import {DeletionEffects} from './DeletionEffects';

export function DataDeletionScreen() {
  const online = useOnline();
  const request = useRequestDeletion();
  const [confirming, setConfirming] = useState(false);
  const stopConfirming = () => setConfirming(false);
  return (
    <DataScreen query={useProfile()} what="your request" title="Data deletion">
      {profile => (
        <>
          <Card title="What is deleted">
            <Copy>Your login, saved cards and bank accounts, chats and preferences.</Copy>
            <Copy>
              Billing records that the law requires stay with us. This does not cancel your service
              or what you owe.
            </Copy>
          </Card>
          <Failure error={request.error} />
          {profile.deletionRequestedAt ? (
            <Callout
              tone="good"
              title={`We have your request of ${formatDate(profile.deletionRequestedAt)}`}
              message="Your login will stop working once it is carried out."
              announce
            />
          ) : (
            <Button
              look="destroy"
              label="Request deletion"
              disabled={!online}
              onPress={() => setConfirming(true)}
            />
          )}
          {confirming && (
            <ConfirmSheet
              title="Request deletion?"
              confirm={{
                look: 'destroy',
                label: 'Send request',
                busy: request.isPending,
                onPress: () => request.mutate(undefined, {onSettled: stopConfirming}),
              }}
              onCancel={stopConfirming}>
              <DeletionEffects profile={profile} />
              <Copy>We will email you once it is carried out. It cannot be undone.</Copy>
            </ConfirmSheet>
          )}
        </>
      )}
    </DataScreen>
  );
}
