import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useSwipeAction } from '../../hooks/ui/useSwipeAction';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  /** A list uses its rows again for other items, and a swipe must not pass from one to the next. */
  itemId: string;
  label: string;
  deleteLabel: string;
  testID?: string;
  onPress(): void;
  onDelete(): void;
  /** A button of its own at the row's right end. */
  accessory: ReactNode;
  children: ReactNode;
}

/** A row that can be tapped, or swiped left to uncover Delete. Screen readers get Delete as an action. */
export function SwipeToDelete({
  itemId,
  label,
  deleteLabel,
  testID,
  onPress,
  onDelete,
  accessory,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { gesture, style, isSwiped, close, onActionLayout } = useSwipeAction(itemId);
  return (
    <View style={styles.row}>
      {isSwiped && (
        <Touchable aria-label={deleteLabel} onPress={onDelete} onLayout={onActionLayout} style={styles.delete}>
          <Icon name="trash-outline" color={colors.inverse} />
          <AppText size="small" bold color={colors.inverse}>
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.cover, style]}>
          <Touchable
            testID={testID}
            style={styles.main}
            aria-label={label}
            accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
            onAccessibilityAction={onDelete}
            onPress={onPress}
          >
            {children}
          </Touchable>
          {accessory}
          {isSwiped && <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  main: { flex: 1 },
  delete: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxl,
    backgroundColor: colors.red,
  },
});
