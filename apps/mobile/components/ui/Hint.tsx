import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { AppText, type AppTextProps } from './AppText';

/** Small, quiet text beside the main thing. */
export function Hint(props: AppTextProps): ReactElement {
  return <AppText size="small" color={colors.secondary} {...props} />;
}
