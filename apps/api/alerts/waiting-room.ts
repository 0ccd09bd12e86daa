import type { Device } from './devices.ts';

/** The requests that wait for events: at most one for each phone. */
export class WaitingRoom {
  private readonly waiting = new Map<Device, () => void>();

  /** Resolves when the phone is woken, asks again or the time is up. */
  wait(device: Device, milliseconds: number): Promise<void> {
    this.wake(device);
    return new Promise(resolve => {
      const timer = setTimeout(() => this.wake(device), milliseconds);
      this.waiting.set(device, () => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  wake(device: Device): void {
    this.waiting.get(device)?.();
    this.waiting.delete(device);
  }

  wakeAll(): void {
    for (const device of this.waiting.keys()) this.wake(device);
  }
}
