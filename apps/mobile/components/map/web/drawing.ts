import type { LatLon } from '@tjt/core/geo/distance';
import { toWorld } from '@tjt/core/map/camera';
import { flatten, visiblePoints, type FlatLine } from '@tjt/core/map/flat-line';
import { encloses, grow, type Box } from '@tjt/core/map/geometry';
import { LineUtil, SVG, type LeafletEvent, type Map, type Point, type ZoomAnimEvent } from 'leaflet';
import { MOVING } from '../../../constants/platform-styles.web';
import { cancelJob, queueJob } from './frame-queue';

/** Lines are drawn this share of the screen beyond each edge, so that most moves only shift the picture. */
const OVERDRAW = 0.6;
/** The picture is drawn afresh when the screen comes this near to its edge, in points. */
const RESERVE = 40;
/** A picture can be scaled by this many levels of zoom before its lines swell. */
export const STRETCH = 1;
/** In a flight nobody sees that a line is this many times less exact, and it is drawn much sooner. */
const FLIGHT_ROUGHNESS = 4;
/** A wide stroke shows from this far outside the picture. */
const STROKE_REACH = 10;
/** The picture's units in a point. Whole numbers are much quicker to write and to parse. */
const UNITS = 10;

export interface Figure {
  lines: LatLon[][];
  /** Of the stroke, in points. */
  width?: number;
  /** The other SVG attributes of its path. */
  attributes: Record<string, string | number | undefined>;
}

interface Quality {
  /** How far, in points, a drawn line may lie from the true one. */
  tolerance: number;
  /** How many levels of a zoom one picture serves. */
  stretch: number;
}

/** A picture that has been worked out, but need not be on the screen yet. */
interface Sketch {
  zoom: number;
  /** In points, from where latitude and longitude are 0. */
  area: Box;
  tolerance: number;
  /** An SVG path for each line. */
  outlines: string[];
}

/**
 * Draws figures, from the bottom up, into a pane until the returned function is called. Leaflet's own polylines project
 * every point anew at each zoom, and are all redrawn in the frame in which a move ends.
 */
export function drawFigures(map: Map, pane: string, figures: Figure[], { tolerance, stretch }: Quality): () => void {
  const drawing = new Drawing(map, figures);
  let sketch = drawing.sketch(tolerance);
  const show = (): void => drawing.show(sketch);
  show();
  map.getPane(pane)!.append(drawing.svg);

  let isAtRest = true;
  let wanted = tolerance;
  const redraw = (): void => {
    // A picture shrinks for one level before it is too small. One drawn for further out lasts longer.
    sketch = drawing.sketch(wanted, !isAtRest && drawing.zoomedBy() < 0 ? stretch - 1 : 0);
    if (isAtRest && drawing.covers(0)) queueJob(show);
    else show();
  };
  const events = {
    move: (event: LeafletEvent) => {
      isAtRest = false;
      wanted = 'flyTo' in event ? FLIGHT_ROUGHNESS * tolerance : tolerance;
      drawing.place();
      if (!drawing.covers(RESERVE) || drawing.zoomedBy() >= stretch) queueJob(redraw);
    },
    moveend: () => {
      isAtRest = true;
      wanted = tolerance;
      if (!drawing.covers(RESERVE) || drawing.zoomedBy() !== 0 || drawing.tolerance !== wanted) queueJob(redraw);
    },
    // After a jump there would be a frame without lines.
    viewreset: () => {
      if (drawing.covers(0)) return;
      cancelJob(redraw);
      redraw();
    },
    zoomanim: (event: ZoomAnimEvent) => drawing.placeAfter(event),
  };
  map.on(events);
  return () => {
    map.off(events);
    cancelJob(redraw);
    cancelJob(show);
    drawing.svg.remove();
  };
}

class Drawing {
  readonly svg = SVG.create('svg');
  private readonly map: Map;
  private readonly lines: FlatLine[];
  private readonly paths: { element: SVGElement; lineIndexes: number[] }[];
  private shown: Sketch = { zoom: 0, area: { x: 0, y: 0, width: 0, height: 0 }, tolerance: 0, outlines: [] };
  private transform = '';

  constructor(map: Map, figures: Figure[]) {
    this.map = map;
    // A line and its casing share their points, and so the work.
    const places = [...new Set(figures.flatMap(figure => figure.lines))];
    this.lines = places.map(flatten);
    this.paths = figures.map(figure => ({
      element: createPath(figure),
      lineIndexes: figure.lines.map(line => places.indexOf(line)),
    }));
    this.svg.setAttribute('class', 'leaflet-zoom-animated');
    Object.assign(this.svg.style, MOVING, { pointerEvents: 'none' });
    this.svg.append(...this.paths.map(path => path.element));
  }

  get tolerance(): number {
    return this.shown.tolerance;
  }

  sketch(tolerance: number, levelsOut = 0): Sketch {
    const zoom = this.map.getZoom() - levelsOut;
    const screen = this.screenAt(zoom);
    const { x: width, y: height } = this.map
      .getSize()
      .multiplyBy(1 + 2 * OVERDRAW)
      .round();
    const [across, down] = [Math.round((width - screen.width) / 2), Math.round((height - screen.height) / 2)];
    const area = { x: screen.x - across, y: screen.y - down, width, height };

    const origin = { x: -area.x, y: -area.y };
    const picture = { zoom, origin, area: grow({ x: 0, y: 0, width, height }, STROKE_REACH), spacing: 2 * tolerance };
    const outlines = this.lines.map(line => outline(visiblePoints(line, picture) as Point[], tolerance));
    return { zoom, area, tolerance, outlines };
  }

  show(sketch: Sketch): void {
    this.shown = sketch;
    const { width, height } = sketch.area;
    for (const { element, lineIndexes } of this.paths) {
      element.setAttribute('d', lineIndexes.map(index => sketch.outlines[index]).join(''));
    }
    this.svg.setAttribute('viewBox', `0 0 ${width * UNITS} ${height * UNITS}`);
    Object.assign(this.svg.style, { width: `${width}px`, height: `${height}px` });
    this.place();
  }

  /** By how many levels the map has been zoomed in since. */
  zoomedBy(): number {
    return this.map.getZoom() - this.shown.zoom;
  }

  covers(margin: number): boolean {
    return encloses(this.shown.area, grow(this.screenAt(this.shown.zoom), margin));
  }

  place(): void {
    this.moveTo(this.map.latLngToLayerPoint([0, 0]), this.map.getZoom());
  }

  /** A wheel's zoom is a CSS transition, which needs the place at its end. */
  placeAfter({ center, zoom }: ZoomAnimEvent): void {
    const { x, y } = toWorld([center.lat, center.lng]);
    const middle = this.map.containerPointToLayerPoint(this.map.getSize().divideBy(2));
    this.moveTo(middle.subtract([x * 2 ** zoom, y * 2 ** zoom]), zoom);
  }

  private moveTo(origin: Point, zoom: number): void {
    const { area } = this.shown;
    const scale = 2 ** (zoom - this.shown.zoom);
    // Rounded, so that a picture at rest lies on whole pixels and stays sharp.
    const [x, y] = [origin.x + area.x * scale, origin.y + area.y * scale].map(value => value.toFixed(2));
    const transform = `translate(${x}px, ${y}px) scale(${scale})`;
    if (transform !== this.transform) this.svg.style.transform = transform;
    this.transform = transform;
  }

  /** What the screen shows, in the terms of a sketch's area. */
  private screenAt(zoom: number): Box {
    const scale = 2 ** (zoom - this.map.getZoom());
    const corner = this.map
      .containerPointToLayerPoint([0, 0])
      .round()
      .subtract(this.map.latLngToLayerPoint([0, 0]));
    const size = this.map.getSize();
    return { x: corner.x * scale, y: corner.y * scale, width: size.x * scale, height: size.y * scale };
  }
}

function createPath({ width = 0, attributes }: Figure): SVGElement {
  const path = SVG.create('path');
  const all = { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round', ...attributes };
  path.setAttribute('stroke-width', String(width * UNITS));
  for (const [name, value] of Object.entries(all)) if (value !== undefined) path.setAttribute(name, String(value));
  return path;
}

function outline(points: Point[], tolerance: number): string {
  if (points.length === 0) return '';
  const corners = LineUtil.simplify(points, tolerance).map(
    ({ x, y }) => `${Math.round(x * UNITS)} ${Math.round(y * UNITS)}`
  );
  return `M${corners.join('L')}`;
}
