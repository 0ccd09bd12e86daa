import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from './AppText';

export function ErrorText({ text }: { text: string | null | undefined }): ReactElement | null {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <AppText role="alert" size="small" color={colors.red}>
      {text}
    </AppText>
  );
}
