import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { Glance } from '@tjt/core/glance/glance';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { Palette } from '../palette';

export interface ActivityProps {
  glance: Glance;
  /** Shown from the activity's stale date on. */
  laterGlance: Glance;
  palette: Palette;
}

/** Runs as a string in the widget extension, under the limits that widget-layout.tsx describes. */
export function activityLayout(props: ActivityProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';

  const { palette } = props;
  const glance = environment.isStale ? props.laterGlance : props.glance;
  const leading = glance.calls[0];
  const tone = glance.warning ? palette.delay[glance.warningLevel] : palette.delay[leading.level];

  const regular = (text: string, size: number, color: string): ReactElement => (
    <Text modifiers={[font({ size }), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.7)]}>{text}</Text>
  );
  const strong = (text: string, size: number, color: string, lines = 1): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        foregroundStyle(color),
        lineLimit(lines),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  const icon = <Image systemName={glance.warning ? 'exclamationmark.triangle.fill' : 'tram.fill'} color={tone} />;
  const train = strong(glance.train, 16, palette.text);
  const details = (
    <VStack alignment="leading" spacing={2}>
      {glance.warning ? strong(glance.warning, 14, palette.delay[glance.warningLevel], 2) : null}
      {glance.calls.map(call => (
        <HStack key={call.verb} alignment="firstTextBaseline" spacing={8}>
          {regular(call.verb, 14, palette.secondary)}
          {strong(call.time, 20, palette.text)}
          {strong(call.delay, 14, palette.delay[call.level])}
          <Spacer minLength={0} />
          {regular(call.platform, 16, palette.text)}
        </HStack>
      ))}
      {regular(glance.source, 12, palette.secondary)}
    </VStack>
  );

  return {
    banner: (
      <VStack spacing={4} modifiers={[padding({ all: 16 }), activityBackgroundTint(palette.ground)]}>
        <HStack spacing={8}>
          {train}
          <Spacer minLength={0} />
          {regular(glance.leg, 14, palette.text)}
        </HStack>
        {details}
      </VStack>
    ),
    compactLeading: strong(leading.brief.time, 14, tone),
    compactTrailing: glance.warning ? icon : regular(leading.brief.platform, 14, palette.text),
    minimal: icon,
    expandedLeading: train,
    expandedTrailing: icon,
    expandedCenter: regular(glance.leg, 14, palette.text),
    expandedBottom: details,
  };
}
