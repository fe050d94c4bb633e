import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@niyam/dev/fakes/fakeServices';
import { pressControl, renderApp, restartApp } from '@niyam/dev/testing/renderApp';

const CORRUPT_SEED = { rawEntries: { 'trades/0': 'damaged' } };

describe('Recovery', () => {
  it('reports a corrupt chunk and leaves it in place', async () => {
    const { storage } = await renderApp(CORRUPT_SEED);

    expect(screen.getByText('Part of your journal can’t be read')).toBeOnTheScreen();
    expect(storage.entries.get('trades/0')).toBe('damaged');
  });

  it('exports the raw data', async () => {
    const { files } = await renderApp(CORRUPT_SEED);
    await pressControl('Export raw data');

    expect(files.sharedFiles[0]?.content).toContain('"trades/0":"damaged"');
  });

  it('opens the rest of the journal on request', async () => {
    await renderApp(CORRUPT_SEED);
    await pressControl('Open the rest');
    await pressControl('Continue');

    expect(await screen.findByText('Today’s net P&L')).toBeOnTheScreen();
  });

  it('asks for an update when the format is newer', async () => {
    await renderApp({ rawEntries: { formatVersion: '2' } });

    expect(screen.getByText('Update Niyam to open this journal')).toBeOnTheScreen();
    expect(screen.queryByText('Open the rest')).not.toBeOnTheScreen();
  });

  it('opens the journal on a retry after a failed read', async () => {
    const services = await renderApp();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await restartApp(services);
    await pressControl('Try again');

    expect(await screen.findByText('Today’s net P&L')).toBeOnTheScreen();
  });

  it('offers a restart after a render error', async () => {
    const services = createFakeServices();
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(services.connectivity, 'subscribe').mockImplementationOnce(() => {
      throw new Error('Native module failure');
    });
    await renderApp({}, services);
    consoleError.mockRestore();
    await pressControl('Restart Niyam');

    expect(await screen.findByText('Today’s net P&L')).toBeOnTheScreen();
  });
});
