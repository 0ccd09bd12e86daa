export const common = {
  add: 'Add',
  addTrip: 'Add trip',
  appVersion: 'Train Journey Tracker {{version}}',
  back: 'Back',
  close: 'Close',
  delete: 'Delete',
  demoData: 'Demo data',
  edit: 'Edit',
  save: 'Save',
  tryAgain: 'Try again',
} as const;
