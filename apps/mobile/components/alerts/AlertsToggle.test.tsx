import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { UnreachableError } from '@tjt/core/model/train-data-api';
import { SubscriptionRefusedError } from '@tjt/core/model/push-service';
import { useOverlays } from '../../context/overlays';
import { ServicesProvider } from '../../context/ServicesProvider';
import { useAlerts } from '../../hooks/alerts/useAlerts';
import { useJourney } from '../../hooks/trips/useJourneys';
import type { Services } from '../../services/services';
import { servicesWithSubscription, servicesWithTrip } from '../../testing/alerts';
import { AlertsToggle } from './AlertsToggle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Trip({ id }: { id: string }) {
  useAlerts();
  return <AlertsToggle journey={useJourney(id)!} />;
}

async function show({ services, id }: { services: Services; id: string }) {
  await render(
    <ServicesProvider open={async () => services}>
      <Trip id={id} />
    </ServicesProvider>
  );
  await screen.findByRole('switch');
}

const toggle = () => screen.getByRole('switch', { name: 'Notifications' });
const switchTo = (isOn: boolean) => fireEvent(toggle(), 'valueChange', isOn);

test('switched on, an event is shown within a cycle; switched off, the mirror is gone', async () => {
  const app = await servicesWithTrip();
  await show(app);
  await switchTo(true);
  await waitFor(() => expect(app.push.subscriptions.size).toBe(1));
  await act(async () => app.push.runCycle());
  await waitFor(() => expect(app.notifier.show).toHaveBeenCalledTimes(1));

  await switchTo(false);
  await waitFor(() => expect(app.push.subscriptions.size).toBe(0));
});

test('a denied permission turns the switch back off, explains, offers the settings and registers nothing', async () => {
  const app = await servicesWithTrip();
  const register = jest.spyOn(app.push, 'register');
  app.notifier.askPermission.mockResolvedValue(false);
  await show(app);
  await switchTo(true);
  await fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(screen.getByText(/Allow them in the system settings/)).toBeTruthy();
  expect(toggle()).not.toBeChecked();
  expect(app.notifier.openSettings).toHaveBeenCalled();
  expect(register).not.toHaveBeenCalled();
});

test('offline it says that it is not active yet, and a later refusal turns it off with the reason', async () => {
  const app = await servicesWithTrip();
  const subscribe = jest.spyOn(app.push, 'subscribe').mockRejectedValue(new UnreachableError());
  await show(app);
  await switchTo(true);
  await screen.findByText(/Not active yet/);

  subscribe.mockRejectedValue(new SubscriptionRefusedError('Too many trips'));
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByText('Too many trips')).toBeTruthy();
  expect(toggle()).not.toBeChecked();
});

test('a permission taken away in the settings switches the trip off at the next opening', async () => {
  const app = await servicesWithSubscription();
  app.notifier.isPermitted.mockResolvedValue(false);
  await show(app);
  await waitFor(() => expect(app.push.subscriptions.size).toBe(0));
  expect(useOverlays.getState().toast?.text).toMatch(/blocked in the system settings/);
});

test('a tap on a notification opens its trip', async () => {
  const app = await servicesWithSubscription();
  await show(app);
  app.notifier.onTap.mock.lastCall![0](app.id);
  expect(useOverlays.getState().sheet).toEqual({ kind: 'detail', tripId: app.id });
});
