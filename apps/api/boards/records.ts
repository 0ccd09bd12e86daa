import type { Train } from '@tjt/core/model/train';

/** What the plan says of an arrival or a departure. A record of changes may repeat or add to it. */
export interface PlannedEvent {
  time?: number;
  platform?: string;
  /** The names of the stations before an arrival or after a departure, joined by "|". */
  path?: string;
  /** The regular timetable does not have it. */
  isAdded?: boolean;
  /** Nobody may get off at such an arrival, or on at such a departure. */
  isHidden?: boolean;
  /** The keys of the runs that are coupled to this one. */
  wings?: string[];
  /** The train comes from, or goes on as, another run. */
  isTransition?: boolean;
}

export interface ChangedEvent {
  time?: number;
  platform?: string;
  path?: string;
  isCancelled?: boolean;
}

/** An arrival or a departure. What the board does not say is undefined. */
export interface BoardEvent {
  planned: PlannedEvent;
  changed: ChangedEvent;
}

/** A cause of delay or a defect. */
export interface CodedMessage {
  code: number;
  sentAt: number;
}

/** One stop of one run, as one answer has it. */
export interface StopRecord {
  id: string;
  /** The same at every station of the run. */
  runKey: string;
  /** When the run is planned to leave its first station. */
  runStart: number;
  /** From 1 along the planned path, and from 100 for added stops. */
  index: number;
  /** Undefined in most records of changes, which name no train. */
  train?: Train;
  replaces?: Train;
  arr?: BoardEvent;
  dep?: BoardEvent;
  messages: CodedMessage[];
}

/** One hour of a board's plan, or all its changes. */
export interface Answer {
  /** Without those that are labelled as regional. */
  records: StopRecord[];
  /** It lists no train of any kind. */
  isEmpty: boolean;
}

/** All that a board has said of a stop. */
export interface BoardStop extends StopRecord {
  train: Train;
  /** The board's EVA number. */
  board: string;
  /** When the board's changes last listed this stop; null if they never did. */
  readAt: number | null;
}

export function eventsOf({ arr, dep }: StopRecord): BoardEvent[] {
  return [arr, dep].filter(event => event !== undefined);
}

export function plannedTimeOf({ arr, dep }: StopRecord): number | undefined {
  return dep?.planned.time ?? arr?.planned.time;
}

export function expectedTimeOf(stop: StopRecord): number | undefined {
  return stop.dep?.changed.time ?? stop.arr?.changed.time ?? plannedTimeOf(stop);
}

const FIRST_ADDED_INDEX = 100;

export function isAddedStop(stop: StopRecord): boolean {
  const events = eventsOf(stop);
  return stop.index >= FIRST_ADDED_INDEX || (events.length > 0 && events.every(event => event.planned.isAdded));
}

export function isCancelledStop(stop: StopRecord): boolean {
  const events = eventsOf(stop);
  return events.length > 0 && events.every(event => event.changed.isCancelled);
}
