import type { Call } from '@tjt/core/status/call';
import { delayLevel } from '@tjt/core/status/delay';
import { formatTime } from '@tjt/core/time/format';
import type { ReactElement } from 'react';
import { colors, delayColors } from '../../constants/theme';
import { AppText, type AppTextProps } from '../ui/AppText';

function colorOf({ cancelled, delayMin }: Call): string {
  if (cancelled) return colors.red;
  return delayMin === null ? colors.text : delayColors[delayLevel(delayMin)];
}

/** The expected time of an arrival or departure, in its delay's colour if that is known. */
export function CallTime({ call, ...text }: { call: Call } & AppTextProps): ReactElement {
  return (
    <AppText bold={call.delayMin !== null} struck={call.cancelled} color={colorOf(call)} {...text}>
      {formatTime(call.expected)}
    </AppText>
  );
}
