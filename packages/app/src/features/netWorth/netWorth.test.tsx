import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';

import { screen } from '@testing-library/react-native';

import { buildAsset, buildLoan, buildSnapshot } from '@niyam/core/testing/wealthBuilders';
import { deleteRow, fillFields, pressControl, renderApp } from '@niyam/dev/testing/renderApp';

async function openNetWorth(records: StorageSeed['records']) {
  await renderApp({ records });
  await pressControl(/^Net worth/);
}

describe('Net worth', () => {
  it('subtracts a new loan from the total', async () => {
    await openNetWorth({ assets: [buildAsset({ value: 1_00_000_00 })] });
    await pressControl('Add asset or loan');
    await pressControl(/^Class/);
    await pressControl('Loans', 'radio');
    await fillFields({ Name: 'Car loan', 'Amount owed': '30,000' });
    await pressControl('Save loan');

    expect(await screen.findByText('₹70,000')).toBeOnTheScreen();
  });

  it('dates a stale value today when it is updated', async () => {
    await openNetWorth({ assets: [buildAsset({ asOf: '2026-12-03' })] });
    await pressControl(/^Bank accounts, Last updated 47 days ago/);
    await pressControl(/^Savings/);
    await fillFields({ 'Current value': '1,10,000' });
    await pressControl('Save asset');

    expect(await screen.findByRole('button', { name: 'Savings, As of 19 Jan, ₹1,10,000' })).toBeOnTheScreen();
  });

  it('brings a deleted loan back on Undo', async () => {
    await openNetWorth({ loans: [buildLoan()] });
    await pressControl(/^Loans/);
    await deleteRow(/^Home loan/);
    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /^Home loan/ })).toBeOnTheScreen();
  });

  it('shows the change over the chosen period', async () => {
    const netWorthSnapshots = [buildSnapshot('2026-03-01', 50_000_00), buildSnapshot('2026-09-01', 80_000_00)];
    await openNetWorth({ assets: [buildAsset({ value: 1_00_000_00 })], netWorthSnapshots });
    await pressControl('3M');

    expect(screen.getByText('+₹20,000 (25%) since 19 Oct 2026')).toBeOnTheScreen();
  });
});
