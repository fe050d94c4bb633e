import type { AuthenticationResult } from '../../services/deviceAuthentication';

import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@niyam/dev/fakes/fakeServices';
import { fillFields, pressControl, renderApp, restartApp, setAppState } from '@niyam/dev/testing/renderApp';

async function renderWithLock(result: AuthenticationResult) {
  const services = createFakeServices();
  services.deviceAuthentication.result = result;
  return renderApp({ deviceState: { appLockEnabled: true } }, services);
}

async function returnUnverifiedAfter(services: ReturnType<typeof createFakeServices>, seconds: number) {
  services.deviceAuthentication.result = 'rejected';
  await setAppState('background');
  services.clock.setTime(services.clock.getTime() + seconds * 1000);
  await setAppState('active');
}

async function toggleLock(result: AuthenticationResult) {
  const services = await renderApp();
  services.deviceAuthentication.result = result;
  await pressControl('Settings');
  await pressControl(/^App lock/, 'switch');
  return services;
}

describe('App lock', () => {
  it('hides the journal at the next start once it is turned on', async () => {
    const services = await toggleLock('verified');
    services.deviceAuthentication.result = 'rejected';
    await restartApp(services);

    expect(screen.getByText('Niyam is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Today’s net P&L')).not.toBeOnTheScreen();
  });

  it('cannot be turned on without a screen lock', async () => {
    await toggleLock('unavailable');

    expect(screen.getByText(/^App lock needs a screen lock/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
  });

  it('opens after a cancelled prompt is tried again', async () => {
    const { deviceAuthentication } = await renderWithLock('rejected');
    deviceAuthentication.result = 'verified';
    await pressControl('Unlock');

    expect(screen.getByText('Today’s net P&L')).toBeOnTheScreen();
  });

  it('opens when the phone’s screen lock has been removed', async () => {
    await renderWithLock('unavailable');

    expect(await screen.findByText('Today’s net P&L')).toBeOnTheScreen();
  });

  it('covers the journal in the iOS task switcher', async () => {
    await renderWithLock('verified');
    await setAppState('inactive');

    expect(screen.queryByText('Today’s net P&L')).not.toBeOnTheScreen();
  });

  it('secures the Android window', async () => {
    expect((await toggleLock('verified')).deviceAuthentication.isWindowSecure).toBe(true);
  });

  it('stays open after 59 seconds in the background', async () => {
    await returnUnverifiedAfter(await renderWithLock('verified'), 59);

    expect(screen.getByText('Today’s net P&L')).toBeOnTheScreen();
  });

  it.each([60, -3600])('locks when the clock has moved %i seconds in the background', async (seconds) => {
    await returnUnverifiedAfter(await renderWithLock('verified'), seconds);

    expect(screen.getByText('Niyam is locked')).toBeOnTheScreen();
  });

  it('keeps a half-filled form', async () => {
    const services = await renderWithLock('verified');
    await pressControl('Log trade');
    await fillFields({ Strike: '26300' });
    await returnUnverifiedAfter(services, 600);
    services.deviceAuthentication.result = 'verified';
    await pressControl('Unlock');

    expect(screen.getByLabelText('Strike')).toHaveDisplayValue('26300');
  });
});
