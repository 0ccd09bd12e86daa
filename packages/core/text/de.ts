import type { Catalogue } from './catalogue.ts';
import { about } from './de/about.ts';
import { alerts } from './de/alerts.ts';
import { common } from './de/common.ts';
import { demo } from './de/demo.ts';
import { form } from './de/form.ts';
import { importing } from './de/importing.ts';
import { map } from './de/map.ts';
import { punctuality } from './de/punctuality.ts';
import { remarks } from './de/remarks.ts';
import { shell } from './de/shell.ts';
import { time } from './de/time.ts';
import { trip } from './de/trip.ts';

export const de: Catalogue = {
  about,
  alerts,
  common,
  demo,
  form,
  importing,
  map,
  punctuality,
  remarks,
  shell,
  time,
  trip,
};
