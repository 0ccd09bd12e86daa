import { create } from 'zustand';

/** What the map's camera keeps in view. With `hand` it stays where the traveller put it. */
export type Aim =
  | { at: 'leg' | 'user' | 'hand' }
  // The zoom is set once the traveller has chosen one while following.
  | { at: 'train'; zoom?: number };

/** Each aim is a new object, so that asking for the same one again moves the camera again. */
export const useAim = create<Aim>(() => ({ at: 'leg' }));

export function aimCamera(aim: Aim): void {
  useAim.setState(aim, true);
}

export function showLeg(): void {
  aimCamera({ at: 'leg' });
}

export function releaseCamera(): void {
  aimCamera({ at: 'hand' });
}

/** Flies to the train and follows it. While the train has no dot, the map shows the leg. */
export function showTrain(): void {
  aimCamera({ at: 'train' });
}
