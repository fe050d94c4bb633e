import type { TradeOptions } from '../../testing/tradeBuilders';
import type { Trade } from '../../trades/schema';

import { describe, expect, it } from 'vitest';

import { openImportedJournal } from '../../testing/importTradebook';
import { buildZerodhaCsv, buildZerodhaRow } from '../../testing/tradebookFixtures';
import { buildFill, buildTrade } from '../../testing/tradeBuilders';
import { saveFill } from '../../trades/actions';

const USER_FIELDS = { notes: 'Waited for the retest', tags: ['Breakout'], stopLoss: 95 };
const ALLOCATIONS = [{ goalId: 'car', allocPct: 10 }];
const BUY_ROW = buildZerodhaRow('buy', 75, 100, '11 09:30');
const SELL_ROW = buildZerodhaRow('sell', 75, 110, '12 10:00');
const BUY_CSV = buildZerodhaCsv(BUY_ROW);
const ROUND_TRIP_CSV = buildZerodhaCsv(BUY_ROW, SELL_ROW);

async function openEditedJournal(csv: string, changes: Partial<Trade>) {
  const journal = await openImportedJournal(csv);
  await journal.saveTrade({ ...journal.getTrades()[0]!, ...changes });
  return journal;
}

describe('An imported trade that the user has edited', () => {
  const EARLIER_SELL_CSV = buildZerodhaCsv(buildZerodhaRow('sell', 75, 120, '08 10:00'));

  async function openJournalWithFill(createFill: (trade: Trade) => Trade['fills'][number]) {
    const journal = await openImportedJournal(BUY_CSV);
    const trade = journal.getTrades()[0]!;
    const context = { nowMs: 0, brokerPlan: null, allocations: ALLOCATIONS };
    await journal.store.runTransaction((transaction) =>
      saveFill(transaction, trade.id, { fill: createFill(trade) }, context),
    );
    return journal;
  }

  it('keeps its notes, tags and stop-loss when a later file closes it', async () => {
    const journal = await openEditedJournal(BUY_CSV, USER_FIELDS);
    await journal.importFile(ROUND_TRIP_CSV);

    expect(journal.getTrades()).toMatchObject([{ status: 'closed', ...USER_FIELDS }]);
  });

  it('keeps typed charges', async () => {
    const journal = await openEditedJournal(BUY_CSV, { charges: 50_00, chargesSource: 'typed' });
    await journal.importFile(ROUND_TRIP_CSV);

    expect(journal.getTrades()).toMatchObject([{ chargesSource: 'typed', pnl: 700_00 }]);
  });

  it('keeps a corrected fill price', async () => {
    const journal = await openJournalWithFill((trade) => ({ ...trade.fills[0]!, value: 75 * 101_00 }));
    await journal.importFile(ROUND_TRIP_CSV);

    expect(journal.describeTrades()).toEqual(['long 75: 675']);
  });

  it('is not paired differently without consent', async () => {
    const journal = await openEditedJournal(ROUND_TRIP_CSV, USER_FIELDS);
    const { plan } = await journal.importFile(EARLIER_SELL_CSV);

    expect(plan).toMatchObject({ savedTrades: [], rematchedEditCount: 1, pendingContractCount: 1 });
  });

  it('passes its fields to the trade that holds its first fill', async () => {
    const journal = await openEditedJournal(ROUND_TRIP_CSV, { ...USER_FIELDS, allocations: ALLOCATIONS });
    await journal.importFile(EARLIER_SELL_CSV, { rematchesEditedTrades: true });

    expect(journal.getTrades()).toMatchObject([
      { side: 'short', exitPrice: 100, ...USER_FIELDS, allocations: ALLOCATIONS },
      { side: 'short', status: 'open', notes: '', allocations: null },
    ]);
  });

  it('keeps the notes of both trades when two become one', async () => {
    const journal = await openEditedJournal(`${ROUND_TRIP_CSV}\n${buildZerodhaRow('buy', 75, 90, '12 11:00')}`, {
      notes: 'First',
    });
    await journal.saveTrade({ ...journal.getTrades()[1]!, notes: 'Second' });
    await journal.importFile(buildZerodhaCsv(buildZerodhaRow('buy', 75, 80, '08 10:00')), {
      rematchesEditedTrades: true,
    });

    expect(journal.getTrades()).toMatchObject([{ notes: 'First\n\nSecond' }]);
  });

  it.each(['2027-01-12 10:05', '2027-01-13 18:00'])(
    'has an exit typed for %s replaced by the real one',
    async (time) => {
      const journal = await openJournalWithFill(() => buildFill('sell', 75, 109, time));
      await journal.importFile(ROUND_TRIP_CSV, { rematchesEditedTrades: true });

      expect(journal.getTrades()).toMatchObject([{ qty: 75, exitPrice: 110, allocations: ALLOCATIONS }]);
    },
  );

  it('has a typed addition replaced by the real one', async () => {
    const journal = await openJournalWithFill(() => buildFill('buy', 75, 90, '2027-01-12 09:45'));
    await journal.importFile(buildZerodhaCsv(buildZerodhaRow('buy', 75, 92, '12 09:44')), {
      rematchesEditedTrades: true,
    });

    expect(journal.getTrades()).toMatchObject([{ qty: 150, entryPrice: 96 }]);
  });
});

describe('A hand-entered trade', () => {
  async function openManualJournal(options: TradeOptions = {}) {
    const journal = await openImportedJournal();
    await journal.saveTrade(buildTrade({ qty: 75, expiry: '2027-01-12', entryTime: '2027-01-11 09:35', ...options }));
    return journal;
  }

  it('is replaced by its imported duplicate, which keeps its fields', async () => {
    const journal = await openManualJournal({ ...USER_FIELDS, allocations: ALLOCATIONS });
    await journal.importFile(ROUND_TRIP_CSV);

    expect(journal.getTrades()).toMatchObject([{ broker: 'Zerodha', ...USER_FIELDS, allocations: ALLOCATIONS }]);
  });

  it('is matched with the imported trade nearest in time', async () => {
    const journal = await openManualJournal({ notes: 'Second try', expiry: null });
    const earlierRows = [buildZerodhaRow('buy', 75, 90, '11 09:16'), buildZerodhaRow('sell', 75, 85, '11 09:20')];
    await journal.importFile(buildZerodhaCsv(...earlierRows, BUY_ROW, SELL_ROW));

    expect(journal.getTrades()).toMatchObject([{ notes: '' }, { notes: 'Second try' }]);
  });

  it('stays when the user declines the replacement', async () => {
    const journal = await openManualJournal();
    await journal.importFile(ROUND_TRIP_CSV, { replacesManualTrades: false });

    expect(journal.getTrades()).toHaveLength(2);
  });

  it.each<TradeOptions>([{ qty: 150 }, { side: 'short' }, { expiry: '2027-01-19' }, { entryTime: '2027-01-08 09:30' }])(
    'is no duplicate with %o',
    async (options) => {
      const journal = await openManualJournal(options);

      expect((await journal.importFile(ROUND_TRIP_CSV)).plan.manualDuplicateCount).toBe(0);
    },
  );

  it('is not replaced by a trade that lacks its exit', async () => {
    const journal = await openManualJournal();

    expect((await journal.importFile(BUY_CSV)).plan.manualDuplicateCount).toBe(0);
  });
});
