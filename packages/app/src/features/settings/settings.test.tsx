import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';
import type { NotificationPermission } from '../../services/notifications';

import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices } from '@niyam/dev/fakes/fakeServices';
import { fillFields, pressControl, renderApp, restartApp, runAndSettle } from '@niyam/dev/testing/renderApp';

async function openSettings(permission: NotificationPermission = 'granted', seed: StorageSeed = {}) {
  const services = createFakeServices();
  services.notifications.permission = permission;
  await renderApp(seed, services);
  await pressControl('Settings');
  return services;
}

async function saveReminderTime(time: string) {
  await pressControl(/^Daily reminder/);
  await fillFields({ 'Reminder time': time });
  await pressControl('Save reminder');
}

async function eraseEverything(word = 'DELETE') {
  await pressControl('Erase everything');
  await fillFields({ 'Type DELETE to confirm': word });
  await pressControl('Erase my data');
}

describe('Daily reminder', () => {
  it('asks for permission and is scheduled at the chosen device time', async () => {
    const { notifications } = await openSettings('undetermined');
    await saveReminderTime('8:45 pm');

    expect(new Date(notifications.scheduledReminder!.firstTimeMs).toTimeString()).toMatch(/^20:45:00/);
  });

  it('is cancelled when it is switched off', async () => {
    const { notifications } = await openSettings();
    await pressControl(/^Daily reminder/);
    await pressControl('Remind me every day', 'switch');
    await pressControl('Save reminder');

    expect(notifications.scheduledReminder).toBeNull();
  });

  it('is scheduled with the current rules when the app opens', async () => {
    const { notifications } = await openSettings();

    expect(notifications.scheduledReminder?.body).toMatch(/^At most 5 trades/);
  });

  it('opens the system settings from the banner', async () => {
    const { notifications } = await openSettings('denied');
    await pressControl('Open phone settings');

    expect(notifications.systemSettingsOpenCount).toBe(1);
  });

  it('drops the banner when the app returns with the permission granted', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { notifications } = await openSettings('denied');
    notifications.permission = 'granted';
    await runAndSettle(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('reports a scheduling failure', async () => {
    const { notifications } = await openSettings();
    notifications.scheduleDailyReminder = () => Promise.reject(new Error('AlarmManager is unavailable'));
    await saveReminderTime('8:45');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Your daily reminder couldn’t be updated on this phone.',
    );
  });
});

describe('Settings', () => {
  it('prefills a new goal with the default allocation', async () => {
    await openSettings();
    await pressControl(/^Default allocation/);
    await fillFields({ Allocation: '12.5' });
    await pressControl('Save allocation');
    await pressControl('Back');
    await pressControl('Goals', 'tab');
    await pressControl('Add goal');

    expect(screen.getByLabelText('Allocation')).toHaveDisplayValue('12.5');
  });

  it('keeps the theme after a restart', async () => {
    const services = await openSettings();
    await pressControl('Theme, Dark');
    await pressControl('Light', 'radio');
    await restartApp(services);
    await pressControl('Settings');

    expect(screen.getByRole('button', { name: 'Theme, Light' })).toBeOnTheScreen();
  });

  it('withdraws consent for the AI briefing', async () => {
    await openSettings('granted', { deviceState: { aiConsent: true } });
    await pressControl('Turn off');

    expect(screen.getByText('Off. Insights asks before sending anything.')).toBeOnTheScreen();
  });
});

describe('Erase everything', () => {
  it('empties storage and returns to Onboarding', async () => {
    const { storage } = await openSettings();
    await eraseEverything();

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(storage.entries.size).toBe(0);
  });

  it('does nothing without the confirmation word', async () => {
    const { storage } = await openSettings();
    await eraseEverything('DEL');

    expect(storage.entries.has('settings/0')).toBe(true);
  });

  it('cancels the reminder', async () => {
    const { notifications } = await openSettings();
    await eraseEverything();

    expect(notifications.scheduledReminder).toBeNull();
  });

  it('removes temporary export files', async () => {
    const { files } = await openSettings();
    await pressControl(/^Export all data/);
    await screen.findByText('Backup exported');
    await eraseEverything();

    expect(files.sharedFiles).toEqual([]);
  });

  it('shows a storage failure in its dialog', async () => {
    const { storage } = await openSettings();
    storage.failNextWrite();
    await eraseEverything();

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });
});
