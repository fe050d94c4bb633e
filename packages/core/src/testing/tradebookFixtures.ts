import { utils, write } from '@e965/xlsx';
import Papa from 'papaparse';

import { convertDateToDayNumber, convertDayNumberToDate } from '../time/ist';
import { createRandom } from './random';

export const ZERODHA_HEADER =
  'symbol,isin,trade_date,exchange,segment,series,trade_type,auction,quantity,price,trade_id,order_id,order_execution_time,expiry_date';

/** NIFTY 26300 CE, which expires on Tuesday 12 January 2027. */
export const NIFTY_CALL = 'NIFTY2711226300CE';

/** `time` is "11 09:30" or "11 09:30:15": a day of January 2027 and the time. The ids default to its digits. */
export function buildZerodhaRow(
  side: 'buy' | 'sell',
  qty: number | string,
  price: number | string,
  time: string,
  { symbol = NIFTY_CALL, tradeId = time.replace(/\D/g, ''), expiry = '' } = {},
): string {
  const date = `2027-01-${time.slice(0, 2)}`;
  const segment = /\d/.test(symbol) ? 'FO' : 'EQ';
  const timestamp = `${date}T${time.slice(3).padEnd(8, ':00')}`;
  return [
    symbol,
    '',
    date,
    'NSE',
    segment,
    '',
    side,
    false,
    qty,
    price,
    tradeId,
    `9${tradeId}`,
    timestamp,
    expiry,
  ].join();
}

export function buildZerodhaCsv(...rows: string[]): string {
  return [ZERODHA_HEADER, ...rows].join('\n');
}

/** `rows` are newest first, as Kite writes them. */
export function buildKiteCsv(...rows: string[]): string {
  return ['Time,Type,Instrument,Product,Qty.,Avg. price,Status', ...rows].join('\n');
}

/** Each of `csvTexts` becomes a sheet, with numeric text as number cells. */
export function convertCsvToXlsx(...csvTexts: string[]): Uint8Array {
  const workbook = utils.book_new();
  for (const csvText of csvTexts) {
    const rows = Papa.parse<string[]>(csvText, { delimiter: ',' }).data;
    const typedRows = rows.map((cells) =>
      cells.map((cell) => (/^[\d.]{1,15}$/.test(cell) ? Number(cell) : cell || null)),
    );
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(typedRows, { dense: true }));
  }
  return new Uint8Array(
    write(workbook, { type: 'array', bookType: 'xlsx', compression: true, bookSST: true }) as ArrayBuffer,
  );
}

/** A Zerodha tradebook of `rowCount` / 2 round trips, 50 a day, in 10 contracts a week. */
export function generateZerodhaCsv(seed: number, rowCount: number): string {
  const getRandom = createRandom(seed);
  const getInteger = (count: number) => Math.floor(getRandom() * count);
  const firstDayNumber = convertDateToDayNumber('2021-01-06');
  const lines = [ZERODHA_HEADER];

  for (let tradeIndex = 0; tradeIndex < rowCount / 2; tradeIndex++) {
    const dayIndex = Math.floor(tradeIndex / 50);
    const date = convertDayNumberToDate(firstDayNumber + dayIndex);
    const expiry = convertDayNumberToDate(firstDayNumber + dayIndex + 6 - (dayIndex % 7));
    const expiryCode = expiry.slice(2, 4) + '123456789OND'[Number(expiry.slice(5, 7)) - 1] + expiry.slice(8);
    const symbol = `NIFTY${expiryCode}${24_000 + 50 * getInteger(5)}${getInteger(2) ? 'CE' : 'PE'}`;
    const qty = (75 * (1 + getInteger(4))).toFixed(6);
    const sides = getInteger(3) ? ['buy', 'sell'] : ['sell', 'buy'];

    for (const [sideIndex, side] of sides.entries()) {
      const second = 33_300 + (tradeIndex % 50) * 420 + sideIndex * 200 + getInteger(200);
      const timestamp = `${date}T${new Date(second * 1_000).toISOString().slice(11, 19)}`;
      const price = ((1_600 + getInteger(800)) / 20).toFixed(6);
      const ids = [1_000_000 + lines.length, 1_100_000_000_000_000 + lines.length];
      lines.push([symbol, '', date, 'NSE', 'FO', '', side, false, qty, price, ...ids, timestamp, expiry].join());
    }
  }
  return lines.join('\n');
}
