import {useState} from 'react';
import {formatBalance} from '#common/money';
import type {Payment} from '#common/payments';
import {Card} from '../../../components/cards/Card';
import {Rows} from '../../../components/cards/Rows';
import {Pills} from '../../../components/forms/Pills';
import {both, DataScreen} from '../../../components/frame/DataScreen';
import {ShowOlder} from '../../../components/states/ShowOlder';
import {EmptyView} from '../../../components/states/StateViews';
import {type ActivityFilter, useActivity, useYears} from '../api';
import {usePayments} from '../payments/api';
import {styles} from '../styles';
import {ActivityRow, AttemptRow} from './ActivityRow';
import {NotLoaded} from './NotLoaded';
import {withAttempts} from './withAttempts';

const KINDS: [ActivityFilter['kind'], string][] = [
  [undefined, 'All'],
  ['bills', 'Bills'],
  ['payments', 'Payments'],
  ['adjustments', 'Other'],
];

interface EntriesProps {
  activity: ReturnType<typeof useActivity>;
  payments: Payment[];
  onShowAll(): void;
}

function Entries({activity, payments, onShowAll}: EntriesProps) {
  if (!activity.data) {
    return <NotLoaded query={activity} what="these entries" />;
  }
  const rows = withAttempts(activity.data, payments, activity.hasNextPage);
  return rows.length === 0 ? (
    <EmptyView
      icon="filter-outline"
      title="Nothing matches"
      message="Try another kind or year."
      action={{label: 'Show all', onPress: onShowAll}}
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
  );
}

export function ActivityScreen() {
  const [filter, setFilter] = useState<ActivityFilter>({});
  const [everything, chosen] = [useActivity({}), useActivity(filter)];
  const payments = usePayments();
  const years = useYears().data ?? [];
  const newest = everything.data?.[0];
  const matches = ({createdAt}: Payment) =>
    (filter.kind ?? 'payments') === 'payments' && createdAt.startsWith(filter.year ?? '');
  return (
    <DataScreen
      query={{
        ...both(chosen, payments),
        // The entries do not wait for the attempts, which may never have been loaded.
        data: everything.data,
        dataUpdatedAt: chosen.dataUpdatedAt || everything.dataUpdatedAt,
      }}
      what="your activity"
      title="Activity"
      subtitle={newest && `Your balance is ${formatBalance(newest.balanceCents)}`}>
      {() =>
        newest || payments.data?.length ? (
          <>
            <Pills
              label="Kind"
              options={KINDS}
              value={filter.kind}
              onChange={kind => setFilter({...filter, kind})}
            />
            {years.length > 1 && (
              <Pills
                label="Year"
                options={[undefined, ...years].map(year => [year, year ?? 'All years'])}
                value={filter.year}
                onChange={year => setFilter({...filter, year})}
              />
            )}
            <Entries
              activity={chosen}
              payments={payments.data?.filter(matches) ?? []}
              onShowAll={() => setFilter({})}
            />
          </>
        ) : (
          <EmptyView
            icon="history"
            title="No activity yet"
            message="Charges, payments and credits will show here as they happen."
          />
        )
      }
    </DataScreen>
  );
}
