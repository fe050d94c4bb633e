import type { Contract, Fill } from '../../trades/schema';
import type { TextRow } from '../formats/format';
import type { DateParser } from './dateOrder';
import type { SourceRow } from './sourceRows';

import { sumBy } from '../../collections/arrays';
import { UserFacingError } from '../../errors';
import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_QUANTITY } from '../../limits';
import { isMonthlySymbol } from '../../marketData/symbols';
import { getMonth } from '../../time/calendar';
import { createContractKey } from '../fillIds';
import { parseExchange, parseId, parseNumber, parsePaise, parseSide, throwCellError } from './cellValues';
import { parseSecondOfDay } from './dateCells';
import { readContract } from './rowContract';

const EXPECTED_CONTRACT = `a full contract name or a stock of up to ${MAX_NAME_LENGTH} characters`;

type Execution = Pick<Fill, 'side' | 'qty' | 'value'>;

export interface KeyedContract {
  contractKey: string;
  contract: Contract;
}

export interface ParsedRow extends KeyedContract, Pick<Fill, 'orderId' | 'exchange'> {
  rowNumber: number;
  date: string;
  /** 0 when the row has no time of day. */
  secondOfDay: number;
  /** Two for a row of day totals. A quantity can be 0. */
  executions: Execution[];
  tradeId: string | null;
  charges: number | null;
}

function checkAmountLimit(rowNumber: number, paise: number): number {
  if (paise <= MAX_AMOUNT_PAISE) return paise;
  throw new UserFacingError(`Row ${rowNumber} has an amount over the limit of 1,000 crore rupees.`);
}

function readPaise(rowNumber: number, text: string, expected: string): number {
  return parsePaise(text) ?? throwCellError(rowNumber, text, `${expected} like 1234.50`);
}

function readExecution(rowNumber: number, text: TextRow): Execution {
  const side = parseSide(text.side) ?? throwCellError(rowNumber, text.side, 'Buy or Sell');
  const qty = parseNumber(side === 'sell' ? text.qty.replace(/^-/, '') : text.qty);
  if (qty === null || !Number.isInteger(qty)) throwCellError(rowNumber, text.qty, 'a whole quantity');
  if (qty > MAX_QUANTITY) throw new UserFacingError(`Row ${rowNumber} has a quantity over the limit of 1 crore.`);
  if (qty === 0) return { side, qty, value: 0 };
  const value = text.value
    ? readPaise(rowNumber, text.value, 'a value')
    : qty * readPaise(rowNumber, text.price, 'a price');
  return { side, qty, value: checkAmountLimit(rowNumber, value) };
}

function readCharges({ rowNumber, chargeTexts }: SourceRow): number | null {
  if (chargeTexts.every((text) => text === '')) return null;
  const charges = sumBy(chargeTexts, (text) => readPaise(rowNumber, text || '0', 'a charge'));
  return checkAmountLimit(rowNumber, charges);
}

/** The parser caches contracts, which repeat on most rows. It throws a UserFacingError for a bad cell. */
export function createRowParser(broker: string, parseDate: DateParser): (row: SourceRow) => ParsedRow {
  const contractCache = new Map<string, KeyedContract>();

  function readDate(rowNumber: number, text: string, expected: string): string {
    return parseDate(text) ?? throwCellError(rowNumber, text, expected);
  }

  function readKeyedContract({ rowNumber, expiryText }: SourceRow, text: TextRow, date: string): KeyedContract {
    // The trade's month decides the year of a symbol that has none.
    const cacheKey = `${text.symbol}|${expiryText}|${text.strike}|${text.optionType}|${getMonth(date)}`;
    let keyedContract = contractCache.get(cacheKey);
    if (!keyedContract) {
      const expiry = expiryText ? readDate(rowNumber, expiryText, 'an expiry date') : null;
      const contract = readContract(text, date, expiry) ?? throwCellError(rowNumber, text.symbol, EXPECTED_CONTRACT);
      // Files disagree on a monthly's day when the exchange moves it or it is calculated, so its key has only the month.
      const keyExpiry = contract.expiry && isMonthlySymbol(text.symbol) ? getMonth(contract.expiry) : contract.expiry;
      keyedContract = { contract, contractKey: createContractKey(broker, { ...contract, expiry: keyExpiry }) };
      contractCache.set(cacheKey, keyedContract);
    }
    return keyedContract;
  }

  return (row) => {
    const { rowNumber, fillTexts, timeText, timestampDateText } = row;
    const text = fillTexts[0]!;
    const date = readDate(rowNumber, row.dateText, 'a date');
    if (timestampDateText) readDate(rowNumber, timestampDateText, 'a time like 14:05:30');
    const { contract, contractKey } = readKeyedContract(row, text, date);
    return {
      rowNumber,
      contract,
      contractKey,
      date,
      secondOfDay: parseSecondOfDay(timeText) ?? throwCellError(rowNumber, timeText, 'an Indian time like 14:05:30'),
      executions: fillTexts.map((fillText) => readExecution(rowNumber, fillText)),
      tradeId: parseId(text.tradeId),
      orderId: parseId(text.orderId),
      exchange: parseExchange(text.exchange),
      charges: readCharges(row),
    };
  };
}
