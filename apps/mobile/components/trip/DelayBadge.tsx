import { delayLevel, formatDelay } from '@tjt/core/status/delay';
import type { ReactElement } from 'react';
import { delayColors } from '../../constants/theme';
import { Tag } from '../ui/Tag';

/** Nothing for an unknown delay, which must not pass for "on time". */
export function DelayBadge({ delayMin }: { delayMin: number | null }): ReactElement | null {
  if (delayMin === null) return null;
  const text = delayMin === 0 ? 'On time' : formatDelay(delayMin);
  return <Tag testID="delay-badge" text={text} color={delayColors[delayLevel(delayMin)]} />;
}
