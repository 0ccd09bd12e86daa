import type { Alert } from '../alerts/alert.ts';
import type { Mirror } from '../model/alerts.ts';
import { trainName } from '../model/train.ts';
import { shortStationName } from '../stations/names.ts';
import type { Translate } from '../text/translate.ts';
import { callTime, delayPhrase, disruptionText } from './call.ts';

/** "ICE 125 to Frankfurt" */
export function alertTitle(t: Translate, mirror: Mirror): string {
  const text = t('alerts.title', { train: trainName(mirror), destination: shortStationName(mirror.destName) });
  return mirror.demo ? t('alerts.demo', { text }) : text;
}

export function alertBody(t: Translate, alert: Alert): string {
  if (alert.kind === 'delay') {
    return t('alerts.delay', { delay: delayPhrase(t, alert.delayMin), station: alert.station, time: callTime(alert) });
  }
  if (alert.kind === 'cancellation') {
    const withdrawn = alert.restored.length > 0 && t('alerts.withdrawn', { stations: alert.restored.join(', ') });
    return [disruptionText(t, alert.disruptions), withdrawn].filter(Boolean).join('. ');
  }
  const { kind, station, platform, former } = alert;
  if (platform === null) return t(`alerts.${kind}Unknown`, { station, former });
  return t(`alerts.${kind}`, { station, platform, former });
}
