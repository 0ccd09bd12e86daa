import { CARD_PADDING, type LabelRow } from '@tjt/core/map/label-text';
import type { Label, Marker } from '@tjt/core/map/markers';
import type { PlaceRole } from '@tjt/core/map/place';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { colors, delayColors, radius } from '../../constants/theme';
import { mapColors } from './look';
import { Shape, TextRow, type TextRowProps } from './marker-parts';

/** A phone's text width is estimated. In a wider font a row runs this far past its box before it is cut short. */
export const TEXT_SLACK = 14;

const NAME_COLORS: Record<PlaceRole, string> = {
  change: colors.text,
  legEnd: colors.text,
  onLeg: mapColors.legName,
  runEnd: mapColors.restName,
  offLeg: mapColors.restName,
  nonStop: mapColors.restName,
  town: mapColors.minorName,
};

function colorOf({ level }: LabelRow, { role, cancelled, state }: Marker, isCard: boolean): string {
  if (level === null && cancelled) return colors.red;
  if (state?.isPassed && !isCard) return mapColors.passed;
  if (level === 'unknown') return mapColors.legName;
  if (level !== null) return delayColors[level];
  return isCard || state?.isNext ? colors.text : NAME_COLORS[role];
}

/** A place's name with its captions, in exactly the box that the layout gave it. */
export function PlaceLabel({ marker, label }: { marker: Marker; label: Label }): ReactElement {
  const { width, height, rows, isCard } = label;
  const align = isCard ? 'left' : label.align;
  const styleOf = (row: LabelRow): TextRowProps['style'] => ({
    color: colorOf(row, marker, isCard),
    fontSize: row.font.size,
    fontWeight: row.font.bold ? '700' : '500',
    fontStyle: marker.role === 'town' ? 'italic' : 'normal',
    lineHeight: row.height,
    textAlign: align,
    textDecorationLine: marker.cancelled && row.level === null ? 'line-through' : 'none',
  });
  return (
    <Shape testID={isCard ? 'stop-card' : 'place-name'} style={{ width, height, ...(isCard && styles.card) }}>
      <Shape style={styles[align]}>
        {rows.map((row, index) => (
          <TextRow key={index} style={styleOf(row)}>
            {row.text}
          </TextRow>
        ))}
      </Shape>
    </Shape>
  );
}

const styles = {
  card: {
    padding: CARD_PADDING - 1,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.strongHairline,
    backgroundColor: colors.raised,
  },
  left: { marginRight: -TEXT_SLACK },
  center: { marginInline: -TEXT_SLACK },
  right: { marginLeft: -TEXT_SLACK },
} satisfies Record<string, ViewStyle>;
