import {useMutation, useQueryClient} from '@tanstack/react-query';
import {inRunningOrder, type ScheduleRequest, type WaitingPayment} from '#common/scheduledPayments';
import {api} from '../../../api/client';
import {methodsQuery} from '../methods/methodsQuery';
import {amendHome, reloadMoney} from '../payments/api';

/** `change` answers with a payment and whether it now waits. Home shows that even if it cannot reload. */
function useScheduleChange<Given>(
  change: (given: Given) => Promise<WaitingPayment & {status: string}>,
) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: changed =>
      amendHome(client, home => ({
        ...home,
        scheduledPayments: home.scheduledPayments
          .filter(each => each.id !== changed.id)
          .concat(changed.status === 'waiting' ? changed : [])
          .sort(inRunningOrder),
      })),
    // Also after a failure, since a reply that was lost may hide a change that was made.
    onSettled() {
      reloadMoney(client);
      client.invalidateQueries(methodsQuery);
    },
  });
}

export const useSchedulePayment = () =>
  useScheduleChange((body: ScheduleRequest) => api('POST /v1/scheduled-payments', {body}));

export const useCancelScheduled = () =>
  useScheduleChange(async (payment: WaitingPayment) => {
    await api('DELETE /v1/scheduled-payments/:id', {params: {id: payment.id}});
    return {...payment, status: 'cancelled'};
  });
