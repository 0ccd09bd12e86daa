import { freeArea, screenProjection, type Viewport } from '../map/camera.ts';
import { centreOf, distanceBetween, distanceToBox, encloses, grow, overlaps, type Box } from '../map/geometry.ts';
import type { LayoutOptions, Marker } from '../map/markers.ts';

const phone = (width: number, height: number, top: number): Viewport => ({
  width,
  height,
  top,
  bottom: 240,
  controls: { x: width - 64, y: top + 12, width: 48, height: 152 },
});

/** The map on a small, a usual and a large phone, with the low sheet. */
export const PHONES = [phone(320, 520, 20), phone(390, 760, 47), phone(430, 850, 59)];

/** Each marker with its place on the screen, and its label's. */
export function onScreen(markers: readonly Marker[], { camera, viewport }: LayoutOptions) {
  const toScreen = screenProjection(camera, viewport);
  return markers.map(marker => {
    const at = toScreen(marker.point);
    const box: Box | null = marker.label && { ...marker.label, x: at.x + marker.label.x, y: at.y + marker.label.y };
    return { ...marker, at, box };
  });
}

/** Every way in which a layout breaks the rule for names. */
export function nameFaults(markers: readonly Marker[], options: LayoutOptions): string[] {
  const shown = onScreen(markers, options);
  const { viewport } = options;
  const faults: string[] = [];
  for (const own of shown) {
    const { box, name, at } = own;
    if (!box) continue;
    if (!encloses(freeArea(viewport), box) || overlaps(box, viewport.controls)) faults.push(`${name} is cut off`);
    for (const other of shown) {
      if (other === own) continue;
      if (other.box && overlaps(grow(box, 3), other.box)) faults.push(`${name} runs into ${other.name}`);
      const isNearer =
        distanceToBox(box, other.at) <= distanceToBox(box, at) ||
        distanceBetween(centreOf(box), other.at) <= distanceBetween(centreOf(box), at);
      if (isNearer && !own.label?.isCard) faults.push(`${name} stands by ${other.name}`);
    }
  }
  return faults;
}
