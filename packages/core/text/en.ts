import { about } from './en/about.ts';
import { alerts } from './en/alerts.ts';
import { common } from './en/common.ts';
import { demo } from './en/demo.ts';
import { form } from './en/form.ts';
import { importing } from './en/importing.ts';
import { map } from './en/map.ts';
import { punctuality } from './en/punctuality.ts';
import { remarks } from './en/remarks.ts';
import { shell } from './en/shell.ts';
import { time } from './en/time.ts';
import { trip } from './en/trip.ts';

export const en = { about, alerts, common, demo, form, importing, map, punctuality, remarks, shell, time, trip };
