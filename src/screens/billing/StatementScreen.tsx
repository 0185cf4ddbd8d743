import {statementMonth} from '../../../common/statements';
import {DataScreen} from '../../components/frame/DataScreen';
import type {RouteProps} from '../../navigation/routes';
import {useStatement} from './api';
import {ChangesCard} from './ChangesCard';
import {ChargesCard} from './ChargesCard';
import {useStatementFrame} from './useStatementFrame';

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
          <ChargesCard statement={statement} />
          <ChangesCard statement={statement} />
        </>
      )}
    </DataScreen>
  );
}
