// Shared with app.config.ts.
export const URL_SCHEME = 'trainjourneytracker';
export const WIDGET_NAME = 'UpcomingTrip';
