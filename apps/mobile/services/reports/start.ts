import { startReports } from './error-reports';

startReports();
