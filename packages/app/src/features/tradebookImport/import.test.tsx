import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';

import { screen } from '@testing-library/react-native';

import { buildKiteCsv, buildZerodhaCsv, buildZerodhaRow } from '@niyam/core/testing/tradebookFixtures';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { fillFields, pressControl, renderApp, runAndSettle } from '@niyam/dev/testing/renderApp';

const CLOSED_CSV = buildZerodhaCsv(
  buildZerodhaRow('buy', 75, 120, '11 09:30'),
  buildZerodhaRow('sell', 75, 135, '11 10:00'),
);
const UNFINISHED_CSV = [CLOSED_CSV, buildZerodhaRow('buy', 75, 12, '11 11:00', { symbol: 'NIFTY2711226000PE' })].join(
  '\n',
);

async function openImport(csv: string, seed?: StorageSeed) {
  const services = await renderApp(seed);
  services.files.fileToPick = new File([csv], 'tradebook.csv');
  await pressControl('Trades', 'tab');
  await pressControl('Import trades');
  return services;
}

async function pickFile(csv: string, seed?: StorageSeed) {
  const services = await openImport(csv, seed);
  await pressControl('Choose a file');
  return services;
}

function findFigure(name: string) {
  return screen.findByRole('group', { name });
}

describe('Import', () => {
  it('previews the broker and the P&L after estimated charges', async () => {
    await pickFile(CLOSED_CSV);

    expect(await findFigure('Net P&L: +₹1,054.75')).toBeOnTheScreen();
    expect(screen.getByText('Zerodha tradebook')).toBeOnTheScreen();
  });

  it('finds nothing new in a file that was just imported', async () => {
    await pickFile(CLOSED_CSV);
    await pressControl('Import 1 trade');
    await pressControl(/^Import another file/);

    expect(await screen.findByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
  });

  it('asks before it leaves out an unanswered contract', async () => {
    await pickFile(UNFINISHED_CSV);
    await pressControl('Import 1 trade');

    expect(await screen.findByText('Leave out 1 contract?')).toBeOnTheScreen();
  });

  it('includes a settlement price in the preview', async () => {
    await pickFile(UNFINISHED_CSV);
    await pressControl('Settled at…');
    await fillFields({ 'Settlement price': '14' });
    await pressControl('Save answer');

    expect(await findFigure('Gross P&L: +₹1,275')).toBeOnTheScreen();
  });

  it('asks before it discards answers', async () => {
    await pickFile(UNFINISHED_CSV);
    await pressControl('Expired at 0');
    await pressControl('Close');

    expect(await screen.findByText('Discard your answers?')).toBeOnTheScreen();
  });

  it('offers to replace a hand-entered duplicate', async () => {
    const trade = buildTrade({ qty: 75, expiry: null, entryTime: '2027-01-11 09:30' });
    await pickFile(CLOSED_CSV, { records: { trades: [trade] } });

    expect(await screen.findByRole('switch', { name: /^Replace 1 trade you logged by hand/ })).toBeChecked();
  });

  it('keeps the preview after a failed write, so that the import can be retried', async () => {
    const { storage } = await pickFile(CLOSED_CSV);
    storage.failNextWrite();
    await pressControl('Import 1 trade');
    await screen.findByRole('alert');
    await pressControl('Import 1 trade');

    expect(await screen.findByText('1 trade imported')).toBeOnTheScreen();
  });

  it('can be undone after its screen was closed', async () => {
    await pickFile(CLOSED_CSV);
    await pressControl('Import 1 trade');
    await pressControl('See your stats');
    await pressControl('Import trades');
    await pressControl(/^Undo the last import/);
    await pressControl('Undo import');
    await screen.findByText('Import undone');
    await pressControl('Close');

    expect(await screen.findByText('No stats yet')).toBeOnTheScreen();
  });

  it('ignores a file whose reading was cancelled', async () => {
    const { files } = await openImport(CLOSED_CSV);
    let finishReading = () => {};
    files.fileToPick!.text = () => new Promise((resolve) => (finishReading = () => resolve(CLOSED_CSV)));
    await pressControl('Choose a file');
    await pressControl('Cancel');
    await runAndSettle(finishReading);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  it('asks which day an ambiguous date means', async () => {
    await pickFile(buildKiteCsv('05/01/2027 10:00,BUY,TCS,CNC,1/1,3000,COMPLETE'));
    await pressControl('5 January 2027');

    expect(await screen.findByText('1 fill · 5 Jan')).toBeOnTheScreen();
  });

  it('asks for an unknown table’s columns only once', async () => {
    await pickFile('Date,Scrip,B/S,Units,Rate\n2027-01-11,TCS,B,5,3000\n2027-01-12,TCS,S,5,3100');
    await pressControl('Match columns');
    await fillFields({ Broker: 'Paytm Money' });
    await pressControl('Continue');
    await pressControl('Import 1 trade');
    await pressControl(/^Import another file/);

    expect(await findFigure('Already in your journal: 1')).toBeOnTheScreen();
  });
});
