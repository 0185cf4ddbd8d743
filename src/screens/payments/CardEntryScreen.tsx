import {useEffect} from 'react';
import {DataScreen} from '../../components/frame/DataScreen';
import {SHOWS_PAGES_INSIDE} from '../../components/frame/Screen';
import {EmptyView} from '../../components/states/StateViews';
import {CardFormView} from '../../device/CardFormView';
import type {RouteProps} from '../../navigation/routes';
import {useCardForm, useNewCardForm} from './cardsApi';

export function CardEntryScreen({route, navigation}: RouteProps<'CardEntry'>) {
  const {purpose} = route.params;
  const opened = useNewCardForm(purpose !== 'payOnce');
  const form = useCardForm(opened.data?.id).data;
  const completedId = form?.status === 'completed' ? form.id : undefined;

  useEffect(() => {
    if (completedId && purpose === 'save') {
      navigation.goBack();
    } else if (completedId) {
      navigation.popTo('Pay', {cardFormId: completedId});
    }
  }, [completedId, navigation, purpose]);

  return (
    <DataScreen
      query={opened}
      what="the card form"
      title="Add a card"
      subtitle="We never see your card number"
      fixed={SHOWS_PAGES_INSIDE && form?.status !== 'failed'}>
      {({url}) =>
        form?.status === 'failed' ? (
          <EmptyView
            icon="credit-card-off-outline"
            fill="destroy"
            title="The card was not added"
            message={form.failureReason ?? ''}
            action={{label: 'Try again', busy: opened.isFetching, onPress: opened.refetch}}
          />
        ) : (
          <CardFormView url={url} />
        )
      }
    </DataScreen>
  );
}
