import { metresPerPoint, type Camera } from '@tjt/core/map/camera';
import { scaleBar } from '@tjt/core/map/scale-bar';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { t } from '../../../constants/language';
import { colors, radius, space } from '../../../constants/theme';
import { mapColors } from '../look';

/** The credit and the scale, just above the sheet. About names each source in full. */
export function MapFoot({ camera, bottom }: { camera: Camera; bottom: number }): ReactElement {
  const { text, width } = scaleBar(metresPerPoint(camera));
  return (
    <View style={[styles.foot, { bottom: bottom + space.xs }]}>
      <View style={styles.plate}>
        <Text style={styles.text}>{t('map.credit')}</Text>
      </View>
      <View testID="map-scale" style={styles.plate}>
        <Text style={styles.text}>{text}</Text>
        <View style={[styles.bar, { width }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  // It hides the route, which would run through the text.
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: mapColors.land,
  },
  text: { fontSize: 9, color: colors.secondary },
  bar: { height: 4, borderWidth: 1, borderTopWidth: 0, borderColor: colors.secondary },
});
