import type { Call } from '@tjt/core/status/call';
import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../ui/AppText';
import { Hint } from '../ui/Hint';

export function hasPlatform({ platform, formerPlatform, cancelled }: Call): boolean {
  return !cancelled && (platform ?? formerPlatform) !== null;
}

/** A call's platform, after the planned one struck through if it has changed. */
export function Platform({ call, ...text }: { call: Call } & AppTextProps): ReactElement {
  const { platform, formerPlatform } = call;
  return (
    <>
      {formerPlatform !== null && (
        <Hint struck size={text.size === 'title' ? 'large' : 'small'}>
          {formerPlatform}
        </Hint>
      )}
      <AppText size="small" bold={formerPlatform !== null} {...text}>
        {platform ?? (formerPlatform === null ? '–' : '?')}
      </AppText>
    </>
  );
}
