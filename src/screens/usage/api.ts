import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {CycleDetail, Usage, UsageDay} from '#common/usage';
import {api} from '../../api/client';
import {saveText, shareFile} from '../../device/files';
import {daysAsCsv} from './dayWords';

export const usageQuery = queryOptions({
  queryKey: ['usage'],
  queryFn: () => api('GET /v1/usage'),
});

export const useUsage = () => useQuery(usageQuery);

function currentCycleOf({plan, ...usage}: Usage): CycleDetail | undefined {
  const reportedDays = usage.days.filter(day => day.gb !== null).length;
  return plan ? {...plan, ...usage, reportedDays, finished: false} : undefined;
}

/** The current cycle starts from what Usage saved, so that its table opens offline too. */
export function useCycle(cycleStart: string) {
  const saved = useQueryClient().getQueryState(usageQuery.queryKey);
  return useQuery({
    queryKey: ['usage', cycleStart],
    queryFn: () => api('GET /v1/usage/cycles/:id', {params: {id: cycleStart}}),
    initialData:
      saved?.data?.plan?.cycleStart === cycleStart ? currentCycleOf(saved.data) : undefined,
    initialDataUpdatedAt: saved?.dataUpdatedAt,
  });
}

export const useExport = () =>
  useMutation({
    mutationFn: async (days: UsageDay[]) =>
      shareFile(await saveText(`usage-${days[0]?.date}.csv`, 'text/csv', daysAsCsv(days))),
  });
