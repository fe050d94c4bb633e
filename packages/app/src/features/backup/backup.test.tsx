import type { FakeServices } from '@niyam/dev/fakes/fakeServices';

import { screen } from '@testing-library/react-native';

import { buildExpense } from '@niyam/core/testing/wealthBuilders';
import { deleteRow, pressControl, renderApp } from '@niyam/dev/testing/renderApp';

const SPENDING_CARD = /^Spent in Jan: ₹500/;

/** Exports a journal with one ₹500 expense, and stays in Settings. */
async function exportJournal() {
  const services = await renderApp({ records: { expenses: [buildExpense()] } });
  await pressControl('Settings');
  await pressControl('Export all data, Never exported');
  await screen.findByText('Backup exported');
  return { services, file: services.files.sharedFiles[0]! };
}

async function chooseFile(services: FakeServices, content: string) {
  services.files.fileToPick = new File([content], 'backup.json');
  await pressControl('Restore a backup');
  await pressControl('Choose backup file');
}

async function restoreOnFreshInstall() {
  const { file } = await exportJournal();
  screen.unmount();
  const services = await renderApp({ scenario: 'fresh' });
  await chooseFile(services, file.content);
  await pressControl('Restore');
  await screen.findByText('Backup restored');
  return services;
}

describe('Export', () => {
  it('shares a JSON file named after the date', async () => {
    const { file } = await exportJournal();

    expect(file).toMatchObject({ name: 'niyam-backup-2027-01-19.json', mimeType: 'application/json' });
  });

  it('shows when the last export was', async () => {
    await exportJournal();

    expect(await screen.findByText('Last export: Today')).toBeOnTheScreen();
  });

  it('shows its progress until the share sheet closes', async () => {
    const services = await renderApp();
    services.files.shareFile = () => new Promise(() => {});
    await pressControl('Settings');
    await pressControl(/^Export all data/);

    expect(screen.getByText('Preparing your backup…')).toBeOnTheScreen();
  });

  it('does not count a dismissed share sheet', async () => {
    const services = await renderApp();
    services.files.shareFile = () => Promise.resolve(false);
    await pressControl('Settings');
    await pressControl(/^Export all data/);

    expect(await screen.findByText('Never exported')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('opens Home with the journal when it starts from Onboarding', async () => {
    await restoreOnFreshInstall();

    expect(await screen.findByRole('button', { name: SPENDING_CARD })).toBeOnTheScreen();
  });

  it('schedules the restored reminder on a fresh install', async () => {
    const { notifications } = await restoreOnFreshInstall();

    expect(notifications.scheduledReminder?.title).toBe('Your rules for today');
  });

  it('says when a backup would change nothing', async () => {
    const { services, file } = await exportJournal();
    await chooseFile(services, file.content);

    expect(await screen.findByText('This backup has nothing new for this phone.')).toBeOnTheScreen();
  });

  it('brings back an entry deleted since the backup once the user confirms', async () => {
    const { services, file } = await exportJournal();
    await pressControl('Back');
    await pressControl('Money', 'tab');
    await deleteRow('Groceries, ₹500');
    await pressControl('Home', 'tab');
    await pressControl('Settings');
    await chooseFile(services, file.content);
    await pressControl(/^Bring back 1 deleted entry/, 'switch');
    await pressControl('Restore');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: SPENDING_CARD })).toBeOnTheScreen();
  });

  it('names the cause when the file is truncated', async () => {
    const { services, file } = await exportJournal();
    await chooseFile(services, file.content.slice(0, -10));

    expect(await screen.findByText(/^This backup is incomplete/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const services = await renderApp({ scenario: 'fresh' });
    const readFile = jest.fn();
    services.files.pickFile = () =>
      Promise.resolve({ name: 'video.mp4', sizeBytes: 2 ** 30, readText: readFile, readBytes: readFile });
    await pressControl('Restore a backup');
    await pressControl('Choose backup file');

    expect(await screen.findByText(/larger than the 120 MB limit/)).toBeOnTheScreen();
    expect(readFile).not.toHaveBeenCalled();
  });
});
