import { fireEvent, screen } from '@testing-library/react-native';

import { parseIstTime } from '@niyam/core/testing/time';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { fillFields, pressControl, renderApp, runAndSettle } from '@niyam/dev/testing/renderApp';
import { saveForm } from '@niyam/dev/testing/tradeSteps';

describe('Expired contracts on Home', () => {
  async function renderAfterExpiry() {
    const { clock } = await renderApp({
      records: { trades: [buildTrade({ qty: 75, entryPrice: 12, exitPrice: null })] },
    });
    clock.setTime(parseIstTime('16:00'));
  }

  it('closes at a full loss with Expired worthless', async () => {
    await renderAfterExpiry();
    await pressControl('Expired worthless');

    expect(screen.getByRole('button', { name: /^Today’s net P&L: −₹900,/ })).toBeOnTheScreen();
  });

  it('closes one contract when a double tap reaches the next row', async () => {
    const expiredTrade = { exitPrice: null, entryTime: '2027-01-12 10:00', expiry: '2027-01-12' };
    await renderApp({ records: { trades: [buildTrade(expiredTrade), buildTrade(expiredTrade)] } });
    const buttons = screen.getAllByRole('button', { name: 'Expired worthless' });
    await runAndSettle(() => buttons.forEach((button) => fireEvent.press(button)));

    expect(screen.getByText('Expired and still open · 1')).toBeOnTheScreen();
  });

  it('closes at a typed price with Settled at', async () => {
    await renderAfterExpiry();
    await pressControl('Settled at…');
    await fillFields({ 'Settlement price': '20' });
    await saveForm('Save');

    expect(screen.getByRole('button', { name: /^Today’s net P&L: \+₹600,/ })).toBeOnTheScreen();
  });
});
