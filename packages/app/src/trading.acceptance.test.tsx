import { screen } from '@testing-library/react-native';

import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { pressControl, renderApp, runAndSettle } from '@niyam/dev/testing/renderApp';
import { logTrade, openTradesSegment } from '@niyam/dev/testing/tradeSteps';

const LOSS_AT_TEN = buildTrade({ strike: 26200, exitPrice: 90, entryTime: '09:30', exitTime: '10:00' });
const MONTH_TRADES = [
  buildTrade({ strike: 26100, pnlRupees: 500, entryTime: '2027-01-05 10:00' }),
  buildTrade({ strike: 26200, pnlRupees: -700, entryTime: '2027-01-07 10:00' }),
  buildTrade({ strike: 26300, pnlRupees: 400, entryTime: '2027-01-15 10:00' }),
  buildTrade({ strike: 26400, pnlRupees: 500, entryTime: '2027-01-15 11:00' }),
];

it('Trade P&L: a long of 50 from 100 to 110 with ₹40 charges makes ₹460', async () => {
  await renderApp({ scenario: 'fresh' });
  await pressControl('Get started');
  await pressControl('Start my journal');
  await logTrade({ Quantity: '50', 'Entry price': '100.00', 'Exit price': '110.00', Charges: '40' });
  await openTradesSegment('Journal');

  expect(screen.getByRole('button', { name: /^NIFTY 26300 CE.*\+₹460$/ })).toBeOnTheScreen();

  await openTradesSegment('Stats');

  expect(screen.getByLabelText('Win rate: 100%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit factor: ∞')).toBeOnTheScreen();
});

it('Stop-loss breach: a short with a stop at 200 and an exit at 205 is flagged', async () => {
  await renderApp();
  await logTrade({ Quantity: '65', 'Entry price': '190', 'Stop-loss': '200', 'Exit price': '205' }, 'Short');
  await openTradesSegment('Journal');

  expect(screen.getByRole('button', { name: /^NIFTY 26300 CE, Short.*Stop missed$/ })).toBeOnTheScreen();

  await openTradesSegment('Discipline');

  expect(
    screen.getByRole('button', { name: 'Stop-loss missed, NIFTY 26300 CE · ₹325 past your stop' }),
  ).toBeOnTheScreen();
});

it('Revenge trade: an entry at 10:10 after a loss at 10:00 is flagged', async () => {
  await renderApp({ records: { trades: [LOSS_AT_TEN] } });
  await logTrade({ 'Entry price': '100', 'Entry time': '10:10' });
  await openTradesSegment('Discipline');

  expect(screen.getByRole('button', { name: 'Revenge trade, NIFTY 26300 CE · 10 min after a loss' })).toBeOnTheScreen();
});

it('Revenge trade: an entry at 10:20 after a loss at 10:00 is not flagged', async () => {
  await renderApp({ records: { trades: [LOSS_AT_TEN] } });
  await logTrade({ 'Entry price': '100', 'Entry time': '10:20' });

  expect(screen.getByRole('button', { name: '2 of 5 trades used, No open flags' })).toBeOnTheScreen();
});

it('Overtrading: only the 6th trade of a day is flagged', async () => {
  await renderApp();
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await logTrade({ Strike: `26${number}00`, 'Entry price': '100', 'Entry time': `10:0${number}` });
  }
  await openTradesSegment('Journal');

  expect(screen.getByRole('button', { name: /Overtrading/ })).toHaveAccessibleName(/^NIFTY 26600 CE/);
});

it('Calendar: the highest and lowest days are marked', async () => {
  await renderApp({ records: { trades: MONTH_TRADES } });
  await openTradesSegment('Calendar');

  expect(screen.getByRole('button', { name: /best day$/ })).toHaveAccessibleName(
    'Fri, 15 Jan, +₹900, 2 trades, best day',
  );
  expect(screen.getByRole('button', { name: /worst day$/ })).toHaveAccessibleName(
    'Thu, 7 Jan, −₹700, 1 trade, worst day',
  );
});

it('Calendar: tapping a day lists its trades', async () => {
  await renderApp({ records: { trades: MONTH_TRADES } });
  await openTradesSegment('Calendar');
  await pressControl(/^Fri, 15 Jan, /);

  expect(screen.getAllByText(/^NIFTY \d+ CE$/).flatMap((title) => title.children)).toEqual([
    'NIFTY 26400 CE',
    'NIFTY 26300 CE',
  ]);
});

it('Offline AI fallback: Generate shows a briefing labelled Local', async () => {
  const { connectivity, cloud } = await renderApp({
    records: { trades: [LOSS_AT_TEN] },
    deviceState: { aiConsent: true },
  });
  await runAndSettle(() => connectivity.setOnline(false));
  await pressControl(/^Today’s briefing/);
  await pressControl(/^Generate/);

  expect(screen.getByText('Local')).toBeOnTheScreen();
  expect(screen.getByText('You lost ₹10 on 1 trade. You kept every rule.')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^There is no connection/);
  expect(cloud.briefingRequests).toEqual([]);
});
