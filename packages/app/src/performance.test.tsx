import { screen } from '@testing-library/react-native';

import * as flagCosts from '@niyam/core/discipline/flagCosts';
import * as flagIndex from '@niyam/core/discipline/flagIndex';
import * as flags from '@niyam/core/discipline/flags';
import * as limitStatus from '@niyam/core/discipline/limitStatus';
import * as allocationTotals from '@niyam/core/goals/allocationTotals';
import * as breakdown from '@niyam/core/insights/breakdown';
import * as coaching from '@niyam/core/insights/coaching';
import * as findings from '@niyam/core/insights/findings';
import * as observations from '@niyam/core/insights/observations';
import * as statistics from '@niyam/core/stats/statistics';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { buildExpense } from '@niyam/core/testing/wealthBuilders';
import { convertDayNumberToDate } from '@niyam/core/time/ist';
import { fillFields, pressControl, renderApp } from '@niyam/dev/testing/renderApp';
import { logTrade, openTradesSegment } from '@niyam/dev/testing/tradeSteps';

import * as swipeToDelete from './ui/SwipeToDelete';
import * as virtualList from './ui/VirtualList';

const TRADE_FIGURE_SPIES = {
  buildFlagIndex: jest.spyOn(flagIndex, 'buildFlagIndex'),
  buildAllocationTotals: jest.spyOn(allocationTotals, 'buildAllocationTotals'),
  calculateStatistics: jest.spyOn(statistics, 'calculateStatistics'),
  calculateFlagCosts: jest.spyOn(flagCosts, 'calculateFlagCosts'),
  getLimitStatus: jest.spyOn(limitStatus, 'getLimitStatus'),
};
const INSIGHT_SPIES = {
  listObservations: jest.spyOn(observations, 'listObservations'),
  calculateBreakdown: jest.spyOn(breakdown, 'calculateBreakdown'),
  calculateFindings: jest.spyOn(findings, 'calculateFindings'),
  listCoachingTips: jest.spyOn(coaching, 'listCoachingTips'),
};
/** `SwipeToDelete` wraps each row. */
const LIST_SPIES = {
  VirtualList: jest.spyOn(virtualList, 'VirtualList'),
  SwipeToDelete: jest.spyOn(swipeToDelete, 'SwipeToDelete'),
};
const detectDayFlags = jest.spyOn(flags, 'detectDayFlags');

/** The names of the `spies` that `action` calls. */
async function listCalls(spies: Record<string, { mock: { calls: unknown[] } }>, action: () => Promise<void>) {
  jest.clearAllMocks();
  await action();
  return Object.keys(spies).filter((name) => spies[name]!.mock.calls.length > 0);
}

async function visitStats() {
  await openTradesSegment('Stats');
  await pressControl('Home', 'tab');
}

async function visitInsights() {
  await pressControl(/^Today’s briefing/);
  await pressControl('Back');
}

async function addGlass() {
  await pressControl('Add a glass');
  await screen.findByLabelText(/^Water: 1 /);
}

beforeEach(async () => {
  const trades = ['2027-01-11 10:00', '2027-01-18 10:00', '10:00'].map((entryTime) => buildTrade({ entryTime }));
  await renderApp({ records: { trades, expenses: [buildExpense()] } });
});

describe.each([
  ['on a fresh start', () => Promise.resolve()],
  ['after a visit to Stats', visitStats],
  ['after a visit to Insights', visitInsights],
])('%s', (_description, visitScreen) => {
  it('a tap on water recomputes no trade figure', async () => {
    await visitScreen();
    await pressControl(/^Health/);

    expect(await listCalls({ ...TRADE_FIGURE_SPIES, ...INSIGHT_SPIES }, addGlass)).toEqual([]);
  });

  it('saving a trade computes no breakdown or finding', async () => {
    await visitScreen();

    expect(await listCalls(INSIGHT_SPIES, () => logTrade({ 'Entry price': '100', 'Exit price': '110' }))).toEqual([]);
  });
});

it('opening Insights computes the breakdowns and findings', async () => {
  expect(await listCalls(INSIGHT_SPIES, visitInsights)).toEqual(Object.keys(INSIGHT_SPIES));
});

it('saving a trade does not recompute the flags of an earlier week', async () => {
  detectDayFlags.mockClear();

  await logTrade({ 'Entry price': '100', 'Exit price': '110' });

  const dates = detectDayFlags.mock.calls.map(([, dayNumber]) => convertDayNumberToDate(dayNumber));
  expect(dates).toContain('2027-01-19');
  expect(dates).not.toContain('2027-01-11');
});

describe.each([
  ['Trades', 'Add trade', 'Entry price'],
  ['Money', 'Add expense', 'Amount'],
])('on the %s tab', (tabLabel, buttonLabel, fieldLabel) => {
  it('opening it renders the list', async () => {
    expect(await listCalls(LIST_SPIES, () => pressControl(tabLabel, 'tab'))).toEqual(Object.keys(LIST_SPIES));
  });

  it('a keystroke in the form renders no list', async () => {
    await pressControl(tabLabel, 'tab');
    await pressControl(buttonLabel);

    expect(await listCalls(LIST_SPIES, () => fillFields({ [fieldLabel]: '1' }))).toEqual([]);
  });
});
