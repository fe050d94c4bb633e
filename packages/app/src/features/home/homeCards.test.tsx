import { screen } from '@testing-library/react-native';

import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import {
  buildAsset,
  buildExpense,
  buildHealthEntry,
  buildSnapshot,
  buildStoredGoal,
} from '@niyam/core/testing/wealthBuilders';
import { pressControl, renderApp } from '@niyam/dev/testing/renderApp';

describe('Home cards', () => {
  it.each([
    [/^Set your first goal/, 'No goals yet'],
    ['Spent in Jan: ₹0, Log an expense', 'No expenses yet'],
    ['Net worth: ₹0, Add your assets', 'No assets yet'],
    [/^Health: 0%/, 'Gym log'],
  ])('opens a module from the first-day card %s', async (card, expectedText) => {
    await renderApp();
    await pressControl(card);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows what the wins of today set aside', async () => {
    const trade = buildTrade({ pnlRupees: 1_000, allocations: [{ goalId: 'car', allocPct: 10 }] });
    await renderApp({ records: { goals: [buildStoredGoal({ id: 'car' })], trades: [trade] } });

    expect(screen.getByText('₹100 set aside today')).toBeOnTheScreen();
  });

  it('shows the spend of the month against its forecast', async () => {
    await renderApp({ records: { expenses: [buildExpense({ amount: 1_900_00 })] } });

    expect(screen.getByRole('button', { name: 'Spent in Jan: ₹1,900, Forecast ₹3,100' })).toBeOnTheScreen();
  });

  it('shows the change in net worth since the end of last month', async () => {
    const netWorthSnapshots = [buildSnapshot('2026-12-10', 80_000_00), buildSnapshot('2027-01-01', 90_000_00)];
    await renderApp({ records: { assets: [buildAsset({ value: 1_00_000_00 })], netWorthSnapshots } });

    expect(screen.getByRole('button', { name: 'Net worth: ₹1L, +₹20K this month' })).toBeOnTheScreen();
  });

  it('averages water and steps in the health ring', async () => {
    await renderApp({ records: { healthEntries: [buildHealthEntry('water', 8), buildHealthEntry('steps', 4_000)] } });

    expect(screen.getByRole('button', { name: /^Health: 75%/ })).toBeOnTheScreen();
  });
});
