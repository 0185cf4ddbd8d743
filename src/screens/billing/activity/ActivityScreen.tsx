import {formatBalance} from '#common/money';
import {Card} from '../../../components/cards/Card';
import {Rows} from '../../../components/cards/Rows';
import {both, DataScreen} from '../../../components/frame/DataScreen';
import {ShowOlder} from '../../../components/states/ShowOlder';
import {EmptyView} from '../../../components/states/StateViews';
import {useActivity} from '../api';
import {usePayments} from '../payments/api';
import {styles} from '../styles';
import {ActivityRow, AttemptRow} from './ActivityRow';
import {withAttempts} from './withAttempts';

export function ActivityScreen() {
  const activity = useActivity();
  const payments = usePayments();
  const newest = activity.data?.[0];
  return (
    <DataScreen
      query={{
        ...both(activity, payments),
        // The entries do not wait for the attempts, which may never have been loaded.
        data:
          activity.data && withAttempts(activity.data, payments.data ?? [], activity.hasNextPage),
        dataUpdatedAt: activity.dataUpdatedAt,
      }}
      what="your activity"
      title="Activity"
      subtitle={newest && `Your balance is ${formatBalance(newest.balanceCents)}`}>
      {rows =>
        rows.length === 0 ? (
          <EmptyView
            icon="history"
            title="No activity yet"
            message="Charges, payments and credits will show here as they happen."
          />
        ) : (
          <>
            <Card style={styles.entryList}>
              <Rows>
                {rows.map(row =>
                  'kind' in row ? (
                    <ActivityRow key={row.id} entry={row} />
                  ) : (
                    <AttemptRow key={row.id} payment={row} />
                  ),
                )}
              </Rows>
            </Card>
            <ShowOlder list={activity} />
          </>
        )
      }
    </DataScreen>
  );
}
