import type { Catalogue } from '../catalogue.ts';

export const about: Catalogue['about'] = {
  title: 'Über die App',
  privacy: 'Datenschutz',
  privacyText:
    'Es gibt kein Konto und kein Tracking: Reisen und Notizen bleiben auf diesem Gerät, und Tickets werden gelesen, aber nie gespeichert. Die App fragt den Server nach deinen Zügen. Er speichert eine Reise nur, wenn du ihre Mitteilungen einschaltest.',
  reports: 'Fehlerberichte',
  reportsHint:
    'Meldet Sentry, welcher Fehler an welcher Stelle der App auftrat. Ohne Reisen, Tickets, Namen oder Bildschirmfotos.',
  noReportsHint: 'Diese Version sendet keine. Deine Wahl gilt auch für spätere Versionen.',
  choiceNotSaved: 'Deine Wahl konnte nicht gespeichert werden. Versuche es erneut.',
  data: 'Daten',
  lastNamedSources: 'Der Server ist nicht erreichbar. Diese Quellen hat er zuletzt genannt.',
  sourcesUnknown: 'Die Quellen des Servers stehen hier, sobald er erreichbar ist.',
  googleMaps:
    'Google Maps, © Google. Es gelten die Bedingungen (maps.google.com/help/terms_maps) und die Hinweise zum Datenschutz von Google.',
  licences: 'Open-Source-Lizenzen',
  licencesNotLoaded: 'Die Lizenzen konnten nicht geladen werden. Versuche es erneut.',
  notices: {
    timetable: 'Fahrplan',
    timetableAndLiveData: 'Fahrplan und Echtzeitdaten',
    liveData: 'Echtzeitdaten',
    boards: 'Bahnhofstafeln',
    track: 'Streckennetz',
    stations: 'Bahnhöfe',
    punctuality: 'Pünktlichkeit',
    map: 'Karte',
    icons: 'Symbole',
    demoTrains: 'Demodaten: Züge, Zeiten, Gleise und Verspätungen sind erfunden',
    stationsCredit: 'DB InfraGO (CC BY 4.0) und © OpenStreetMap-Mitwirkende (ODbL), über db-hafas-stations',
    iconsCredit: 'Ionicons, © Ionic (MIT)',
    previewMap: 'Natural Earth (gemeinfrei); GeoNames (CC BY 4.0)',
    openStreetMap: '© OpenStreetMap-Mitwirkende, ODbL',
    builtInTrack: '© OpenStreetMap-Mitwirkende, ODbL; über railroute-ts',
    dbTrack: 'DB InfraGO AG (früher DB Netz AG), CC BY 4.0; vereinfacht',
    unknownTrack: 'Strecken ohne Quellenangabe, möglicherweise © OpenStreetMap-Mitwirkende, ODbL',
    history: 'Deutsche Bahn, gesammelt von piebro/deutsche-bahn-data (CC BY 4.0); je Monat gemittelt',
    demoHistory: 'Demodaten: Die Statistik ist erfunden',
  },
};
