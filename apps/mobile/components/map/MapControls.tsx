import type { Box } from '@tjt/core/map/geometry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, radius, space } from '../../constants/theme';
import { releaseCamera, showLeg, showTrain } from '../../context/camera';
import { IconButton } from '../ui/IconButton';

const WIDTH = 48;
const HEIGHT = 3 * WIDTH + space.sm;

/** How much of the map the controls need, from below the status bar and notices. */
export const CONTROLS_ROOM = space.md + HEIGHT + space.sm;

/** It includes the follow button even while that is hidden, so that the camera stays put when the dot appears. */
export function controlsBox(mapWidth: number, top: number): Box {
  return { x: mapWidth - space.lg - WIDTH, y: top + space.md, width: WIDTH, height: HEIGHT };
}

interface MapControlsProps {
  box: Box;
  hasRoute: boolean;
  hasDot: boolean;
  following: boolean;
  onOpenAbout(): void;
}

export function MapControls({ box, hasRoute, hasDot, following, onOpenAbout }: MapControlsProps): ReactElement {
  return (
    <View style={[styles.controls, { left: box.x, top: box.y }]}>
      <View style={[styles.pill, styles.tall]}>
        <IconButton
          bare
          icon="scan-outline"
          label={t(hasRoute ? 'shell.controls.fit' : 'shell.controls.fitGermany')}
          onPress={showLeg}
        />
        <IconButton bare icon="information-circle-outline" label={t('about.title')} onPress={onOpenAbout} />
      </View>
      {/* The dot itself may be off the screen, and a screen reader cannot reach a native map's markers. */}
      {hasDot && (
        <View style={[styles.pill, following && styles.engaged]}>
          <IconButton
            bare
            icon={following ? 'train' : 'train-outline'}
            label={t(following ? 'shell.controls.stopFollowing' : 'shell.controls.follow')}
            onPress={following ? releaseCamera : showTrain}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', gap: space.sm },
  pill: {
    width: WIDTH,
    height: WIDTH,
    alignItems: 'center',
    justifyContent: 'space-around',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  tall: { height: 2 * WIDTH },
  engaged: { backgroundColor: colors.strongHairline, borderColor: colors.text },
});
