import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { haptics } from '../../utils/haptics';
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
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemId]);
  const swipeable = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeable.current?.reset(), [itemId]);

  const renderDelete = (): ReactElement => (
    <Touchable aria-label={deleteLabel} aria-hidden={!isSwiped} onPress={onDelete} style={styles.delete}>
      <Icon name="trash-outline" color={colors.inverse} />
      <AppText size="small" bold color={colors.inverse}>
        {t('common.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderDelete}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={haptics.tap}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={styles.cover}>
        <Touchable
          testID={testID}
          style={styles.main}
          aria-label={label}
          accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
          onAccessibilityAction={onDelete}
          // A browser also reports the end of a swipe as a click.
          onPress={isSwiped ? undefined : onPress}
        >
          {children}
        </Touchable>
        {accessory}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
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
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxl,
    backgroundColor: colors.red,
  },
});
