import { screen } from '@testing-library/react-native';

import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { pressControl, renderApp } from '@niyam/dev/testing/renderApp';
import { openTradesSegment } from '@niyam/dev/testing/tradeSteps';

async function openReport() {
  const trades = [buildTrade({ pnlRupees: 1_000 }), buildTrade({ pnlRupees: -400, entryTime: '2026-03-31 10:00' })];
  const services = await renderApp({ records: { trades } });
  await openTradesSegment('Stats');
  await pressControl(/^Financial-year report/);
  return services;
}

describe('Financial-year report', () => {
  it('shows an earlier year’s turnover', async () => {
    await openReport();
    await pressControl('Previous year');

    expect(screen.getByRole('group', { name: 'Turnover: ₹400' })).toBeOnTheScreen();
  });

  it('shares the year’s trades as a CSV file', async () => {
    const { files } = await openReport();
    await pressControl(/^Trades, The year’s/);

    expect(files.sharedFiles).toMatchObject([{ name: 'niyam-trades-fy2026-27.csv', mimeType: 'text/csv' }]);
  });
});
