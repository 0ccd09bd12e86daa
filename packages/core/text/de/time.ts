import type { Catalogue } from '../catalogue.ts';

export const time: Catalogue['time'] = {
  weekdays: 'So. Mo. Di. Mi. Do. Fr. Sa.',
  months: 'Jan. Feb. März Apr. Mai Juni Juli Aug. Sept. Okt. Nov. Dez.',
  today: 'Heute',
  date: '{{weekday}} {{day}}. {{month}}',
  minutes: '{{minutes}} Min.',
  hours: '{{hours}} Std.',
  hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
};
