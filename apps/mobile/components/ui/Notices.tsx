import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { hideToast, useOverlays, type ToastAction } from '../../context/overlays';
import { useIsOffline, useOfflineText } from '../../hooks/sync/useOffline';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TOAST_DURATION = 4000;
const ACTION_TOAST_DURATION = 8000;
const BANNER_HEIGHT = 40;
/** Every screen and sheet has its buttons at the top right. A toast stays left of them. */
const BUTTON_COLUMN = space.xl + TOUCH_TARGET + space.sm;

/** How much of the screen's top the status bar and the offline banner take. */
export function useTopInset(): number {
  const { top } = useSafeAreaInsets();
  return useIsOffline() ? top + BANNER_HEIGHT : top;
}

interface NoticesProps {
  /** Puts a toast this far above the screen's foot, where the top holds a title. */
  toastBottom?: number;
}

/** The small pills at the top: the offline banner, and a passing message. */
export function Notices({ toastBottom }: NoticesProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const toast = useOverlays(state => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION : TOAST_DURATION);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.notices, { top: top + space.sm, bottom: (toastBottom ?? 0) + space.sm }]}>
      {isOffline && <OfflineNotice />}
      {toast && (
        <View style={[styles.toast, toastBottom !== undefined && styles.low]}>
          <Notice icon="information-circle-outline" {...toast} />
        </View>
      )}
    </View>
  );
}

function OfflineNotice(): ReactElement {
  return <Notice icon="cloud-offline-outline" text={useOfflineText()} />;
}

function Notice({ icon, text, action }: { icon: IconName; text: string; action?: ToastAction }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View role="status" style={[styles.pill, !action && styles.untouchable]}>
      {!action && <Icon name={icon} size={16} />}
      <AppText size="small" maxFontSizeMultiplier={1.2} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <AppText size="small" bold maxFontSizeMultiplier={1.2}>
            {action.label}
          </AppText>
        </Touchable>
      )}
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
    pointerEvents: 'box-none',
  },
  toast: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginRight: BUTTON_COLUMN - space.sm,
    pointerEvents: 'box-none',
  },
  low: { marginTop: 'auto' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.strongHairline,
    backgroundColor: colors.field,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: 6 },
  action: { justifyContent: 'center', paddingLeft: space.sm },
});
