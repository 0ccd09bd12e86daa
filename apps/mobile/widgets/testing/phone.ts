import { at, journeyOf, readingOf } from '@tjt/core/testing/journeys';
import { insertJourney } from '../../services/storage/journey-table';
import { createServices } from '../../services/services';
import { testServices } from '../../testing/services';

/** A phone with saved journeys, a clock that tests set, and an app that can be started afresh. */
export async function phoneWith(journeys = [journeyOf()], time = '08:00') {
  let now = at(time);
  const { clock, api, database, ...rest } = await testServices({ clock: () => now });
  for (const journey of journeys) await insertJourney(database, journey);
  const startApp = () => createServices({ ...rest, clock, api, database });

  const phone = {
    services: await startApp(),
    setTime: (later: string) => void (now = at(later)),
    restart: async () => void (phone.services = await startApp()),
    receive: (stopovers, id = 'trip') =>
      phone.services.store.update(id, journey => ({ ...journey, stopovers, reading: readingOf(stopovers, now) })),
  };
  return phone;
}
