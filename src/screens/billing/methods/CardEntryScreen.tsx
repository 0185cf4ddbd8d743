import {useEffect} from 'react';
import {DataScreen} from '../../../components/frame/DataScreen';
import {SHOWS_PAGES_INSIDE} from '../../../components/frame/Screen';
import {EmptyView, ErrorView, LoadingView} from '../../../components/states/StateViews';
import {CardFormView, type CardFormViewProps} from '../../../device/CardFormView';
import {ApiError} from '../../../device/errors';
import type {RouteProps} from '../../../navigation/routes';
import {useCardForm, useNewCardForm} from './api';

const formStates: Omit<CardFormViewProps, 'url'> = {
  renderLoading: () => <LoadingView what="the card form" />,
  renderFailure: retry => <ErrorView error={new ApiError(0)} onRetry={retry} />,
  renderElsewhere: open => (
    <EmptyView
      icon="lock-outline"
      title="Enter your card in the secure window"
      message="This screen moves on by itself once the card is in. If no window opened, open it here."
      action={{label: 'Open the card form', onPress: open}}
    />
  ),
};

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
          <CardFormView url={url} {...formStates} />
        )
      }
    </DataScreen>
  );
}
