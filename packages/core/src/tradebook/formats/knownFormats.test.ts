import { describe, expect, it } from 'vitest';

import { openImportedJournal, readTradebook } from '../../testing/importTradebook';
import { parseIstTime } from '../../testing/time';
import {
  buildKiteCsv,
  buildZerodhaCsv,
  buildZerodhaRow,
  convertCsvToXlsx,
  NIFTY_CALL,
} from '../../testing/tradebookFixtures';

function createCsvBuilder(...topLines: string[]) {
  return (...rows: string[]) => [...topLines, ...rows].join('\n');
}

async function importTrades(content: string | Uint8Array) {
  return (await openImportedJournal(content)).getTrades();
}

async function describeFile(content: string) {
  return (await openImportedJournal(content)).describeTrades();
}

async function listSkipReasons(content: string) {
  return (await readTradebook(content)).skippedRows.map((row) => row.reason);
}

describe('Zerodha tradebook', () => {
  it('rounds a price to paise before multiplying it', async () => {
    const [trade] = await importTrades(
      buildZerodhaCsv(buildZerodhaRow('buy', '1000.000000', '912.349976', '11 09:30')),
    );

    expect(trade?.fills[0]?.value).toBe(912_350_00);
  });

  it('estimates charges at Zerodha’s tariff', async () => {
    const csv = buildZerodhaCsv(
      buildZerodhaRow('buy', 75, 120, '11 09:30'),
      buildZerodhaRow('sell', 75, 135, '11 10:00'),
    );

    expect(await importTrades(csv)).toMatchObject([{ broker: 'Zerodha', charges: 70_25, chargesSource: 'estimated' }]);
  });

  it('takes the expiry from the column with no header in a workbook', async () => {
    const csv = createCsvBuilder(
      ',Tradebook for F&O',
      ',Symbol,Trade Date,Trade Type,Quantity,Price,Trade ID,Order Execution Time,',
    )(',TCS27JANFUT,2027-01-11,buy,175,3200,1,2027-01-11T09:30:00,2027-01-22');

    expect(await importTrades(convertCsvToXlsx(csv))).toMatchObject([
      { instrumentType: 'stock_future', expiry: '2027-01-22' },
    ]);
  });
});

describe('Kite orders', () => {
  const BUY_ROW = `2027-01-11 09:30:00,BUY,${NIFTY_CALL},NRML,65/65,100,COMPLETE`;

  it('reads the rows of one second from the bottom up', async () => {
    const csv = buildKiteCsv(`2027-01-11 09:30:00,SELL,${NIFTY_CALL},NRML,65/65,101,COMPLETE`, BUY_ROW);

    expect(await describeFile(csv)).toEqual(['long 65: 65']);
  });

  it('keeps the filled part of a cancelled order', async () => {
    const csv = buildKiteCsv(`2027-01-11 09:30:00,BUY,${NIFTY_CALL},NRML,65/130,100,CANCELLED`);

    expect(await describeFile(csv)).toEqual(['long 65: open']);
  });

  it.each([
    [`${NIFTY_CALL},NRML,0/65,100,REJECTED`, 'notExecuted'],
    [`${NIFTY_CALL},NRML,65/130,100,OPEN`, 'openOrder'],
    ['CRUDEOILM27JANFUT,NRML,1/1,6000,COMPLETE', 'commodity'],
    ['USDINR27JAN90.25CE,NRML,1/1,0.25,COMPLETE', 'currency'],
  ])('skips %s as %s', async (cells, reason) => {
    expect(await listSkipReasons(buildKiteCsv(`2027-01-11 10:00:00,BUY,${cells}`, BUY_ROW))).toEqual([reason]);
  });
});

describe('Upstox trade report', () => {
  const buildCsv = createCsvBuilder(
    'Date,Company,Amount,Exchange,Segment,Scrip Code,Instrument Type,Strike Price,Expiry,Trade Num,Trade Time,Side,Quantity,Price',
    '46398,BSX,2500,FOB,FO,BSX,European Put,85000,04-02-2027,77,10:30,Buy,25,100',
  );

  it('assembles the contract from its columns', async () => {
    expect(await importTrades(buildCsv())).toMatchObject([
      { underlying: 'SENSEX', optionType: 'PE', strike: 85000, expiry: '2027-02-04' },
    ]);
  });

  it('reads a serial date and a time without seconds', async () => {
    expect(await importTrades(buildCsv())).toMatchObject([{ entryAt: parseIstTime('2027-01-11 10:30') }]);
  });

  it('skips mutual funds and the footer', async () => {
    const csv = buildCsv('46398,Index Fund,500,BMF,MF,F1,MF,0,,,,Buy,2.5,200', 'From 1-Jan-2027 our address changes');

    expect(await listSkipReasons(csv)).toEqual(['mutualFund', 'note']);
  });
});

describe('Angel One trades history', () => {
  const CONTRACT = 'OPTIDX NIFTY Jan 12 2027 26300.00 CE (BT)';
  const CSV = createCsvBuilder(
    'Scrip/Contract,Buy/Sell,Buy Price,Sell Price,Quantity,Brokerage,GST,STT,Segment,Exchange,Order ID,Trade ID,Date',
  )(
    `${CONTRACT},Buy,0,,0,20,3.6,0,FUTURES,NSE,502,,2027-01-11`,
    `${CONTRACT},Buy,90,,65,0,0.4,0,FUTURES,NSE,502,1000,2027-01-11`,
    `${CONTRACT},Sell,,100,65,0,0.5,10,FUTURES,NSE,501,999,2027-01-11`,
  );

  it('orders a day’s fills by numeric trade id', async () => {
    expect(await describeFile(CSV)).toEqual(['short 65: 650']);
  });

  it('adds an order’s separate brokerage row to the trade’s charges', async () => {
    expect(await importTrades(CSV)).toMatchObject([{ charges: 34_50, chargesSource: 'imported' }]);
  });

  it('marks the fills as having no time of day', async () => {
    expect(await importTrades(CSV)).toMatchObject([{ fills: [{ hasTime: false }, { hasTime: false }] }]);
  });
});

describe('Dhan trade history', () => {
  const buildCsv = createCsvBuilder(
    'Date,Time,Name,Buy/Sell,Order,Exchange,Segment,Quantity/Lot,Trade Price,Trade Value,Status',
  );

  it('prefers the value column to the rounded price', async () => {
    const csv = buildCsv('2027-01-11,09:30:00,Tata Steel,BUY,DELIVERY,NSE,Equity,3,150.03,450.10,Traded');

    expect(await importTrades(csv)).toMatchObject([{ underlying: 'TATA STEEL', fills: [{ value: 450_10 }] }]);
  });

  it('converts a quantity in lots to units', async () => {
    const csv = buildCsv('2027-01-11,09:30:00,NIFTY 12 JAN 26300 CALL,BUY,MARGIN,NSE,F&O,2,100,13000,Traded');

    expect(await describeFile(csv)).toEqual(['long 130: open']);
  });
});

describe('Dhan global transactions', () => {
  const buildCsv = createCsvBuilder('Date,Scrip Name,Exchange,Buy Qty.,Buy Value,Sell Qty.,Sell Value,Brokerage,STT');
  const TUESDAY_ROW = '12-01-2027 00:00,Infosys,NSE,10,1200,10,1100,40,1.01';

  it('reads a day’s totals as a long trade with the row’s charges', async () => {
    expect(await importTrades(buildCsv(TUESDAY_ROW))).toMatchObject([{ side: 'long', charges: 41_01, pnl: -141_01 }]);
  });

  it('closes the position held before it opens the next, whichever file comes first', async () => {
    const journal = await openImportedJournal(
      buildCsv(TUESDAY_ROW),
      buildCsv('11-01-2027 00:00,Infosys,NSE,10,1000,0,0,0,1'),
    );

    expect(journal.describeTrades()).toEqual(['long 10: 100', 'long 10: open']);
  });
});

describe('Fyers tradebook', () => {
  const CSV = createCsvBuilder(
    'Symbol name,Date & time,Side,Product type,Qty,Traded price,Total value,Segment,Exchange order ID',
  )(
    'ITC27JAN400CE,"11 Jan 2027, 02:20:21 PM",BUY,Overnight,"1,600.00",5,"8,000.00",Derivatives,2.1E+15',
    'ITC27JAN400CE,"11 Jan 2027, 02:20:21 PM",BUY,Overnight,"1,600.00",5,"8,000.00",Derivatives,2.1E+15',
    'ITC27JAN400CE,"11 Jan 2027, 12:00:00 AM",SELL,-,"3,200.00",5,"16,000.00",Derivatives,NDIR1',
  );

  it('reads grouped numbers and 12-hour times', async () => {
    expect(await importTrades(CSV)).toMatchObject([{ qty: 3_200, entryAt: parseIstTime('2027-01-11 14:20:21') }]);
  });

  it('skips carry-forward entries', async () => {
    expect(await listSkipReasons(CSV)).toEqual(['carryForward']);
  });

  it('charges brokerage once for the fills of one second when the order ids are destroyed', async () => {
    expect(await importTrades(CSV)).toMatchObject([{ chargeBreakdown: { brokerage: 20_00 } }]);
  });
});

describe('Groww order history', () => {
  const CSV = createCsvBuilder('Stock name,Symbol,Type,Quantity,Value,Exchange,Execution date and time,Order status')(
    'STATE BANK,SBIN,BUY,4,3602,NSE,11-01-2027 02:00 PM,Executed',
    'STATE BANK,SBIN,SELL,4,3700,NSE,11-01-2027 03:00 PM,Cancelled',
  );

  it('derives the price from the order’s value', async () => {
    expect(await importTrades(CSV)).toMatchObject([{ underlying: 'SBIN', entryPrice: 900.5 }]);
  });

  it('skips a cancelled order', async () => {
    expect(await listSkipReasons(CSV)).toEqual(['notExecuted']);
  });
});

describe('Kotak transaction statement', () => {
  const CSV = createCsvBuilder(
    'Trade Date,Trade Time,Security Name,Exchange,Transaction Type,Quantity,Market Rate,Total,Total Charges,STT/CTT',
  )(
    '12/01/2027,00:00:00,OPTIDXNIFTY     12JAN2027CE  26300.00,NSEDERV ,Sell,65,30,1950,12,3',
    '12/01/2027,15:35:00,OPTIDXNIFTY     12JAN2027CE  26300.00,NSEDERV ,Buy,65,20,1300,11.5,0',
    '12/01/2027,19:00:00,FUTCOMGOLDM     05FEB2027,MCX     ,Buy,10,100,1000,10,0',
  );

  it('puts a settlement at 00:00:00 after the day’s other fills', async () => {
    expect(await describeFile(CSV)).toEqual(['long 65: 650']);
  });

  it('adds STT to the total charges', async () => {
    expect(await importTrades(CSV)).toMatchObject([{ charges: 26_50 }]);
  });

  it('skips commodity rows', async () => {
    expect(await listSkipReasons(CSV)).toEqual(['commodity']);
  });
});

describe('ICICI Direct order book', () => {
  it('reads a day from the bottom up, with the last column as the charges', async () => {
    const csv = createCsvBuilder(
      'Date,Stock,Action,Qty,Price,Trade Value,Order Ref.,Exchange,STT,Brokerage Incl. Taxes',
    )(
      '"11-Jan-27","WIPRO","Buy","10","250","2500","A2","NSE","0","2"',
      '"11-Jan-27","WIPRO","Sell","10","260","2600","A1","NSE","1","3"',
    );

    expect(await importTrades(csv)).toMatchObject([{ side: 'short', charges: 5_00, pnl: 95_00 }]);
  });
});
