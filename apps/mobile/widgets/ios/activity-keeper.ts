import { activityPlans, type ActivityPlan } from '@tjt/core/glance/activity-plan';
import { after, createLiveActivity, type LiveActivity } from 'expo-widgets';
import { t } from '../../constants/language';
import type { Services } from '../../services/services';
import { readSetting, writeSetting } from '../../services/storage/settings-table';
import { palette } from '../palette';
import { tripLink } from '../trip-link';
import { activityLayout, type ActivityProps } from './activity-layout';

type Activity = LiveActivity<ActivityProps>;

/** iOS lists running activities by id alone, so the database remembers whose they are. */
interface ActivityRecord {
  tripId: string;
  activityId: string;
  /** Set once the activity has been ended and iOS is to take it off the lock screen at this instant. */
  leavesAt?: number;
}

const SETTING = 'liveActivities';
const factory = createLiveActivity('TripActivity', activityLayout);

/** Keeps exactly one live activity for each trip that should have one. Updates must not overlap. */
export class ActivityKeeper {
  /** By trip. iOS does not list an ended activity that is still on screen: only a kept handle can remove it. */
  private readonly handles = new Map<string, Activity>();
  /** By activity id. */
  private readonly writtenContent = new Map<string, string>();
  /** An activity that the traveller swipes away stays away until the next open. */
  private readonly shownSinceOpen = new Set<string>();
  private readonly services: Services;

  constructor(services: Services) {
    this.services = services;
  }

  noteAppLeft(): void {
    this.shownSinceOpen.clear();
  }

  async update({ isInFront }: { isInFront: boolean }): Promise<void> {
    const { database, store, clock } = this.services;
    const before = (await readSetting<ActivityRecord[]>(database, SETTING)) ?? [];
    const plans = activityPlans(t, store.all, clock());
    const planned = new Set(plans.map(({ glance }) => glance.tripId));

    const running = new Map<string, Activity>();
    for (const activity of factory.getInstances()) {
      const tripId = before.find(({ activityId }) => activityId === activity.getId())?.tripId;
      if (tripId !== undefined && planned.has(tripId)) running.set(tripId, activity);
      else await activity.end('immediate');
    }
    for (const tripId of [...this.handles.keys()]) if (!planned.has(tripId)) await this.remove(tripId);
    for (const tripId of [...this.shownSinceOpen]) if (!planned.has(tripId)) this.shownSinceOpen.delete(tripId);

    const records: ActivityRecord[] = [];
    for (const plan of plans) {
      const { tripId } = plan.glance;
      const activity = running.get(tripId);
      const former = before.find(record => record.tripId === tripId);
      const record = await (activity ? this.keep(activity, plan, isInFront) : this.start(plan, former, isInFront));
      if (record) records.push(record);
    }
    if (JSON.stringify(records) !== JSON.stringify(before)) await writeSetting(database, SETTING, records);
  }

  private async keep(activity: Activity, plan: ActivityPlan, isInFront: boolean): Promise<ActivityRecord> {
    const record = { tripId: plan.glance.tripId, activityId: activity.getId() };
    this.handles.set(record.tripId, activity);
    if (isInFront) this.shownSinceOpen.add(record.tripId);

    // The app may not run again in time, so iOS is given the end in advance. An ended activity takes no more updates.
    if (plan.hasArrived && !isInFront) {
      await activity.end(after(this.dateOf(plan.endsAt)), propsOf(plan));
      return { ...record, leavesAt: plan.endsAt };
    }
    if (this.writtenContent.get(record.activityId) !== JSON.stringify(plan)) {
      await activity.update(propsOf(plan), this.dateOf(plan.changesAt));
      this.writtenContent.set(record.activityId, JSON.stringify(plan));
    }
    return record;
  }

  private async start(
    plan: ActivityPlan,
    former: ActivityRecord | undefined,
    isInFront: boolean
  ): Promise<ActivityRecord | undefined> {
    const { tripId } = plan.glance;
    const isFormerOutOfReach = !this.handles.has(tripId) && this.services.clock() < (former?.leavesAt ?? 0);
    if (!isInFront || plan.hasArrived || isFormerOutOfReach || this.shownSinceOpen.has(tripId)) return former;

    await this.remove(tripId);
    try {
      const activity = factory.start(propsOf(plan), tripLink(tripId), this.dateOf(plan.changesAt));
      this.handles.set(tripId, activity);
      this.shownSinceOpen.add(tripId);
      this.writtenContent.set(activity.getId(), JSON.stringify(plan));
      return { tripId, activityId: activity.getId() };
    } catch {
      // Live activities are switched off, or iOS allows no more of them.
      return undefined;
    }
  }

  /** iOS goes by the phone's own clock. */
  private dateOf(instant: number): Date {
    return new Date(instant - this.services.serverClock.offset);
  }

  private async remove(tripId: string): Promise<void> {
    const activity = this.handles.get(tripId);
    this.handles.delete(tripId);
    // Ending rejects if the activity has already left the screen.
    await activity?.end('immediate').catch(() => {});
  }
}

function propsOf({ glance, laterGlance }: ActivityPlan): ActivityProps {
  return { glance, laterGlance, palette };
}
