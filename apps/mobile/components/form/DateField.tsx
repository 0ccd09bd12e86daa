import { berlinDate } from '@tjt/core/time/berlin';
import { parseTypedDate, toTypedDate } from '@tjt/core/time/parse';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../constants/language';
import { useClock } from '../../context/ServicesContext';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { MonthCalendar } from './MonthCalendar';

interface DateFieldProps {
  text: string;
  error?: string;
  onChange(text: string): void;
  onSubmit?(): void;
}

/** A date that can be typed, or picked from a calendar. */
export function DateField({ text, error, onChange, onSubmit }: DateFieldProps): ReactElement {
  const clock = useClock();
  const [showsCalendar, setShowsCalendar] = useState(false);

  const toggleCalendar = (): void => {
    Keyboard.dismiss();
    setShowsCalendar(!showsCalendar);
  };
  const pick = (date: string): void => {
    onChange(toTypedDate(date));
    setShowsCalendar(false);
  };

  return (
    <>
      <Field
        label={t('form.date')}
        value={text}
        error={error}
        placeholder={t('form.datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        maxLength={32}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        accessory={<IconButton bare icon="calendar-outline" label={t('form.calendar')} onPress={toggleCalendar} />}
      />
      {showsCalendar && <MonthCalendar selected={parseTypedDate(text) ?? berlinDate(clock())} onPick={pick} />}
    </>
  );
}
