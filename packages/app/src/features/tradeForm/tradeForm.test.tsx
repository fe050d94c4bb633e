import { fireEvent, screen } from '@testing-library/react-native';

import { parseIstTime } from '@niyam/core/testing/time';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { fillFields, pressControl, renderApp, restartApp, runAndSettle } from '@niyam/dev/testing/renderApp';
import { openTradesSegment, saveForm } from '@niyam/dev/testing/tradeSteps';

const WINNING_TRADE = { Strike: '26300', Quantity: '100', 'Entry price': '100', 'Exit price': '110' };
const GOAL = {
  id: 'car',
  type: 'car',
  name: 'Car',
  target: 5_00_000_00,
  targetDate: null,
  allocPct: 10,
  status: 'active',
  createdAt: 0,
} as const;

async function openFilledForm(seed?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(seed);
  await pressControl('Log trade');
  await fillFields(WINNING_TRADE);
  return services;
}

async function openDetail(trade: ReturnType<typeof buildTrade>) {
  await renderApp({ records: { trades: [trade] } });
  await openTradesSegment('Journal');
  await pressControl(/^NIFTY 26300 CE/);
}

describe('Trade form', () => {
  it('shows the net P&L and the goals’ share before saving', async () => {
    await openFilledForm({ records: { goals: [GOAL] } });

    expect(screen.getByLabelText('Net P&L: +₹1,000 · ₹100 goes to goals')).toBeOnTheScreen();
  });

  it('saves one trade and one contribution when Save is tapped twice during a slow write', async () => {
    const services = await openFilledForm({ records: { goals: [GOAL] } });
    const resumeWrites = services.storage.pauseWrites();
    const saveButton = screen.getByRole('button', { name: 'Save trade' });
    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await runAndSettle(resumeWrites);
    await restartApp(services);

    expect(screen.getByText('1 of 5 trades used')).toBeOnTheScreen();
    expect(screen.getByText('₹100 set aside today')).toBeOnTheScreen();
  });

  it('keeps the form and shows an error when the write fails', async () => {
    const { storage } = await openFilledForm();
    storage.failNextWrite();
    await pressControl('Save trade');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Exit price')).toHaveDisplayValue('110');
  });

  it('asks before discarding a changed form', async () => {
    await openFilledForm();
    await pressControl('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('starts the next form from the same contract after Save and add', async () => {
    await openFilledForm();
    await pressControl('Save and add');

    expect(screen.getByLabelText('Strike')).toHaveDisplayValue('26300');
    expect(screen.getByLabelText('Entry price')).toHaveDisplayValue('');
  });

  it('warns of a flag before any price is typed', async () => {
    await renderApp({ records: { trades: [buildTrade({ pnlRupees: -2013, exitTime: '14:54' })] } });
    await pressControl('Log trade');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This entry is 6 minutes after a ₹2,013 loss. Your rule is to wait 15 minutes.',
    );
  });

  it('warns of no flag while the entry has no time', async () => {
    await renderApp({ records: { trades: [buildTrade({ pnlRupees: -2013, exitTime: '14:54' })] } });
    await pressControl('Log trade');
    await fillFields({ 'Entry time': '' });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('fills the contract from a pasted exchange symbol', async () => {
    await renderApp();
    await pressControl('Log trade');
    await fillFields({ Underlying: 'BANKNIFTY27FEB60000PE' });

    expect(screen.getByLabelText('Underlying')).toHaveDisplayValue('BANKNIFTY');
    expect(screen.getByLabelText('Strike')).toHaveDisplayValue('60000');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('30');
    expect(screen.getByRole('radio', { name: 'PE' })).toBeChecked();
    expect(screen.getByRole('button', { name: '23 Feb' })).toBeSelected();
  });

  it('keeps offering the common tags after one has been used', async () => {
    await renderApp({ records: { trades: [buildTrade({ tags: ['Breakout'] })] } });
    await pressControl('Log trade');

    expect(screen.getByRole('button', { name: 'Reversal' })).toBeOnTheScreen();
  });

  it('lets a futures symbol be typed to its end', async () => {
    await renderApp();
    await pressControl('Log trade');
    await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Underlying'), 'RELIANCE FUT'));

    expect(screen.getByLabelText('Underlying')).toHaveDisplayValue('RELIANCE FUT');
  });

  it('starts a stock future at one lot of the typed size', async () => {
    await renderApp();
    await pressControl('Log trade');
    await fillFields({ Underlying: 'RELIANCE FUT', 'Lot size': '500' });

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('500');
  });

  it('keeps the strike of a typed symbol when its underlying is corrected', async () => {
    await renderApp();
    await pressControl('Log trade');
    await fillFields({ Underlying: 'NIFY 26300 CE' });
    await fillFields({ Underlying: 'NIFTY' });

    expect(screen.getByLabelText('Strike')).toHaveDisplayValue('26300');
  });

  it('asks for the time of a trade added to an earlier day', async () => {
    await renderApp({ records: { trades: [buildTrade({ entryTime: '2027-01-18 09:15' })] } });
    await openTradesSegment('Calendar');
    await pressControl(/^Mon, 18 Jan/);
    await pressControl('Add trade');

    expect(screen.getByRole('button', { name: 'Entry date: 18 Jan' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Entry time')).toHaveDisplayValue('');
  });

  it('shows the estimate’s lines in the detail once a broker is chosen', async () => {
    await renderApp({ scenario: 'fresh' });
    await pressControl('Get started');
    await pressControl(/^Broker/);
    await pressControl('Zerodha', 'radio');
    await pressControl('Start my journal');
    await pressControl('Log trade');
    await fillFields({ Strike: '26300', Quantity: '75', 'Entry price': '120', 'Exit price': '135' });
    await saveForm();
    await openTradesSegment('Journal');
    await pressControl(/^NIFTY 26300 CE/);

    expect(screen.getByLabelText('STT: ₹15')).toBeOnTheScreen();
    expect(screen.getByText(/^Charges of ₹70.25 are an estimate/)).toBeOnTheScreen();
  });

  it('recomputes the P&L of an edited trade', async () => {
    await openDetail(buildTrade({ qty: 50 }));
    await pressControl('Edit trade');
    await fillFields({ 'Exit price': '90' });
    await saveForm();

    expect(screen.getByLabelText('Net P&L: −₹500')).toBeOnTheScreen();
  });

  it('keeps the exit time when the exit price is deleted and typed again', async () => {
    await openDetail(buildTrade({ entryTime: '2027-01-12 10:00', exitTime: '2027-01-12 10:30' }));
    await pressControl('Edit trade');
    await fillFields({ 'Exit price': '' });
    await fillFields({ 'Exit price': '90' });

    expect(screen.getByRole('button', { name: 'Exit date: 12 Jan' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Exit time')).toHaveDisplayValue('10:30 am');
  });

  it('announces on Home a goal that the trade achieves', async () => {
    await openFilledForm({ records: { goals: [{ ...GOAL, target: 100_00 }] } });
    await saveForm();

    expect(await screen.findByText('Goal achieved')).toBeOnTheScreen();
  });

  it('makes a spread with Add a leg', async () => {
    await openDetail(buildTrade({ qty: 65 }));
    await pressControl('Add a leg');
    await fillFields({ Strike: '26500', 'Entry price': '40' });
    await saveForm();

    expect(screen.getByText('Spread · 2 legs')).toBeOnTheScreen();
  });
});

describe('Spreads', () => {
  const LEG = { qty: 100, exitPrice: null, spreadId: 'spread' };
  const trades = [
    buildTrade({ ...LEG, side: 'short', strike: 26500, entryPrice: 60 }),
    buildTrade({ ...LEG, side: 'long', strike: 26700, entryPrice: 20 }),
  ];

  it('counts legs logged in a row as one trade', async () => {
    await openFilledForm();
    await pressControl('Add a leg');
    await fillFields({ Strike: '26500', 'Entry price': '40' });
    await saveForm();

    expect(screen.getByText('1 of 5 trades used')).toBeOnTheScreen();
  });

  it('closes every leg from one form', async () => {
    await renderApp({ records: { trades } });
    await openTradesSegment('Journal');
    await pressControl('Close');
    await fillFields({ 'Price of NIFTY 26500 CE': '30', 'Price of NIFTY 26700 CE': '5' });
    await saveForm('Save');

    expect(screen.getByRole('button', { name: 'NIFTY spread, 2 legs, 26500 / 26700, +₹1,500' })).toBeOnTheScreen();
  });

  it('warns before a leg is closed past its stop-loss', async () => {
    await renderApp({
      records: { trades: [...trades, buildTrade({ ...LEG, strike: 26900, entryPrice: 10, stopLoss: 8 })] },
    });
    await openTradesSegment('Journal');
    await pressControl('Close');
    await fillFields({ 'Price of NIFTY 26900 CE': '5' });

    expect(screen.getByText(/stop-loss.*₹300/)).toBeOnTheScreen();
  });

  it('expires every leg with one tap on Home', async () => {
    const { clock } = await renderApp({ records: { trades } });
    clock.setTime(parseIstTime('16:00'));
    await pressControl('Expired worthless');

    expect(screen.getByRole('button', { name: /^Today’s net P&L: \+₹4,000, 1 win/ })).toBeOnTheScreen();
  });

  it('settles one leg and expires the other', async () => {
    const { clock } = await renderApp({ records: { trades } });
    clock.setTime(parseIstTime('16:00'));
    await pressControl('Settled at…');
    await fillFields({ 'Price of NIFTY 26500 CE': '50' });
    await saveForm('Save');

    expect(screen.getByRole('button', { name: /^Today’s net P&L: −₹1,000,/ })).toBeOnTheScreen();
  });
});

describe('Open positions', () => {
  it('books a partial exit', async () => {
    await openDetail(buildTrade({ side: 'short', qty: 150, exitPrice: null }));
    await pressControl('Close part');
    await fillFields({ Quantity: '75', 'Exit price': '90' });
    await saveForm('Save');

    expect(screen.getByLabelText('Open quantity: 75')).toBeOnTheScreen();
    expect(screen.getByLabelText('Booked so far: +₹750')).toBeOnTheScreen();
  });

  it('adds quantity', async () => {
    await openDetail(buildTrade({ qty: 65, exitPrice: null, stopLoss: 90 }));
    await pressControl('Add quantity');
    await fillFields({ 'Entry price': '110' });
    await saveForm('Save');

    expect(screen.getByLabelText('Risk to stop: ₹1,950')).toBeOnTheScreen();
  });

  it('edits one fill', async () => {
    await openDetail(buildTrade({ qty: 10 }));
    await pressControl(/^Sold 10 at 110.00/);
    await fillFields({ 'Exit price': '125' });
    await saveForm('Save');

    expect(screen.getByLabelText('Net P&L: +₹250')).toBeOnTheScreen();
  });
});
