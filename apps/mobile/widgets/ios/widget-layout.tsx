import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetContent } from '@tjt/core/glance/widget-timeline';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { Palette } from '../palette';

export interface WidgetProps {
  content: WidgetContent;
  palette: Palette;
  url: string;
}

/**
 * Babel turns this function into a string, which the widget extension runs. It sees its arguments and the exports of
 * @expo/ui under their own names, and nothing else: no other import, no outer constant, no spread (a Babel helper).
 */
export function widgetLayout({ content, palette, url }: WidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';

  const line = (text: string, size: number, color: string, weight: 'regular' | 'bold' = 'regular'): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight }),
        monospacedDigit(),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
  // iOS 16 has neither container backgrounds nor content margins.
  const card = environment.widgetContentMargins
    ? [fill, containerBackground(palette.ground, 'widget'), widgetURL(url)]
    : [padding({ all: 12 }), fill, background(palette.ground), widgetURL(url)];

  if (!('glance' in content)) {
    return (
      <VStack alignment="leading" spacing={4} modifiers={card}>
        {line(content.title, 16, palette.text, 'bold')}
        {line(content.hint, 12, palette.secondary)}
      </VStack>
    );
  }

  const { glance } = content;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const calls = glance.calls.map(call => (
    <VStack key={call.verb} alignment="leading" spacing={0}>
      <HStack alignment="firstTextBaseline" spacing={4}>
        {line(call.time, isSmall && glance.calls.length > 1 ? 16 : 28, palette.text, 'bold')}
        {line(call.delay, 12, palette.delay[call.level], 'bold')}
      </HStack>
      {line(`${call.verb} · ${call.platform}`, 12, palette.text)}
    </VStack>
  ));

  return (
    <VStack alignment="leading" spacing={0} modifiers={card}>
      <HStack alignment="firstTextBaseline" spacing={4}>
        {line(glance.train, 14, palette.text, 'bold')}
        <Spacer minLength={0} />
        {line(glance.date, 12, palette.secondary)}
      </HStack>
      {line(glance.leg, isSmall ? 12 : 16, palette.text)}
      {glance.warning ? line(glance.warning, 12, palette.delay[glance.warningLevel], 'bold') : null}
      <Spacer minLength={0} />
      {isSmall ? calls : <HStack spacing={24}>{calls}</HStack>}
      <Spacer minLength={0} />
      {line(glance.source, 12, palette.secondary)}
    </VStack>
  );
}
