import type { LatLon } from '@tjt/core/geo/distance';
import { flatten, visiblePoints, type Picture } from '@tjt/core/map/flat-line';
import { grow } from '@tjt/core/map/geometry';
import { LineUtil, SVG, svg, type Map, type Point } from 'leaflet';

/** Lines are drawn this share of the screen beyond each edge, since they are redrawn only when a move ends. */
const OVERDRAW = 0.6;
/** A wide stroke shows from this far outside the picture. */
const STROKE_REACH = 10;

export interface Figure {
  lines: LatLon[][];
  /** The SVG attributes of its path. */
  attributes: Record<string, string | number | undefined>;
}

/**
 * Draws figures, from the bottom up, into a pane of their own until the returned function is called. Leaflet moves and
 * scales the picture. Its own polylines project every point anew at each zoom, which takes a flight several frames.
 */
export function drawFigures(map: Map, pane: string, figures: Figure[], tolerance: number): () => void {
  const renderer = svg({ pane, padding: OVERDRAW }).addTo(map);
  const paths = figures.map(({ attributes }) => createPath(attributes));
  map.getPane(pane)!.lastElementChild!.append(...paths);
  // A line and its casing share their points, and so the work.
  const places = [...new Set(figures.flatMap(figure => figure.lines))];
  const flatLines = places.map(flatten);
  const indexes = figures.map(figure => figure.lines.map(line => places.indexOf(line)));

  const draw = (): void => {
    const picture = pictureOf(map, tolerance);
    const outlines = flatLines.map(line => outline(visiblePoints(line, picture) as Point[], tolerance));
    paths.forEach((path, i) => path.setAttribute('d', indexes[i].map(index => outlines[index]).join('')));
  };
  draw();
  renderer.on('update', draw);
  return () => void renderer.off('update', draw).remove();
}

function createPath(attributes: Figure['attributes']): SVGElement {
  const path = SVG.create('path');
  const all = { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round', ...attributes };
  for (const [name, value] of Object.entries(all)) if (value !== undefined) path.setAttribute(name, String(value));
  return path;
}

function pictureOf(map: Map, tolerance: number): Picture {
  const size = map.getSize();
  const { x, y } = map.containerPointToLayerPoint(size.multiplyBy(-OVERDRAW));
  const drawn = size.multiplyBy(1 + 2 * OVERDRAW);
  const area = grow({ x, y, width: drawn.x, height: drawn.y }, STROKE_REACH);
  return { zoom: map.getZoom(), origin: map.latLngToLayerPoint([0, 0]), area, tolerance };
}

function outline(points: Point[], tolerance: number): string {
  // Short numbers are much quicker to write and to parse.
  const tenths = (value: number): number => Math.round(value * 10) / 10;
  const corners = LineUtil.simplify(points, tolerance).map(({ x, y }) => `${tenths(x)} ${tenths(y)}`);
  return `M${corners.join('L')}`;
}
