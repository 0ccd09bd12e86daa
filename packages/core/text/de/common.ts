import type { Catalogue } from '../catalogue.ts';

export const common: Catalogue['common'] = {
  add: 'Hinzufügen',
  addTrip: 'Reise hinzufügen',
  appVersion: 'Train Journey Tracker {{version}}',
  back: 'Zurück',
  close: 'Schließen',
  delete: 'Löschen',
  demoData: 'Demodaten',
  edit: 'Bearbeiten',
  save: 'Speichern',
  tryAgain: 'Erneut versuchen',
};
