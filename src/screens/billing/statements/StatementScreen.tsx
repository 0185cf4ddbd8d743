import {statementMonth} from '#common/statements';
import {Callout} from '../../../components/cards/Callout';
import {DataScreen} from '../../../components/frame/DataScreen';
import type {RouteProps} from '../../../navigation/routes';
import {useStatement} from '../api';
import {ChangesCard} from './ChangesCard';
import {ChargesCard} from './ChargesCard';
import {useStatementFrame} from './useStatementFrame';

const WITHDRAWALS = {
  void: 'This statement was cancelled',
  replaced: 'A newer statement replaces this one',
};

export function StatementScreen({route, navigation}: RouteProps<'Statement'>) {
  const query = useStatement(route.params.statementId);
  const {header, pdfAction} = useStatementFrame(query.data);
  return (
    <DataScreen
      query={query}
      what="this statement"
      title={query.data ? statementMonth(query.data) : 'Statement'}
      {...header}
      actions={[
        {
          label: 'Billing',
          icon: 'receipt-text-outline',
          onPress: () => navigation.navigate('Billing', undefined, {pop: true}),
        },
        pdfAction,
      ]}>
      {statement => (
        <>
          {statement.withdrawn && (
            <Callout
              tone="info"
              title={WITHDRAWALS[statement.withdrawn]}
              message="Nothing is owed on it. Anything that you paid toward it counts toward your balance."
            />
          )}
          <ChargesCard statement={statement} />
          <ChangesCard statement={statement} />
        </>
      )}
    </DataScreen>
  );
}
