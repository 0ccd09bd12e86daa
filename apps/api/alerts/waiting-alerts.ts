import { randomUUID } from 'node:crypto';
import type { Alert } from '@tjt/core/alerts/alert';
import type { Notified } from '@tjt/core/alerts/notified';
import { isOfUse, renewAlert, type Findings } from '@tjt/core/alerts/triggers';
import { ALERT_KINDS, type AlertEvent, type AlertKind, type Mirror } from '@tjt/core/model/alerts';
import type { TripState } from '@tjt/core/status/trip-state';
import type { Translate } from '@tjt/core/text/translate';
import { alertBody, alertTitle } from '@tjt/core/wording/alert';

/** An alert from a file of format 1 has English words in place of facts. */
type WaitingAlert = { id: string } & ({ alert: Alert; demo?: true } | { body: string });

/** The alerts that a phone has not acknowledged: of each kind, the newest. */
export type Waiting = Partial<Record<AlertKind, WaitingAlert>>;

/** Adds what was found, and keeps of the rest only what is still true and of use. */
export function updateWaiting(
  before: Waiting,
  findings: Findings,
  state: TripState
): { waiting: Waiting; notified: Notified } {
  const waiting: Waiting = {};
  const notified = { ...findings.notified };

  for (const kind of ALERT_KINDS) {
    const found = findings.alerts.find(alert => alert.kind === kind);
    const earlier = before[kind];
    if (found) {
      waiting[kind] = { id: randomUUID(), alert: found, ...(state.journey.demo && { demo: true }) };
    } else if (earlier && isOfUse(kind, state, findings.notified)) {
      waiting[kind] = renewed(earlier, state);
    } else if (earlier && state.status === 'cancelled' && kind !== 'cancellation') {
      // The traveller never heard it, and needs to if the cancellation is withdrawn.
      if (kind !== 'delay' || state.phase !== 'over') delete notified[kind];
    }
  }
  const delay = waiting.delay && 'alert' in waiting.delay ? waiting.delay.alert : null;
  if (delay?.kind === 'delay') notified.delay = delay.delayMin;
  return { waiting, notified };
}

function renewed(waiting: WaitingAlert, state: TripState): WaitingAlert | undefined {
  if (!('alert' in waiting)) return waiting;
  const alert = renewAlert(waiting.alert, state);
  return alert ? { ...waiting, alert } : undefined;
}

export function wordEvents(t: Translate, tripId: string, mirror: Mirror, waiting: Waiting): AlertEvent[] {
  const bodyOf = (each: WaitingAlert): string => {
    if (!('alert' in each)) return each.body;
    const text = alertBody(t, each.alert);
    // The phone does not know yet that its trip is on a demo train, so the title will not say so.
    return each.demo && !mirror.demo ? t('alerts.demo', { text }) : text;
  };
  return ALERT_KINDS.flatMap(kind => {
    const each = waiting[kind];
    return each ? { id: each.id, tripId, kind, title: alertTitle(t, mirror), body: bodyOf(each) } : [];
  });
}
