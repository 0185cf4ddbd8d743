import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {addDays, type CalendarDate, formatDay} from '#common/dates';
import type {Home} from '#common/home';
import {MAX_DAYS_AHEAD} from '#common/scheduledPayments';
import {UNSAVED} from '../../../api/queryCache';
import {Callout} from '../../../components/cards/Callout';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {ErrorView, LoadingView} from '../../../components/states/StateViews';
import {owedParts} from '../owed';
import {lateness} from './wording';

/** Most payments are made today, so the calendar's code loads only when it is wanted. */
const useCalendarCode = () =>
  useQuery({
    queryKey: ['calendarCode'],
    queryFn: async () => ({Calendar: (await import('./PaymentCalendar')).PaymentCalendar}),
    networkMode: 'always',
    staleTime: Infinity,
    meta: UNSAVED,
  });

interface DaySheetProps {
  home: Home;
  date?: CalendarDate;
  onClose(date?: CalendarDate): void;
}

export function DaySheet({home, date, onClose}: DaySheetProps) {
  const code = useCalendarCode();
  const [chosen, choose] = useState(date);
  const late = chosen && lateness(chosen, home);
  return (
    <ConfirmSheet
      title="Choose a day"
      confirm={{
        label: chosen ? `Choose ${formatDay(chosen)}` : 'Choose',
        disabled: !chosen,
        onPress: () => onClose(chosen),
      }}
      onCancel={() => onClose(date)}>
      {/* The sheet grows upward, so a warning above the days does not move them under the thumb. */}
      {late && <Callout tone="warning" {...late} announce />}
      {code.isPending && <LoadingView what="the calendar" />}
      {code.isError && <ErrorView error={code.error} onRetry={code.refetch} />}
      {code.data && (
        <code.data.Calendar
          days={Array.from({length: MAX_DAYS_AHEAD}, (_, index) => addDays(home.today, index + 1))}
          dueDates={owedParts(home).map(due => due.date)}
          chosen={chosen}
          onChoose={choose}
        />
      )}
    </ConfirmSheet>
  );
}
