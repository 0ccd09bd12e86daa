import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../constants/theme';
import { useOverlays } from '../../context/overlays';
import { useIsOffline, useOfflineText } from '../../hooks/sync/useOffline';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TOAST_DURATION = 4000;
const BANNER_HEIGHT = 40;

/** How much of the screen's top the status bar and the offline banner take. */
export function useTopInset(): number {
  const { top } = useSafeAreaInsets();
  return useIsOffline() ? top + BANNER_HEIGHT : top;
}

/** The small pills at the top: the offline banner, and a passing message. */
export function Notices(): ReactElement {
  const { top } = useSafeAreaInsets();
  const offlineText = useOfflineText();
  const toast = useOverlays(state => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), TOAST_DURATION);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.notices, { top: top + space.sm }]}>
      {offlineText && <Notice icon="cloud-offline-outline" text={offlineText} />}
      {toast && <Notice icon="information-circle-outline" text={toast.text} />}
    </View>
  );
}

function Notice({ icon, text }: { icon: IconName; text: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="status" style={styles.pill}>
      <Icon name={icon} size={16} />
      <AppText size="small" maxFontSizeMultiplier={1.2} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.strongHairline,
    backgroundColor: colors.field,
  },
  text: { flexShrink: 1 },
});
