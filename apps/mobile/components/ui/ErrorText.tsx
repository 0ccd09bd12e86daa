import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from './AppText';

interface ErrorTextProps {
  text: string | null | undefined;
  /** Amber, for something to check that need not be wrong. */
  color?: string;
}

export function ErrorText({ text, color = colors.red }: ErrorTextProps): ReactElement | null {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <AppText role="alert" size="small" color={color}>
      {text}
    </AppText>
  );
}
