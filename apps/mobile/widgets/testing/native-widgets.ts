import type {
  ExpoTimelineEntry,
  NativeLiveActivity,
  NativeLiveActivityFactory,
  NativeWidgetObject,
} from 'expo-widgets/build/Widgets.types';

// A stand-in for expo-widgets' Swift half, after its source. The library's JavaScript half runs for real on top of it.

/** What iOS keeps, and so what outlives the app's process. */
export const ios = {
  layouts: new Map<string, string>(),
  timelines: [] as ExpoTimelineEntry[][],
  activities: [] as Activity[],
  areActivitiesEnabled: true,
};

export function resetIos() {
  Object.assign(ios, { timelines: [], activities: [], areActivitiesEnabled: true });
}

function assertPropertyList(value: unknown) {
  if (value === null || value === undefined) throw new Error('UserDefaults cannot hold null');
  if (typeof value === 'object') Object.values(value).forEach(assertPropertyList);
}

class Widget implements Pick<NativeWidgetObject, 'updateTimeline'> {
  constructor(_name: string, layout: string, initialProps = {}) {
    assertPropertyList(initialProps);
    ios.layouts.set('widget', layout);
  }

  updateTimeline(entries: ExpoTimelineEntry[]) {
    assertPropertyList(entries);
    ios.timelines.push(entries);
  }
}

class Activity implements Pick<NativeLiveActivity, 'getId' | 'update' | 'end'> {
  id = `activity-${ios.activities.length}`;
  /** An ended activity is still on the lock screen, and a dismissed one is not. */
  state: 'active' | 'ended' | 'dismissed' = 'active';
  url?: string;
  props = '';
  staleDate?: number;
  dismissalDate?: number;
  writes = 0;

  getId() {
    return this.id;
  }

  async update(props = '', staleDate?: number) {
    if (this.state === 'dismissed') throw new Error('Live activity not found');
    if (props.length > 4096) throw new Error('The content of a live activity is limited to 4 KB');
    if (this.state === 'active') Object.assign(this, { props, staleDate, writes: this.writes + 1 });
  }

  async end(policy?: string, dismissalDate?: number, props = this.props) {
    if (this.state === 'dismissed') throw new Error('Live activity not found');
    Object.assign(this, { props, dismissalDate, state: policy === 'immediate' ? 'dismissed' : 'ended' });
  }
}

class LiveActivityFactory implements Pick<NativeLiveActivityFactory, 'start' | 'getInstances'> {
  constructor(_name: string, layout: string) {
    ios.layouts.set('activity', layout);
  }

  start(props?: string, url?: string, staleDate?: number) {
    if (!ios.areActivitiesEnabled) throw new Error('Live activities are not supported');
    const activity = Object.assign(new Activity(), { url });
    void activity.update(props, staleDate);
    ios.activities.push(activity);
    return activity as unknown as NativeLiveActivity;
  }

  getInstances() {
    return ios.activities.filter(({ state }) => state === 'active') as unknown as NativeLiveActivity[];
  }
}

Object.assign(globalThis.expo.modules, { ExpoWidgets: { Widget, LiveActivityFactory } });
