import type { LatLon } from '../geo/distance.ts';
import { pointAt, type MeasuredPath } from '../position/path.ts';
import { freeArea, metresPerPoint, screenProjection, worldUnder, type Camera, type Viewport } from './camera.ts';
import { contains, distanceToBox, grow, type Box, type Point } from './geometry.ts';
import { cardSettings, nameSettings } from './label-settings.ts';
import type { Align } from './label-spots.ts';
import type { Caption, LabelText, MeasureText } from './label-text.ts';
import { Labeller, LINE_STEP, touches, type Circle, type LabelChoice } from './labeller.ts';
import type { Place, PlaceRole, StopState, StopStates } from './place.ts';
import type { Scene } from './scene.ts';
import { townsIn, type Town } from './towns.ts';

/** `x` and `y` lead from the marker to the top left corner. */
export interface Label extends LabelText, Point {
  side: string;
  align: Align;
}

/** A place as one view shows it. */
export interface Marker extends Place {
  radius: number;
  state: StopState | null;
  label: Label | null;
}

export interface LayoutOptions {
  camera: Camera;
  viewport: Viewport;
  fontScale: number;
  measure: MeasureText;
  states?: StopStates;
  /** The stop whose card is open. */
  selectedId?: string | null;
  train?: LatLon | null;
  towns?: readonly Town[] | null;
  /** The layout now on screen. Names keep their side where they can, so that they do not hop about. */
  previous?: readonly Marker[];
}

interface Candidate extends Circle {
  place: Place;
}

/** `gap` leads from a marker's centre to its name. At a stop it leaves room for the train's dot to stand there. */
const ROLES: Record<PlaceRole, { radius: number; gap: number; namedFromZoom: number }> = {
  change: { radius: 12, gap: 17, namedFromZoom: 0 },
  legEnd: { radius: 8, gap: 15, namedFromZoom: 0 },
  onLeg: { radius: 5.5, gap: 13, namedFromZoom: 4.5 },
  runEnd: { radius: 4.5, gap: 11, namedFromZoom: 4.5 },
  offLeg: { radius: 4, gap: 11, namedFromZoom: 7 },
  nonStop: { radius: 3.5, gap: 13, namedFromZoom: 8.5 },
  town: { radius: 1.5, gap: 6, namedFromZoom: 0 },
};
/** The least radius of a cancelled or a tapped stop. */
const MARKED_RADIUS = 7.5;
const CARD_GAP = 18;
const EDGE_MARGIN = 6;
/** Along the bottom stand Google's logo, or the preview's credit and scale. */
const FOOT_HEIGHT = 20;
/** Minor places keep this far from all that are named, so that the map stays calm. */
const MINOR_SPACING = { nonStop: 36, town: 64 };

/** One required name may take the room that the next needs. They are then set tightly, and then in another order. */
interface Attempt {
  isTight: boolean;
  isReversed: boolean;
}
const FIRST_ATTEMPT: Attempt = { isTight: false, isReversed: false };
const FURTHER_ATTEMPTS: Attempt[] = [
  { isTight: true, isReversed: false },
  { isTight: true, isReversed: true },
];

/** The markers and labels to draw in one view, by the rule that `Labeller` keeps. */
export function layOutMarkers(scene: Scene | null, options: LayoutOptions): Marker[] {
  const view = new View(scene, options);
  let labeller = view.placeStops(FIRST_ATTEMPT);
  for (const attempt of FURTHER_ATTEMPTS) {
    if (view.countLost(labeller) === 0) break;
    const other = view.placeStops(attempt);
    if (view.countLost(other) < view.countLost(labeller)) labeller = other;
  }
  view.placeMinors(labeller);

  return [...labeller.markers].map(candidate => {
    const { place, radius, at } = candidate;
    const choice = labeller.labels.get(candidate);
    return { ...place, radius, state: options.states?.[place.id] ?? null, label: choice ? labelOf(choice, at) : null };
  });
}

function labelOf({ text, side, align, box }: LabelChoice, marker: Point): Label {
  return { ...text, side, align, x: Math.round(box.x - marker.x), y: Math.round(box.y - marker.y) };
}

/** A scene as one camera sees it. */
class View {
  private readonly scene: Scene | null;
  private readonly options: LayoutOptions;
  private readonly toScreen: (place: LatLon) => Point;
  private readonly free: Box;
  /** Where names may stand. */
  private readonly safe: Box;
  private readonly line: Point[];
  private readonly previous: Map<string, Marker>;

  constructor(scene: Scene | null, options: LayoutOptions) {
    this.scene = scene;
    this.options = options;
    this.toScreen = screenProjection(options.camera, options.viewport);
    this.free = freeArea(options.viewport);
    this.safe = grow({ ...this.free, height: this.free.height - FOOT_HEIGHT }, -EDGE_MARGIN);
    this.previous = new Map(options.previous?.map(marker => [marker.id, marker]));
    this.line = scene?.paths.flatMap(path => this.trace(path)) ?? [];
  }

  /** Stops beyond the edge get their marker too, so that a pan uncovers it, but no name. */
  placeStops({ isTight, isReversed }: Attempt): Labeller<Candidate> {
    const { viewport, selectedId, states } = this.options;
    const labeller = new Labeller<Candidate>({
      area: this.safe,
      controls: viewport.controls,
      line: this.line,
    });

    const urgency = ({ place, isRequired }: Candidate): number => {
      if (place.id === selectedId) return 3;
      if (isRequired) return 2;
      return states?.[place.id]?.isNext ? 1 : 0;
    };
    const stops = (this.scene?.stops ?? []).map(stop => this.candidateOf(stop)).sort((a, b) => urgency(b) - urgency(a));
    for (const stop of stops) labeller.addMarker(stop);
    if (isReversed) stops.reverse().sort((a, b) => urgency(b) - urgency(a));
    for (const stop of stops) {
      if (!labeller.markers.has(stop) || !this.isToBeNamed(stop)) continue;
      const covered = stops.filter(other => other.isRequired && !labeller.markers.has(other) && touches(stop, other));
      this.name(labeller, stop, isTight, covered);
    }
    return labeller;
  }

  countLost({ markers, labels }: Labeller<Candidate>): number {
    return [...markers].filter(marker => marker.isRequired && this.isToBeNamed(marker) && !labels.has(marker)).length;
  }

  /** Stations without a stop, and towns, fill what room is left, and show only with their name. */
  placeMinors(labeller: Labeller<Candidate>): void {
    const { camera, viewport, towns } = this.options;
    const { stops = [], passes = [] } = this.scene ?? {};
    const nonStops = camera.zoom >= ROLES.nonStop.namedFromZoom ? passes : [];
    const inView = (places: readonly Place[]): Candidate[] =>
      places.map(place => this.candidateOf(place)).filter(minor => this.isToBeNamed(minor));
    const isShown = ({ place }: Candidate): number => Number(this.previous.has(place.id));
    const minors = [
      ...inView(nonStops).sort((a, b) => isShown(b) - isShown(a)),
      ...inView(townsIn(towns ?? [], worldUnder(this.free, camera, viewport), camera.zoom, [...stops, ...nonStops])),
    ];

    for (const minor of minors) {
      const spacing = MINOR_SPACING[minor.place.role === 'town' ? 'town' : 'nonStop'];
      if (labeller.hasNameWithin(spacing, minor.at) || !labeller.addMarker(minor)) continue;
      if (!this.name(labeller, minor, false)) labeller.markers.delete(minor);
    }
  }

  private candidateOf(place: Place): Candidate {
    const { id, role, cancelled, point } = place;
    const isSelected = id === this.options.selectedId;
    // The onward trip may be one that cannot be drawn.
    const { radius } = ROLES[this.options.states?.[id]?.change ? 'change' : role];
    return {
      place,
      at: this.toScreen(point),
      radius: Math.max(radius, cancelled || isSelected ? MARKED_RADIUS : 0),
      isRequired: role === 'legEnd' || role === 'change' || isSelected,
    };
  }

  private isToBeNamed({ place, at, isRequired }: Candidate): boolean {
    const { viewport, camera, states } = this.options;
    if (contains(viewport.controls, at)) return false;
    if (isRequired || states?.[place.id]?.isNext) return contains(this.free, at);
    return contains(this.safe, at) && camera.zoom >= ROLES[place.role].namedFromZoom;
  }

  /** An end or a change that has no room for a marker of its own is named under the one that covers it. */
  private captionOf({ place }: Candidate): Caption {
    const [first] = this.options.states?.[place.id]?.captions ?? [];
    if (!first) return { text: place.shortName, level: 'unknown' };
    return { text: `${place.shortName} ${first.text}`, level: first.level };
  }

  private name(
    labeller: Labeller<Candidate>,
    candidate: Candidate,
    isTight: boolean,
    covered: Candidate[] = []
  ): boolean {
    const { camera, viewport, fontScale, measure, states, selectedId } = this.options;
    const { place } = candidate;
    const state = states?.[place.id];
    const typesetting = { zoom: camera.zoom, screenWidth: viewport.width, fontScale, measure };
    const lastSide = this.previous.get(place.id)?.label?.side;
    // The station that the train is passing is the one that the traveller wants to read.
    const train = this.options.train && place.role !== 'nonStop' ? this.toScreen(this.options.train) : null;
    if (place.id === selectedId) {
      const settings = cardSettings(place, state?.details ?? [], typesetting);
      return labeller.addLabel(candidate, { settings, gap: CARD_GAP, lastSide, isUrgent: true, train });
    }
    const others = covered.map(other => this.captionOf(other));
    const settings = nameSettings(place, state, others, typesetting).slice(isTight ? -1 : 0);
    const isUrgent = candidate.isRequired || Boolean(state?.isNext);
    return labeller.addLabel(candidate, { settings, gap: ROLES[place.role].gap, lastSide, isUrgent, train });
  }

  /** Closely spaced screen points along a path. Outside the view the steps grow with the distance to it. */
  private trace(path: MeasuredPath): Point[] {
    const points: Point[] = [];
    let distance = 0;
    while (distance <= path.length) {
      const place = pointAt(path, distance);
      const point = this.toScreen(place);
      const gap = distanceToBox(this.free, point);
      if (gap === 0) points.push(point);
      distance += Math.max(LINE_STEP, gap * 0.8) * metresPerPoint({ center: place, zoom: this.options.camera.zoom });
    }
    return points;
  }
}
