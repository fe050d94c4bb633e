import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { openImportedJournal } from '../../testing/importTradebook';
import { buildKiteCsv, buildZerodhaCsv, buildZerodhaRow, NIFTY_CALL } from '../../testing/tradebookFixtures';

const MONDAY_BUY = buildZerodhaRow('buy', 75, 100, '11 09:30');
const MONDAY_SELL = buildZerodhaRow('sell', 75, 110, '11 10:00');
const MONDAY_CSV = buildZerodhaCsv(MONDAY_BUY, MONDAY_SELL);
const MONDAY_KITE_CSV = buildKiteCsv(
  `2027-01-11 10:00:00,SELL,${NIFTY_CALL},MIS,75/75,111,COMPLETE`,
  `2027-01-11 09:30:00,BUY,${NIFTY_CALL},MIS,75/75,100,COMPLETE`,
);

describe('Importing a file', () => {
  it('makes one closed trade of two identical buys in one second and a sell', async () => {
    const journal = await openImportedJournal(
      buildZerodhaCsv(MONDAY_BUY, MONDAY_BUY, buildZerodhaRow('sell', 150, 110, '11 10:00')),
    );

    expect(journal.describeTrades()).toEqual(['long 150: 1500']);
  });

  it('makes one long trade of a 10:00 sell listed above its 09:30 buy', async () => {
    const journal = await openImportedJournal(buildZerodhaCsv(MONDAY_SELL, MONDAY_BUY));

    expect(journal.describeTrades()).toEqual(['long 75: 750']);
  });

  it('does not match fills of two expiries', async () => {
    const nextWeekSell = buildZerodhaRow('sell', 75, 110, '11 10:00', { symbol: 'NIFTY2711926300CE' });
    const journal = await openImportedJournal(buildZerodhaCsv(MONDAY_BUY, nextWeekSell));

    expect(journal.describeTrades()).toEqual(['long 75: open', 'short 75: open']);
  });

  it('does not match fills of two brokers', async () => {
    const growwCsv = `Symbol,Type,Quantity,Value,Execution date and time\n${NIFTY_CALL},SELL,75,8250,2027-01-11 10:00`;
    const journal = await openImportedJournal(buildZerodhaCsv(MONDAY_BUY), growwCsv);

    expect(journal.describeTrades()).toEqual(['long 75: open', 'short 75: open']);
  });

  it('refuses a trade of more than 2,000 fills', async () => {
    const csv = buildZerodhaCsv(...Array<string>(2_001).fill(MONDAY_BUY));

    await expect(openImportedJournal(csv)).rejects.toThrow(
      'A trade in NIFTY 26300 CE would be over the limit of 2,000 fills.',
    );
  });

  it('gives closed trades no allocations by default', async () => {
    expect((await openImportedJournal(MONDAY_CSV)).getTrades()).toMatchObject([{ allocations: [] }]);
  });

  it('gives closed trades the chosen allocations', async () => {
    const journal = await openImportedJournal();
    await journal.importFile(MONDAY_CSV, { allocations: [{ goalId: 'car', allocPct: 10 }] });

    expect(journal.getTrades()).toMatchObject([{ allocations: [{ goalId: 'car', allocPct: 10 }] }]);
  });
});

describe('Importing several files', () => {
  it('changes nothing when a file is imported twice', async () => {
    const journal = await openImportedJournal(MONDAY_CSV);

    expect((await journal.importFile(MONDAY_CSV)).plan).toMatchObject({ savedTrades: [], duplicateTradeCount: 1 });
  });

  it('counts Monday once after Monday’s file and Monday to Friday’s', async () => {
    const fridayRow = buildZerodhaRow('buy', 5, 3000, '15 09:30', { symbol: 'TCS' });
    const journal = await openImportedJournal(MONDAY_CSV, `${MONDAY_CSV}\n${fridayRow}`);

    expect(journal.describeTrades()).toEqual(['long 75: 750', 'long 5: open']);
  });

  it('recognises rows without ids after a spreadsheet has dropped their seconds', async () => {
    const csv = MONDAY_KITE_CSV.replaceAll(':00,', ':42,');
    const journal = await openImportedJournal(csv, csv.replaceAll(':42,', ','));

    expect(journal.describeTrades()).toEqual(['long 75: 825']);
  });

  it('counts a day once after a spreadsheet has destroyed its trade ids', async () => {
    const journal = await openImportedJournal(MONDAY_CSV, MONDAY_CSV.replace(/,11\d{4},/g, ',1.1E+15,'));

    expect(journal.describeTrades()).toEqual(['long 75: 750']);
  });

  it('matches a monthly contract whose expiry day differs between files', async () => {
    const journal = await openImportedJournal(
      buildZerodhaCsv(buildZerodhaRow('buy', 75, 100, '11 09:30', { symbol: 'TCS27JANFUT', expiry: '2027-01-28' })),
      buildZerodhaCsv(buildZerodhaRow('sell', 75, 110, '12 09:30', { symbol: 'TCS27JANFUT' })),
    );

    expect(journal.describeTrades()).toEqual(['long 75: 750']);
  });

  it('closes a position that an earlier file opened', async () => {
    const journal = await openImportedJournal(
      buildZerodhaCsv(MONDAY_BUY),
      buildZerodhaCsv(buildZerodhaRow('sell', 75, 90, '12 10:00')),
    );

    expect(journal.describeTrades()).toEqual(['long 75: -750']);
  });

  it('gives the same trades when a tradebook is split by date and imported in any order', async () => {
    const rowArbitrary = fc.record({
      side: fc.constantFrom('buy' as const, 'sell' as const),
      qty: fc.integer({ min: 1, max: 4 }),
      pricePaise: fc.integer({ min: 1, max: 99_999 }),
      time: fc.constantFrom('09:30', '10:00', '14:00'),
      symbol: fc.constantFrom(NIFTY_CALL, 'TCS'),
      tradeId: fc.constantFrom('', '1', '2', '3'),
    });
    const daysArbitrary = fc.array(fc.array(rowArbitrary, { minLength: 1, maxLength: 6 }), {
      minLength: 5,
      maxLength: 5,
    });
    const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });

    async function importParts(parts: string[][]) {
      const journal = await openImportedJournal(...parts.map((rows) => buildZerodhaCsv(...rows)));
      return journal.getTrades().map(({ updatedAt, ...trade }) => trade);
    }

    await fc.assert(
      fc.asyncProperty(daysArbitrary, orderArbitrary, fc.nat(2), async (days, order, overlapDayCount) => {
        const rowsByDay = days.map((rows, dayIndex) =>
          rows.map(({ side, qty, pricePaise, time, ...ids }) =>
            buildZerodhaRow(side, qty, pricePaise / 100, `0${4 + dayIndex} ${time}`, ids),
          ),
        );
        const parts = order.map((dayIndex) => rowsByDay.slice(dayIndex, dayIndex + 1 + overlapDayCount).flat());

        expect(await importParts(parts)).toEqual(await importParts([rowsByDay.flat()]));
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});

describe('A day that another report of the broker supplied', () => {
  it('is not imported again', async () => {
    const journal = await openImportedJournal(MONDAY_KITE_CSV);

    expect((await journal.importFile(MONDAY_CSV)).plan).toMatchObject({ savedTrades: [], otherReportFillCount: 2 });
  });

  it('is replaced on request, with its notes and allocations kept', async () => {
    const journal = await openImportedJournal(MONDAY_KITE_CSV);
    const userFields = { notes: 'Gap up', allocations: [{ goalId: 'car', allocPct: 10 }] };
    await journal.saveTrade({ ...journal.getTrades()[0]!, ...userFields });
    await journal.importFile(MONDAY_CSV, { replacesOtherReports: true, rematchesEditedTrades: true });

    expect(journal.getTrades()).toMatchObject([{ exitPrice: 110, ...userFields }]);
  });
});

describe('A deleted imported trade', () => {
  const REVERSAL_CSV = buildZerodhaCsv(
    MONDAY_BUY,
    buildZerodhaRow('sell', 150, 110, '11 10:00'),
    buildZerodhaRow('buy', 75, 105, '11 11:00'),
  );

  async function deleteFirstTrade(csv: string) {
    const journal = await openImportedJournal(csv);
    await journal.deleteTrade(0);
    return journal;
  }

  it.each([
    ['the same file', MONDAY_CSV],
    ['another report', MONDAY_KITE_CSV],
  ])('stays deleted after importing %s', async (_name, csv) => {
    const journal = await deleteFirstTrade(MONDAY_CSV);

    expect((await journal.importFile(csv)).plan).toMatchObject({ savedTrades: [], deletedFillCount: 2 });
  });

  it('stays deleted when it shares a fill with a live trade', async () => {
    const journal = await deleteFirstTrade(REVERSAL_CSV);
    await journal.importFile(REVERSAL_CSV);

    expect(journal.describeTrades()).toEqual(['short 75: 375']);
  });

  it('returns on request', async () => {
    const journal = await deleteFirstTrade(REVERSAL_CSV);
    await journal.importFile(REVERSAL_CSV, { restoresDeletedTrades: true });

    expect(journal.describeTrades()).toEqual(['long 75: 750', 'short 75: 375']);
  });
});

describe('Spreads', () => {
  const buildHedge = (time: string) => buildZerodhaRow('sell', 75, 40, time, { symbol: 'NIFTY2711226500CE' });

  it('offers, but does not link, legs opened together', async () => {
    const journal = await openImportedJournal();
    const { plan } = await journal.importFile(buildZerodhaCsv(MONDAY_BUY, buildHedge('11 09:30:40')));

    expect(plan).toMatchObject({ spreadCount: 1, savedTrades: [{ spreadId: null }, { spreadId: null }] });
  });

  it('links them on request', async () => {
    const journal = await openImportedJournal();
    await journal.importFile(buildZerodhaCsv(MONDAY_BUY, buildHedge('11 09:30:40')), { linksSpreads: true });
    const spreadId = `spread|${journal.getTrades()[0]?.id}`;

    expect(journal.getTrades()).toMatchObject([{ spreadId }, { spreadId }]);
  });

  it.each([
    ['more than a minute apart', [MONDAY_BUY, buildHedge('11 09:31:01')]],
    ['never held together', [MONDAY_BUY, buildZerodhaRow('sell', 75, 99, '11 09:30:10'), buildHedge('11 09:30:40')]],
  ])('does not offer legs that were %s', async (_name, rows) => {
    const journal = await openImportedJournal();

    expect((await journal.importFile(buildZerodhaCsv(...rows))).plan.spreadCount).toBe(0);
  });
});
