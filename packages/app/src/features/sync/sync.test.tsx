import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildExpense } from '@niyam/core/testing/wealthBuilders';
import { createFakeServices } from '@niyam/dev/fakes/fakeServices';
import { seedStorage } from '@niyam/dev/sampleData/seedStorage';
import { fillFields, pressControl, renderApp, restartApp, runAndSettle } from '@niyam/dev/testing/renderApp';

import { App } from '../../App';

const EMAIL = 'trader@example.com';
const PASSWORD = 'correct-password';
const SIGNED_IN_STATE = { account: { uid: EMAIL, email: EMAIL }, syncEnabled: true };

async function openSyncScreen() {
  await pressControl('Settings');
  await pressControl(/^Sync/);
}

async function openSignInForm() {
  const services = await renderApp();
  await services.cloud.server.createAccount({ email: EMAIL, password: PASSWORD });
  await openSyncScreen();
  await pressControl('Sign in');
  return services;
}

/** The journal starts with onboarding's 7 unsent records. */
async function openSignedIn(seed: StorageSeed = {}, services = createFakeServices()) {
  await renderApp({ ...seed, deviceState: { ...SIGNED_IN_STATE, ...seed.deviceState } }, services);
  await openSyncScreen();
  return services;
}

async function openDeletionDialog(confirmation: string) {
  const services = await openSignedIn();
  await pressControl(/^Account/);
  await pressControl(/^Delete account/);
  await fillFields({ 'Type DELETE to confirm': confirmation });
  return services;
}

describe('Signing in', () => {
  it('syncs the journal at once', async () => {
    await openSignInForm();
    await fillFields({ Email: ` ${EMAIL} `, Password: PASSWORD });
    await pressControl('Sign in');

    expect(await screen.findByLabelText('Last sync: Today, 3:00 pm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unsent changes: 0')).toBeOnTheScreen();
  });

  it('shows a wrong password and keeps the form', async () => {
    await openSignInForm();
    await fillFields({ Email: EMAIL, Password: 'wrong-password' });
    await pressControl('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('sends a reset link to the typed email', async () => {
    const { cloud } = await openSignInForm();
    const sendPasswordReset = jest.spyOn(cloud, 'sendPasswordReset');
    await fillFields({ Email: EMAIL });
    await pressControl('Forgot your password?');
    await pressControl('Send reset link');

    expect(sendPasswordReset).toHaveBeenCalledWith(EMAIL);
  });

  it('refuses a new account’s short password without a request', async () => {
    const { cloud } = await renderApp();
    await openSyncScreen();
    await pressControl('Create an account');
    await fillFields({ Email: EMAIL, Password: '1234567' });
    await pressControl('Create account');

    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
    expect(cloud.requestNames).toEqual([]);
  });

  it('is not offered by a build with no Firebase project', async () => {
    const services = createFakeServices();
    await seedStorage(services.storage, services.clock, {});
    render(<App services={{ ...services, cloud: null }} />);
    await openSyncScreen();

    expect(screen.getByText('Sync is unavailable')).toBeOnTheScreen();
  });
});

describe('Automatic sync', () => {
  it('runs at app open', async () => {
    const services = await openSignedIn();
    services.cloud.requestNames.length = 0;
    await restartApp(services);

    expect(services.cloud.requestNames).toEqual(['readSyncState']);
  });

  it('runs on return to the foreground', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { cloud } = await openSignedIn();
    cloud.requestNames.length = 0;
    await runAndSettle(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(cloud.requestNames).toEqual(['readSyncState']);
  });

  it('waits for a connection', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);
    await openSignedIn({}, services);
    expect(services.cloud.requestNames).toEqual([]);

    await runAndSettle(() => services.connectivity.setOnline(true));
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('waits while the switch is off', async () => {
    await openSignedIn({ deviceState: { syncEnabled: false } });
    expect(screen.getByLabelText('Unsent changes: 7')).toBeOnTheScreen();

    await pressControl(/^Sync this phone/, 'switch');
    expect(await screen.findByLabelText('Unsent changes: 0')).toBeOnTheScreen();
  });

  it('says on Home that the account was deleted elsewhere', async () => {
    const services = createFakeServices();
    await services.cloud.server.deleteAccount(EMAIL);
    await renderApp({ deviceState: SIGNED_IN_STATE }, services);

    expect(await screen.findByText('Your account was deleted, along with its cloud copy.')).toBeOnTheScreen();
  });
});

describe('The Sync screen', () => {
  it('shows the progress of a long sync', async () => {
    const services = createFakeServices();
    const firstCommit = services.cloud.holdResponses('commitBatch');
    await openSignedIn({ records: { expenses: Array.from({ length: 793 }, () => buildExpense()) } }, services);
    const secondCommit = services.cloud.holdResponses('commitBatch');
    await runAndSettle(await firstCommit);
    expect(screen.getByText('Sent 400 of 800 changes')).toBeOnTheScreen();

    await runAndSettle(await secondCommit);
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('shows the last error until a sync succeeds', async () => {
    const { cloud } = await openSignedIn();
    cloud.failRequests('readSyncState', 'timeout');
    await pressControl('Sync now');
    expect(screen.getByRole('alert')).toHaveTextContent('The cloud took too long to answer. Try again in a moment.');

    cloud.clearFaults();
    await pressControl('Sync now');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('offers an export of a journal that belongs to another account', async () => {
    const { files } = await openSignedIn({ deviceState: { ownerId: 'another-user' } });
    await pressControl(/^Export this journal/);
    await screen.findByText('Backup exported');

    expect(files.sharedFiles).toMatchObject([{ name: 'niyam-backup-2027-01-19.json' }]);
  });

  it('erases a journal that belongs to another account after a typed confirmation', async () => {
    await openSignedIn({ deviceState: { ownerId: 'another-user' } });
    await pressControl(/^Erase this journal/);
    await fillFields({ 'Type DELETE to confirm': 'DELETE' });
    await pressControl('Erase everything');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});

describe('The Account screen', () => {
  it('returns to the signed-out Sync screen after signing out', async () => {
    await openSignedIn();
    await pressControl(/^Account/);
    await pressControl(/^Sign out/);
    await runAndSettle(() => fireEvent.press(screen.getByLabelText('Sign out')));

    expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
  });

  it('warns about unsent changes before signing out', async () => {
    await openSignedIn({ deviceState: { syncEnabled: false } });
    await pressControl(/^Account/);
    await pressControl(/^Sign out/);

    expect(screen.getByText(/7 changes won’t reach your other devices/)).toBeOnTheScreen();
  });

  it('does not delete without the confirmation word', async () => {
    await openDeletionDialog('yes');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('returns to Onboarding after deleting', async () => {
    await openDeletionDialog('DELETE');
    await pressControl('Delete my account');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('shows a failed deletion and keeps the journal', async () => {
    const { cloud, storage } = await openDeletionDialog('DELETE');
    cloud.failRequests('deleteAccount', 'offline');
    await pressControl('Delete my account');

    expect(screen.getByText('Couldn’t reach the cloud. Check your connection and try again.')).toBeOnTheScreen();
    expect(storage.entries.has('settings/0')).toBe(true);
  });
});
