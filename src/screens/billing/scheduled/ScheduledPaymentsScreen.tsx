import {methodName} from '#common/cards';
import {formatDay} from '#common/dates';
import type {Home} from '#common/home';
import {formatMoney} from '#common/money';
import {useHome} from '../../../api/home';
import {useOnline} from '../../../api/useOnline';
import {Button} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Callout, Failure} from '../../../components/cards/Callout';
import {Card} from '../../../components/cards/Card';
import {Row, Rows} from '../../../components/cards/Rows';
import {DataScreen} from '../../../components/frame/DataScreen';
import {useScrollToTopOn} from '../../../components/frame/FormScroll';
import {EmptyView} from '../../../components/states/StateViews';
import {type RouteProps, useNav} from '../../../navigation/routes';
import {PaymentUnderWay} from '../payments/PaymentUnderWay';
import {useCancelScheduled} from './api';
import {describeHoldUp, formatWeekday, lateness, listAmounts} from './wording';

function WaitingList({home, addedId}: {home: Home; addedId?: string}) {
  const navigation = useNav();
  const online = useOnline();
  const cancel = useCancelScheduled();
  const payments = home.scheduledPayments;
  const added = cancel.isIdle && payments.find(each => each.id === addedId);
  useScrollToTopOn(cancel.error ?? cancel.data);
  return (
    <>
      {added && (
        <Callout
          tone="good"
          title="Payment scheduled"
          message={`Nothing is charged until ${formatDay(added.date)}.`}
          announce
        />
      )}
      {cancel.data && (
        <Callout
          tone="good"
          title="Payment cancelled"
          message={`We will not take ${listAmounts([cancel.data])}.`}
          announce
        />
      )}
      <Failure error={cancel.error} />
      <PaymentUnderWay home={home} />
      {payments.map(payment => {
        const caution = describeHoldUp(payment, home) || lateness(payment.date, home)?.title;
        return (
          <Card key={payment.id} title={formatWeekday(payment.date)}>
            {caution && <Callout tone="warning" title={caution} />}
            <Rows>
              <Row label="Amount" value={formatMoney(payment.amountCents)} />
              <Row label="Pay with" value={methodName(payment.card)} />
            </Rows>
            <Button
              look="destroyLink"
              label="Cancel payment"
              spokenLabel={`Cancel payment of ${listAmounts([payment])}`}
              busy={cancel.isPending && cancel.variables.id === payment.id}
              disabled={!online || cancel.isPending}
              onPress={() => cancel.mutate(payment)}
            />
          </Card>
        );
      })}
      {payments.length > 0 ? (
        <Copy kind="small">
          A payment is made at 9 AM on its day, and takes no more than you owe then. To change one,
          cancel it and schedule another.
        </Copy>
      ) : (
        <EmptyView
          icon="calendar-clock"
          title="Nothing is scheduled"
          message="To pay on a day that suits you, choose Later on the Pay screen."
          action={{label: 'Go to Pay', onPress: () => navigation.replace('Pay')}}
        />
      )}
      {added && <Button label="Done" onPress={navigation.popToTop} />}
    </>
  );
}

export function ScheduledPaymentsScreen({route}: RouteProps<'ScheduledPayments'>) {
  return (
    <DataScreen query={useHome()} what="your scheduled payments" title="Scheduled Payments">
      {home => <WaitingList home={home} addedId={route.params?.addedId} />}
    </DataScreen>
  );
}
