import type {Home} from '#common/home';
import {formatMoney} from '#common/money';
import {type BillingSummary, compareTotals, statementMonth} from '#common/statements';
import {Tile} from '../../components/cards/Tile';
import {useNav} from '../../navigation/routes';

function summarize({latest, previous}: BillingSummary): string {
  if (!latest) {
    return 'No statements yet';
  }
  return previous && previous.totalCents !== latest.totalCents
    ? `${compareTotals(latest, previous)}. See\u00a0why`
    : `${statementMonth(latest)} statement: ${formatMoney(latest.totalCents)}`;
}

export function BillingTile({home}: {home: Home}) {
  const navigation = useNav();
  return (
    <Tile
      title="Billing"
      summary={summarize(home.billing)}
      icon="receipt-text"
      fill="amber"
      gradient="billing"
      onPress={() => navigation.navigate('Billing')}
    />
  );
}
