import type { Transaction } from '../storage/transaction';
import type { TradeEditContext } from './applyTradeEdit';
import type { TradeFormInput } from './form/tradeFormSchema';
import type { Trade } from './schema';

import { describe, expect, it } from 'vitest';

import { calculatePositionAmounts } from '../goals/allocation';
import { getSettings } from '../settings/actions';
import { calculateStatistics } from '../stats/statistics';
import { openTestStore } from '../testing/testStore';
import { parseIstTime } from '../testing/time';
import { buildFill, buildTrade } from '../testing/tradeBuilders';
import { deleteFill, deleteTrade, expireWorthless, saveFill, saveTradeForm } from './actions';
import { createEditInput, createLegInput } from './form/tradeFormInput';
import { createTradeFormSchema } from './form/tradeFormSchema';
import { buildPositionIndex } from './positionIndex';
import { tradeSchema } from './schema';
import { linkTrades } from './spreads';

const CONTEXT: TradeEditContext = {
  nowMs: parseIstTime('15:00'),
  brokerPlan: null,
  allocations: [{ goalId: 'car', allocPct: 10 }],
};
const WITH_BROKER: TradeEditContext = { ...CONTEXT, brokerPlan: { broker: 'zerodha' } };

async function runWithTrades<Result>(trades: Trade[], action: (transaction: Transaction) => Result) {
  const { store } = await openTestStore();
  await store.runTransaction((transaction) => trades.forEach((trade) => transaction.putRecord('trades', trade)));
  return store.runTransaction(action);
}

function parseEdit(trade: Trade, changes: Partial<TradeFormInput>) {
  return createTradeFormSchema(trade).parse({ ...createEditInput(trade, []), ...changes });
}

function editTrade(editedTrade: Trade, changes: Partial<TradeFormInput>, context = CONTEXT) {
  return runWithTrades([editedTrade], (transaction) =>
    saveTradeForm(transaction, { editedTrade }, parseEdit(editedTrade, changes), context),
  );
}

describe('saveTradeForm', () => {
  it('stores exactly the fields of the trade schema', async () => {
    const trade = await editTrade(buildTrade(), { exitPrice: '120' }, WITH_BROKER);

    expect(tradeSchema.parse(trade)).toStrictEqual(trade);
  });

  it('recomputes the P&L of an edited trade', async () => {
    expect((await editTrade(buildTrade({ qty: 50 }), { exitPrice: '90', typedCharges: '40' })).pnl).toBe(-54000);
  });

  it.each([
    ['a simple trade', [buildFill('buy', 75, 100, '10:00:17'), buildFill('sell', 75, 101, '10:00:45')]],
    ['a scaled trade', [buildFill('buy', 75, 100), buildFill('buy', 150, 100.05), buildFill('sell', 225, 101)]],
    ['a worthless expiry', [buildFill('buy', 75, 12), buildFill('sell', 75, 0, '15:30', { source: 'settlement' })]],
  ])('keeps the fills of %s when notes and tags change', async (_title, fills) => {
    expect((await editTrade(buildTrade({ fills }), { notes: 'Edited', tags: ['Scalp'] })).fills).toEqual(fills);
  });

  it('keeps a fill that was synced while the form was open', async () => {
    const editedTrade = buildTrade({ id: 'a', exitPrice: null });
    const syncedTrade = buildTrade({ id: 'a', fills: [...editedTrade.fills, buildFill('sell', 1, 110)] });
    const trade = await runWithTrades([syncedTrade], (transaction) =>
      saveTradeForm(transaction, { editedTrade }, parseEdit(editedTrade, { notes: 'Edited' }), CONTEXT),
    );

    expect(trade).toMatchObject({ status: 'closed', notes: 'Edited' });
  });

  it('stores the active allocations when a trade first closes, even at a loss', async () => {
    expect(
      (await editTrade(buildTrade({ exitPrice: null }), { exitPrice: '90', exitTime: '10:00' })).allocations,
    ).toEqual([{ goalId: 'car', allocPct: 10 }]);
  });

  it('keeps a goal that the first leg alone had achieved in the next leg’s allocations', async () => {
    const legOf = buildTrade({ pnlRupees: 3000, allocations: [{ goalId: 'car', allocPct: 10 }] });
    const values = parseEdit(buildTrade({ pnlRupees: -2000 }), {});
    const leg = await runWithTrades([legOf], (transaction) =>
      saveTradeForm(transaction, { legOf }, values, { ...CONTEXT, allocations: [] }),
    );

    expect(leg.allocations).toEqual([{ goalId: 'car', allocPct: 10 }]);
  });

  it('never changes stored allocations', async () => {
    expect((await editTrade(buildTrade({ allocations: [] }), { exitPrice: '120' })).allocations).toEqual([]);
  });

  it('prefers typed charges to an estimate', async () => {
    expect(await editTrade(buildTrade(), { exitPrice: '120', typedCharges: '0' }, WITH_BROKER)).toMatchObject({
      charges: 0,
      chargesSource: 'typed',
    });
  });

  it('keeps an earlier estimate while the fills are unchanged', async () => {
    expect(
      (await editTrade(buildTrade({ charges: 1234, chargesSource: 'estimated' }), { notes: 'Edited' }, WITH_BROKER))
        .charges,
    ).toBe(1234);
  });

  it('estimates again when the fills change', async () => {
    const trade = buildTrade({ qty: 75, entryPrice: 120, charges: 1234, chargesSource: 'estimated' });

    expect((await editTrade(trade, { exitPrice: '135' }, WITH_BROKER)).charges).toBe(7025);
  });

  it('remembers a stock’s typed lot size', async () => {
    const values = parseEdit(buildTrade(), { underlying: 'reliance', instrumentType: 'stock_future', lotSize: '500' });
    const settings = await runWithTrades([], (transaction) => {
      saveTradeForm(transaction, {}, values, CONTEXT);
      return getSettings(transaction);
    });

    expect(settings.stockLotSizes).toEqual([{ underlying: 'RELIANCE', lotSize: 500 }]);
  });

  it('links an added leg to its source trade', async () => {
    const legOf = buildTrade();
    const values = createTradeFormSchema().parse({
      ...createLegInput(legOf, [], [], CONTEXT.nowMs),
      strike: '26500',
      entryPrice: '40',
    });
    const { positions } = await runWithTrades([legOf], (transaction) => {
      saveTradeForm(transaction, { legOf }, values, CONTEXT);
      return buildPositionIndex(transaction.getRecords('trades'));
    });

    expect(positions).toMatchObject([{ pnl: null, trades: [{ side: 'long' }, { side: 'short' }] }]);
  });
});

describe('fill actions', () => {
  const openTrade = buildTrade({ id: 'a', qty: 75, entryPrice: 12, exitPrice: null });

  it('closes a worthless option at −₹900, at 15:30 on its expiry', async () => {
    const trade = await runWithTrades([openTrade], (transaction) => expireWorthless(transaction, 'a', CONTEXT));

    expect(trade).toMatchObject({ status: 'closed', pnl: -90000, exitAt: parseIstTime('15:30') });
  });

  it('refuses an exit above the open quantity', async () => {
    const result = runWithTrades([openTrade], (transaction) =>
      saveFill(transaction, 'a', { fill: buildFill('sell', 76, 20) }, CONTEXT),
    );

    await expect(result).rejects.toThrow('The exits would be more than the open quantity.');
  });

  it('adds an estimate for a typed exit to the imported charges of the entry', async () => {
    const origin = { report: 'kotakTransactions', sequence: 0, rowQty: 75, charges: 1000 };
    const fills = [buildFill('buy', 75, 120, '10:00', { source: 'import', origin })];
    const trade = await runWithTrades(
      [buildTrade({ id: 'a', fills, charges: 1000, chargesSource: 'imported' })],
      (transaction) => saveFill(transaction, 'a', { fill: buildFill('sell', 75, 135) }, WITH_BROKER),
    );

    expect(trade.charges).toBe(5286);
  });

  it('reopens a trade whose exit fill is deleted', async () => {
    const trade = buildTrade({ id: 'a' });

    expect(
      await runWithTrades([trade], (transaction) => deleteFill(transaction, 'a', trade.fills[1]!.id, CONTEXT)),
    ).toMatchObject({ status: 'open' });
  });

  it('lists a deleted trade’s imported fills in its tombstone', async () => {
    const trade = buildTrade({
      id: 'a',
      fills: [buildFill('buy', 1, 10, '10:00', { id: 'row1', source: 'import' }), buildFill('sell', 1, 11)],
    });
    const tombstone = await runWithTrades([trade], (transaction) => {
      deleteTrade(transaction, trade);
      return transaction.getStoredRecord('trades', 'a');
    });

    expect(tombstone).toMatchObject({ deleted: true, fillIds: ['row1'] });
  });
});

describe('linked legs of +₹3,000 and −₹2,000', () => {
  function linkLegs() {
    const legs = [3000, -2000].map((pnlRupees) => buildTrade({ pnlRupees, allocations: CONTEXT.allocations }));
    return runWithTrades(legs, (transaction) => {
      linkTrades(
        transaction,
        legs.map((leg) => leg.id),
      );
      return buildPositionIndex(transaction.getRecords('trades')).closedPositions;
    });
  }

  it('count as one win', async () => {
    expect(calculateStatistics(await linkLegs())).toMatchObject({ winCount: 1, lossCount: 0 });
  });

  it('give a 10% goal ₹100', async () => {
    expect((await linkLegs()).flatMap(calculatePositionAmounts)).toEqual([{ goalId: 'car', amount: 10000 }]);
  });
});
