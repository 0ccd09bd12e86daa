import { createContext, use, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space, TOUCH_TARGET } from '../../constants/theme';
import { AppText, BarText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { Grabber } from './SheetSurface';

export interface SheetHeading {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** Leads to the step before this one. Android's back button then does the same. */
  onBack?(): void;
}

export interface SheetHeaderProps extends SheetHeading {
  /** What a tap on the header does, for those who do not drag. */
  resize?: { label: string; onPress(): void };
  onClose(): void;
  onHeightChange(height: number): void;
}

/** About what the header takes, until it is measured. */
export const USUAL_HEADER_HEIGHT = 77;

const NARROW_SCREEN = 360;

export const SheetHeaderContext = createContext<SheetHeaderProps | null>(null);

/** It is the sheet's handle, which takes no props of ours; so the whole header drags the sheet. */
export function SheetHeader(): ReactElement {
  const { title, overline, resize, onBack, onClose, onHeightChange } = use(SheetHeaderContext)!;
  const { width } = useWindowDimensions();
  return (
    <View onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
      <Grabber />
      <View style={styles.header}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <View style={styles.titles}>
          <BarText>
            {overline && <Hint>{overline}</Hint>}
            <AppText role="heading" size={width < NARROW_SCREEN ? 'section' : 'heading'} bold>
              {title}
            </AppText>
          </BarText>
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {resize && <Pressable role="button" aria-label={resize.label} onPress={resize.onPress} style={styles.resize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  titles: { flex: 1 },
  resize: { ...StyleSheet.absoluteFill, right: space.xl + TOUCH_TARGET + space.md },
});
