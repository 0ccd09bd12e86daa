import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { Grabber } from './SheetSurface';

export interface SheetHeading {
  title: string;
  /** A line above the title. */
  overline?: string;
}

export const SheetHeaderContext = createContext<SheetHeading & { onClose(): void }>({ title: '', onClose() {} });

/** It is the sheet's handle, which takes no props of ours; so the whole header drags the sheet. */
export function SheetHeader(): ReactElement {
  const { title, overline, onClose } = use(SheetHeaderContext);
  return (
    <View>
      <Grabber />
      <View style={styles.header}>
        <View style={styles.titles}>
          {overline && <Hint>{overline}</Hint>}
          <AppText role="heading" size="heading" bold>
            {title}
          </AppText>
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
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
});
