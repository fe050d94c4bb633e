import { screen } from '@testing-library/react-native';

import { buildStoredGoal } from '@niyam/core/testing/wealthBuilders';
import { deleteRow, fillFields, pressControl, renderApp, runAndSettle } from '@niyam/dev/testing/renderApp';
import { logTrade } from '@niyam/dev/testing/tradeSteps';

/** A profit of ₹1,000. */
const WINNING_TRADE = { Quantity: '100', 'Entry price': '100', 'Exit price': '110' };

async function expectSavedAmount(amount: string) {
  await pressControl('Goals', 'tab');
  expect(await screen.findByRole('button', { name: new RegExp(`^New car, ${amount} of`) })).toBeOnTheScreen();
}

it('Goal allocation: a ₹1,000 win saves ₹100 at 10%, and deleting the trade takes it back', async () => {
  await renderApp({ records: { goals: [buildStoredGoal({ allocPct: 10 })] } });
  await logTrade(WINNING_TRADE);
  await expectSavedAmount('₹100');

  await pressControl('Trades', 'tab');
  await deleteRow(/^NIFTY 26300 CE/);
  await expectSavedAmount('₹0');
});

it('Goal allocation: it stops once the goal is achieved', async () => {
  await renderApp({ records: { goals: [buildStoredGoal({ allocPct: 10, target: 80_00 })] } });
  await logTrade(WINNING_TRADE);
  await pressControl('Done');
  await logTrade(WINNING_TRADE);

  await expectSavedAmount('₹100');
});

it('Goal allocation: two taps on Save during a slow write make one contribution', async () => {
  const { storage } = await renderApp({ records: { goals: [buildStoredGoal({ allocPct: 10 })] } });
  await pressControl('Log trade');
  await fillFields({ Strike: '26300', ...WINNING_TRADE });
  const resumeWrites = storage.pauseWrites();
  await pressControl('Save trade');
  await pressControl('Save trade');
  await runAndSettle(resumeWrites);

  await expectSavedAmount('₹100');
});

it('Allocation cap: a new goal at 40% is refused when 70% is allocated', async () => {
  await renderApp({ records: { goals: [buildStoredGoal({ allocPct: 50 }), buildStoredGoal({ allocPct: 20 })] } });
  await pressControl('Goals', 'tab');
  await pressControl('Add goal');
  await fillFields({ 'Target amount': '50,000', Allocation: '40' });
  await pressControl('Save goal');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Goals are capped at 100% of a win. Your other goals take 70%, so 30% is free.',
  );
});
