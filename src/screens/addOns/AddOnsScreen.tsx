import {useState} from 'react';
import type {AddOn} from '#common/addOns';
import {formatMoney} from '#common/money';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {TotalRow} from '../../components/cards/Rows';
import {ConfirmSheet} from '../../components/frame/ConfirmSheet';
import {DataScreen} from '../../components/frame/DataScreen';
import {EmptyView} from '../../components/states/StateViews';
import {useAddOns, useOrder} from './api';

const RESULTS = {
  requested: {tone: 'info', title: 'Ordered', message: 'We will tell you when it is active.'},
  active: {tone: 'good', title: 'Active on your account'},
  failed: {
    tone: 'bad',
    title: 'Your last order could not be completed',
    message: 'You can order it again.',
  },
} as const;

function Offer({addOn}: {addOn: AddOn}) {
  return (
    <>
      <TotalRow label="Each month" value={formatMoney(addOn.monthlyCents)} />
      <Copy>{addOn.terms}</Copy>
    </>
  );
}

export function AddOnsScreen() {
  const online = useOnline();
  const order = useOrder();
  const [chosen, setChosen] = useState<AddOn>();
  return (
    <DataScreen
      query={useAddOns()}
      what="add-ons"
      title="Add-ons"
      subtitle="Offered at your address">
      {addOns => (
        <>
          <Failure error={order.error} />
          {addOns.length === 0 && (
            <EmptyView
              icon="plus-box-outline"
              title="No add-ons here yet"
              message="None is offered at your address for now. Check back later."
            />
          )}
          {addOns.map(addOn => (
            <Card key={addOn.id} title={addOn.name}>
              <Offer addOn={addOn} />
              {addOn.order && (
                <Callout {...RESULTS[addOn.order.status]} announce={order.isSuccess} />
              )}
              {(addOn.order?.status ?? 'failed') === 'failed' && (
                <Button
                  label="Add"
                  spokenLabel={`Add ${addOn.name}`}
                  disabled={!online}
                  onPress={() => setChosen(addOn)}
                />
              )}
            </Card>
          ))}
          {chosen && (
            <ConfirmSheet
              title={`Add ${chosen.name}?`}
              confirm={{
                look: 'confirm',
                label: 'Add to my bill',
                busy: order.isPending,
                disabled: !online,
                onPress: () => order.mutate(chosen, {onSettled: () => setChosen(undefined)}),
              }}
              onCancel={() => setChosen(undefined)}>
              <Offer addOn={chosen} />
            </ConfirmSheet>
          )}
        </>
      )}
    </DataScreen>
  );
}
