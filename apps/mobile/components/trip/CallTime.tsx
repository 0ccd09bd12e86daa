import type { Call } from '@tjt/core/status/call';
import { callTime } from '@tjt/core/wording/call';
import type { ReactElement } from 'react';
import { colors, delayColors } from '../../constants/theme';
import { AppText, type AppTextProps } from '../ui/AppText';

/** The expected time of an arrival or departure, in its delay's colour if that is known. */
export function CallTime({ call, ...text }: { call: Call } & AppTextProps): ReactElement {
  const color = call.level === 'unknown' ? colors.text : delayColors[call.level];
  return (
    <AppText bold={call.delayMin !== null} struck={call.cancelled} color={color} {...text}>
      {callTime(call)}
    </AppText>
  );
}
