import type { Catalogue } from '../catalogue.ts';

export const shell: Catalogue['shell'] = {
  tabs: { Map: 'Karte', Trips: 'Reisen' },
  trips: {
    upcoming: 'Bevorstehend',
    past: 'Vergangen',
    noneHint: 'Hier stehen die Reisen, die du hinzufügst.',
  },
  sheet: { expand: 'Ansicht vergrößern', shrink: 'Ansicht verkleinern' },
  controls: {
    fit: 'Meine Reise zeigen',
    fitGermany: 'Ganz Deutschland zeigen',
    follow: 'Dem Zug folgen',
    stopFollowing: 'Dem Zug nicht mehr folgen',
  },
  location: {
    show: 'Meinen Standort zeigen',
    hide: 'Meinen Standort ausblenden',
    marker: 'Dein Standort',
    denied: 'Kein Zugriff auf deinen Standort',
    notFound: 'Dein Standort wurde nicht gefunden',
    permission: 'Dein Standort erscheint auf der Karte, wenn du es möchtest. Er bleibt auf diesem Gerät.',
  },
  demoFailed: 'Der Demozug konnte nicht hinzugefügt werden',
  discard: {
    title: 'Eingaben verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirmLabel: 'Verwerfen',
    cancelLabel: 'Weiter bearbeiten',
  },
  leaveForm: {
    title: 'Formular verlassen?',
    message: 'Was du nicht gespeichert hast, geht verloren.',
    stay: 'Hierbleiben',
    showTrip: 'Reise zeigen',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    safe: 'Deine Reisen sind weiterhin gespeichert.',
    hint: 'Passiert das wieder, kann es an einer Reise liegen. Lade ihre Halte und Strecke neu oder lösche sie.',
    reload: '{{train}} neu laden',
    reloadFailed: 'Die Reise konnte nicht neu geladen werden',
  },
  start: {
    noServer: 'Kein Server eingerichtet',
    noServerHint: '{{cause}}. Baue die App neu, mit einer Adresse, die mit https:// beginnt.',
    otherTab: 'In einem anderen Tab geöffnet',
    otherTabHint: 'Deine Reisen können nur in einem Tab geöffnet sein. Schließe den anderen.',
    newerData: 'Aktualisiere die App',
    newerDataHint:
      'Eine neuere Version hat deine Reisen gespeichert. Nichts ist verloren, aber nur sie kann die Reisen öffnen.',
    notOpened: 'Deine Reisen konnten nicht geöffnet werden',
    notOpenedHint: 'Es wurde nichts verändert. Technische Meldung: {{cause}}',
  },
  alertChannel: 'Verspätungen, Gleiswechsel und Ausfälle',
  widget: { name: 'Nächste Reise', description: 'Zeiten, Verspätung und Gleis deines nächsten Zuges.' },
};
