import { screen } from '@testing-library/react-native';

import { parseIstTime } from '@niyam/core/testing/time';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { deleteRow, fillFields, pressControl, renderApp, restartApp } from '@niyam/dev/testing/renderApp';
import { openTradesSegment, saveForm } from '@niyam/dev/testing/tradeSteps';

const TRADES = [
  buildTrade({ strike: 26100, pnlRupees: 100, entryTime: '10:00', tags: ['Breakout'] }),
  buildTrade({ strike: 26200, pnlRupees: 0, entryTime: '11:00', notes: 'Chased the gap' }),
  buildTrade({ strike: 26300, pnlRupees: -100, entryTime: '11:05' }),
];

async function renderSegment(segment: Parameters<typeof openTradesSegment>[0], trades = TRADES) {
  const services = await renderApp({ records: { trades } });
  await openTradesSegment(segment);
  return services;
}

function listRowTitles() {
  return screen.queryAllByText(/^NIFTY (\d+ CE|spread)$/).flatMap((title) => title.children);
}

describe('Journal', () => {
  it('filters by tag', async () => {
    await renderSegment('Journal');
    await pressControl('Tag');
    await pressControl('Breakout', 'radio');
    await screen.findByText('Today · 1 trade');

    expect(listRowTitles()).toEqual(['NIFTY 26100 CE']);
  });

  it('searches notes', async () => {
    await renderSegment('Journal');
    await pressControl('Search');
    await fillFields({ 'Search trades': 'gap' });

    expect(listRowTitles()).toEqual(['NIFTY 26200 CE']);
  });

  it('keeps the search bar with its results when the Journal tab is pressed again', async () => {
    await renderSegment('Journal');
    await pressControl('Search');
    await pressControl('Journal', 'tab');

    expect(screen.getByLabelText('Search trades')).toBeOnTheScreen();
  });

  it('restores a deleted trade with Undo', async () => {
    await renderSegment('Journal');
    await deleteRow(/^NIFTY 26200 CE/);
    await screen.findByText('Today · 2 trades');
    await pressControl('Undo');

    expect(screen.getByText('Today · 3 trades')).toBeOnTheScreen();
  });

  it('closes an open position from its row', async () => {
    await renderSegment('Journal', [buildTrade({ qty: 65, exitPrice: null })]);
    await pressControl('Close');
    await fillFields({ 'Exit price': '110' });
    await saveForm('Save');

    expect(screen.getByRole('button', { name: /^NIFTY 26300 CE.*\+₹650$/ })).toBeOnTheScreen();
  });

  it('shows linked trades as one row', async () => {
    await renderSegment('Journal');
    await pressControl('Link legs');
    await pressControl(/^NIFTY 26100 CE/, 'checkbox');
    await pressControl(/^NIFTY 26200 CE/, 'checkbox');
    await pressControl('Link as spread');

    expect(screen.getByRole('button', { name: 'NIFTY spread, 2 legs, 26100 / 26200, +₹100' })).toBeCollapsed();
  });
});

describe('Trades of +₹100, ₹0 and −₹100', () => {
  it('are 1 win and 2 losses on Home', async () => {
    await renderApp({ records: { trades: TRADES } });

    expect(screen.getByText(/^1 win · 2 losses/)).toBeOnTheScreen();
  });

  it('are 1 win and 2 losses in Stats', async () => {
    await renderSegment('Stats');

    expect(screen.getByText('3 trades · 1 win · 2 losses')).toBeOnTheScreen();
  });

  it('leave Home at midnight IST', async () => {
    const { clock } = await renderApp({ records: { trades: TRADES } });
    clock.setTime(parseIstTime('2027-01-20 00:00'));

    expect(await screen.findByText('0 of 5 trades used')).toBeOnTheScreen();
  });
});

describe('Stats', () => {
  it('limits the figures to the chosen period', async () => {
    await renderSegment('Stats', [buildTrade(), buildTrade({ pnlRupees: -5, entryTime: '2027-01-04 10:00' })]);
    await pressControl('1W');

    expect(screen.getByLabelText('Win rate: 100%')).toBeOnTheScreen();
  });

  it('opens the trades of a breakdown row', async () => {
    await renderSegment('Stats');
    await pressControl('Tag');
    await pressControl('Tagged Breakout, 1 trade · 100% won, +₹100');

    expect(listRowTitles()).toEqual(['NIFTY 26100 CE']);
  });
});

describe('Discipline', () => {
  it.each([/^Acknowledge: Revenge trade/, 'Acknowledge all'])('remembers %s across a restart', async (buttonName) => {
    const services = await renderSegment('Discipline');
    await pressControl(buttonName);
    await restartApp(services);

    expect(screen.getByText('No open flags')).toBeOnTheScreen();
  });

  it('tells Home when an edited loss limit has been reached', async () => {
    await renderSegment('Discipline', [buildTrade({ pnlRupees: -500 })]);
    await pressControl('Edit rules');
    await fillFields({ 'Daily loss limit': '500' });
    await saveForm('Save rules');
    await pressControl('Home', 'tab');

    expect(screen.getByRole('alert')).toHaveTextContent('You’ve reached your ₹500 loss limit for today.');
  });
});
