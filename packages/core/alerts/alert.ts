import type { Disruption } from '../status/disruption.ts';
import type { Basis } from '../status/expected-times.ts';

export interface DelayAlert {
  kind: 'delay';
  station: string;
  delayMin: number;
  expected: number | null;
  basis: Basis;
}

export interface PlatformAlert {
  kind: 'departurePlatform' | 'arrivalPlatform';
  station: string;
  /** Null where the train has moved to a platform that is not known. */
  platform: string | null;
  former: string;
}

export interface CancellationAlert {
  kind: 'cancellation';
  /** All that is cancelled, since this alert may replace an earlier one that was never collected. */
  disruptions: Disruption[];
  /** The stations where the train stops after all. */
  restored: string[];
}

/** Something that a traveller should be told, in facts. It is worded when the phone collects it. */
export type Alert = DelayAlert | PlatformAlert | CancellationAlert;
