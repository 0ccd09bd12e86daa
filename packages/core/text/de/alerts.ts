import type { Catalogue } from '../catalogue.ts';

export const alerts: Catalogue['alerts'] = {
  title: '{{train}} nach {{destination}}',
  demo: '{{text}} (Demodaten)',
  delay: 'Jetzt {{delay}}. Ankunft in {{station}} um {{time}}',
  departurePlatform: 'Abfahrt in {{station}} von Gleis {{platform}} statt {{former}}',
  departurePlatformUnknown: 'Abfahrt in {{station}} nicht mehr von Gleis {{former}}. Achte auf die Anzeigen im Bahnhof',
  arrivalPlatform: 'Ankunft in {{station}} auf Gleis {{platform}} statt {{former}}',
  arrivalPlatformUnknown: 'Ankunft in {{station}} nicht mehr auf Gleis {{former}}. Das neue ist nicht bekannt',
  withdrawn: 'Hält doch in {{stations}}',
  refused: 'Mitteilungen sind aus. {{reason}}',
  tooManyTrips: 'Mitteilungen gibt es für höchstens {{limit}} Reisen',
  tooFarAhead: 'Bis zu dieser Reise sind es mehr als zwei Jahre',
  tripDeleted: 'Diese Reise wurde gelöscht',
  blocked: 'Mitteilungen sind in den Systemeinstellungen gesperrt und wurden deshalb ausgeschaltet',
  siteSettings: 'Erlaube Mitteilungen in den Einstellungen der Seite, neben der Adresse im Browser',
  switch: {
    label: 'Mitteilungen',
    hint: 'Verspätungen ab 5 Minuten, Gleiswechsel und Ausfälle. Sendet diese Reise ohne Notiz an den Server.',
    denied:
      'Mitteilungen sind für diese App gesperrt. Erlaube sie in den Systemeinstellungen und schalte sie dann hier ein.',
    openSettings: 'Einstellungen öffnen',
    waitingForServer: 'Noch nicht aktiv. Mitteilungen beginnen, sobald der Server erreichbar ist.',
    waitingForRun: 'Noch nicht aktiv. Mitteilungen beginnen, sobald die Fahrt und deine Halte bekannt sind.',
    ownTimes: 'Solange diese Reise andere Zeiten als der Fahrplan hat, kommen keine Mitteilungen.',
    noLiveSource: 'Es kommen keine Mitteilungen: Dieser Server hat keine Echtzeitdaten.',
    over: 'Diese Reise ist vorbei',
  },
};
