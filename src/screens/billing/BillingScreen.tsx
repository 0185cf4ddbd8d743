import {useHome} from '../../api/home';
import {OptionRow} from '../../components/cards/OptionRow';
import {both, DataScreen} from '../../components/frame/DataScreen';
import {EmptyView} from '../../components/states/StateViews';
import type {RouteProps} from '../../navigation/routes';
import {useStatements} from './api';
import {AutopayRow} from './autopay/AutopayRow';
import {BalanceCard} from './BalanceCard';
import {ChangesCard} from './statements/ChangesCard';
import {ChargesCard} from './statements/ChargesCard';
import {PastStatements} from './statements/PastStatements';
import {PromotionWarnings} from './statements/PromotionWarnings';
import {useStatementFrame} from './statements/useStatementFrame';

export function BillingScreen({navigation}: RouteProps<'Billing'>) {
  const statements = useStatements();
  const current = statements.data?.[0];
  const {header, pdfAction} = useStatementFrame(current);
  return (
    <DataScreen
      query={both(useHome(), statements)}
      what="your bill"
      title="Billing"
      overlap
      {...header}
      actions={[
        {
          label: 'Payment Methods',
          icon: 'wallet-outline',
          onPress: () => navigation.navigate('PaymentMethods'),
        },
        pdfAction,
      ]}>
      {([home, all]) => (
        <>
          <BalanceCard home={home} />
          {current ? (
            <>
              <ChangesCard statement={current} />
              <ChargesCard statement={current} brief />
              <PromotionWarnings promotions={current.endingPromotions} />
            </>
          ) : (
            <EmptyView
              icon="receipt-text-outline"
              title="No statements yet"
              message="Your first one will show here, and we will email you when it does."
            />
          )}
          <AutopayRow />
          <OptionRow
            label="Activity"
            detail="Every charge, payment and receipt"
            icon="history"
            fill="brand"
            onPress={() => navigation.navigate('Activity')}
          />
          <OptionRow
            label="Year at a glance"
            detail="Billed and paid by month"
            icon="chart-bar"
            fill="brand"
            onPress={() => navigation.navigate('BillingYear')}
          />
          <OptionRow
            label="Paperless billing"
            detail="Choose email or paper"
            icon="leaf"
            fill="brand"
            onPress={() => navigation.navigate('Paperless')}
          />
          <PastStatements all={all} />
        </>
      )}
    </DataScreen>
  );
}
