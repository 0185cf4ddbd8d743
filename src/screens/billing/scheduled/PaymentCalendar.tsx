import {useState} from 'react';
import {View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {type CalendarDate, formatDate} from '#common/dates';
import {Copy} from '../../../components/basics/Copy';
import {Icon} from '../../../components/basics/Icon';
import {Line} from '../../../components/basics/Layout';
import {Tappable} from '../../../components/basics/Tappable';
import {usePalette} from '../../../theme/appearance';
import {LimitedText} from '../../../theme/textSize';
import {useSchedulingStyles} from './styles';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const THEME = {calendarBackground: 'transparent'};

interface MonthHeaderProps {
  month: {toString(pattern: string): string};
  addMonth(count: number): void;
  disableArrowLeft: boolean;
  disableArrowRight: boolean;
}

/** The library's own header and days have unlabelled arrows, and targets under 44 points. */
function MonthHeader({month, addMonth, disableArrowLeft, disableArrowRight}: MonthHeaderProps) {
  const styles = useSchedulingStyles();
  const {link} = usePalette();
  const arrow = (label: string, step: number, disabled: boolean) => (
    <Tappable label={label} disabled={disabled} onPress={() => addMonth(step)} style={styles.arrow}>
      <Icon name={step < 0 ? 'chevron-left' : 'chevron-right'} color={link} />
    </Tappable>
  );
  return (
    <>
      <Line style={styles.monthLine}>
        {arrow('Previous month', -1, disableArrowLeft)}
        <Copy kind="strong">{month.toString('MMMM yyyy')}</Copy>
        {arrow('Next month', 1, disableArrowRight)}
      </Line>
      <Line gap="none" aria-hidden>
        {WEEKDAYS.map(name => (
          <Copy key={name} kind="caption" ink="muted" centered style={styles.weekday}>
            {name}
          </Copy>
        ))}
      </Line>
    </>
  );
}

interface DayProps {
  date?: DateData;
  marking?: {selected?: boolean; marked?: boolean; disabled?: boolean};
  onPress?(date?: DateData): void;
}

function Day({date, marking = {}, onPress}: DayProps) {
  const styles = useSchedulingStyles();
  const {selected = false, marked: isDue, disabled = true} = marking;
  return (
    <Tappable
      role="radio"
      label={formatDate(date!.dateString, 'EEEE, MMMM d') + (isDue ? ', due date' : '')}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      style={[styles.day, isDue && styles.dueDay, selected && styles.chosenDay]}>
      <Copy ink={selected ? 'onFill' : 'heading'}>{date!.day}</Copy>
      {isDue && (
        <Copy kind="caption" ink={selected ? 'onFill' : 'warning'}>
          Due
        </Copy>
      )}
    </Tappable>
  );
}

export interface PaymentCalendarProps {
  /** The days that can be chosen, in order. */
  days: CalendarDate[];
  dueDates: CalendarDate[];
  chosen?: CalendarDate;
  onChoose(date: CalendarDate): void;
}

export function PaymentCalendar({days, dueDates, chosen, onChoose}: PaymentCalendarProps) {
  const styles = useSchedulingStyles();
  const [shown, show] = useState(chosen ?? days[0]!);
  const month = shown.slice(0, 7);
  // Each day is marked, since the library's own idea of today is the phone's and not the account's.
  const markings = [...days, ...dueDates].map(date => [
    date,
    {selected: date === chosen, marked: dueDates.includes(date), disabled: !days.includes(date)},
  ]);
  return (
    <LimitedText>
      <View role="radiogroup" aria-label="Day to pay" style={styles.frame}>
        <Calendar
          current={shown}
          markedDates={Object.fromEntries(markings)}
          hideExtraDays
          disableArrowLeft={days[0]!.startsWith(month)}
          disableArrowRight={days.at(-1)!.startsWith(month)}
          onMonthChange={({dateString}) => show(dateString)}
          onDayPress={({dateString}) => onChoose(dateString)}
          disableMonthChange
          customHeader={MonthHeader}
          dayComponent={Day}
          theme={THEME}
          style={styles.calendar}
        />
      </View>
    </LimitedText>
  );
}
