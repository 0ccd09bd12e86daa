import type { Call } from '@tjt/core/status/call';
import { delayBadge } from '@tjt/core/wording/call';
import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { delayColors } from '../../constants/theme';
import { Tag } from '../ui/Tag';

/** Nothing for an unknown delay, which must not pass for "on time". */
export function DelayBadge({ call }: { call: Call }): ReactElement | null {
  const text = delayBadge(t, call);
  return text === null ? null : <Tag testID="delay-badge" text={text} color={delayColors[call.level]} />;
}
