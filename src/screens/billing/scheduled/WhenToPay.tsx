import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {CalendarDate} from '#common/dates';
import type {Home} from '#common/home';
import {Button} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Line} from '../../../components/basics/Layout';
import {Callout} from '../../../components/cards/Callout';
import {Pills} from '../../../components/forms/Pills';
import {DaySheet} from './DaySheet';
import {useSchedulingStyles} from './styles';
import {formatWeekday, lateness} from './wording';

const OPTIONS: [isLater: boolean, label: string][] = [
  [false, 'Today'],
  [true, 'Later'],
];

interface WhenToPayProps {
  home: Home;
  /** None means today. */
  date?: CalendarDate;
  onChange(date?: CalendarDate): void;
}

export function WhenToPay({home, date, onChange}: WhenToPayProps) {
  const styles = useSchedulingStyles();
  const [choosing, setChoosing] = useState(false);
  const late = date && lateness(date, home);

  function openCalendar() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  return (
    <>
      <Line wrap gap="sm" style={styles.when}>
        <Copy kind="label">When</Copy>
        <Pills
          label="When to pay"
          options={OPTIONS}
          value={Boolean(date)}
          onChange={isLater => (isLater ? openCalendar() : onChange(undefined))}
        />
      </Line>
      {date && (
        <Button
          look="outline"
          icon="calendar-outline"
          label={formatWeekday(date)}
          spokenLabel={`${formatWeekday(date)}. Change the day`}
          onPress={openCalendar}
        />
      )}
      {late && <Callout tone="warning" {...late} />}
      {choosing && (
        <DaySheet
          home={home}
          date={date}
          onClose={chosen => {
            setChoosing(false);
            onChange(chosen);
          }}
        />
      )}
    </>
  );
}
