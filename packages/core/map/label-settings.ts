import { setLabel, type Caption, type LabelText, type MeasureText } from './label-text.ts';
import type { Place, StopState } from './place.ts';

export interface Typesetting {
  zoom: number;
  screenWidth: number;
  fontScale: number;
  measure: MeasureText;
}

const SIZE = { end: 14, stop: 12, minor: 11 };
const MAX_FONT_SCALE = 1.6;
/** Of the screen. */
const WIDTH_SHARE = { card: 0.72, usual: 0.55, tight: 0.33 };
const FULL_NAMES_FROM_ZOOM = 9;

/** The ways to set a place's name, the best first. A name with a caption falls back on shorter and smaller ones. */
export function nameSettings(
  place: Place,
  state: StopState | undefined,
  otherPlaces: Caption[],
  typesetting: Typesetting
): LabelText[] {
  const { zoom, screenWidth, fontScale, measure } = typesetting;
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const captions = state?.captions ?? [];
  const isEnd = place.role === 'legEnd' || place.role === 'change';
  const set = (name: string, size: number, isTight = false): LabelText => {
    const font = { size, bold: isEnd || Boolean(state?.isNext) };
    const captionFont = { size: Math.min(size, SIZE.stop * scale), bold: true };
    const own = isTight ? captions.slice(0, 1) : captions;
    const content = { name, font, captionFont, captions: [...own, ...otherPlaces] };
    return setLabel(content, screenWidth * (isTight ? WIDTH_SHARE.tight : WIDTH_SHARE.usual), measure);
  };

  if (place.role === 'nonStop' || place.role === 'town') return [set(place.shortName, SIZE.minor * scale)];
  if (!isEnd && captions.length === 0) {
    return [set(zoom >= FULL_NAMES_FROM_ZOOM ? place.name : place.shortName, SIZE.stop * scale)];
  }
  const size = (isEnd ? SIZE.end : SIZE.stop) * scale;
  const settings = [set(place.shortName, size), set(place.shortName, SIZE.stop, true)];
  return isEnd || zoom >= FULL_NAMES_FROM_ZOOM ? [set(place.name, size), ...settings] : settings;
}

/** The ways to set the card of a tapped stop: in the user's text size, or else in the usual one. */
export function cardSettings({ name }: Place, captions: Caption[], typesetting: Typesetting): LabelText[] {
  const { screenWidth, fontScale, measure } = typesetting;
  return [Math.min(fontScale, MAX_FONT_SCALE), 1].map(scale => {
    const font = { size: SIZE.end * scale, bold: true };
    const captionFont = { size: SIZE.end * scale, bold: false };
    return setLabel({ name, font, captions, captionFont, isCard: true }, screenWidth * WIDTH_SHARE.card, measure);
  });
}
