import type { Services } from '../services/services';

// Only iOS has live activities.

export async function updateActivities(_services: Services): Promise<void> {}

export function noteAppLeft(_services: Services): void {}
