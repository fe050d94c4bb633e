import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';

import { screen } from '@testing-library/react-native';

import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { buildContribution, buildStoredGoal } from '@niyam/core/testing/wealthBuilders';
import { deleteRow, fillFields, pressControl, renderApp } from '@niyam/dev/testing/renderApp';

const carGoal = buildStoredGoal({ id: 'car', target: 1_000_00 });

async function openGoals(records: StorageSeed['records'] = {}) {
  const services = await renderApp({ records });
  await pressControl('Goals', 'tab');
  return services;
}

async function openCarGoal(saved: number) {
  await openGoals({ goals: [carGoal], goalContributions: [buildContribution('car', saved)] });
  await pressControl(/^New car/);
}

async function submitAmount(openLabel: string, amount: string, submitLabel = openLabel) {
  await pressControl(openLabel);
  await fillFields({ Amount: amount });
  await pressControl(submitLabel);
}

describe('Goals', () => {
  it('saves a preset with its name and the default allocation', async () => {
    await openGoals();
    await pressControl('Add goal');
    await pressControl('Car', 'radio');
    await fillFields({ 'Target amount': '8,00,000' });
    await pressControl('Save goal');

    expect(
      await screen.findByRole('button', { name: 'New car, ₹0 of ₹8,00,000, 0%, 10% of wins, No target date' }),
    ).toBeOnTheScreen();
  });

  it('keeps a typed name when the type changes', async () => {
    await openGoals();
    await pressControl('Add goal');
    await fillFields({ Name: 'Ladakh' });
    await pressControl('Travel', 'radio');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ladakh');
  });

  it('keeps the form when the write fails', async () => {
    const services = await openGoals();
    await pressControl('Add goal');
    await fillFields({ 'Target amount': '5000' });
    services.storage.failNextWrite();
    await pressControl('Save goal');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Target amount')).toHaveDisplayValue('5000');
  });

  it('shows a notice while the active goals exceed 100%', async () => {
    await openGoals({ goals: [buildStoredGoal({ allocPct: 70 }), buildStoredGoal({ allocPct: 50 })] });

    expect(screen.getByRole('alert')).toHaveTextContent(/add up to 120%/);
  });

  it('opens the trade behind an automatic contribution', async () => {
    const trade = buildTrade({
      pnlRupees: 1_000,
      notes: 'Clean breakout',
      allocations: [{ goalId: 'car', allocPct: 10 }],
    });
    await openGoals({ goals: [carGoal], trades: [trade] });
    await pressControl(/^New car/);
    await pressControl('NIFTY 26300 CE, Today, +₹100');

    expect(await screen.findByText('Clean breakout')).toBeOnTheScreen();
  });

  it('announces a goal that reaches its target', async () => {
    await openCarGoal(400_00);
    await submitAmount('Add money', '600');

    expect(await screen.findByText('Goal achieved')).toBeOnTheScreen();
  });

  it('does not announce a goal that was achieved before the app started', async () => {
    await openCarGoal(1_000_00);

    expect(screen.queryByText('Goal achieved')).not.toBeOnTheScreen();
  });

  it('refuses a withdrawal above the saved amount', async () => {
    await openCarGoal(400_00);
    await submitAmount('Withdraw', '401');

    expect(screen.getByRole('alert')).toHaveTextContent('You can withdraw up to ₹400 from this goal.');
  });

  it('archives an achieved goal whose money was used', async () => {
    await openCarGoal(1_000_00);
    await submitAmount('Withdraw', '1000', 'Used it');

    expect(await screen.findByText('Archived')).toBeOnTheScreen();
  });

  it('resumes allocation after a withdrawal with "Keep saving"', async () => {
    await openCarGoal(1_000_00);
    await submitAmount('Withdraw', '300', 'Keep saving');

    expect(await screen.findByText('10% of wins')).toBeOnTheScreen();
  });

  it('deletes a manual contribution', async () => {
    await openCarGoal(400_00);
    await deleteRow(/^Added by you/);

    expect(screen.getByLabelText('Still to go: ₹1,000')).toBeOnTheScreen();
  });

  it('moves an archived goal to the archive', async () => {
    await openCarGoal(400_00);
    await pressControl('Archive goal');
    await pressControl('Back');
    await pressControl('Archived goals');

    expect(await screen.findByRole('button', { name: /^New car, ₹400 of ₹1,000, 40%, Archived/ })).toBeOnTheScreen();
  });

  it('brings a deleted goal back with its contributions on Undo', async () => {
    await openCarGoal(400_00);
    await pressControl('Delete goal');
    await pressControl('Delete');
    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /^New car, ₹400 of/ })).toBeOnTheScreen();
  });
});
