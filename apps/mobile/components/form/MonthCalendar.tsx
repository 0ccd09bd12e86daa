import type { ReactElement } from 'react';
import { Calendar, LocaleConfig, type CalendarProps } from 'react-native-calendars';
import { LANGUAGE, t } from '../../constants/language';
import { colors } from '../../constants/theme';
import { Icon } from '../ui/Icon';

const MONDAY = 1;

LocaleConfig.locales[LANGUAGE] = {
  monthNames: t('form.monthNames').split(' '),
  monthNamesShort: t('time.months').split(' '),
  dayNames: t('form.dayNames').split(' '),
  dayNamesShort: t('time.weekdays').split(' '),
  today: t('time.today'),
  formatAccessibilityLabel: t('form.spokenDateFormat'),
};
LocaleConfig.defaultLocale = LANGUAGE;

const theme: CalendarProps['theme'] = {
  calendarBackground: colors.sheet,
  monthTextColor: colors.text,
  textMonthFontWeight: '700',
  textSectionTitleColor: colors.secondary,
  dayTextColor: colors.text,
  todayTextColor: colors.text,
  todayBackgroundColor: colors.field,
  selectedDayBackgroundColor: colors.text,
  selectedDayTextColor: colors.inverse,
  weekVerticalMargin: 0,
  'stylesheet.day.basic': { base: { width: 44, height: 44, alignItems: 'center', paddingTop: 6 } },
} as CalendarProps['theme'];

export function MonthCalendar({ selected, onPick }: { selected: string; onPick(date: string): void }): ReactElement {
  return (
    <Calendar
      initialDate={selected}
      markedDates={{ [selected]: { selected: true, accessibilityLabel: t('form.selected') } }}
      firstDay={MONDAY}
      hideExtraDays
      theme={theme}
      renderArrow={direction => <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} />}
      onDayPress={day => onPick(day.dateString)}
    />
  );
}
