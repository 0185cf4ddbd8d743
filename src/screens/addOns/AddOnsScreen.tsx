import {useState} from 'react';
import type {AddOn, AddOnOrder} from '#common/addOns';
import {formatDay} from '#common/dates';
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
import {heldOrder, useAddOns, useChangeAddOn} from './api';

const RESULTS = {
  requested: {tone: 'info', title: 'Ordered', message: 'We will tell you when it is active.'},
  active: {tone: 'good', title: 'Active on your account'},
  failed: {
    tone: 'bad',
    title: 'Your last order could not be completed',
    message: 'You can order it again.',
  },
} as const;

const resultOf = ({status, endRequestedAt}: AddOnOrder) =>
  endRequestedAt
    ? ({
        tone: 'info',
        title: `You asked to end it on ${formatDay(endRequestedAt)}`,
        message: 'We will tell you when it has ended.',
      } as const)
    : RESULTS[status];

/** An order keeps the price and terms that were agreed, whatever is offered now. */
function Offer({addOn}: {addOn: AddOn}) {
  const {monthlyCents, terms} = heldOrder(addOn) ?? addOn;
  return (
    <>
      <TotalRow label="Each month" value={formatMoney(monthlyCents)} />
      <Copy>{terms}</Copy>
    </>
  );
}

/** The one thing that can be done with an add-on: its button, and its sheet. */
const changeOf = (addOn: AddOn) =>
  heldOrder(addOn)
    ? ({
        button: {look: 'outline', label: 'End', spokenLabel: `End ${addOn.name}`},
        confirm: {look: 'destroy', label: 'Ask to end it'},
        details: <Copy>We will tell you when it has ended. It can be billed until then.</Copy>,
      } as const)
    : ({
        button: {label: 'Add', spokenLabel: `Add ${addOn.name}`},
        confirm: {look: 'confirm', label: 'Add to my bill'},
        details: <Offer addOn={addOn} />,
      } as const);

export function AddOnsScreen() {
  const online = useOnline();
  const change = useChangeAddOn();
  const [chosen, setChosen] = useState<AddOn>();
  return (
    <DataScreen
      query={useAddOns()}
      what="add-ons"
      title="Add-ons"
      subtitle="Extras for your service">
      {addOns => (
        <>
          <Failure error={change.error} />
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
              {addOn.order && <Callout {...resultOf(addOn.order)} announce={change.isSuccess} />}
              {!addOn.order?.endRequestedAt && (
                <Button
                  {...changeOf(addOn).button}
                  disabled={!online}
                  onPress={() => setChosen(addOn)}
                />
              )}
            </Card>
          ))}
          {chosen && (
            <ConfirmSheet
              title={`${changeOf(chosen).button.spokenLabel}?`}
              confirm={{
                ...changeOf(chosen).confirm,
                busy: change.isPending,
                disabled: !online,
                onPress: () => change.mutate(chosen, {onSettled: () => setChosen(undefined)}),
              }}
              onCancel={() => setChosen(undefined)}>
              {changeOf(chosen).details}
            </ConfirmSheet>
          )}
        </>
      )}
    </DataScreen>
  );
}
