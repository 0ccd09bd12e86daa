import type { Box } from '@tjt/core/map/geometry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { IconButton } from '../ui/IconButton';

const WIDTH = 48;

/** It includes the follow button even while that is hidden, so that the camera stays put when the dot appears. */
export function controlsBox(mapWidth: number, top: number): Box {
  return { x: mapWidth - space.lg - WIDTH, y: top + space.md, width: WIDTH, height: 3 * WIDTH + space.sm };
}

interface MapControlsProps {
  box: Box;
  hasRoute: boolean;
  hasDot: boolean;
  following: boolean;
  onFit(): void;
  onToggleFollow(): void;
  onOpenAbout(): void;
}

export function MapControls(props: MapControlsProps): ReactElement {
  const { box, hasRoute, hasDot, following, onFit, onToggleFollow, onOpenAbout } = props;
  return (
    <View style={[styles.controls, { left: box.x, top: box.y }]}>
      <View style={[styles.pill, styles.tall]}>
        <IconButton bare icon="scan-outline" label={hasRoute ? 'Fit my trip' : 'Show all of Germany'} onPress={onFit} />
        <IconButton bare icon="information-circle-outline" label="About" onPress={onOpenAbout} />
      </View>
      {/* The dot itself may be off the screen, and a screen reader cannot reach a native map's markers. */}
      {hasDot && (
        <View style={[styles.pill, following && styles.engaged]}>
          <IconButton
            bare
            icon={following ? 'train' : 'train-outline'}
            label={following ? 'Stop following the train' : 'Follow the train'}
            onPress={onToggleFollow}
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
