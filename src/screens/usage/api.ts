import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {CycleDetail, Usage, UsageDay} from '#common/usage';
import {api} from '../../api/client';
import {saveText, shareFile} from '../../device/files';

export const usageQuery = queryOptions({
  queryKey: ['usage'],
  queryFn: () => api('GET /v1/usage'),
});

export const useUsage = () => useQuery(usageQuery);

function currentCycleOf({
  plan,
  usedGb,
  percent,
  level,
  days,
  cycles,
}: Usage): CycleDetail | undefined {
  const reportedDays = days.filter(day => day.gb !== null).length;
  return plan
    ? {...plan, usedGb, percent, level, days, reportedDays, previous: cycles[0] ?? null}
    : undefined;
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

export const noteOn = ({gb, heavy}: UsageDay) =>
  gb === null ? 'not reported' : heavy ? 'unusually heavy' : '';

export const useExport = () =>
  useMutation({
    async mutationFn(days: UsageDay[]) {
      const rows = days.map(day => `${day.date},${day.gb?.toFixed(2) ?? ''},${noteOn(day)}\r\n`);
      await shareFile(
        await saveText(
          `usage-${days[0]?.date}.csv`,
          'text/csv',
          `date,gb,note\r\n${rows.join('')}`,
        ),
      );
    },
  });
