import { screen } from '@testing-library/react-native';

import { parseIstTime } from '@niyam/core/testing/time';
import { buildExpense } from '@niyam/core/testing/wealthBuilders';
import { createFakeServices } from '@niyam/dev/fakes/fakeServices';
import { pressControl, renderApp } from '@niyam/dev/testing/renderApp';

async function openForecast(today: string) {
  const services = createFakeServices();
  services.clock.setTime(parseIstTime(`${today} 12:00`));
  await renderApp({ records: { expenses: [buildExpense({ amount: 5_000_00, date: '2026-11-01' })] } }, services);
  await pressControl('Money', 'tab');
}

it('Spend forecast: ₹5,000 by the 10th of a 30-day month gives ₹15,000', async () => {
  await openForecast('2026-11-10');

  expect(screen.getByText('₹15,000')).toBeOnTheScreen();
});

it('Spend forecast: before the 3rd it reads "Not enough data"', async () => {
  await openForecast('2026-11-02');

  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
});
