import {formatBalance} from '../../../common/money';
import {Card} from '../../components/cards/Card';
import {Rows} from '../../components/cards/Rows';
import {DataScreen} from '../../components/frame/DataScreen';
import {ShowOlder} from '../../components/states/ShowOlder';
import {EmptyView} from '../../components/states/StateViews';
import {ActivityRow} from './ActivityRow';
import {useActivity} from './api';
import {styles} from './styles';

export function ActivityScreen() {
  const query = useActivity();
  const newest = query.data?.[0];
  return (
    <DataScreen
      query={query}
      what="your activity"
      title="Activity"
      subtitle={newest && `Your balance is ${formatBalance(newest.balanceCents)}`}>
      {entries =>
        entries.length === 0 ? (
          <EmptyView
            icon="history"
            title="No activity yet"
            message="Charges, payments and credits will show here as they happen."
          />
        ) : (
          <>
            <Card style={styles.entryList}>
              <Rows>
                {entries.map(entry => (
                  <ActivityRow key={entry.id} entry={entry} />
                ))}
              </Rows>
            </Card>
            <ShowOlder list={query} />
          </>
        )
      }
    </DataScreen>
  );
}
